import { beforeAll, describe, expect, it } from 'vitest';

import { MAX_AREA_NAME_POSITIONS } from '@rules/areaNames';
import { setUpMapServer } from '../road-import/testing/map-server';
import { OsmMap } from '../road-import/testing/osm-map';

const { getApi, importMap } = setUpMapServer();
const map = new OsmMap();

function requestNames(positions: unknown[]) {
  return getApi().post('/area-names').send({ positions });
}

beforeAll(async () => {
  map.addRoad('High Street', [
    [0, 0],
    [5000, 0],
  ]);
  map.addNode([0, 50], { place: 'city', name: 'Avonford' });
  map.addNode([1000, 0], { place: 'suburb', name: 'Millfield' });
  map.addNode([2000, 0], { place: 'neighbourhood', name: 'Old Quay' });
  map.addNode([1000, 600], {
    railway: 'station',
    name: 'Avonford Abbey Meads',
  });
  map.addNode([1000, -900], { railway: 'station', name: 'Avonford Bridge' });
  map.addNode([1200, 10], { amenity: 'clinic', name: 'Harbour Clinic' });
  map.addNode([1210, 10], {
    'addr:housenumber': '12',
    'addr:street': 'High Street',
  });
  map.addNode([1220, 10], { railway: 'tram_stop', name: 'Clinic Stop' });
  await importMap(map);
});

describe('POST /area-names', () => {
  it.each<[string, [number, number], string | null]>([
    [
      'the district, although a business and an address are nearer',
      [1200, 10],
      'Millfield',
    ],
    [
      'the district in preference to the nearer city node',
      [100, 0],
      'Millfield',
    ],
    ['a neighbourhood close to its node', [1900, 0], 'Old Quay'],
    ['a station within 250 m, without the city', [1000, 800], 'Abbey Meads'],
    ['the district at 300 m from a station', [1000, 300], 'Millfield'],
    [
      'the full name of a station when one word would remain',
      [1000, -900],
      'Avonford Bridge',
    ],
    ['the city outside every district', [7000, 0], 'Avonford'],
    ['null at 20 km from the city', [20_000, 0], null],
  ])('returns %s', async (_name, offsetsM, expectedName) => {
    const { body } = await requestNames([map.getPoint(offsetsM)]).expect(200);

    expect(body).toEqual({ names: [expectedName] });
  });

  it('returns the names in the order of positions', async () => {
    const { body } = await requestNames([
      map.getPoint([2000, 0]),
      { lat: 0, lon: 0 },
      map.getPoint([1000, 0]),
    ]).expect(200);

    expect(body.names).toEqual(['Old Quay', null, 'Millfield']);
  });

  it.each([
    [
      'too many positions',
      Array(MAX_AREA_NAME_POSITIONS + 1).fill({ lat: 0, lon: 0 }),
    ],
    ['a latitude of 91', [{ lat: 91, lon: 0 }]],
    ['a nested array', [[]]],
  ])('returns 422 for %s', async (_name, positions) => {
    const { status } = await requestNames(positions);

    expect(status).toBe(422);
  });
});
