import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Banner,
  Button,
  Card,
  IconButton,
  IconTile,
  Text,
  type IconName,
} from '@/components/ui';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useRecordingBanners } from '@/hooks/recording/useRecordingBanners';
import type { RecordingNotice } from '@/services/recording/notices';
import { SPACING, useTheme, type Tone } from '@/theme';

const NOTICE_ICONS: Record<RecordingNotice, { icon: IconName; tone: Tone }> = {
  permissionRevoked: { icon: 'location', tone: 'high' },
  gpsRefused: { icon: 'warning', tone: 'moderate' },
  lowBattery: { icon: 'battery-dead', tone: 'moderate' },
  notificationsOff: { icon: 'notifications', tone: 'primary' },
};

/** Renders the `RecordingNotice` and the `isDetectionOff` banner, or null when neither applies. */
export function RecordingBanners(): ReactElement | null {
  const { t } = useTranslation();
  const { hasLargeText } = useTheme();
  const {
    isDetectionOff,
    notice,
    enableDetection,
    resolveNotice,
    dismissNotice,
  } = useRecordingBanners();
  useAnnouncement(notice && t(`recording.banners.${notice}.title`));
  if (!notice && !isDetectionOff) return null;

  return (
    <View style={styles.banners}>
      {isDetectionOff && (
        <Banner
          message={t('recording.banners.detectionOff')}
          onPress={enableDetection}
        />
      )}
      {notice && (
        <Card style={styles.notice}>
          {!hasLargeText && <IconTile {...NOTICE_ICONS[notice]} />}
          <View style={styles.body}>
            <View role='alert'>
              <Text variant='bodyStrong' style={styles.title}>
                {t(`recording.banners.${notice}.title`)}
              </Text>
              <Text variant='caption' color='secondary'>
                {t(`recording.banners.${notice}.message`)}
              </Text>
            </View>
            <Button
              size='link'
              label={t(`recording.banners.${notice}.action`)}
              onPress={resolveNotice}
            />
          </View>
          <View style={styles.dismiss}>
            <IconButton
              icon='close'
              color='secondary'
              accessibilityLabel={t('recording.banners.dismiss')}
              onPress={dismissNotice}
            />
          </View>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: SPACING.sm },
  notice: { flexDirection: 'row', padding: 14, paddingBottom: SPACING.xs },
  body: { flex: 1 },
  title: { marginRight: SPACING.xl, marginBottom: 2 },
  dismiss: { position: 'absolute', top: 0, right: 0 },
});
