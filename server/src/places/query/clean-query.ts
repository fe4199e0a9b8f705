const PROXIMITY_PATTERN =
  /\b(near me|near here|near by|nearby|around me|close by|close to me)\b|^\s*(the )?(nearest|closest)\b/gi;
const JUNCTION_PREFIX_PATTERN =
  /^\s*(the )?(corner|junction|intersection) of\b/i;
const ZIP_EXTENSION_PATTERN = /(?<=\b\d{5})-?\d{4}\b/g;
/** `FRACTION_PATTERN` matches the fraction in "2801 1/2 Folsom St". */
const FRACTION_PATTERN = /(?<=\d)( +[13]\/[24]| *½)/g;
/**
 * `UNIT_PATTERN` requires a unit identifier that contains a digit or is one letter, which excludes
 * names such as "Flat Iron".
 */
const UNIT_PATTERN =
  /(\b(apartment|apt|flat|floor|fl|room|rm|suite|ste|unit)\b\.? *#?|#) *([a-z]?-?\d[\da-z-]*|[a-z])\b/gi;
const FLOOR_PATTERN =
  /\b(\d+(st|nd|rd|th)|ground|first|second|third|top) floor( flat)?\b|\b(basement|garden) flat\b/gi;

/** Removes the parts of `text` that do not identify a place, such as "Apt 4" and "near me". */
export function cleanQuery(text: string): string {
  const cleanedText = [
    PROXIMITY_PATTERN,
    JUNCTION_PREFIX_PATTERN,
    ZIP_EXTENSION_PATTERN,
    FRACTION_PATTERN,
    FLOOR_PATTERN,
    UNIT_PATTERN,
  ].reduce((result, pattern) => result.replace(pattern, ' '), text);
  // When `cleanedText` has no letter or digit, as for "Unit 9", `text` is searched as a name.
  return /[\p{L}\p{N}]/u.test(cleanedText) ? cleanedText : text;
}
