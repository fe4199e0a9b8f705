import type { LatLon } from '@scoring';

import { toPosition } from './localFrame';
import {
  getGridPoint,
  getRow,
  SACRAMENTO_ORIGIN,
} from './sacramento/gridFrame';

export interface SamplePlace extends LatLon {
  name: string;
}

function createGridPlace(
  name: string,
  column: number,
  row: number,
): SamplePlace {
  return { name, ...toPosition(SACRAMENTO_ORIGIN, getGridPoint(column, row)) };
}

/** Places that tests and seeds rely on. Searching for a `name` finds the place. */
export const SAMPLE_PLACES = {
  /** Where the fake phone is parked. */
  home: createGridPlace('1320 3rd Avenue', 13.4, 28),
  /** Routes from `home` differ in band, and the safer choice is slower. */
  park: createGridPlace('McKinley Park', 32, getRow('F') + 0.5),
  office: createGridPlace('Tule Works', 16.5, getRow('E') + 0.15),
  market: createGridPlace('Alder & Vine Market', 27.5, getRow('R') + 0.15),
  gym: createGridPlace('Ironleaf Climbing Gym', 5.5, getRow('I') + 0.15),
  college: createGridPlace('Two Rivers College', 54.5, getRow('J') + 0.15),
  /** In a covered state, but outside the area that the crash data describes. */
  townWithoutData: { name: 'Auburn', lat: 38.8966, lon: -121.0769 },
  /** In Wyoming, which is not covered; Interstate 80 leads there from `home`. */
  uncoveredTown: { name: 'Evanston', lat: 41.2683, lon: -110.9632 },
  /** In Great Britain, so no road leads there from `home`. */
  britishTown: { name: 'Wexcombe', lat: 52.2405, lon: -1.3105 },
} satisfies Record<string, SamplePlace>;
