import { getPathLengthM, MAX_PATH_LENGTH_M, type LatLon } from '@scoring';

import { JsonValue } from './JsonValue';

/** Reads a GeoJSON LineString: bare, in a Feature, or as a FeatureCollection's only feature. */
export function readRouteFile(filePath: string): LatLon[] {
  const coordinates = findLineString(JsonValue.readFile(filePath)).getProperty(
    'coordinates',
  );
  const points = coordinates.getItems(2).map((item) => item.getPosition());
  if (getPathLengthM(points) > MAX_PATH_LENGTH_M) {
    throw coordinates.createError(`at most ${MAX_PATH_LENGTH_M} m long`);
  }
  return points;
}

function findLineString(geoJson: JsonValue): JsonValue {
  const type = geoJson.getProperty('type');
  switch (type.value) {
    case 'LineString':
      return geoJson;
    case 'Feature':
      return findLineString(geoJson.getProperty('geometry'));
    case 'FeatureCollection': {
      const features = geoJson.getProperty('features');
      const items = features.getItems();
      if (items.length !== 1) throw features.createError('exactly one feature');
      return findLineString(items[0]);
    }
    default:
      throw type.createError('"LineString"');
  }
}
