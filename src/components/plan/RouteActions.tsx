import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Touchable } from '@/components/ui';
import { useSavedPlans } from '@/hooks/plan/useSavedPlans';
import type { RankedRoute } from '@/services/planning/rankRoutes';
import type { RouteSearchResult } from '@/services/planning/RouteSearch';
import { BUTTON_HEIGHT, createStyleHook, RADIUS, SPACING } from '@/theme';

import { StartDriveButton } from './StartDriveButton';

const VERTICAL_PADDING = 10;
export const ROUTE_ACTIONS_HEIGHT = BUTTON_HEIGHT + 2 * VERTICAL_PADDING;

interface Props {
  result: RouteSearchResult;
  selected: RankedRoute;
}

/**
 * Renders over the sheet, because `BottomSheet` keeps a stale position when its container and
 * `snapPoints` change together.
 */
export function RouteActions({ result, selected }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { savedPlans, isSaving, savePlan, deletePlan } = useSavedPlans();
  const savedPlan = savedPlans.find(
    ({ route, stops }) =>
      route.polyline === selected.route.polyline &&
      stops.length === result.stops.length,
  );
  return (
    <View style={styles.actions}>
      <Touchable
        aria-label={t(savedPlan ? 'plan.save.saved' : 'plan.save.action')}
        disabled={isSaving}
        onPress={() =>
          savedPlan ? deletePlan(savedPlan) : savePlan(result, selected)
        }
        style={styles.saveButton}
      >
        <Icon
          name={savedPlan ? 'bookmark' : 'bookmark-outline'}
          size={22}
          color='primary'
        />
      </Touchable>
      <View style={styles.startButton}>
        <StartDriveButton result={result} selected={selected} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  actions: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: VERTICAL_PADDING,
    backgroundColor: colors.surface,
  },
  saveButton: {
    width: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.primary.tint,
  },
  startButton: { flex: 1 },
}));
