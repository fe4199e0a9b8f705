import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui';
import { useSavedPlans } from '@/hooks/plan/useSavedPlans';
import { useStartDrive } from '@/hooks/recording/useStartDrive';
import type { RankedRoute } from '@/services/planning/compareRoutes';
import type { RouteSearchResult } from '@/services/planning/RouteSearch';
import { createStyleHook, SPACING, useTheme } from '@/theme';

export const ROUTE_ACTIONS_HEIGHT = 72;

/** Lies over the sheet, which loses its position when its container and snap points change together. */
export function RouteActions({
  plan,
  selected,
}: {
  plan: RouteSearchResult;
  selected: RankedRoute;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { hasLargeText } = useTheme();
  const { startDrive } = useStartDrive();
  const { savedPlans, isSaving, savePlan, deletePlan } = useSavedPlans();
  const savedPlan = savedPlans.find(
    ({ route }) => route.polyline === selected.route.polyline,
  );
  const saveIcon = savedPlan ? 'bookmark' : 'bookmark-outline';
  return (
    <View style={styles.actions}>
      <Button
        variant='tinted'
        icon={hasLargeText ? undefined : saveIcon}
        label={t(savedPlan ? 'plan.save.saved' : 'plan.save.action')}
        isLoading={isSaving}
        onPress={() =>
          savedPlan ? deletePlan(savedPlan) : savePlan(plan, selected)
        }
        style={styles.action}
      />
      <Button
        icon={hasLargeText ? undefined : 'navigate'}
        label={t('common.startDrive')}
        onPress={() =>
          startDrive({
            route: selected.route,
            stops: [],
            destination: plan.destination,
            avoid: [],
            preference:
              selected.isFastest && !selected.isSaferChoice
                ? 'fastest'
                : 'safer',
          })
        }
        style={styles.action}
      />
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
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    backgroundColor: colors.surface,
  },
  action: { flex: 1, paddingHorizontal: SPACING.sm },
}));
