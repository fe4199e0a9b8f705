import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HotspotDot } from '@/components/map/markers';
import { Banner, Button, Text } from '@/components/ui';
import type { PlanScreenState } from '@/hooks/plan/usePlanScreen';
import { describeError } from '@/i18n/describeError';
import { SPACING } from '@/theme';

import { RouteList } from './RouteList';
import { RouteListSkeleton } from './RouteListSkeleton';
import { SavedPlanList } from './SavedPlanList';
import { SheetPrompt } from './SheetPrompt';

function Introduction({ hasHotspots }: { hasHotspots: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <Text role='heading' variant='title'>
        {t('plan.idle.title')}
      </Text>
      <Text color='secondary'>{t('plan.idle.message')}</Text>
      {hasHotspots && (
        <View style={styles.legend}>
          <HotspotDot weight={4} />
          <Text variant='caption' color='secondary'>
            {t('plan.idle.legend')}
          </Text>
        </View>
      )}
    </View>
  );
}

export function PlanSheetContent({
  screen,
}: {
  screen: PlanScreenState;
}): ReactElement {
  const { t } = useTranslation();
  const {
    view,
    request,
    comparison,
    visibleHotspots,
    isExpanded,
    setIsExpanded,
    resolveLocationProblem,
  } = screen;

  switch (view.kind) {
    case 'idle':
      return (
        <>
          <Introduction hasHotspots={visibleHotspots.hotspots.length > 0} />
          <SavedPlanList />
        </>
      );
    case 'needsLocation':
      return (
        <>
          <SheetPrompt
            icon='navigate'
            tone={view.problem === 'undetermined' ? 'primary' : 'moderate'}
            title={t(`plan.location.${view.problem}.title`)}
            message={t(`plan.location.${view.problem}.message`)}
          >
            <Button
              label={t(`plan.location.${view.problem}.action`)}
              onPress={resolveLocationProblem}
            />
            <Button
              variant='plain'
              label={t('plan.location.choosePlace')}
              onPress={() => request.editEnd(view.end)}
            />
          </SheetPrompt>
          <SavedPlanList />
        </>
      );
    case 'loading':
      return <RouteListSkeleton />;
    case 'failed':
      return (
        <SheetPrompt
          icon='cloud-offline'
          tone='high'
          title={t('plan.errorTitle')}
          message={describeError(view.error)}
        >
          <Button label={t('common.retry')} onPress={request.retry} />
        </SheetPrompt>
      );
    case 'noRoute':
      return (
        <SheetPrompt
          icon='trail-sign'
          tone='primary'
          title={t('plan.noRoute.title')}
          message={t('plan.noRoute.message')}
        >
          <Button
            label={t('plan.noRoute.action')}
            onPress={() => request.editEnd('destination')}
          />
        </SheetPrompt>
      );
    case 'routes':
      return (
        <>
          {view.error && (
            <Banner
              tone='high'
              message={t('plan.staleResult', {
                reason: describeError(view.error),
                destination: view.plan.destination.label,
              })}
              actionLabel={t('common.retry')}
              onPress={request.retry}
            />
          )}
          <RouteList
            plan={view.plan}
            comparison={comparison}
            isExpanded={isExpanded}
            onExpandedChange={setIsExpanded}
          />
        </>
      );
  }
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginTop: SPACING.xs,
    marginLeft: -SPACING.xs,
  },
});
