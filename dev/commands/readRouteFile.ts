import { z } from 'zod';

import { getPathLengthM, MAX_PATH_LENGTH_M, type LatLon } from '@scoring';
import { POSITION_SCHEMA } from '@server/geometry/geojson-schemas';

import { readJsonFile } from './readJsonFile';

const lineString = z.object({
  type: z.literal('LineString'),
  coordinates: z
    .array(POSITION_SCHEMA)
    .min(2)
    .transform((positions) => positions.map(([lon, lat]) => ({ lat, lon })))
    .refine(
      (points) => getPathLengthM(points) <= MAX_PATH_LENGTH_M,
      `must be at most ${MAX_PATH_LENGTH_M} m long`,
    ),
});
const feature = z.object({ type: z.literal('Feature'), geometry: lineString });
const collection = z.object({
  type: z.literal('FeatureCollection'),
  features: z.array(feature).length(1),
});
const FILE_SCHEMA = z.discriminatedUnion('type', [
  lineString,
  feature,
  collection,
]);

/**
 * Reads the GeoJSON LineString in `filePath`: the root object, a Feature's geometry, or that of a
 * FeatureCollection's only feature.
 */
export function readRouteFile(filePath: string): LatLon[] {
  const json = readJsonFile(filePath, FILE_SCHEMA);
  const member = json.type === 'FeatureCollection' ? json.features[0] : json;
  return (member.type === 'Feature' ? member.geometry : member).coordinates;
}
