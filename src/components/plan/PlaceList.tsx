import type { ReactElement } from 'react';

import { getDistanceM, type LatLon } from '@scoring';

import { ListCard, ListRow, Text, type IconName } from '@/components/ui';
import { useFormatter } from '@/hooks/common/useFormatter';
import type { Place } from '@/services/planning/RoutingService';

const PLACE_ICONS: Record<Place['kind'], IconName> = {
  address: 'home',
  junction: 'git-merge',
  poi: 'location',
  postcode: 'mail',
  street: 'trail-sign',
  town: 'business',
};

interface Props {
  places: Place[];
  near: LatLon | null;
  isRecent?: boolean;
  onChoose: (place: Place) => void;
}

export function PlaceList({
  places,
  near,
  isRecent = false,
  onChoose,
}: Props): ReactElement {
  const { formatDistance } = useFormatter();
  return (
    <ListCard>
      {places.map((place) => (
        <ListRow
          key={`${place.id}-${place.name}`}
          icon={isRecent ? 'time' : PLACE_ICONS[place.kind]}
          tone={isRecent ? 'neutral' : 'primary'}
          title={place.name}
          subtitle={place.detail}
          trailing={
            near && (
              <Text variant='caption' color='secondary' maxScale={1.2}>
                {formatDistance(getDistanceM(near, place))}
              </Text>
            )
          }
          onPress={() => onChoose(place)}
        />
      ))}
    </ListCard>
  );
}
