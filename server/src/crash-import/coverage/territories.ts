import { readFileSync } from 'node:fs';
import { feature as findCountryFeature } from '@rapideditor/country-coder';
import type { MultiPolygon, Polygon } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import type { CoveragePolygon } from '@scoring';

export interface Territory {
  name: string;
  polygon: CoveragePolygon;
}

type StateTopology = Topology<{ states: GeometryCollection<{ name: string }> }>;

/** Returns the territories of England, Scotland and Wales, including their territorial waters. */
export function listBritishNations(): Territory[] {
  return ['GB-ENG', 'GB-SCT', 'GB-WLS'].map(getCountry);
}

/** Returns the territories of Canada and Mexico, including their territorial waters. */
export function listUsNeighbors(): Territory[] {
  return ['CA', 'MX'].map(getCountry);
}

/** Returns the land of every state and the District of Columbia, from the Census Bureau. */
export function listUsStates(): Territory[] {
  // `counties-10m.json` outlines the states with more vertices than `states-10m.json`.
  const path = require.resolve('us-atlas/counties-10m.json');
  const topology = JSON.parse(readFileSync(path, 'utf8')) as StateTopology;
  return feature(topology, topology.objects.states).features.map(
    ({ properties, geometry }) => ({
      name: properties.name,
      polygon: convertToMultiPolygon(geometry as Polygon | MultiPolygon),
    }),
  );
}

function convertToMultiPolygon(
  geometry: Polygon | MultiPolygon,
): CoveragePolygon {
  const coordinates =
    geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  return { type: 'MultiPolygon', coordinates };
}

function getCountry(code: string): Territory {
  const { properties, geometry } = findCountryFeature(code)!;
  return {
    name: properties.nameEn,
    polygon: convertToMultiPolygon(geometry as MultiPolygon),
  };
}
