import {
  getMetersPerLonDegree,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type LatLon,
} from '@scoring';

/** `Point` is an offset in meters east and north of a frame's origin. */
export type Point = readonly [x: number, y: number];

export function toPosition(origin: LatLon, [x, y]: Point): LatLon {
  return {
    lat: origin.lat + y / METERS_PER_DEGREE,
    lon: origin.lon + x / getMetersPerLonDegree(origin.lat),
  };
}

export function toPoint(origin: LatLon, { lat, lon }: LatLon): Point {
  return [
    (lon - origin.lon) * getMetersPerLonDegree(origin.lat),
    (lat - origin.lat) * METERS_PER_DEGREE,
  ];
}

export function rotateClockwise([x, y]: Point, angleDeg: number): Point {
  const cos = Math.cos(angleDeg * RADIANS_PER_DEGREE);
  const sin = Math.sin(angleDeg * RADIANS_PER_DEGREE);
  return [x * cos + y * sin, y * cos - x * sin];
}
