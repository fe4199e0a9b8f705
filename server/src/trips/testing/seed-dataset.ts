import { randomUUID } from 'node:crypto';
import { getCellId, type Hotspot } from '../../../../scoring';
import {
  createBoxPolygon,
  createHotspotNearRoute,
} from '../../../../scoring/testing/builders';
import type { Queryable } from '../../database/database.service';
import { TEST_ROUTE } from './trip-builders';

/** With an eRef of 1, these give `TEST_ROUTE` the score 28. */
const TEST_HOTSPOTS = [
  createHotspotNearRoute(TEST_ROUTE, { alongM: 2000, fatal: 1 }),
  createHotspotNearRoute(TEST_ROUTE, { alongM: 7000, slight: 4 }),
];

/** Replaces all crash data with one dataset around `TEST_ROUTE`. */
export async function seedDataset(
  database: Queryable,
  {
    eRef = 1,
    hotspots = TEST_HOTSPOTS,
  }: { eRef?: number; hotspots?: Hotspot[] } = {},
): Promise<void> {
  await database.query('DELETE FROM region_datasets');
  await database.query(
    `INSERT INTO region_datasets (
       region_code, dataset_version, e_ref, coverage_polygon, coverage_bounds, hotspot_count,
       download_bytes, source_name, attribution, severity_detail, omits_motorways
     ) VALUES ('US-CA', $1, $2, $3, '(-180,-90),(180,90)', $4, 0, 'Test', 'Test', 'full', false)`,
    [randomUUID(), eRef, createBoxPolygon(), hotspots.length],
  );
  const rows = hotspots.map((hotspot, index) => ({
    ...hotspot,
    region_code: hotspot.regionCode,
    row_index: index,
    cell_id: getCellId(hotspot),
    period_years: hotspot.periodYears,
    road_names: hotspot.roadNames,
  }));
  await database.query(
    'INSERT INTO hotspots SELECT * FROM json_populate_recordset(NULL::hotspots, $1)',
    [JSON.stringify(rows)],
  );
}
