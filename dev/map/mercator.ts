import type { LatLon } from '@scoring';

export interface Vector {
  x: number;
  y: number;
}

/** Projects to Web Mercator on the unit square; `y` increases southward. */
export function projectPosition({ lat, lon }: LatLon): Vector {
  return {
    x: lon / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI),
  };
}

export function unprojectPoint({ x, y }: Vector): LatLon {
  return {
    lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
    lon: (x - 0.5) * 360,
  };
}
