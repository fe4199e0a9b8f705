import { z } from 'zod';

import { REGION_CODES, type RegionCode } from '@rules/regions';
import { getHotspotWeight, type ScoringRegion } from '@scoring';
import { AREA_SCHEMA, POSITION_SCHEMA } from '@server/geometry/geojson-schemas';
import { HOTSPOT_SCHEMA } from '@server/hotspots/hotspot-schema';

import { readJsonFile } from './readJsonFile';

type FileRegion = ScoringRegion & { regionCode: RegionCode };

const REGION_SCHEMA = z
  .object({
    regionCode: z.enum(REGION_CODES),
    eRef: z.number().positive(),
    coveragePolygon: AREA_SCHEMA,
    omittedMotorways: z
      .object({
        outline: AREA_SCHEMA,
        lines: z.array(z.array(POSITION_SCHEMA)),
        entrances: z.array(POSITION_SCHEMA),
        exits: z.array(POSITION_SCHEMA),
      })
      .nullish(),
    hotspots: createUniqueArraySchema(
      HOTSPOT_SCHEMA.extend({ regionCode: z.string().optional() }),
      'id',
    ),
  })
  .refine(
    ({ regionCode, hotspots }) =>
      hotspots.every(
        (hotspot) => (hotspot.regionCode ?? regionCode) === regionCode,
      ),
    "each hotspot's regionCode must equal that of its region",
  );

const FILE_SCHEMA = z.object({
  regions: createUniqueArraySchema(REGION_SCHEMA, 'regionCode'),
});

/** Reads the output of `export-hotspots`. Each `weight` is computed from the crash counts. */
export function readHotspotsFile(filePath: string): FileRegion[] {
  return readJsonFile(filePath, FILE_SCHEMA).regions.map((region) => ({
    ...region,
    hotspots: region.hotspots.map((hotspot) => ({
      ...hotspot,
      regionCode: region.regionCode,
      weight: getHotspotWeight(hotspot),
    })),
  }));
}

function createUniqueArraySchema<Item>(
  itemSchema: z.ZodType<Item>,
  key: keyof Item & string,
) {
  return z
    .array(itemSchema)
    .refine(
      (items) => new Set(items.map((item) => item[key])).size === items.length,
      `each ${key} must be unique`,
    );
}
