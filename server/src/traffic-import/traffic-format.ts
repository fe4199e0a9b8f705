import { z } from 'zod';
import {
  loadFormat,
  MAPPING_LIST_SCHEMA,
  MAPPING_TEXT_SCHEMA,
} from '../file-import/load-format';

const MAPPING_SCHEMA = z.strictObject({
  columns: z.strictObject({
    /** Without `id`, rows with identical coordinates belong to one count point. */
    id: MAPPING_LIST_SCHEMA.optional(),
    latitude: MAPPING_LIST_SCHEMA,
    longitude: MAPPING_LIST_SCHEMA,
    vehiclesPerDay: MAPPING_LIST_SCHEMA,
    year: MAPPING_LIST_SCHEMA.optional(),
    roadName: MAPPING_LIST_SCHEMA.optional(),
    /** The rows of a count point and year that differ in `direction` are summed. */
    direction: MAPPING_LIST_SCHEMA.optional(),
  }),
  missingValues: z.array(MAPPING_TEXT_SCHEMA).optional(),
});

/** `TrafficFormat` describes a publisher's CSV files of traffic counts. */
export type TrafficFormat = z.infer<typeof MAPPING_SCHEMA>;

export type TrafficColumn = keyof TrafficFormat['columns'];

export const TRAFFIC_FORMATS = {
  dft: {
    columns: {
      id: ['count_point_id'],
      latitude: ['latitude'],
      longitude: ['longitude'],
      vehiclesPerDay: ['all_motor_vehicles'],
      year: ['year'],
      roadName: ['road_name'],
      direction: ['direction_of_travel'],
    },
    // For an unnumbered road, `road_name` contains only the class letter.
    missingValues: ['C', 'U'],
  },
} satisfies Record<string, TrafficFormat>;

export function loadTrafficFormat(nameOrPath: string): Promise<TrafficFormat> {
  return loadFormat(nameOrPath, TRAFFIC_FORMATS, MAPPING_SCHEMA);
}
