import type { LayoutRectangle } from 'react-native';
import type { Camera, LatLng, Region } from 'react-native-maps';

import {
  getDestinationPoint,
  getMetersPerLonDegree,
  RADIANS_PER_DEGREE,
  type LatLon,
} from '@scoring';

import type { FollowCamera, MapBounds, MapCamera } from '../../map';

/** `GOOGLE_WORLD_SIZE` is the width of the world in points at Google Maps' zoom 0. */
const GOOGLE_WORLD_SIZE = 256;
const APPLE_VERTICAL_FIELD_OF_VIEW_DEG = 30;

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

/** Google Maps reads `zoom`, and Apple Maps reads `altitude`. */
export function toNativeCamera(
  { center, spanM, headingDeg }: FollowCamera,
  { width, height }: LayoutRectangle,
): Camera {
  const metersPerPoint = spanM / width;
  const parallelLengthM = 360 * getMetersPerLonDegree(center.lat);
  const halfAngleRad =
    (APPLE_VERTICAL_FIELD_OF_VIEW_DEG / 2) * RADIANS_PER_DEGREE;
  return {
    center: toLatLng(center),
    heading: headingDeg,
    pitch: 0,
    zoom: Math.log2(parallelLengthM / metersPerPoint / GOOGLE_WORLD_SIZE),
    altitude: (height * metersPerPoint) / 2 / Math.tan(halfAngleRad),
  };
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
