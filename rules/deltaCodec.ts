/**
 * This module applies the encoded polyline algorithm to rows of any number of integers: each
 * integer is written in base 32 as its difference from the same column of the previous row.
 */
const FIRST_CHAR_CODE = 63;
const DIGIT_BASE = 32;
/**
 * `MAX_DIGIT_SCALE` limits an integer to ten base-32 digits, which stay below 2^53, so decoding is
 * exact.
 */
const MAX_DIGIT_SCALE = DIGIT_BASE ** 9;

export function encodeRows<Item>(
  items: readonly Item[],
  createRow: (item: Item) => number[],
): string {
  let previousRow: number[] = [];
  return items
    .map((item) => {
      const row = createRow(item);
      let text = '';
      for (let index = 0; index < row.length; index++) {
        text += encodeInteger(row[index] - (previousRow[index] ?? 0));
      }
      previousRow = row;
      return text;
    })
    .join('');
}

/**
 * Throws a RangeError when `text` is not a whole number of rows.
 * `parseRow` must not retain `row`, which is reused for the next call.
 */
export function decodeRows<Item>(
  text: string,
  columnCount: number,
  parseRow: (row: readonly number[], rowIndex: number) => Item,
): Item[] {
  const items: Item[] = [];
  const row = new Array<number>(columnCount).fill(0);
  let columnIndex = 0;
  let value = 0;
  let scale = 1;

  for (let index = 0; index < text.length; index++) {
    const digit = text.charCodeAt(index) - FIRST_CHAR_CODE;
    if (digit < 0 || digit >= 2 * DIGIT_BASE || scale > MAX_DIGIT_SCALE) {
      throw new RangeError(`text has an invalid character at index ${index}`);
    }
    if (digit >= DIGIT_BASE) {
      value += (digit - DIGIT_BASE) * scale;
      scale *= DIGIT_BASE;
      continue;
    }
    value += digit * scale;
    row[columnIndex++] += value % 2 === 0 ? value / 2 : -(value + 1) / 2;
    value = 0;
    scale = 1;
    if (columnIndex === columnCount) {
      items.push(parseRow(row, items.length));
      columnIndex = 0;
    }
  }

  if (columnIndex !== 0 || scale !== 1) {
    throw new RangeError(`text ends inside point ${items.length}`);
  }
  return items;
}

// Uses arithmetic on `integer`, because bitwise operators would truncate a timestamp to 32 bits.
function encodeInteger(integer: number): string {
  if (!Number.isSafeInteger(integer)) {
    throw new RangeError('every field of a point must be finite');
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
