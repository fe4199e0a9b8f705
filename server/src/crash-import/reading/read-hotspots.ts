import { JSONParser } from '@streamparser/json';
import { z } from 'zod';
import { REGION_CODES, type RegionCode } from '@rules/regions';
import {
  getCrashCount,
  getHotspotWeight,
  type Hotspot,
  type HotspotPattern,
  isPointCovered,
} from '@scoring';
import type { FailedCheck } from '../../file-import/import-check';
import { InputFileError, streamText } from '../../file-import/input-file';
import { parseWithSchema } from '../../file-import/parse-with-schema';
import { PrecisionCounter } from '../../file-import/precision-counter';
import type { ProgressListener } from '../../file-import/progress';
import { RowCounter } from '../../file-import/row-counter';
import { HOTSPOT_SCHEMA } from '../../hotspots/hotspot-schema';
import { getRegionBoundary } from '../coverage/region-boundary';
import {
  comparePatterns,
  MIN_PATTERN_CRASH_COUNT,
  MIN_SHARE_RATIO,
} from '../patterns/find-patterns';
import { comparePositions } from '../positions';
import { SKIP_REASON_LABELS, type SkipReason } from './skip-reasons';

/** `WEIGHT_TOLERANCE` tolerates a `weight` rounded to one decimal place. */
const WEIGHT_TOLERANCE = 0.051;

const ELEMENT_SCHEMA = HOTSPOT_SCHEMA.extend({
  regionCode: z.enum(REGION_CODES),
  weight: z.number().optional(),
});

/** `EXPORTED_REGIONS_SCHEMA` validates the `regions` property in the output of `export-hotspots`. */
const EXPORTED_REGIONS_SCHEMA = z.array(
  z.object({
    regionCode: z.string(),
    eRef: z.number().positive(),
    hotspots: z.array(z.looseObject({})),
  }),
);

export interface HotspotReading {
  /** `hotspots` is sorted by `comparePositions`. */
  hotspots: Hotspot[];
  rows: RowCounter;
  /**
   * `eRef` is set when the only input file is the output of `export-hotspots`, and holds the
   * exported value.
   */
  eRef?: number;
  failedChecks: FailedCheck[];
}

/** Returns the hotspots of `regionCode` in `files`, each a JSON array or the output of `export-hotspots`. */
export async function readHotspots(
  files: string[],
  regionCode: RegionCode,
  onProgress?: ProgressListener,
): Promise<HotspotReading> {
  const hotspotsById = new Map<string, Hotspot>();
  const rows = new RowCounter(SKIP_REASON_LABELS);
  const precision = new PrecisionCounter();
  let eRef: number | undefined;

  function findSkipReason(hotspot: Hotspot): SkipReason | null {
    if (hotspot.weight === 0) return 'noInjury';
    if (hotspot.regionCode !== regionCode) return 'outsideRegion';
    if (!isPointCovered(hotspot, getRegionBoundary(regionCode)))
      return 'outsideRegion';
    return hotspotsById.has(hotspot.id) ? 'repeatedId' : null;
  }

  function addElement(path: string, element: unknown): void {
    const hotspot = parseHotspot(element);
    const skipReason = findSkipReason(hotspot);
    rows.readCount++;
    if (skipReason) return rows.addSkipped(skipReason);
    hotspotsById.set(hotspot.id, hotspot);
    precision.addPosition(path, null, hotspot);
  }

  for (const path of files) {
    const eRefsByRegion = await readElements(
      path,
      (element) => addElement(path, element),
      onProgress,
    );
    if (files.length === 1) eRef = eRefsByRegion.get(regionCode);
  }
  rows.assertAnyUsed(files);
  return {
    hotspots: [...hotspotsById.values()].sort(comparePositions),
    rows,
    eRef,
    failedChecks: precision.listFailedChecks(),
  };
}

function parseHotspot(json: unknown): Hotspot {
  const { patterns = [], ...hotspot } = parseWithSchema(ELEMENT_SCHEMA, json);
  const weight = getHotspotWeight(hotspot);
  if (Math.abs((hotspot.weight ?? weight) - weight) > WEIGHT_TOLERANCE) {
    throw new Error(
      `weight: ${hotspot.weight} contradicts the crash counts, which give ${weight}`,
    );
  }
  assertValidPatterns(patterns, getCrashCount(hotspot));
  return patterns.length > 0
    ? { ...hotspot, weight, patterns: patterns.sort(comparePatterns) }
    : { ...hotspot, weight };
}

function assertValidPatterns(
  patterns: HotspotPattern[],
  totalCount: number,
): void {
  if (new Set(patterns.map(({ kind }) => kind)).size < patterns.length)
    throw new Error('patterns: each kind must occur once');
  for (const { kind, crashCount, shareRatio } of patterns) {
    if (
      crashCount < MIN_PATTERN_CRASH_COUNT ||
      crashCount > totalCount ||
      shareRatio < MIN_SHARE_RATIO
    )
      throw new Error(
        `patterns: ${kind} needs a crashCount from ${MIN_PATTERN_CRASH_COUNT} to the hotspot's total of ${totalCount}, and a shareRatio of at least ${MIN_SHARE_RATIO}`,
      );
  }
}

/**
 * Calls `onElement` for each hotspot in `path`, and returns the `eRef` of each exported region.
 * The row number in an error is the 1-based index of the hotspot.
 */
async function readElements(
  path: string,
  onElement: (element: unknown) => void,
  onProgress?: ProgressListener,
): Promise<Map<string, number>> {
  const eRefsByRegion = new Map<string, number>();
  let rowNumber = 1;
  const visitElement = (element: unknown): void => {
    onElement(element);
    rowNumber++;
  };
  const parser = new JSONParser({ paths: ['$.*'], keepStack: false });
  parser.onValue = ({ key, value }) => {
    if (typeof key === 'number') return visitElement(value);
    if (key !== 'regions')
      throw new Error(
        'the file must be a JSON array of hotspots or the output of export-hotspots',
      );
    for (const { regionCode, eRef, hotspots } of parseWithSchema(
      EXPORTED_REGIONS_SCHEMA,
      value,
    )) {
      eRefsByRegion.set(regionCode, eRef);
      for (const hotspot of hotspots) visitElement({ regionCode, ...hotspot });
    }
  };
  try {
    for await (const chunk of streamText(path, onProgress)) parser.write(chunk);
    if (!parser.isEnded) parser.end();
  } catch (error) {
    throw error instanceof InputFileError
      ? error
      : new InputFileError(path, rowNumber, error);
  }
  return eRefsByRegion;
}
