import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, IconTile, Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import type { RequestOutcome } from '@/services/quotes/requestOutcome';
import { SPACING, useTheme } from '@/theme';

const OUTCOME_ICONS = {
  sending: { icon: 'shield-checkmark', tone: 'primary' },
  received: { icon: 'cloud-offline', tone: 'neutral' },
  expired: { icon: 'hourglass', tone: 'moderate' },
  declined: { icon: 'document-text', tone: 'neutral' },
  error: { icon: 'alert-circle', tone: 'high' },
  unconfirmed: { icon: 'cloud-offline', tone: 'moderate' },
} as const;

interface Props {
  outcome: Exclude<RequestOutcome, 'quoted'>;
  onRetry: (() => void) | null;
}

export function OutcomeCard({ outcome, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const { hasLargeText } = useTheme();
  useAnnouncement(t(`quotes.results.explanation.${outcome}.title`));
  return (
    <Card>
      <View role='status' style={styles.explanation}>
        {!hasLargeText && <IconTile {...OUTCOME_ICONS[outcome]} size={44} />}
        <View style={styles.texts}>
          <Text variant='heading'>
            {t(`quotes.results.explanation.${outcome}.title`)}
          </Text>
          <Text variant='caption' color='secondary'>
            {t(`quotes.results.explanation.${outcome}.message`)}
          </Text>
        </View>
      </View>
      {onRetry && (
        <Button icon='refresh' label={t('common.retry')} onPress={onRetry} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  explanation: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
