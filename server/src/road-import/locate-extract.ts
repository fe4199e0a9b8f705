import type { CountryCode } from '@rules/regions';
import { findCountryAt } from '../road-graph/country';
import { ExtractFootprint } from './extract-footprint';
import { isPublicRoad } from './extraction/road-tags';
import { mergeOsmFiles } from './osm/merge-osm-files';

export interface LocatedExtract {
  path: string;
  countryCode: CountryCode;
  footprint: ExtractFootprint;
}

/** Parses all of `path`, so that an invalid file is rejected before the import writes anything. */
export async function locateExtract(path: string): Promise<LocatedExtract> {
  const footprint = new ExtractFootprint();
  const nodeCounts = new Map<CountryCode | undefined, number>();
  let hasRoad = false;
  for await (const batch of mergeOsmFiles([path])) {
    hasRoad ||= batch.some(
      ({ type, tags }) => type === 'way' && isPublicRoad(tags ?? {}),
    );
    const nodes = batch.filter((element) => element.type === 'node');
    if (nodes.length === 0) continue;
    footprint.addNodes(nodes);
    const countryCode = findCountryAt(nodes[0]);
    nodeCounts.set(
      countryCode,
      (nodeCounts.get(countryCode) ?? 0) + nodes.length,
    );
  }
  if (!hasRoad || nodeCounts.size === 0)
    throw new Error(`${path} contains no drivable road`);

  // `countryCode` is chosen by node count, because ferry ways extend into other countries.
  const [[countryCode]] = [...nodeCounts].sort(
    ([, left], [, right]) => right - left,
  );
  if (!countryCode)
    throw new Error(`${path} is outside Great Britain and the United States`);
  return { path, countryCode, footprint };
}
