import { expect, it } from 'vitest';
import type { CoveragePolygon, Hotspot, ScoringRegion } from '@scoring';
import { createHotspot } from '@scoring/testing/builders';
import { checkShrinkage } from './check-shrinkage';

const WEST_LON = -122;
const EAST_LON = -120;

function createRegion(hotspots: Hotspot[]): ScoringRegion {
  const coordinates: CoveragePolygon['coordinates'] = [
    ...new Set(hotspots.map(({ lon }) => lon)),
  ].map((lon) => [
    [
      [lon - 0.1, 38],
      [lon + 0.1, 38],
      [lon + 0.1, 39],
      [lon - 0.1, 39],
      [lon - 0.1, 38],
    ],
  ]);
  return {
    regionCode: 'US-CA',
    eRef: 1,
    hotspots,
    coveragePolygon: { type: 'MultiPolygon', coordinates },
  };
}

function createCity(
  lon: number,
  hotspotCount: number,
  periodYears = 5,
): Hotspot[] {
  return Array.from({ length: hotspotCount }, () =>
    createHotspot({ lat: 38.5, lon, slight: 5, periodYears }),
  );
}

function listCauses(current: Hotspot[], next: Hotspot[]): string[] {
  return checkShrinkage(createRegion(current), createRegion(next)).map(
    ({ cause }) => cause,
  );
}

it('passes when the crash count decreases by 25%', () => {
  expect(
    listCauses(createCity(WEST_LON, 100), createCity(WEST_LON, 75)),
  ).toEqual([]);
});

it('passes when a city is added', () => {
  const city = createCity(WEST_LON, 100);

  expect(listCauses(city, [...city, ...createCity(EAST_LON, 500)])).toEqual([]);
});

it('fails for a subset of the crashes of the current dataset', () => {
  expect(
    listCauses(createCity(WEST_LON, 100), createCity(WEST_LON, 4)),
  ).toEqual([
    expect.stringContaining('20 crashes would replace the 500 in service'),
  ]);
});

it('fails when a larger city replaces the city of the current dataset', () => {
  expect(
    listCauses(createCity(WEST_LON, 100), createCity(EAST_LON, 500)),
  ).toEqual([
    expect.stringContaining(
      '100 of the 100 hotspots in service are outside the new coverage',
    ),
  ]);
});

it('fails when the smaller of two cities is removed', () => {
  const city = createCity(WEST_LON, 95);

  expect(listCauses([...city, ...createCity(EAST_LON, 5)], city)).toEqual([
    expect.stringContaining('5 of the 100 hotspots'),
  ]);
});

it('fails when a larger dataset has a much lower crash count in the area of the current dataset', () => {
  const next = [...createCity(WEST_LON, 10), ...createCity(EAST_LON, 500)];

  expect(listCauses(createCity(WEST_LON, 100), next)).toEqual([
    expect.stringContaining('would fall from 100 to 10'),
  ]);
});

it('fails when the crash count is equal and periodYears is four times as large', () => {
  expect(
    listCauses(createCity(WEST_LON, 100), createCity(WEST_LON, 100, 20)),
  ).toEqual([expect.stringContaining('would fall from 100 to 25')]);
});
