import { z } from 'zod';
import type { CoveragePolygon } from '@scoring';

const WGS84_MESSAGE =
  'positions must be [longitude, latitude] in WGS 84 degrees';

/** `POSITION_SCHEMA` accepts `[lon, lat]`, optionally followed by an altitude. */
export const POSITION_SCHEMA = z.tuple(
  [
    z.number().min(-180, WGS84_MESSAGE).max(180, WGS84_MESSAGE),
    z.number().min(-90, WGS84_MESSAGE).max(90, WGS84_MESSAGE),
  ],
  z.number(),
);

const rings = z.array(z.array(POSITION_SCHEMA).min(3)).min(1);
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

/** `AREA_SCHEMA` collects the polygons of a GeoJSON geometry, feature or feature collection. */
export const AREA_SCHEMA = z
  .discriminatedUnion('type', [polygon, multiPolygon, feature, collection])
  .transform((area): CoveragePolygon => {
    const members = area.type === 'FeatureCollection' ? area.features : [area];
    const coordinates = members
      .map((member) => (member.type === 'Feature' ? member.geometry : member))
      .flatMap((geometry) =>
        geometry.type === 'Polygon'
          ? [geometry.coordinates]
          : geometry.coordinates,
      );
    return { type: 'MultiPolygon', coordinates };
  });
