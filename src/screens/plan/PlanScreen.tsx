import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AvoidancesButton } from '@/components/plan/AvoidancesButton';
import { PlanMap } from '@/components/plan/PlanMap';
import { PlanSheet, usePlanSheetHeight } from '@/components/plan/PlanSheet';
import { PlanSummary } from '@/components/plan/PlanSummary';
import {
  ROUTE_ACTIONS_HEIGHT,
  RouteActions,
} from '@/components/plan/RouteActions';
import { RouteDetails } from '@/components/plan/RouteDetails';
import { WaypointCard } from '@/components/plan/WaypointCard';
import { IconButton } from '@/components/ui';
import { usePlanCamera } from '@/hooks/plan/usePlanCamera';
import { usePlanScreen } from '@/hooks/plan/usePlanScreen';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme';

/**
 * Below a `mapHeight` of `MIN_BUTTON_CLEARANCE_MAP_HEIGHT`, the camera's padding does not exclude
 * the map buttons.
 */
const MIN_BUTTON_CLEARANCE_MAP_HEIGHT = 280;

function PlanLayout({ screenHeight }: { screenHeight: number }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const screen = usePlanScreen();
  const { camera, position, resetCamera } = usePlanCamera();
  const { view, comparison } = screen;
  const selection =
    view.kind === 'routes' && comparison.selected
      ? { result: view.result, selected: comparison.selected }
      : null;
  const coveredHeight = selection ? ROUTE_ACTIONS_HEIGHT : 0;
  const [cardHeight, setCardHeight] = useState(0);
  const { collapsedHeight, setSummaryHeight } = usePlanSheetHeight(
    screenHeight,
    coveredHeight,
  );
  const cardTop = insets.top + SPACING.sm;
  const mapHeight = screenHeight - cardTop - cardHeight - collapsedHeight;
  const buttonClearance =
    mapHeight >= MIN_BUTTON_CLEARANCE_MAP_HEIGHT ? MIN_TOUCH_SIZE : 0;

  return (
    <>
      <PlanMap
        screen={screen}
        position={position}
        camera={camera}
        padding={{
          top: cardTop + cardHeight + SPACING.xxl,
          right: SPACING.xxl,
          bottom: collapsedHeight + buttonClearance + SPACING.md,
          left: SPACING.xxl,
        }}
      />
      {!screen.isExpanded && (
        <WaypointCard
          style={[styles.waypointCard, { top: cardTop }]}
          onLayout={({ nativeEvent }) =>
            setCardHeight(nativeEvent.layout.height)
          }
        />
      )}
      <View
        style={[styles.mapButtons, { bottom: collapsedHeight + SPACING.md }]}
      >
        <AvoidancesButton />
        {(selection ?? position) && (
          <IconButton
            variant='floating'
            icon={selection ? 'scan' : 'locate'}
            accessibilityLabel={t(
              selection ? 'plan.showRoutes' : 'plan.locate',
            )}
            onPress={resetCamera}
          />
        )}
      </View>
      <PlanSheet
        collapsedHeight={collapsedHeight}
        expandedHeight={screenHeight - cardTop}
        coveredHeight={coveredHeight}
        isExpanded={screen.isExpanded}
        summary={<PlanSummary screen={screen} />}
        details={selection && <RouteDetails {...selection} />}
        onExpandedChange={screen.setIsExpanded}
        onSummaryHeightChange={setSummaryHeight}
      />
      {selection && <RouteActions {...selection} />}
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
  waypointCard: { position: 'absolute', left: SPACING.lg, right: SPACING.lg },
  mapButtons: {
    position: 'absolute',
    right: SPACING.lg,
    flexDirection: 'row',
    gap: SPACING.sm,
  },
});
