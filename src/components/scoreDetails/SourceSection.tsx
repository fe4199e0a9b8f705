import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Section, Skeleton, Text } from '@/components/ui';
import {
  useRegionSources,
  type RegionSource,
} from '@/hooks/scoreDetails/useRegionSources';
import {
  formatCrashSource,
  listSourceLimitations,
} from '@/i18n/describeCrashSource';

import { Note } from './Note';

interface Props {
  regionCodes: string[];
  /**
   * `datasetVersion` is the version that a trip was scored with; a note is shown when the current
   * version differs.
   */
  datasetVersion?: string | null;
}

export function SourceSection({
  regionCodes,
  datasetVersion,
}: Props): ReactElement {
  const { t } = useTranslation();
  const sources = useRegionSources(regionCodes);
  const isEarlierDataset =
    datasetVersion &&
    sources?.[0] &&
    sources[0].datasetVersion !== datasetVersion;

  return (
    <Section title={t('scoreDetails.source.title')}>
      {sources ? (
        <Card>
          {sources.map((source) => (
            <SourceDescription key={source.regionCode} dataset={source} />
          ))}
          {sources.length === 0 && (
            <Text color='secondary'>{t('scoreDetails.source.unknown')}</Text>
          )}
          {isEarlierDataset ? (
            <Note text={t('scoreDetails.source.earlierDataset')} />
          ) : null}
        </Card>
      ) : (
        <Skeleton height={72} />
      )}
    </Section>
  );
}

function SourceDescription({
  dataset,
}: {
  dataset: RegionSource;
}): ReactElement {
  const { regionCode, source } = dataset;
  return (
    <>
      <View>
        <Text variant='bodyStrong'>{formatCrashSource(source)}</Text>
        {source.attribution !== source.name && (
          <Text variant='caption' color='secondary'>
            {source.attribution}
          </Text>
        )}
      </View>
      {listSourceLimitations(regionCode, dataset).map((limitation) => (
        <Note key={limitation} text={limitation} />
      ))}
    </>
  );
}
