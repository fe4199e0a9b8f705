import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { SPACING } from '@/theme';

interface Props {
  title: string;
  message: string;
  onRetry: () => void;
}

/** The button precedes `message`, so that it is visible in the collapsed sheet at any `fontScale`. */
export function RetryNotice({ title, message, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(`${title}. ${message}`);
  return (
    <View role='alert' style={styles.notice}>
      <View style={styles.header}>
        <Text role='heading' variant='heading' color='high' maxScale={1.3}>
          {title}
        </Text>
        <Button
          size='pill'
          variant='tinted'
          label={t('common.retry')}
          onPress={onRetry}
        />
      </View>
      <Text variant='caption' color='secondary'>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
