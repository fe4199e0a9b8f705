import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScoreBadge } from '@/components/risk';
import { IconButton, Pill, Section, Text, Touchable } from '@/components/ui';
import { useFormatter } from '@/hooks/common/useFormatter';
import { useSavedPlans } from '@/hooks/plan/useSavedPlans';
import { describeRoute } from '@/i18n/describeRoute';
import { createStyleHook, RADIUS, SPACING } from '@/theme';

export function SavedPlanList(): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { savedPlans, openPlan, deletePlan } = useSavedPlans();
  if (savedPlans.length === 0) return null;
  return (
    <Section title={t('plan.idle.savedPlans')}>
      {savedPlans.map((plan) => (
        <View key={plan.id} style={styles.card}>
          <Touchable onPress={() => openPlan(plan)} style={styles.summary}>
            <ScoreBadge score={plan.score} />
            <View style={styles.texts}>
              <Text variant='bodyStrong' numberOfLines={2}>
                {plan.destLabel}
              </Text>
              <Text variant='caption' color='secondary'>
                {`${formatter.formatDuration(plan.route.durationS)} · ${describeRoute(formatter, plan.route)}`}
              </Text>
              {plan.syncState === 'local' && (
                <Pill
                  icon='cloud-offline-outline'
                  label={t('plan.save.notSynced')}
                />
              )}
            </View>
          </Touchable>
          <IconButton
            icon='trash-outline'
            color='secondary'
            accessibilityLabel={t('plan.save.deleteLabel', {
              destination: plan.destLabel,
            })}
            onPress={() => deletePlan(plan)}
          />
        </View>
      ))}
    </Section>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingRight: 0,
  },
  texts: { flex: 1, gap: 2 },
}));
