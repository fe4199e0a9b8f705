import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  IconButton,
  IconTile,
  ListCard,
  Section,
  Text,
  Touchable,
} from '@/components/ui';
import { useFormatter } from '@/hooks/common/useFormatter';
import { useSavedPlans, type TitledPlan } from '@/hooks/plan/useSavedPlans';
import { describePlan } from '@/i18n/describeRoute';
import { createStyleHook, SPACING, useTheme } from '@/theme';

import { ScorePill } from './ScorePill';

interface Props {
  /** `isOutlined` is true on a `surface` background, where the card needs a border. */
  isOutlined?: boolean;
  /**
   * `onOpened` is called after a plan is opened. When `onOpened` is set, the rows have no delete
   * button.
   */
  onOpened?: () => void;
}

function PlanRowContent({ plan }: { plan: TitledPlan }): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const { hasLargeText } = useTheme();
  const scorePill = <ScorePill score={plan.score} />;
  return (
    <>
      {!hasLargeText && <IconTile icon='bookmark' />}
      <View style={styles.texts}>
        <Text variant='bodyStrong' numberOfLines={3}>
          {plan.title}
        </Text>
        <Text variant='caption' color='secondary'>
          {describePlan(formatter, plan)}
        </Text>
        {hasLargeText && scorePill}
      </View>
      {!hasLargeText && scorePill}
    </>
  );
}

export function SavedPlanList({
  isOutlined,
  onOpened,
}: Props): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const { savedPlans, openPlan, deletePlan } = useSavedPlans();
  if (savedPlans.length === 0) return null;
  return (
    <Section title={t('plan.save.listTitle')}>
      <ListCard style={isOutlined && styles.outlined}>
        {savedPlans.map((plan) => (
          <View key={plan.id} style={styles.row}>
            <Touchable
              onPress={() => {
                openPlan(plan);
                onOpened?.();
              }}
              style={styles.summary}
            >
              <PlanRowContent plan={plan} />
            </Touchable>
            {!onOpened && (
              <View style={styles.deleteButton}>
                <IconButton
                  icon='trash-outline'
                  color='secondary'
                  accessibilityLabel={t('plan.save.deleteLabel', {
                    title: plan.title,
                  })}
                  onPress={() => deletePlan(plan)}
                />
              </View>
            )}
          </View>
        ))}
      </ListCard>
    </Section>
  );
}

const useStyles = createStyleHook((colors) => ({
  outlined: { borderWidth: 1, borderColor: colors.border },
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  texts: { flex: 1, alignItems: 'flex-start' },
  deleteButton: { marginLeft: -SPACING.md },
}));
