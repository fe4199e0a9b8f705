import type { LatLon } from '@scoring';

/** Metres east and north of a frame's origin. */
export type Point = readonly [x: number, y: number];

const METRES_PER_DEGREE = 111_195;
const RADIANS_PER_DEGREE = Math.PI / 180;

function getMetresPerLongitudeDegree(origin: LatLon): number {
  return METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
}

export function toPosition(origin: LatLon, [x, y]: Point): LatLon {
  return {
    lat: origin.lat + y / METRES_PER_DEGREE,
    lon: origin.lon + x / getMetresPerLongitudeDegree(origin),
  };
}

export function toPoint(origin: LatLon, { lat, lon }: LatLon): Point {
  return [
    (lon - origin.lon) * getMetresPerLongitudeDegree(origin),
    (lat - origin.lat) * METRES_PER_DEGREE,
  ];
}

export function rotateClockwise([x, y]: Point, angleDeg: number): Point {
  const cos = Math.cos(angleDeg * RADIANS_PER_DEGREE);
  const sin = Math.sin(angleDeg * RADIANS_PER_DEGREE);
  return [x * cos + y * sin, y * cos - x * sin];
}
