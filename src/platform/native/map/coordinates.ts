import type { LatLng, Region } from 'react-native-maps';

import { getDestinationPoint, type LatLon } from '@scoring';

import type { MapBounds, MapCamera } from '../../map';

export function toLatLng({ lat, lon }: LatLon): LatLng {
  return { latitude: lat, longitude: lon };
}

export function toBounds({
  latitude,
  longitude,
  latitudeDelta,
  longitudeDelta,
}: Region): MapBounds {
  return {
    south: latitude - latitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
    west: longitude - longitudeDelta / 2,
    east: longitude + longitudeDelta / 2,
  };
}

/** Returns two opposite corners of the area that `camera` must show. */
export function getCameraExtent(camera: MapCamera): [LatLng, LatLng] {
  if (camera.kind === 'fit') {
    const { south, west, north, east } = camera.bounds;
    return [
      toLatLng({ lat: south, lon: west }),
      toLatLng({ lat: north, lon: east }),
    ];
  }
  const { center, spanM } = camera;
  return [
    toLatLng(getDestinationPoint(center, 260, spanM / 2)),
    toLatLng(getDestinationPoint(center, 80, spanM / 2)),
  ];
}

export function getCameraRegion(camera: MapCamera): Region {
  const [southWest, northEast] = getCameraExtent(camera);
  return {
    latitude: (southWest.latitude + northEast.latitude) / 2,
    longitude: (southWest.longitude + northEast.longitude) / 2,
    latitudeDelta: northEast.latitude - southWest.latitude,
    longitudeDelta: northEast.longitude - southWest.longitude,
  };
}
