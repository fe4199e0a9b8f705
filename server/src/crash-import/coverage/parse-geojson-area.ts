import { z } from 'zod';
import type { CoveragePolygon } from '@scoring';
import { parseWithSchema } from '../reading/parse-with-schema';
import { convertToMultiPolygon } from './territories';

const WGS84_MESSAGE =
  'positions must be [longitude, latitude] in WGS 84 degrees';

const position = z.tuple(
  [
    z.number().min(-180, WGS84_MESSAGE).max(180, WGS84_MESSAGE),
    z.number().min(-90, WGS84_MESSAGE).max(90, WGS84_MESSAGE),
  ],
  z.number(),
);
const rings = z.array(z.array(position).min(3)).min(1);
const polygon = z.object({ type: z.literal('Polygon'), coordinates: rings });
const multiPolygon = z.object({
  type: z.literal('MultiPolygon'),
  coordinates: z.array(rings),
});
const feature = z.object({
  type: z.literal('Feature'),
  geometry: z.discriminatedUnion('type', [polygon, multiPolygon]),
});
const collection = z.object({
  type: z.literal('FeatureCollection'),
  features: z.array(feature),
});

const AREA_SCHEMA = z.discriminatedUnion('type', [
  polygon,
  multiPolygon,
  feature,
  collection,
]);

/** Collects the polygons of a GeoJSON geometry, feature or feature collection. */
export function parseGeoJsonArea(json: unknown): CoveragePolygon {
  const area = parseWithSchema(AREA_SCHEMA, json);
  const members = area.type === 'FeatureCollection' ? area.features : [area];
  const coordinates = members.flatMap(
    (member) =>
      convertToMultiPolygon(
        member.type === 'Feature' ? member.geometry : member,
      ).coordinates,
  );
  return { type: 'MultiPolygon', coordinates };
}
