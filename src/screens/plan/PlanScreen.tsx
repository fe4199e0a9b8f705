import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EndsCard } from '@/components/plan/EndsCard';
import { PlanMap } from '@/components/plan/PlanMap';
import { PlanSheet } from '@/components/plan/PlanSheet';
import { PlanSheetContent } from '@/components/plan/PlanSheetContent';
import {
  ROUTE_ACTIONS_HEIGHT,
  RouteActions,
} from '@/components/plan/RouteActions';
import { IconButton } from '@/components/ui';
import { usePlanCamera } from '@/hooks/plan/usePlanCamera';
import { usePlanScreen, type PlanView } from '@/hooks/plan/usePlanScreen';
import { SPACING, useTheme } from '@/theme';

const ENDS_CARD_HEIGHT = 91;
const MAX_COLLAPSED_SHARE = 0.5;
/** On a shorter strip of map the routes' callouts would cover each other. */
const MIN_CALLOUT_MAP_HEIGHT = 200;
const COLLAPSED_HEIGHTS = {
  idle: 124,
  needsLocation: 220,
  loading: 324,
  routes: 324,
  noRoute: 188,
  failed: 170,
};
const SAVED_PLANS_HEIGHT = 130;

function getCollapsedHeight(
  view: PlanView,
  screenHeight: number,
  fontScale: number,
): number {
  const height =
    COLLAPSED_HEIGHTS[view.kind] +
    (view.kind === 'idle' && view.hasSavedPlans ? SAVED_PLANS_HEIGHT : 0);
  return Math.round(
    Math.min(height * fontScale, screenHeight * MAX_COLLAPSED_SHARE),
  );
}

function PlanLayout({ screenHeight }: { screenHeight: number }): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useTheme();
  const insets = useSafeAreaInsets();
  const screen = usePlanScreen();
  const { view, request, comparison } = screen;
  const { camera, position, resetCamera } = usePlanCamera(request.plan);
  const cardTop = insets.top + SPACING.sm;
  const collapsedHeight = getCollapsedHeight(view, screenHeight, fontScale);
  const mapPadding = {
    top: cardTop + ENDS_CARD_HEIGHT + SPACING.xxl,
    right: SPACING.xxl,
    bottom: collapsedHeight + SPACING.sm,
    left: SPACING.xxl,
  };

  return (
    <>
      <PlanMap
        plan={request.plan}
        comparison={comparison}
        visibleHotspots={screen.visibleHotspots}
        position={position}
        camera={camera}
        padding={mapPadding}
        hasCallouts={
          screenHeight - mapPadding.top - mapPadding.bottom >=
          MIN_CALLOUT_MAP_HEIGHT
        }
        onLongPress={request.dropDestination}
      />
      {!screen.isExpanded && (
        <View style={[styles.endsCard, { top: cardTop }]}>
          <EndsCard request={request} />
        </View>
      )}
      {(request.plan ?? position) && (
        <View
          style={[styles.mapButton, { bottom: collapsedHeight + SPACING.md }]}
        >
          <IconButton
            variant='floating'
            icon={request.plan ? 'scan' : 'locate'}
            accessibilityLabel={t(
              request.plan ? 'plan.showRoutes' : 'plan.locate',
            )}
            onPress={resetCamera}
          />
        </View>
      )}

      <PlanSheet
        // A mounted sheet misses the second of two quick changes of its height.
        key={collapsedHeight}
        collapsedHeight={collapsedHeight}
        expandedHeight={screenHeight - cardTop}
        coveredHeight={view.kind === 'routes' ? ROUTE_ACTIONS_HEIGHT : 0}
        isExpanded={screen.isExpanded}
        onExpandedChange={screen.setIsExpanded}
      >
        <PlanSheetContent screen={screen} />
      </PlanSheet>
      {view.kind === 'routes' && comparison.selected && (
        <RouteActions plan={view.plan} selected={comparison.selected} />
      )}
    </>
  );
}

export function PlanScreen(): ReactElement {
  const [screenHeight, setScreenHeight] = useState(0);
  return (
    <View
      style={styles.screen}
      onLayout={({ nativeEvent }) => setScreenHeight(nativeEvent.layout.height)}
    >
      {screenHeight > 0 && <PlanLayout screenHeight={screenHeight} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  endsCard: { position: 'absolute', left: SPACING.lg, right: SPACING.lg },
  mapButton: { position: 'absolute', right: SPACING.lg },
});
