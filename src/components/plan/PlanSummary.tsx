import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HotspotDot } from '@/components/map/markers';
import { Button, Text } from '@/components/ui';
import type { PlanScreenState } from '@/hooks/plan/usePlanScreen';
import type { NeedsLocationView, NoRouteView } from '@/hooks/plan/usePlanView';
import { useRouteRequest } from '@/hooks/plan/useRouteRequest';
import { describeError } from '@/i18n/describeError';
import { SPACING } from '@/theme';

import { FavoriteTiles } from './FavoriteTiles';
import { RouteSummary } from './RouteSummary';
import { RouteSummarySkeleton } from './RouteSummarySkeleton';
import { SavedPlanList } from './SavedPlanList';
import { SheetPrompt } from './SheetPrompt';

function IdleSummary({ hasHotspots }: { hasHotspots: boolean }): ReactElement {
  const { t } = useTranslation();
  const { setWaypoint } = useRouteRequest();
  return (
    <>
      <View>
        <Text role='heading' variant='heading' maxScale={1.3}>
          {t('plan.idle.title')}
        </Text>
        <Text variant='caption' color='secondary' maxScale={1.4}>
          {t('plan.idle.message')}
        </Text>
      </View>
      <FavoriteTiles
        isOutlined
        onChoose={({ name, lat, lon }) =>
          setWaypoint({ kind: 'destination' }, { label: name, lat, lon })
        }
      />
      {hasHotspots && (
        <View style={styles.legend}>
          <HotspotDot weight={4} />
          <Text variant='caption' color='secondary'>
            {t('plan.idle.legend')}
          </Text>
        </View>
      )}
      <SavedPlanList isOutlined />
    </>
  );
}

function LocationPrompt({ view }: { view: NeedsLocationView }): ReactElement {
  const { t } = useTranslation();
  const { openPlaceSearch } = useRouteRequest();
  return (
    <SheetPrompt
      icon='navigate'
      tone={view.code === 'undetermined' ? 'primary' : 'moderate'}
      title={t(`plan.location.${view.code}.title`)}
      message={t(`plan.location.${view.code}.message`)}
    >
      <Button
        label={t(`plan.location.${view.code}.action`)}
        onPress={view.resolveError}
      />
      <Button
        variant='plain'
        label={t('plan.location.choosePlace')}
        onPress={() => openPlaceSearch(view.slot)}
      />
    </SheetPrompt>
  );
}

function NoRoutePrompt({ view }: { view: NoRouteView }): ReactElement {
  const { t } = useTranslation();
  const { openPlaceSearch } = useRouteRequest();
  const { reason, label, slot } = view;
  return (
    <SheetPrompt
      icon='trail-sign'
      tone='primary'
      title={t(`plan.noRoute.${reason}.title`, { label })}
      message={t(`plan.noRoute.${reason}.message`, { label })}
    >
      <Button
        label={t(`plan.noRoute.change.${slot.kind}`)}
        onPress={() => openPlaceSearch(slot)}
      />
    </SheetPrompt>
  );
}

/** The rendered height of `PlanSummary` determines the `collapsedHeight` of `PlanSheet`. */
export function PlanSummary({
  screen,
}: {
  screen: PlanScreenState;
}): ReactElement | null {
  const { t } = useTranslation();
  const { repeatRequest } = useRouteRequest();
  const { view, comparison, visibleHotspots, isExpanded, setIsExpanded } =
    screen;

  switch (view.kind) {
    case 'idle':
      return <IdleSummary hasHotspots={visibleHotspots.hotspots.length > 0} />;
    case 'needsLocation':
      return (
        <>
          <LocationPrompt view={view} />
          <SavedPlanList isOutlined />
        </>
      );
    case 'loading':
      return <RouteSummarySkeleton />;
    case 'failed':
      return (
        <SheetPrompt
          icon='cloud-offline'
          tone='high'
          title={t('plan.errorTitle')}
          message={describeError(view.error)}
        >
          <Button label={t('common.retry')} onPress={repeatRequest} />
        </SheetPrompt>
      );
    case 'noRoute':
      return <NoRoutePrompt view={view} />;
    case 'routes':
      return (
        comparison.selected && (
          <RouteSummary
            view={view}
            comparison={comparison}
            selected={comparison.selected}
            isExpanded={isExpanded}
            onToggleDetails={() => setIsExpanded(!isExpanded)}
          />
        )
      );
  }
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginVertical: -SPACING.xs,
  },
});
