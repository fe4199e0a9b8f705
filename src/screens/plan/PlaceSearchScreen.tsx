import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { MAX_PLACE_QUERY_LENGTH } from '@rules/places';

import { CategoryChips } from '@/components/plan/CategoryChips';
import { FavoriteTiles } from '@/components/plan/FavoriteTiles';
import { PlaceList } from '@/components/plan/PlaceList';
import { SavedPlanList } from '@/components/plan/SavedPlanList';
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
  Text,
  TextField,
} from '@/components/ui';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { usePlaceSearch, type PlaceSearch } from '@/hooks/plan/usePlaceSearch';
import type { PlaceSearchTarget, ScreenProps } from '@/navigators/routes';

interface Props {
  search: PlaceSearch;
  target: PlaceSearchTarget;
}

function RecentPlaces({ search }: Pick<Props, 'search'>): ReactElement {
  const { t } = useTranslation();
  const { recentPlaces, near, choosePlace, clearRecentPlaces } = search;
  if (recentPlaces.length === 0)
    return (
      <Text variant='caption' color='secondary' isCentered>
        {t('plan.search.hint')}
      </Text>
    );
  return (
    <Section title={t('plan.search.recent')}>
      <PlaceList places={recentPlaces} near={near} onChoose={choosePlace} />
      <Button
        variant='plain'
        size='pill'
        label={t('plan.search.clearRecent')}
        onPress={clearRecentPlaces}
      />
    </Section>
  );
}

function Suggestions({ search, target: { kind } }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { chooseCurrentLocation, removeFavorite } = search;
  const isFavorite = kind === 'home' || kind === 'work';
  return (
    <>
      {!isFavorite && <FavoriteTiles onChoose={search.chooseFavorite} />}
      {!isFavorite && <CategoryChips onChoose={search.setText} />}
      {(chooseCurrentLocation ?? removeFavorite) && (
        <ListCard>
          {chooseCurrentLocation && (
            <ListRow
              icon='navigate'
              title={t('plan.currentLocation')}
              isBusy={search.isLocating}
              onPress={chooseCurrentLocation}
            />
          )}
          {isFavorite && removeFavorite && (
            <ListRow
              isDestructive
              icon='trash'
              title={t(`plan.favorites.remove.${kind}`)}
              onPress={removeFavorite}
            />
          )}
        </ListCard>
      )}
      {kind === 'destination' && <SavedPlanList onOpened={navigation.goBack} />}
      <RecentPlaces search={search} />
    </>
  );
}

function SearchResults({ search, target }: Props): ReactElement {
  const { t } = useTranslation();
  const { text, results, near, choosePlace } = search;
  const noResultsTitle = t('plan.search.noResultsTitle', { text: text.trim() });
  useAnnouncement(results.status === 'empty' ? noResultsTitle : null);
  useAnnouncement(results.status === 'failed' ? results.message : null);
  switch (results.status) {
    case 'idle':
      return <Suggestions search={search} target={target} />;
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
          title={noResultsTitle}
          message={t(
            target.kind === 'destination'
              ? 'plan.search.noResultsWithPin'
              : 'plan.search.noResults',
          )}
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
  }
}

export function PlaceSearchScreen({
  route: { params: target },
}: ScreenProps<'PlaceSearch'>): ReactElement {
  const { t } = useTranslation();
  const search = usePlaceSearch(target);
  const { text, results, setText } = search;
  const title = t(`plan.search.titles.${target.kind}`);
  const isLoading =
    results.status === 'loading' ||
    (results.status === 'found' && results.isStale);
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
        leading={
          isLoading ? (
            <ActivityIndicator aria-hidden />
          ) : (
            <Icon name='search' color='secondary' />
          )
        }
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
      <SearchResults search={search} target={target} />
    </Screen>
  );
}
