import { i18n } from '@/i18n';
import type { RegionStatus } from '@/services/hotspots/Dataset';
import { getRegionName } from '@rules/regions';

const SECTION_KINDS = ['stored', 'available', 'unavailable'] as const;

export interface RegionMatch extends RegionStatus {
  /**
   * `matchingCity` is the city that matches the query, or null when the region's own name matches.
   */
  matchingCity: string | null;
}

export interface RegionSection {
  kind: (typeof SECTION_KINDS)[number];
  regions: RegionMatch[];
}

/** Returns the non-empty sections of the regions whose name, or one of whose cities, matches `query`. */
export function groupRegions(
  regions: readonly RegionStatus[],
  query: string,
): RegionSection[] {
  const matches = regions.flatMap(
    (region) => matchRegion(region, normalizeText(query)) ?? [],
  );
  return SECTION_KINDS.map((kind) => ({
    kind,
    regions: matches.filter((region) => getSectionKind(region) === kind),
  })).filter((section) => section.regions.length > 0);
}

function getSectionKind({
  stored,
  listed,
}: RegionStatus): RegionSection['kind'] {
  if (stored) return 'stored';
  return listed ? 'available' : 'unavailable';
}

/** Matches `query`, which must be normalized, from the start of any word. */
function matchRegion(region: RegionStatus, query: string): RegionMatch | null {
  const { regionCode, stored, listed } = region;
  const isMatch = (text: string): boolean =>
    ` ${normalizeText(text)}`.includes(` ${query}`);
  const { areaNames = [], cityNames = [], source } = stored ?? listed ?? {};
  const otherNames =
    regionCode === 'GB' ? [i18n.t('coverage.britishNames')] : [];
  const regionNames = [getRegionName(regionCode), regionCode, ...otherNames];
  if (
    [...regionNames, ...(source?.coversWholeRegion ? [] : areaNames)].some(
      isMatch,
    )
  ) {
    return { ...region, matchingCity: null };
  }

  const matchingCity =
    cityNames.find((name) => normalizeText(name) === query) ??
    cityNames.find(isMatch);
  return matchingCity ? { ...region, matchingCity } : null;
}

/** Lowercases `text`, and removes its diacritics and punctuation. */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f.'’]/g, '')
    .replace(/[\s,-]+/g, ' ')
    .trim();
}
