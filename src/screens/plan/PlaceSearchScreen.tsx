import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_PLACE_QUERY_LENGTH } from '@rules/places';

import { PlaceList } from '@/components/plan/PlaceList';
import {
  Button,
  Icon,
  IconButton,
  ListCard,
  ListRow,
  LoadingView,
  Screen,
  Section,
  StatusView,
  TextField,
} from '@/components/ui';
import { usePlaceSearch, type PlaceSearch } from '@/hooks/plan/usePlaceSearch';
import type { ScreenProps } from '@/navigators/routes';

function SearchResults({ search }: { search: PlaceSearch }): ReactElement {
  const { t } = useTranslation();
  const { text, results, near, choosePlace, clearRecentPlaces } = search;
  switch (results.status) {
    case 'loading':
      return <LoadingView cardHeights={[60, 60, 60]} />;
    case 'found':
      return (
        <PlaceList places={results.places} near={near} onChoose={choosePlace} />
      );
    case 'empty':
      return (
        <StatusView
          icon='search'
          title={t('plan.search.noResultsTitle', { text: text.trim() })}
          message={t('plan.search.noResults')}
        />
      );
    case 'failed':
      return (
        <StatusView
          icon='cloud-offline'
          tone='high'
          title={t('plan.search.errorTitle')}
          message={results.message}
          action={{ label: t('common.retry'), onPress: results.retry }}
        />
      );
    case 'recent':
      if (results.places.length === 0)
        return (
          <StatusView
            icon='search'
            title={t('plan.search.hintTitle')}
            message={t('plan.search.hint')}
          />
        );
      return (
        <Section title={t('plan.search.recent')}>
          <PlaceList
            isRecent
            places={results.places}
            near={near}
            onChoose={choosePlace}
          />
          <Button
            variant='plain'
            size='pill'
            label={t('plan.search.clearRecent')}
            onPress={clearRecentPlaces}
          />
        </Section>
      );
  }
}

export function PlaceSearchScreen({
  route,
}: ScreenProps<'PlaceSearch'>): ReactElement {
  const { t } = useTranslation();
  const search = usePlaceSearch(route.params.end);
  const { text, setText, chooseCurrentLocation } = search;
  const title = t(`plan.search.${route.params.end}`);
  return (
    <Screen title={title}>
      <TextField
        autoFocus
        isLabelHidden
        label={title}
        placeholder={t('plan.search.placeholder')}
        value={text}
        maxLength={MAX_PLACE_QUERY_LENGTH}
        autoCorrect={false}
        returnKeyType='search'
        leading={<Icon name='search' size={18} color='secondary' />}
        trailing={
          text !== '' && (
            <IconButton
              icon='close-circle'
              color='secondary'
              accessibilityLabel={t('plan.search.clear')}
              onPress={() => setText('')}
            />
          )
        }
        onChangeText={setText}
      />
      {chooseCurrentLocation && text === '' && (
        <ListCard>
          <ListRow
            icon='navigate'
            title={t('plan.currentLocation')}
            onPress={chooseCurrentLocation}
          />
        </ListCard>
      )}
      <SearchResults search={search} />
    </Screen>
  );
}
