import {
  convertPosition,
  type CoveragePolygon,
  getBoundsCenter,
  getDistanceM,
  getPolygonBounds,
  isPointCovered,
  type LatLon,
} from '@scoring';

const MAX_AREA_NAME_COUNT = 3;

/**
 * `MAX_CITY_NAME_COUNT` bounds the size of `GET /regions`; that many names are about 5 kB
 * compressed.
 */
const MAX_CITY_NAME_COUNT = 1000;

export interface City extends LatLon {
  name: string;
  importance: number;
}

export interface AreaNames {
  areaNames: string[];
  cityNames: string[];
}

/** `cities` must be ordered by descending `importance`, and may lie outside `outline`. */
export function getAreaNames(
  outline: CoveragePolygon,
  cities: City[],
): AreaNames {
  const coveredCities = cities.filter((city) => isPointCovered(city, outline));
  const areaNames = outline.coordinates
    .map(([shell]): CoveragePolygon => ({
      type: 'MultiPolygon',
      coordinates: [[shell]],
    }))
    .sort((a, b) => getBoundsArea(b) - getBoundsArea(a))
    .flatMap((part) => findMainCity(part, cities)?.name ?? []);
  const cityNames = new Set(coveredCities.map(({ name }) => name));
  return {
    areaNames: areaNames.slice(0, MAX_AREA_NAME_COUNT),
    cityNames: [...cityNames].slice(0, MAX_CITY_NAME_COUNT),
  };
}

/** Returns the city with the highest `importance` in `part`. Ties resolve by distance to its center. */
function findMainCity(part: CoveragePolygon, cities: City[]): City | undefined {
  const center = getBoundsCenter(part.coordinates[0][0].map(convertPosition));
  return cities
    .filter((city) => isPointCovered(city, part))
    .sort(
      (a, b) =>
        b.importance - a.importance ||
        getDistanceM(a, center) - getDistanceM(b, center),
    )
    .at(0);
}

/** Returns the area of the bounds of `polygon`, in square degrees. */
function getBoundsArea(polygon: CoveragePolygon): number {
  const { south, west, north, east } = getPolygonBounds(polygon);
  return (north - south) * (east - west);
}
