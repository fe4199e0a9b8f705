import KDBush from 'kdbush';
import {
  expandBounds,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type Bounds,
  type LatLon,
} from '@scoring';

/**
 * `PointIndex` finds `points` by distance, measured on the plane that is tangent at the query
 * point.
 */
export class PointIndex<Point extends LatLon> {
  private readonly tree: KDBush;

  constructor(private readonly points: readonly Point[]) {
    this.tree = new KDBush(points.length);
    for (const { lat, lon } of points) this.tree.add(lon, lat);
    this.tree.finish();
  }

  listWithin(center: LatLon, radiusM: number): Point[] {
    const { lat, lon } = center;
    const lonScale = Math.cos(lat * RADIANS_PER_DEGREE);
    const radiusDeg = radiusM / METERS_PER_DEGREE;
    const bounds = { west: lon, south: lat, east: lon, north: lat };
    return this.listNearBounds(bounds, radiusM).filter(
      (point) =>
        (point.lat - lat) ** 2 + ((point.lon - lon) * lonScale) ** 2 <=
        radiusDeg ** 2,
    );
  }

  listNearBounds(bounds: Bounds, marginM: number): Point[] {
    const { west, south, east, north } = expandBounds(bounds, marginM);
    return this.tree
      .range(west, south, east, north)
      .map((index) => this.points[index]);
  }
}
