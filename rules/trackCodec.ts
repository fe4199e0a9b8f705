import type { TrackPoint } from '../scoring/types';

/**
 * A track travels and is stored as one string, about a tenth the size of its JSON.
 * Each point is six integers, written as differences from the previous point in
 * the character scheme of encoded polylines.
 */
const FIELD_COUNT = 6;
export const UNITS_PER_DEGREE = 1e6;
const UNITS_PER_METER = 10;
const UNKNOWN_BEARING = -1;

const FIRST_CHAR_CODE = 63;
const DIGIT_BASE = 32;
/** Ten base-32 digits stay below 2^53, so decoding is exact. */
const MAX_DIGIT_SCALE = DIGIT_BASE ** 9;

/** Keeps time to 1 ms, position to 11 cm, speed and accuracy to 0.1, and bearing to 1°. */
export function encodeTrack(points: readonly TrackPoint[]): string {
  let previousFields: number[] = new Array<number>(FIELD_COUNT).fill(0);
  return points
    .map((point) => {
      const fields = quantizePoint(point);
      let text = '';
      for (let index = 0; index < FIELD_COUNT; index++) {
        text += encodeInteger(fields[index] - previousFields[index]);
      }
      previousFields = fields;
      return text;
    })
    .join('');
}

/** Throws a RangeError when `text` is not a whole number of points, or a position is off the globe. */
export function decodeTrack(text: string): TrackPoint[] {
  const points: TrackPoint[] = [];
  const fields = new Array<number>(FIELD_COUNT).fill(0);
  let fieldIndex = 0;
  let value = 0;
  let scale = 1;

  for (let index = 0; index < text.length; index++) {
    const digit = text.charCodeAt(index) - FIRST_CHAR_CODE;
    if (digit < 0 || digit >= 2 * DIGIT_BASE || scale > MAX_DIGIT_SCALE) {
      throw new RangeError(`track has an invalid character at index ${index}`);
    }
    if (digit >= DIGIT_BASE) {
      value += (digit - DIGIT_BASE) * scale;
      scale *= DIGIT_BASE;
      continue;
    }
    value += digit * scale;
    fields[fieldIndex++] += value % 2 === 0 ? value / 2 : -(value + 1) / 2;
    value = 0;
    scale = 1;
    if (fieldIndex === FIELD_COUNT) {
      points.push(restorePoint(fields, points.length));
      fieldIndex = 0;
    }
  }

  if (fieldIndex !== 0 || scale !== 1) {
    throw new RangeError(`track ends inside point ${points.length}`);
  }
  return points;
}

function quantizePoint(point: TrackPoint): number[] {
  return [
    Math.round(point.ts),
    Math.round(point.lat * UNITS_PER_DEGREE),
    Math.round(point.lon * UNITS_PER_DEGREE),
    Math.round(point.speedMps * UNITS_PER_METER),
    Math.round(point.accuracyM * UNITS_PER_METER),
    point.bearingDeg === null
      ? UNKNOWN_BEARING
      : Math.round(point.bearingDeg) % 360,
  ];
}

function restorePoint(fields: number[], pointIndex: number): TrackPoint {
  const lat = fields[1] / UNITS_PER_DEGREE;
  const lon = fields[2] / UNITS_PER_DEGREE;
  if (Math.abs(lat) > 90 || Math.abs(lon) > 180) {
    throw new RangeError(`track point ${pointIndex} is not a valid position`);
  }
  return {
    ts: fields[0],
    lat,
    lon,
    speedMps: fields[3] / UNITS_PER_METER,
    accuracyM: fields[4] / UNITS_PER_METER,
    bearingDeg: fields[5] < 0 ? null : fields[5],
  };
}

// Arithmetic replaces bit operations, which would truncate a timestamp to 32 bits.
function encodeInteger(integer: number): string {
  if (!Number.isSafeInteger(integer)) {
    throw new RangeError('every field of a track point must be finite');
  }
  let value = integer < 0 ? -2 * integer - 1 : 2 * integer;
  let text = '';
  while (value >= DIGIT_BASE) {
    text += String.fromCharCode(
      FIRST_CHAR_CODE + DIGIT_BASE + (value % DIGIT_BASE),
    );
    value = Math.floor(value / DIGIT_BASE);
  }
  return text + String.fromCharCode(FIRST_CHAR_CODE + value);
}
