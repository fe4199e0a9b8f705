import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  IconButton,
  IconTile,
  Pill,
  ProgressBar,
  Text,
  Touchable,
} from '@/components/ui';
import { useFormatter } from '@/hooks/common/useFormatter';
import type { RegionMatch } from '@/hooks/coverage/groupRegions';
import { useRegionDownload } from '@/hooks/coverage/useRegionDownload';
import { formatAreaName, formatCrashSource } from '@/i18n/describeCrashSource';
import type { DatasetSummary } from '@/services/hotspots/Dataset';
import { SPACING, useTheme } from '@/theme';
import { getRegionName } from '@rules/regions';

import { AreaMap } from './AreaMap';

const BYTES_PER_KILOBYTE = 1e3;
const BYTES_PER_MEGABYTE = 1e6;

interface Props {
  region: RegionMatch;
  dataset: DatasetSummary;
  isExpanded: boolean;
  onExpand: () => void;
}

/**
 * Renders a region that has crash data with its download controls, and its map when `isExpanded` is
 * true.
 */
export function RegionRow({
  region,
  dataset,
  isExpanded,
  onExpand,
}: Props): ReactElement {
  const { regionCode, listed, stored, hasPartialDownload, matchingCity } =
    region;
  const { t } = useTranslation();
  const { hasLargeText } = useTheme();
  const name = formatAreaName(regionCode, dataset);
  const { progress, startDownload, cancelDownload, removeRegion } =
    useRegionDownload(regionCode, name);
  const isIdle = progress === null;
  const isCurrent = stored?.datasetVersion === listed?.datasetVersion;
  const startAction = stored ? 'update' : 'download';

  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <Touchable
          aria-expanded={isExpanded}
          onPress={onExpand}
          style={styles.summary}
        >
          {!hasLargeText && (
            <IconTile
              icon={stored ? 'checkmark-circle' : 'map'}
              tone={stored ? 'low' : 'primary'}
            />
          )}
          <View style={styles.texts}>
            <Text variant='bodyStrong'>{name}</Text>
            {!dataset.source.coversWholeRegion && (
              <Text variant='caption' color='secondary'>
                {t('coverage.partOf', { region: getRegionName(regionCode) })}
              </Text>
            )}
            <DatasetDescription {...dataset} />
            {!isExpanded && (
              <Text variant='captionStrong' color='primary'>
                {t('coverage.showMap')}
              </Text>
            )}
            <View style={styles.pills}>
              {isExpanded && dataset.source.omitsMotorways && (
                <Pill label={t('coverage.omitsMotorways')} />
              )}
              {matchingCity && (
                <Pill
                  label={t('coverage.includes', { city: matchingCity })}
                  tone='low'
                />
              )}
              {isIdle && stored && !isCurrent && (
                <Pill label={t('coverage.updateAvailable')} tone='primary' />
              )}
              {isIdle && hasPartialDownload && (
                <Pill label={t('coverage.interrupted')} tone='moderate' />
              )}
            </View>
          </View>
        </Touchable>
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
      {isExpanded && <AreaMap regionCode={regionCode} areaName={name} />}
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
  row: { gap: SPACING.sm, padding: 14 },
  header: { flexDirection: 'row', marginRight: -10 },
  summary: { flex: 1, flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1 },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
    marginTop: SPACING.xs,
  },
  inlineActions: { flexDirection: 'row' },
  progress: { gap: SPACING.xs },
});
