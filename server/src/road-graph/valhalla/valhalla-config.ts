import type { CountryCode } from '@rules/regions';
// `defaults` is the output of `valhalla_build_config`, committed because that tool requires Python.
import defaults from './valhalla-defaults.json';

/** Valhalla allocates one tile cache of `TILE_CACHE_BYTES` per thread. */
const TILE_CACHE_BYTES = 512 * 1024 * 1024;

/** Valhalla's default `search_cutoff` of 35 km would snap a location outside the extract to a distant road. */
export const MAX_SNAP_DISTANCE_M = 1_000;

/** `traceEdges` limits a shape's points but not its length, which can exceed the default of 200 km. */
const MAX_TRACE_DISTANCE_M = 10_000_000;

export function createEngineConfig(tileDirectory: string): object {
  return {
    ...defaults,
    // `logging` is disabled because Valhalla's log lines contain coordinates.
    logging: { type: '' },
    mjolnir: { tile_dir: tileDirectory, max_cache_size: TILE_CACHE_BYTES },
    service_limits: {
      ...defaults.service_limits,
      allow_hard_exclusions: true,
      trace: {
        ...defaults.service_limits.trace,
        max_distance: MAX_TRACE_DISTANCE_M,
      },
    },
    loki: {
      ...defaults.loki,
      service_defaults: {
        ...defaults.loki.service_defaults,
        search_cutoff: MAX_SNAP_DISTANCE_M,
      },
    },
  };
}

export function createBuildConfig(
  tileDirectory: string,
  countryCode: CountryCode,
): object {
  return {
    logging: { type: 'std_err', color: false },
    mjolnir: {
      tile_dir: tileDirectory,
      // `shortcuts` is false because a shortcut edge stores its own speed, and would bypass the
      // risk-adjusted edges that it spans.
      shortcuts: false,
      include_bicycle: false,
      include_pedestrian: false,
      // No boundary database is built. Valhalla then assumes left-hand traffic when
      // `use_admin_db` is true, and right-hand traffic when it is false.
      data_processing: { use_admin_db: countryCode === 'GB' },
    },
  };
}
