import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, IconTile, Pill, ProgressBar, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/common/useFormatter';
import { useRegionDownload } from '@/hooks/coverage/useRegionDownload';
import { formatCrashSource } from '@/i18n/describeCrashSource';
import type { DatasetSummary, RegionStatus } from '@/services/hotspots/Dataset';
import { SPACING, useTheme } from '@/theme';
import { getRegionName } from '@rules/regions';

const BYTES_PER_KILOBYTE = 1e3;
const BYTES_PER_MEGABYTE = 1e6;

interface Props {
  region: RegionStatus;
  dataset: DatasetSummary;
}

/** A region that has crash data, with the controls of its download. */
export function RegionRow({ region, dataset }: Props): ReactElement {
  const { regionCode, listed, stored, hasPartialDownload } = region;
  const { t } = useTranslation();
  const { hasLargeText } = useTheme();
  const { progress, startDownload, cancelDownload, removeRegion } =
    useRegionDownload(regionCode);
  const name = getRegionName(regionCode);
  const isIdle = progress === null;
  const isCurrent = stored?.datasetVersion === listed?.datasetVersion;
  const startAction = stored ? 'update' : 'download';

  return (
    <View style={styles.row}>
      <View style={styles.header}>
        {!hasLargeText && (
          <IconTile
            icon={stored ? 'checkmark-circle' : 'map'}
            tone={stored ? 'low' : 'primary'}
          />
        )}
        <View style={styles.texts}>
          <Text variant='bodyStrong'>{name}</Text>
          <DatasetDescription {...dataset} />
          <View style={styles.pills}>
            {!dataset.source.coversWholeRegion && (
              <Pill label={t('coverage.partOfRegion')} />
            )}
            {isIdle && stored && !isCurrent && (
              <Pill label={t('coverage.updateAvailable')} tone='primary' />
            )}
            {isIdle && hasPartialDownload && (
              <Pill label={t('coverage.interrupted')} tone='moderate' />
            )}
          </View>
        </View>
        <View style={!hasLargeText && styles.inlineActions}>
          {isIdle && !isCurrent && (
            <IconButton
              icon='cloud-download-outline'
              color='primary'
              accessibilityLabel={t(
                `coverage.actions.${hasPartialDownload ? 'resume' : startAction}`,
                { region: name },
              )}
              onPress={startDownload}
            />
          )}
          {isIdle && stored && (
            <IconButton
              icon='trash-outline'
              color='secondary'
              accessibilityLabel={t('coverage.actions.remove', {
                region: name,
              })}
              onPress={removeRegion}
            />
          )}
          {(!isIdle || (hasPartialDownload && !stored)) && (
            <IconButton
              icon='close-circle-outline'
              color='secondary'
              accessibilityLabel={t('coverage.actions.cancel', {
                region: name,
              })}
              onPress={cancelDownload}
            />
          )}
        </View>
      </View>
      {!isIdle && (
        <View style={styles.progress}>
          <ProgressBar
            progress={progress}
            accessibilityLabel={t('coverage.progressLabel', { region: name })}
          />
          <Text variant='caption' color='secondary' isTabular>
            {t('coverage.progress', { percent: Math.round(100 * progress) })}
          </Text>
        </View>
      )}
    </View>
  );
}

function DatasetDescription({
  source,
  hotspotCount,
  downloadBytes,
}: DatasetSummary): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const size =
    downloadBytes < BYTES_PER_MEGABYTE
      ? t('coverage.size.kilobytes', {
          size: formatNumber(Math.ceil(downloadBytes / BYTES_PER_KILOBYTE)),
        })
      : t('coverage.size.megabytes', {
          size: formatNumber(downloadBytes / BYTES_PER_MEGABYTE, 1),
        });
  const total = formatNumber(hotspotCount);
  return (
    <>
      <Text variant='caption' color='secondary'>
        {formatCrashSource(source)}
      </Text>
      <Text variant='caption' color='secondary'>
        {t('coverage.hotspots', { count: hotspotCount, total, size })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, padding: 14, paddingRight: SPACING.xs },
  header: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1 },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
    marginTop: SPACING.xs,
  },
  inlineActions: { flexDirection: 'row' },
  progress: { gap: SPACING.xs, marginRight: 10 },
});
