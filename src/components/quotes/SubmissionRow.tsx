import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button, ListRow } from '@/components/ui';
import { SPACING, useTheme } from '@/theme';

const STATUS_ICONS = {
  pending: { icon: 'paper-plane', tone: 'primary' },
  declined: { icon: 'remove-circle', tone: 'neutral' },
  failed: { icon: 'time', tone: 'moderate' },
} as const;

interface Props {
  insurerLabel: string;
  status: keyof typeof STATUS_ICONS;
  onRetry?: (() => void) | null;
}

export function SubmissionRow({
  insurerLabel,
  status,
  onRetry,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors, hasLargeText } = useTheme();
  const retryButton = status === 'failed' && onRetry && (
    <Button
      size='link'
      label={t('common.retry')}
      onPress={onRetry}
      style={hasLargeText && styles.stackedRetry}
    />
  );
  const spinner = status === 'pending' && (
    <ActivityIndicator aria-hidden color={colors.primary.line} />
  );

  return (
    <>
      <ListRow
        {...STATUS_ICONS[status]}
        title={t(`quotes.results.submission.${status}`, {
          insurer: insurerLabel,
        })}
        trailing={spinner || (!hasLargeText && retryButton)}
      />
      {hasLargeText && retryButton}
    </>
  );
}

const styles = StyleSheet.create({
  stackedRetry: { marginHorizontal: 14, marginBottom: SPACING.sm },
});
