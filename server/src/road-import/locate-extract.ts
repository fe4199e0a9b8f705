import type { CountryCode } from '@rules/regions';
import { type Bounds, getBounds, type LatLon } from '@scoring';
import { findCountryAt } from '../road-graph/country';
import { isPublicRoad } from './extraction/road-tags';
import { mergeOsmFiles } from './osm/merge-osm-files';

export interface LocatedExtract {
  path: string;
  countryCode: CountryCode;
  bounds: Bounds;
}

/** Parses all of `path`, so that an invalid file is rejected before the import writes anything. */
export async function locateExtract(path: string): Promise<LocatedExtract> {
  let corners: LatLon[] = [];
  const nodeCounts = new Map<CountryCode | undefined, number>();
  let hasRoad = false;
  for await (const batch of mergeOsmFiles([path])) {
    hasRoad ||= batch.some(
      ({ type, tags }) => type === 'way' && isPublicRoad(tags ?? {}),
    );
    const nodes = batch.filter((element) => element.type === 'node');
    if (nodes.length === 0) continue;
    const { west, south, east, north } = getBounds([...corners, ...nodes]);
    corners = [
      { lat: south, lon: west },
      { lat: north, lon: east },
    ];
    const countryCode = findCountryAt(nodes[0]);
    nodeCounts.set(
      countryCode,
      (nodeCounts.get(countryCode) ?? 0) + nodes.length,
    );
  }
  if (!hasRoad || corners.length === 0)
    throw new Error(`${path} contains no drivable road`);

  // `countryCode` is chosen by node count, because ferry ways extend into other countries.
  const [[countryCode]] = [...nodeCounts].sort(
    ([, left], [, right]) => right - left,
  );
  if (!countryCode)
    throw new Error(`${path} is outside Great Britain and the United States`);
  return { path, countryCode, bounds: getBounds(corners) };
}
