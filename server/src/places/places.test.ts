import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';

import { MAX_PLACE_QUERY_LENGTH } from '@rules/places';
import { setUpMapServer } from '../road-import/testing/map-server';
import { ENGLAND_ORIGIN, OsmMap } from '../road-import/testing/osm-map';

const { server, getApi, importMap, searchPlaces } = setUpMapServer();
const map = new OsmMap();
const centre = map.getPoint([0, 0]);

function addTown(): void {
  map.addNode([50, 50], { place: 'town', name: 'Riverton' });
  map.addNode([300, 300], { place: 'neighbourhood', name: 'Old Mill' });
  map.addRoad('Folsom Street', [
    [0, 0],
    [500, 0],
  ]);
  map.addRoad('Folsom Street', [
    [500, 0],
    [1000, 0],
  ]);
  map.addRoad('24th Street', [
    [500, -500],
    [500, 0],
    [500, 500],
  ]);
  map.addRoad('Church Lane', [
    [0, 900],
    [200, 900],
  ]);
  map.addRoad('Church Lane', [
    [9000, 900],
    [9200, 900],
  ]);
  map.addNode([400, 20], {
    'addr:housenumber': '120',
    'addr:street': 'Folsom Street',
    'addr:postcode': '95816-1234',
  });
  map.addNode([10, 30], { amenity: 'cafe', name: 'Café Señor' });
  map.addNode([20, 30], { amenity: 'school', name: "Saint Mary's School" });
  map.addNode([30, 30], { shop: 'hardware', name: 'Bolt & Nut' });
  map.addNode([100, 30], { amenity: 'pharmacy', name: 'Wellco' });
  map.addNode([3000, 30], {
    amenity: 'pharmacy',
    name: 'Wellco',
    'addr:housenumber': '9',
    'addr:street': 'Quay Road',
  });
  map.addRoad('Souvenir Street', [
    [0, -3000],
    [200, -3000],
  ]);
  const outlineId = map.addWay(
    [
      [600, 600],
      [800, 600],
      [800, 800],
      [600, 800],
      [600, 600],
    ],
    {},
  );
  map.addRelation([{ type: 'way', ref: outlineId, role: 'outer' }], {
    type: 'multipolygon',
    leisure: 'park',
    name: 'Heron Park',
  });
  for (let index = 0; index < 60; index++) {
    map.addNode([index, 70], {
      shop: 'gift',
      name: `Marlow Souvenir Gifts ${index}`,
    });
  }
}

beforeAll(async () => {
  addTown();
  const britishMap = new OsmMap(ENGLAND_ORIGIN);
  britishMap.addRoad('Mill Lane', [
    [0, 0],
    [500, 0],
  ]);
  britishMap.addNode([0, 50], { place: 'town', name: 'Marlow' });
  britishMap.addNode([10, 10], {
    'addr:housenumber': '3',
    'addr:street': 'Mill Lane',
    'addr:postcode': 'SN8 1AA',
  });
  await importMap(map);
  await importMap(britishMap);
});

