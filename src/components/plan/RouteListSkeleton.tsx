import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScoreBadgeSkeleton } from '@/components/risk';
import { Skeleton, Text } from '@/components/ui';
import { createStyleHook, RADIUS, SPACING } from '@/theme';

const DETAIL_WIDTHS = ['80%', '65%', '72%'] as const;

export function RouteListSkeleton(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <>
      <Text aria-live='polite' variant='caption' color='secondary'>
        {t('plan.loading')}
      </Text>
      {DETAIL_WIDTHS.map((width) => (
        <View key={width} style={styles.card}>
          <ScoreBadgeSkeleton />
          <View style={styles.texts}>
            <Skeleton width={72} height={16} />
            <Skeleton width={width} height={12} />
          </View>
        </View>
      ))}
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
  },
  texts: { flex: 1, gap: SPACING.sm },
}));
