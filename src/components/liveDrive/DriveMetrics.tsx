import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Pill, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/common/useFormatter';
import { useElapsedTime } from '@/hooks/recording/useElapsedTime';
import type { LiveDrive } from '@/services/recording/recorderStatus';
import { SPACING, useTheme } from '@/theme';

export function DriveMetrics({ drive }: { drive: LiveDrive }): ReactElement {
  const { t } = useTranslation();
  const { hasLargeText } = useTheme();
  const elapsedTime = useElapsedTime(drive.startedAt);
  const distance = useFormatter().getDistanceParts(drive.distanceM);
  return (
    <>
      <View style={[styles.row, styles.pills]}>
        <Pill
          icon='ellipse'
          tone='high'
          label={t('recording.live.recording')}
        />
        <Pill
          icon={drive.isSaverForced ? 'battery-dead' : 'battery-half'}
          tone={drive.isSaverForced ? 'moderate' : 'neutral'}
          label={t(
            `${hasLargeText ? 'recording' : 'recording.live'}.modes.${drive.mode}`,
          )}
        />
      </View>
      <View style={styles.row}>
        <Metric label={t('recording.live.elapsed')} value={elapsedTime} />
        <Metric label={t('recording.live.distance')} {...distance} />
      </View>
      {drive.isSaverForced && (
        <Banner icon='battery-dead' message={t('recording.live.lowBattery')} />
      )}
    </>
  );
}

function Metric({
  label,
  value,
  unit,
}: {
  label: string;
  value: string;
  unit?: string;
}): ReactElement {
  return (
    <View accessible style={styles.figure}>
      <Text variant='figure' isTabular>
        {value}
        {unit ? (
          <Text variant='title' maxScale={1.15}>{` ${unit}`}</Text>
        ) : null}
      </Text>
      <Text color='secondary' maxScale={1.4}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  pills: { justifyContent: 'space-between' },
  figure: { flexGrow: 1, minWidth: '38%' },
});