describe('GET /places', () => {
  it.each([
    ['a prefix', 'fol', 'Folsom Street'],
    ['an abbreviation', 'Folsom St', 'Folsom Street'],
    ['a half-typed road type', 'Folsom Stre', 'Folsom Street'],
    ['a shortened first word', 'fols street', 'Folsom Street'],
    ['St for Saint, without the apostrophe', 'st marys', "Saint Mary's School"],
    ['a name without its accents', 'cafe senor', 'Café Señor'],
    ['a name with extra accents', 'Hérôn', 'Heron Park'],
    ['a wrong letter', 'Fulsom Street', 'Folsom Street'],
    ['swapped letters', 'Flosom', 'Folsom Street'],
    ['a house number', '120 folsom', '120 Folsom Street'],
    [
      'a full address',
      '120 Folsom St, Riverton, CA 95816, USA',
      '120 Folsom Street',
    ],
    [
      'the neighbour of an unmapped house number',
      '122 Folsom St',
      '120 Folsom Street',
    ],
    [
      'the street of an unmapped house number',
      '900 Folsom St',
      'Folsom Street',
    ],
    ['a ZIP code with its extension', '95816-0001', '95816'],
    ['a UK postcode', 'sn8 1aa', 'SN8 1AA'],
    ['a UK postcode without its space', 'SN81AA', 'SN8 1AA'],
    ['a junction', '24th & Folsom', '24th Street & Folsom Street'],
    [
      'a junction with "and"',
      '24th St and Folsom St',
      '24th Street & Folsom Street',
    ],
    [
      'a junction in either order',
      'Folsom at 24 St',
      '24th Street & Folsom Street',
    ],
    ['a name with "and" for "&"', 'bolt and nut', 'Bolt & Nut'],
    ['a category', 'hardware', 'Bolt & Nut'],
    ['a street behind many nearer matches', 'Souvenir', 'Souvenir Street'],
    ['a distant town behind many nearer matches', 'Marlow', 'Marlow'],
  ])('finds %s', async (_description, query, expectedName) => {
    const [place] = await searchPlaces(query, centre);

    expect(place?.name).toBe(expectedName);
  });

  it('places an area at its centre, with its category, district and town', async () => {
    const { lat, lon } = map.getPoint([700, 700]);

    expect(await searchPlaces('Heron Park')).toEqual([
      {
        id: expect.any(String),
        kind: 'poi',
        name: 'Heron Park',
        detail: 'Park · Old Mill, Riverton',
        lat: expect.closeTo(lat, 5),
        lon: expect.closeTo(lon, 5),
      },
    ]);
  });

  it.each([100, 3000])(
    'puts the nearest of equal matches first from %i m east',
    async (eastM) => {
      const near = map.getPoint([eastM, 0]);

      const places = await searchPlaces('Wellco', near);

      expect(places).toHaveLength(2);
      expect(places[0].lon).toBeCloseTo(near.lon, 5);
    },
  );

  it('narrows a name by its street', async () => {
    expect(await searchPlaces('wellco quay rd', centre)).toMatchObject([
      { detail: 'Pharmacy · 9 Quay Road, Riverton' },
    ]);
  });

  it('joins the ways of one street', async () => {
    expect(await searchPlaces('Folsom', centre)).toHaveLength(1);
  });

  it('keeps distant streets of one name apart', async () => {
    expect(await searchPlaces('Church Lane', centre)).toHaveLength(2);
  });

  it('returns at most ten places', async () => {
    expect(await searchPlaces('gifts', centre)).toHaveLength(10);
  });

  it.each(['', '  ', '&', 'xylophone', "'); DROP TABLE places; --"])(
    'returns nothing for %j',
    async (query) => {
      expect(await searchPlaces(query)).toEqual([]);
    },
  );

  it('returns nothing for a word that normalization expands sixfold', async () => {
    const query = '㌖'.repeat(MAX_PLACE_QUERY_LENGTH);

    expect(await searchPlaces(query)).toEqual([]);
  });

  it('answers any text', async () => {
    const text = fc.oneof(
      fc.string(),
      fc.string({ unit: 'grapheme', maxLength: 20 }),
      fc.stringMatching(/^[0-9a-z ,:*&|!()'\\]{1,40}$/),
    );

    await fc.assert(
      fc.asyncProperty(text, async (query) => {
        expect(await searchPlaces(query, centre)).toBeInstanceOf(Array);
      }),
      { seed: 1, numRuns: 100 },
    );
  });

  it.each([
    ['query', {}],
    ['query', { query: 'a'.repeat(MAX_PLACE_QUERY_LENGTH + 1) }],
    ['lat', { query: 'park', lat: 91, lon: 0 }],
    ['lat', { query: 'park', lat: '', lon: 0 }],
    ['lon', { query: 'park', lat: 38 }],
  ])('refuses an invalid %s', async (field, parameters) => {
    const response = await getApi()
      .get('/places')
      .query(parameters)
      .expect(422);

    expect(response.body.fieldErrors).toHaveProperty(field);
  });

  it('requires a token', async () => {
    await server.api.get('/places').query({ query: 'park' }).expect(401);
  });
});
