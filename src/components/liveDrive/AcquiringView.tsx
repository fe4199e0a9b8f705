import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { createStyleHook, RADIUS, SPACING, useTheme } from '@/theme';

export function AcquiringView(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors, hasLargeText } = useTheme();
  useAnnouncement(t('guidance.acquiring'));
  return (
    <View role='status' style={styles.view}>
      <View style={styles.halo}>
        <ActivityIndicator
          aria-hidden
          size='large'
          color={colors.primary.line}
        />
      </View>
      <Text variant='title' isCentered>
        {t('guidance.acquiring')}
      </Text>
      {!hasLargeText && (
        <Text color='secondary' isCentered>
          {t('guidance.acquiringHint')}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  view: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xxl,
  },
  halo: {
    padding: SPACING.xl,
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surface,
  },
}));
