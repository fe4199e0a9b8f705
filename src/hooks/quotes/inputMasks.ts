import type { Mask, MaskArray } from 'react-native-mask-input';

import { MAX_POSTCODE_INPUT_LENGTH } from '@rules/postcodes';

import { DATE_PART_LENGTHS, DATE_SEPARATOR, type DatePart } from './dateInput';

function createDigitMask(digitCount: number): MaskArray {
  return Array<RegExp>(digitCount).fill(/\d/);
}

export const YEAR_MASK = createDigitMask(4);

const ZIP_MASK = createDigitMask(5);
const ZIP_PLUS_FOUR_MASK = [...ZIP_MASK, '-', ...createDigitMask(4)];
const UK_POSTCODE_MASK = Array<RegExp>(MAX_POSTCODE_INPUT_LENGTH).fill(
  /[a-z\d\s]/i,
);

export function getPostcodeMask(text = ''): MaskArray {
  if (/[a-z]/i.test(text)) return UK_POSTCODE_MASK;
  // Autofill can append a space, which would select `ZIP_PLUS_FOUR_MASK` without `trim`.
  return text.trim().length > ZIP_MASK.length ? ZIP_PLUS_FOUR_MASK : ZIP_MASK;
}

/** A separator in `text` terminates its date part, so `4/8/1991` keeps its one-digit day and month. */
export function createDateMask(dateOrder: DatePart[]): Mask {
  return (text = '') => {
    const closedParts = text.trimStart().split(/\D/).slice(0, -1);
    return dateOrder.flatMap((part, index) => {
      const digitMask = createDigitMask(
        Math.min(
          DATE_PART_LENGTHS[part],
          closedParts[index]?.length ?? Infinity,
        ),
      );
      return index === 0 ? digitMask : [DATE_SEPARATOR, ...digitMask];
    });
  };
}
