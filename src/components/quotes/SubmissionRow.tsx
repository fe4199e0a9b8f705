import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button, ListRow } from '@/components/ui';
import { useTheme } from '@/theme';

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

/** An insurer that has given no quote. */
export function SubmissionRow({
  insurerLabel,
  status,
  onRetry,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ListRow
      {...STATUS_ICONS[status]}
      title={t(`quotes.results.submission.${status}`, {
        insurer: insurerLabel,
      })}
      trailing={
        <>
          {status === 'pending' && (
            <ActivityIndicator aria-hidden color={colors.primary.line} />
          )}
          {status === 'failed' && onRetry && (
            <Button size='link' label={t('common.retry')} onPress={onRetry} />
          )}
        </>
      }
    />
  );
}
