import { MAX_JSON_DEPTH } from '@rules/limits';
import { createValidationError } from './api-error';

const [
  QUOTE,
  BACKSLASH,
  COMMA,
  OPEN_BRACE,
  CLOSE_BRACE,
  OPEN_BRACKET,
  CLOSE_BRACKET,
] = Buffer.from('"\\,{}[]');

/**
 * Scans `body` before `JSON.parse`, whose time and memory depend on the number of values rather than
 * on bytes. `MAX_JSON_DEPTH` also prevents a stack overflow in the recursive validators.
 */
export function assertJsonWithinLimits(
  body: Uint8Array,
  maxValueCount: number,
): void {
  let depth = 0;
  let valueCount = 1;
  let isInString = false;
  for (let index = 0; index < body.length; index++) {
    const byte = body[index];
    if (byte === QUOTE) isInString = !isInString;
    else if (isInString) index += byte === BACKSLASH ? 1 : 0;
    else if (byte === COMMA) valueCount++;
    else if (byte === CLOSE_BRACE || byte === CLOSE_BRACKET) depth--;
    else if (byte === OPEN_BRACE || byte === OPEN_BRACKET) {
      valueCount++;
      if (++depth > MAX_JSON_DEPTH) {
        throw createValidationError(
          `The body must be nested at most ${MAX_JSON_DEPTH} levels deep`,
        );
      }
    }
  }
  if (valueCount > maxValueCount) {
    throw createValidationError(
      `The body must contain at most ${maxValueCount} values, received ${valueCount}`,
    );
  }
}
