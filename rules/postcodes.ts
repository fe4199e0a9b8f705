import { findZipState } from './zipStates';

interface Postcode {
  /** `text` is in canonical format, such as `02134`, `10001-0001` or `W1K 7DA`. */
  text: string;
  /** `regionCode` is `GB` or `US-XX`, or null outside Great Britain, the 50 states and DC. */
  regionCode: string | null;
}

export const MAX_POSTCODE_INPUT_LENGTH = 16;

const LOWEST_ZIP_CODE = '00501';
const ZIP_PATTERN = /^(\d{5})(?:-?(\d{4}))?$/;
const UK_OUTWARD_CODE =
  '[A-PR-UWYZ](?:[1-9][0-9A-HJKPSTUW]?|[A-HK-Y]\\d[0-9ABEHMNPRV-Y]?)';
const UK_INWARD_CODE = '\\d[ABD-HJLNP-UW-Z]{2}';
const UK_PATTERN = new RegExp(`^(${UK_OUTWARD_CODE})(${UK_INWARD_CODE})$`);
/**
 * `OUTSIDE_GREAT_BRITAIN_PATTERN` matches the postcode areas of Northern Ireland, Jersey, Guernsey
 * and the Isle of Man.
 */
const OUTSIDE_GREAT_BRITAIN_PATTERN = /^(?:BT|JE|GY|IM)\d/;

/** Parses a US ZIP code or UK postcode in any case and spacing. Returns null when `input` is neither. */
export function parsePostcode(input: string): Postcode | null {
  if (input.length > MAX_POSTCODE_INPUT_LENGTH) return null;
  const compactText = input.replace(/\s/g, '').toUpperCase();
  return parseZipCode(compactText) ?? parseUkPostcode(compactText);
}

function parseZipCode(compactText: string): Postcode | null {
  const match = ZIP_PATTERN.exec(compactText);
  if (!match || match[1] < LOWEST_ZIP_CODE) return null;

  const [, zipCode, extension] = match;
  const state = findZipState(zipCode);
  return {
    text: extension ? `${zipCode}-${extension}` : zipCode,
    regionCode: state && `US-${state}`,
  };
}

function parseUkPostcode(compactText: string): Postcode | null {
  const match = UK_PATTERN.exec(compactText);
  if (!match) return null;

  const [, outwardCode, inwardCode] = match;
  return {
    text: `${outwardCode} ${inwardCode}`,
    regionCode: OUTSIDE_GREAT_BRITAIN_PATTERN.test(outwardCode) ? null : 'GB',
  };
}
