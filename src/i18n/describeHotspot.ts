import { getCrashCount, type Hotspot, type HotspotPattern } from '@scoring';

import { i18n } from '.';

const SEVERITIES = ['fatal', 'serious', 'slight'] as const;

const ROAD_TYPE_ABBREVIATIONS: Record<string, string> = {
  Avenue: 'Ave',
  Boulevard: 'Blvd',
  Drive: 'Dr',
  Expressway: 'Expy',
  Freeway: 'Fwy',
  Highway: 'Hwy',
  Lane: 'Ln',
  Parkway: 'Pkwy',
  Place: 'Pl',
  Road: 'Rd',
  Street: 'St',
  Terrace: 'Ter',
};

const DIRECTION_ABBREVIATIONS: Record<string, string> = {
  North: 'N',
  Northeast: 'NE',
  East: 'E',
  Southeast: 'SE',
  South: 'S',
  Southwest: 'SW',
  West: 'W',
  Northwest: 'NW',
};

const ROAD_TYPE_PATTERN = new RegExp(
  ` (${Object.keys(ROAD_TYPE_ABBREVIATIONS).join('|')})(?: (${Object.keys(DIRECTION_ABBREVIATIONS).join('|')}))?$`,
);

/** Abbreviates `roadName`, for example `Edgewood Avenue Northeast` to `Edgewood Ave NE`. */
export function formatRoadName(roadName: string): string {
  return roadName.replace(
    ROAD_TYPE_PATTERN,
    (_match, roadType: string, direction?: string) =>
      ` ${ROAD_TYPE_ABBREVIATIONS[roadType]}` +
      (direction ? ` ${DIRECTION_ABBREVIATIONS[direction]}` : ''),
  );
}

/** Returns a text such as `Market St & 6th St`. */
export function formatHotspotName({
  roadNames,
}: Pick<Hotspot, 'roadNames'>): string {
  return (
    roadNames.slice(0, 2).map(formatRoadName).join(' & ') ||
    i18n.t('risk.unnamedHotspot')
  );
}

/** Returns a text such as `1 serious · 11 slight`. */
export function formatCrashCounts(
  counts: Pick<Hotspot, (typeof SEVERITIES)[number]>,
): string {
  return SEVERITIES.filter((severity) => counts[severity] > 0)
    .map((severity) => i18n.t(`risk.${severity}`, { count: counts[severity] }))
    .join(' · ');
}

/** The `kind` `turnAcrossTraffic` is a right turn in Great Britain and a left turn in the US. */
export function describePattern(
  hotspot: Hotspot,
  { kind, crashCount, shareRatio }: HotspotPattern,
): { title: string; detail: string } {
  const country = hotspot.regionCode === 'GB' ? 'GB' : 'US';
  const key =
    kind === 'turnAcrossTraffic' ? (`${kind}.${country}` as const) : kind;
  const description = i18n.t(`scoreDetails.hotspot.patterns.${key}.count`, {
    count: crashCount,
    total: getCrashCount(hotspot),
  });
  return {
    title: i18n.t(`scoreDetails.hotspot.patterns.${key}.title`),
    detail: i18n.t('scoreDetails.hotspot.patterns.detail', {
      description,
      ratio: shareRatio,
    }),
  };
}
