import { isRegionCode, type RegionCode } from '@rules/regions';
import {
  getHotspotWeight,
  type CoveragePolygon,
  type Hotspot,
  type ScoringRegion,
} from '@scoring';

import { JsonValue } from './JsonValue';

const MIN_RING_LENGTH = 4;

export type FileRegion = ScoringRegion & { regionCode: RegionCode };

/**
 * Reads `{ regions: [{ regionCode, eRef, coveragePolygon, hotspots }] }`.
 * Each `weight` is computed from the crash counts.
 */
export function readHotspotsFile(filePath: string): FileRegion[] {
  const regions = JsonValue.readFile(filePath)
    .getProperty('regions')
    .getItems();
  assertUnique(regions, 'regionCode');
  return regions.map(parseRegion);
}

function parseRegion(region: JsonValue): FileRegion {
  const code = region.getProperty('regionCode');
  const regionCode = code.value;
  if (!isRegionCode(regionCode)) {
    throw code.createError('"GB" or "US-XX" for a covered state');
  }
  const hotspots = region.getProperty('hotspots').getItems();
  const parsedHotspots = hotspots.map((item) => parseHotspot(item, regionCode));
  assertUnique(hotspots, 'id');
  return {
    regionCode,
    eRef: region.getProperty('eRef').getPositiveNumber(),
    coveragePolygon: parsePolygon(region.getProperty('coveragePolygon')),
    hotspots: parsedHotspots,
  };
}

function parseHotspot(hotspot: JsonValue, regionCode: RegionCode): Hotspot {
  const code = hotspot.getProperty('regionCode');
  if (code.value !== undefined && code.value !== regionCode) {
    throw code.createError(`"${regionCode}", the code of its region`);
  }
  const crashes = {
    fatal: hotspot.getProperty('fatal').getCount(),
    serious: hotspot.getProperty('serious').getCount(),
    slight: hotspot.getProperty('slight').getCount(),
    periodYears: hotspot.getProperty('periodYears').getPositiveNumber(),
  };
  const roadNames = hotspot.getProperty('roadNames');
  return {
    id: hotspot.getProperty('id').getString(),
    regionCode,
    lat: hotspot.getProperty('lat').getLatitude(),
    lon: hotspot.getProperty('lon').getLongitude(),
    ...crashes,
    weight: getHotspotWeight(crashes),
    roadNames:
      roadNames.value === undefined
        ? []
        : roadNames.getItems().map((name) => name.getString()),
  };
}

function parsePolygon(geometry: JsonValue): CoveragePolygon {
  const type = geometry.getProperty('type');
  if (type.value !== 'MultiPolygon' && type.value !== 'Polygon') {
    throw type.createError('"MultiPolygon" or "Polygon"');
  }
  const coordinates = geometry.getProperty('coordinates');
  const polygons =
    type.value === 'Polygon' ? [coordinates] : coordinates.getItems(1);
  return {
    type: 'MultiPolygon',
    coordinates: polygons.map((rings) => rings.getItems(1).map(parseRing)),
  };
}

function parseRing(ring: JsonValue): number[][] {
  return ring.getItems(MIN_RING_LENGTH).map((position) => {
    const { lat, lon } = position.getPosition();
    return [lon, lat];
  });
}

function assertUnique(items: JsonValue[], propertyName: string): void {
  const seenValues = new Set<unknown>();
  for (const item of items) {
    const property = item.getProperty(propertyName);
    if (seenValues.has(property.value)) throw property.createError('unique');
    seenValues.add(property.value);
  }
}
