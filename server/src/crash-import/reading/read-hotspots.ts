import { JSONParser } from '@streamparser/json';
import { z } from 'zod';
import { REGION_CODES, type RegionCode } from '@rules/regions';
import { getHotspotWeight, type Hotspot, isPointCovered } from '@scoring';
import { HOTSPOT_SCHEMA } from '../../hotspots/hotspot-schema';
import { getRegionBoundary } from '../coverage/region-boundary';
import { comparePositions } from '../positions';
import { InputFileError, streamText } from '../../file-import/input-file';
import type { ProgressListener } from '../../file-import/progress';
import { parseWithSchema } from '../../file-import/parse-with-schema';
import { RowCounter } from '../../file-import/row-counter';
import { SKIP_REASON_LABELS, type SkipReason } from './skip-reasons';

/** Tolerates a `weight` rounded to one decimal place. */
const WEIGHT_TOLERANCE = 0.051;

const ELEMENT_SCHEMA = HOTSPOT_SCHEMA.extend({
  regionCode: z.enum(REGION_CODES),
  weight: z.number().optional(),
});

export interface HotspotReading {
  /** Sorted by `comparePositions`. */
  hotspots: Hotspot[];
  rows: RowCounter;
}

/** Returns the hotspots of `regionCode` in `files`, each of which contains a JSON array. */
export async function readHotspots(
  files: string[],
  regionCode: RegionCode,
  onProgress?: ProgressListener,
): Promise<HotspotReading> {
  const hotspotsById = new Map<string, Hotspot>();
  const rows = new RowCounter(SKIP_REASON_LABELS);

  function findSkipReason(hotspot: Hotspot): SkipReason | null {
    if (hotspot.weight === 0) return 'noInjury';
    if (hotspot.regionCode !== regionCode) return 'outsideRegion';
    if (!isPointCovered(hotspot, getRegionBoundary(regionCode)))
      return 'outsideRegion';
    return hotspotsById.has(hotspot.id) ? 'repeatedId' : null;
  }

  function addElement(element: unknown): void {
    const hotspot = parseHotspot(element);
    const skipReason = findSkipReason(hotspot);
    rows.readCount++;
    if (skipReason) rows.addSkipped(skipReason);
    else hotspotsById.set(hotspot.id, hotspot);
  }

  for (const path of files) await readJsonArray(path, addElement, onProgress);
  rows.assertAnyUsed(files);
  return { hotspots: [...hotspotsById.values()].sort(comparePositions), rows };
}

function parseHotspot(json: unknown): Hotspot {
  const hotspot = parseWithSchema(ELEMENT_SCHEMA, json);
  const weight = getHotspotWeight(hotspot);
  if (Math.abs((hotspot.weight ?? weight) - weight) > WEIGHT_TOLERANCE) {
    throw new Error(
      `weight: ${hotspot.weight} contradicts the crash counts, which give ${weight}`,
    );
  }
  return { ...hotspot, weight };
}

/** The row number in an error is the 1-based index of the array element. */
async function readJsonArray(
  path: string,
  onElement: (element: unknown) => void,
  onProgress?: ProgressListener,
): Promise<void> {
  let rowNumber = 1;
  const parser = new JSONParser({ paths: ['$.*'], keepStack: false });
  parser.onValue = ({ key, value }) => {
    if (typeof key !== 'number')
      throw new Error('the file must hold a JSON array of hotspots');
    onElement(value);
    rowNumber++;
  };
  try {
    for await (const chunk of streamText(path, onProgress)) parser.write(chunk);
    if (!parser.isEnded) parser.end();
  } catch (error) {
    throw error instanceof InputFileError
      ? error
      : new InputFileError(path, rowNumber, error);
  }
}
