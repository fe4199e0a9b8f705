import type { MapStyleElement } from 'react-native-maps';

import type { Colors } from '@/theme';

/** Returns the `customMapStyle` for Google Maps; Apple Maps ignores that prop. */
export function createGoogleMapStyle({ map }: Colors): MapStyleElement[] {
  const createFill = (featureType: string, color: string): MapStyleElement => ({
    featureType,
    elementType: 'geometry',
    stylers: [{ color }],
  });
  return [
    createFill('all', map.land),
    createFill('poi.park', map.park),
    createFill('water', map.water),
    createFill('road', map.minorRoad),
    createFill('road.arterial', map.majorRoad),
    createFill('road.highway', map.motorway),
    { elementType: 'labels.text.fill', stylers: [{ color: map.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: map.land }] },
    {
      featureType: 'poi',
      elementType: 'labels',
      stylers: [{ visibility: 'off' }],
    },
    { featureType: 'transit', stylers: [{ visibility: 'off' }] },
  ];
}
