import { isSameDay } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlatList,
  RefreshControl,
  StyleSheet,
  View,
  type ListRenderItemInfo,
} from 'react-native';

import { WarningOfferCard } from '@/components/liveDrive/WarningOfferCard';
import { RecordingBanners } from '@/components/recording/RecordingBanners';
import { EmptyTripsIllustration } from '@/components/trips/EmptyTripsIllustration';
import { RecordingCard } from '@/components/trips/RecordingCard';
import { TripListItem } from '@/components/trips/TripListItem';
import {
  Banner,
  Button,
  LoadingView,
  Screen,
  StatusView,
} from '@/components/ui';
import { useStartDrive } from '@/hooks/recording/useStartDrive';
import { useTripList } from '@/hooks/trips/useTripList';
import { useTripTitles } from '@/hooks/trips/useTripTitles';
import type { Trip } from '@/services/trips/Trip';
import { SPACING, useTheme } from '@/theme';

export function TripsScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const list = useTripList();
  const { getTitle } = useTripTitles();
  const { startDrive, isStarting } = useStartDrive();
  const { drive, status, trips } = list;
  const isEmpty = status === 'ready' && trips.length === 0;
  const startAction = {
    label: t('common.startDrive'),
    icon: 'play',
    isLoading: isStarting,
    onPress: () => startDrive(),
  } as const;

  function renderTrip({ item, index }: ListRenderItemInfo<Trip>): ReactElement {
    return (
      <TripListItem
        trip={item}
        title={getTitle(item)}
        isFirstOfDay={!isOnSameDay(item, trips[index - 1])}
        isLastOfDay={!isOnSameDay(item, trips[index + 1])}
        onOpen={list.openTrip}
        onDelete={list.deleteTrip}
      />
    );
  }

  function renderPlaceholder(): ReactElement | null {
    if (status === 'loading')
      return <LoadingView cardHeights={[162, 244, 162]} />;
    if (status === 'failed') {
      return (
        <StatusView
          title={t('trips.loadFailed')}
          action={{ label: t('common.retry'), onPress: list.refreshTrips }}
        />
      );
    }
    if (drive) return null;
    return (
      <StatusView
        illustration={<EmptyTripsIllustration />}
        title={t('trips.empty')}
        action={startAction}
      />
    );
  }

  return (
    <Screen
      variant='tab'
      title={t('trips.title')}
      isScrollable={false}
      headerAction={
        !isEmpty && !drive && <Button size='pill' {...startAction} />
      }
    >
      <FlatList
        testID='trip-list'
        data={trips}
        keyExtractor={(trip) => trip.id}
        renderItem={renderTrip}
        windowSize={7}
        onEndReached={list.loadNextPage}
        onEndReachedThreshold={2}
        contentContainerStyle={styles.content}
        refreshControl={
          <RefreshControl
            refreshing={list.isRefreshing}
            onRefresh={list.refreshTrips}
            tintColor={colors.textSecondary}
            colors={[colors.primary.line]}
            progressBackgroundColor={colors.surface}
          />
        }
        ListEmptyComponent={renderPlaceholder()}
        ListHeaderComponent={
          <View style={styles.header}>
            <RecordingBanners />
            {list.syncErrorKind === 'offline' && (
              <Banner
                tone='neutral'
                icon='cloud-offline'
                message={t('trips.offline')}
              />
            )}
            {list.syncErrorKind === 'failed' && (
              <Banner
                icon='cloud-offline'
                message={t('trips.syncFailed')}
                actionLabel={t('common.retry')}
                onPress={list.refreshTrips}
              />
            )}
            {list.syncErrorKind === 'storageFull' && (
              <Banner
                icon='cloud-offline'
                message={t('settings.data.storageFull')}
              />
            )}
            {drive && <RecordingCard drive={drive} />}
            <WarningOfferCard />
          </View>
        }
      />
    </Screen>
  );
}

function isOnSameDay(trip: Trip, other: Trip | undefined): boolean {
  return other !== undefined && isSameDay(trip.startedAt, other.startedAt);
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  header: { gap: SPACING.sm },
});
