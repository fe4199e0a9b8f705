import type { LatLon } from '@scoring';

import { toPosition } from './localFrame';
import {
  getGridPoint,
  getRow,
  SACRAMENTO_ORIGIN,
} from './sacramento/gridFrame';

interface SamplePlace extends LatLon {
  name: string;
}

function createGridPlace(
  name: string,
  column: number,
  row: number,
): SamplePlace {
  return { name, ...toPosition(SACRAMENTO_ORIGIN, getGridPoint(column, row)) };
}

/**
 * `SAMPLE_PLACES` holds the fixture places for tests and seeds; place search returns each by its
 * `name`.
 */
export const SAMPLE_PLACES = {
  /** `home` is the fake location service's initial position. */
  home: createGridPlace('1320 3rd Avenue', 13.4, 28),
  park: createGridPlace('McKinley Park', 32, getRow('F') + 0.5),
  /** `POST /routes` returns two routes from `home` to `office`, and three to `market`. */
  office: createGridPlace('Tule Works', 16.5, getRow('E') + 0.15),
  market: createGridPlace('Alder & Vine Market', 27.5, getRow('R') + 0.15),
  gym: createGridPlace('Ironleaf Climbing Gym', 5.5, getRow('I') + 0.15),
  college: createGridPlace('Two Rivers College', 54.5, getRow('J') + 0.15),
  /** `townWithoutData` is inside a covered state, but outside its `coveragePolygon`. */
  townWithoutData: { name: 'Auburn', lat: 38.8966, lon: -121.0769 },
  /**
   * `uncoveredTown` is in Wyoming, which is not covered, and is reachable from `home` on Interstate
   * 80.
   */
  uncoveredTown: { name: 'Evanston', lat: 41.2683, lon: -110.9632 },
  /** `britishTown` is in Great Britain, so it is unreachable from `home`. */
  britishTown: { name: 'Wexcombe', lat: 52.2405, lon: -1.3105 },
} satisfies Record<string, SamplePlace>;
