import type { ReactElement } from 'react';

import { getDistanceM, type LatLon } from '@scoring';

import { ListCard, ListRow, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/common/useFormatter';
import type { Place } from '@/services/planning/RoutingService';

import { getPlaceIcon } from './placeIcons';

interface Props {
  places: Place[];
  near: LatLon | null;
  onChoose: (place: Place) => void;
}

export function PlaceList({ places, near, onChoose }: Props): ReactElement {
  const { formatDistance } = useFormatter();
  return (
    <ListCard>
      {places.map((place) => (
        <ListRow
          key={`${place.id}-${place.name}`}
          {...getPlaceIcon(place)}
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
