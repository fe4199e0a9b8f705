import type { CsvRow } from '../../crash-import/testing/crash-builders';

let rowCount = 0;

/** Creates a row of the DfT AADF file for a new count point in Bristol. */
export function createAadfRow(overrides: CsvRow = {}): CsvRow {
  return {
    count_point_id: ++rowCount,
    year: 2023,
    road_name: 'A38',
    latitude: 51.45123,
    longitude: -2.58123,
    all_motor_vehicles: 20_000,
    ...overrides,
  };
}
