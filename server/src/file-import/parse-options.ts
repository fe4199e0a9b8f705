import { REGION_CODES, type RegionCode } from '@rules/regions';
import type { YearRange } from './parse-date';

export function parseRegionCode(text: string): RegionCode {
  return parseChoice('--region', REGION_CODES, text);
}

/** Parses `text` as a range such as `2020-2024`, or as a single year such as `2024`. */
export function parseYearRange(text: string): YearRange {
  const match = /^((?:19|20)\d\d)(?:[-–]((?:19|20)\d\d))?$/.exec(text);
  const firstYear = Number(match?.[1]);
  const lastYear = Number(match?.[2] ?? firstYear);
  if (firstYear <= lastYear) return { firstYear, lastYear };
  throw new Error(
    `years must be a year or an ascending range such as 2020-2024, received "${text}"`,
  );
}

export function parseERef(text: string): number {
  const eRef = Number(text);
  if (Number.isFinite(eRef) && eRef > 0) return eRef;
  throw new Error(`--e-ref must be a positive number, received "${text}"`);
}

export function parseCoverage(text: string): string {
  if (
    text === 'region' ||
    text === 'hull' ||
    /\.(geo)?json(\.gz)?$/i.test(text)
  )
    return text;
  throw new Error(
    `--coverage must be region, hull or a .geojson file, received "${text}"`,
  );
}

export function parseNonBlankText(flag: string, text: string): string {
  if (text.trim() !== '') return text.trim();
  throw new Error(`${flag} must not be blank`);
}

export function parseChoice<Choice extends string>(
  flag: string,
  choices: readonly Choice[],
  text: string,
): Choice {
  const choice = choices.find(
    (candidate) => candidate.toLowerCase() === text.toLowerCase(),
  );
  if (choice) return choice;
  throw new Error(
    `${flag} must be one of ${choices.join(', ')}, received "${text}"`,
  );
}
