import { i18n } from '@/i18n';
import type { RegionStatus } from '@/services/hotspots/Dataset';
import { getRegionName, type RegionCode } from '@rules/regions';

const SECTION_KINDS = ['stored', 'available', 'unavailable'] as const;

export interface RegionSection {
  kind: (typeof SECTION_KINDS)[number];
  regions: RegionStatus[];
}

/** The non-empty sections of the regions that match `query`. */
export function groupRegions(
  regions: readonly RegionStatus[],
  query: string,
): RegionSection[] {
  const matches = regions.filter(({ regionCode }) =>
    isQueryMatch(regionCode, query),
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

/** Matches from the start of any word of the region's names or code. */
function isQueryMatch(regionCode: RegionCode, query: string): boolean {
  const otherNames = regionCode === 'GB' ? i18n.t('coverage.britishNames') : '';
  const names = `${getRegionName(regionCode)} ${regionCode} ${otherNames}`;
  return ` ${normalizeText(names)}`.includes(` ${normalizeText(query)}`);
}

function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .replace(/[\s,-]+/g, ' ')
    .trim();
}
