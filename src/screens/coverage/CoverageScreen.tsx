import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RegionRow } from '@/components/coverage/RegionRow';
import {
  Banner,
  Icon,
  IconButton,
  ListCard,
  ListRow,
  LoadingView,
  Screen,
  Section,
  StatusView,
  Text,
  TextField,
} from '@/components/ui';
import type { RegionSection } from '@/hooks/coverage/groupRegions';
import { useCoverage } from '@/hooks/coverage/useCoverage';
import { describeError } from '@/i18n/describeError';
import { getRegionName, type RegionCode } from '@rules/regions';

const MAX_QUERY_LENGTH = 40;

export function CoverageScreen(): ReactElement {
  const { t } = useTranslation();
  const {
    sections,
    error,
    query,
    setQuery,
    expandedCode,
    expandRegion,
    refresh,
  } = useCoverage();
  const clearQuery = () => setQuery('');

  if (!sections) {
    return (
      <Screen title={t('coverage.title')}>
        {error ? (
          <StatusView
            icon='cloud-offline'
            title={t('coverage.errorTitle')}
            message={describeError(error)}
            action={{ label: t('common.retry'), onPress: refresh }}
          />
        ) : (
          <LoadingView cardHeights={[52, 96, 96, 280]} />
        )}
      </Screen>
    );
  }

  return (
    <Screen title={t('coverage.title')}>
      <Text variant='caption' color='secondary'>
        {t('coverage.introduction')}
      </Text>
      <TextField
        isLabelHidden
        label={t('coverage.search')}
        placeholder={t('coverage.search')}
        value={query}
        onChangeText={setQuery}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        enterKeyHint='search'
        leading={<Icon name='search' size={18} color='secondary' />}
        trailing={
          query ? (
            <IconButton
              icon='close-circle'
              color='secondary'
              accessibilityLabel={t('coverage.clearSearch')}
              onPress={clearQuery}
            />
          ) : null
        }
      />
      {error ? (
        <Banner
          icon='cloud-offline'
          message={t('coverage.outdated')}
          actionLabel={t('common.retry')}
          onPress={refresh}
        />
      ) : null}
      {sections.map((section) => (
        <RegionList
          key={section.kind}
          {...section}
          expandedCode={expandedCode}
          onExpand={expandRegion}
        />
      ))}
      {sections.length === 0 && (
        <StatusView
          icon='search'
          title={t('coverage.noResults.title', { query: query.trim() })}
          message={t('coverage.noResults.message')}
          action={{
            label: t('coverage.noResults.action'),
            onPress: clearQuery,
          }}
        />
      )}
    </Screen>
  );
}

interface RegionListProps extends RegionSection {
  expandedCode: RegionCode | null;
  onExpand: (regionCode: RegionCode) => void;
}

function RegionList({
  kind,
  regions,
  expandedCode,
  onExpand,
}: RegionListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t(`coverage.sections.${kind}`)}>
      <ListCard>
        {regions.map((region) => {
          const { regionCode, stored, listed } = region;
          const dataset = stored ?? listed;
          return dataset ? (
            <RegionRow
              key={regionCode}
              region={region}
              dataset={dataset}
              isExpanded={regionCode === expandedCode}
              onExpand={() => onExpand(regionCode)}
            />
          ) : (
            <ListRow key={regionCode} title={getRegionName(regionCode)} />
          );
        })}
      </ListCard>
    </Section>
  );
}
