import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, IconTile, Text } from '@/components/ui';
import { useVoiceSettings } from '@/hooks/liveDrive/useVoiceSettings';
import { useOpenDrive } from '@/hooks/recording/useOpenDrive';
import { SPACING, useTheme } from '@/theme';

/** Renders the one-time prompt to enable `warnsOnEveryDrive`, or null during a drive. */
export function WarningOfferCard(): ReactElement | null {
  const { t } = useTranslation();
  const { hasLargeText } = useTheme();
  const { settings, setWarnsOnEveryDrive } = useVoiceSettings();
  const drive = useOpenDrive();
  if (settings?.warningOffer !== 'due' || drive) return null;
  return (
    <Card style={styles.card}>
      {!hasLargeText && <IconTile icon='volume-high' tone='primary' />}
      <View style={styles.body}>
        <Text variant='bodyStrong'>{t('guidance.offer.title')}</Text>
        <Text variant='caption' color='secondary'>
          {t('guidance.offer.message')}
        </Text>
        <View style={styles.actions}>
          <Button
            size='link'
            label={t('guidance.offer.accept')}
            onPress={() => setWarnsOnEveryDrive(true)}
          />
          <Button
            size='link'
            tone='neutral'
            label={t('guidance.offer.decline')}
            onPress={() => setWarnsOnEveryDrive(false)}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 14, paddingBottom: SPACING.xs },
  body: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl },
});
