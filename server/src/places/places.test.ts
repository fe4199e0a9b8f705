import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';

import { MAX_PLACE_QUERY_LENGTH } from '@rules/places';
import { getDistanceM } from '@scoring';
import { setUpMapServer } from '../road-import/testing/map-server';
import type { Offset } from '../road-import/testing/osm-map';
import { createMarlowMap, createRiverTownMap } from './testing/search-maps';

const { getApi, importMap, searchPlaces } = setUpMapServer();
const map = createRiverTownMap();
const britishMap = createMarlowMap();
const center = map.getPoint([0, 0]);
const britishCenter = britishMap.getPoint([0, 0]);

beforeAll(async () => {
  await importMap(map);
  await importMap(britishMap);
});

async function findFirstName(
  query: string,
  near = center,
): Promise<string | undefined> {
  return (await searchPlaces(query, near))[0]?.name;
}

describe('name search', () => {
  it.each([
    ['a prefix', 'fol', 'Folsom Street'],
    ['an abbreviation', 'Folsom St', 'Folsom Street'],
    ['a prefix of the road type', 'Folsom Stre', 'Folsom Street'],
    ['a shortened first word', 'cal academy', 'Calloway Academy of Sciences'],
    ['St for Saint, without the apostrophe', 'st marys', "Saint Mary's School"],
    ['a name without its accents', 'cafe senor', 'Café Señor'],
    ['a name with extra accents', 'Hérôn', 'Heron Park'],
    ['a substituted letter', 'Fulsom Street', 'Folsom Street'],
    ['transposed letters', 'Flosom', 'Folsom Street'],
    ['"and" for "&"', 'bolt and nut', 'Bolt & Nut'],
    ['a name with an extra space', 'O Farrell St', "O'Farrell Street"],
    ['a name without its space', 'farmerjoes', "Farmer Joe's"],
    ['an ordinal in words', 'nineteenth ave', '19th Avenue'],
    ['a cardinal for an ordinal', '19 Avenue', '19th Avenue'],
    ['short_name', 'the dome', 'Calloway Academy of Sciences'],
    ['brand', 'comet', 'Northside Motors'],
    ['the initials of a landmark', 'BRI', 'Baker Royal Infirmary'],
    ['the initials of a brand', 'M&S', 'Moss & Sparrow'],
    ["a city's initials in a name", 'rt zoo', 'River Town Zoo'],
    ['a town before the name', 'river town stonegate', 'Stonegate'],
    ['a station by its network', '24th st rail', '24th Street Mill'],
    [
      'a name followed by its category',
      'northside petrol station',
      'Northside Motors',
    ],
    ['a street after 60 nearer matches', 'Keepsake', 'Keepsake Street'],
    ['a distant town after 60 nearer matches', 'Marlow', 'Marlow'],
  ])('matches %s', async (_description, query, expectedName) => {
    expect(await findFirstName(query)).toBe(expectedName);
  });

  it.each([
    '24th & Folsom',
    '24th St and Folsom St',
    'Folsom at 24 St',
    'Twenty-Fourth St and Folsom',
    'corner of folsom and 24th',
  ])('returns the junction for %j', async (query) => {
    expect(await findFirstName(query)).toBe('24th Street & Folsom Street');
  });

  it('ranks a landmark above a nearer tram stop of the same name', async () => {
    const [place] = await searchPlaces('River Town Zoo', center);

    expect(place.detail).toMatch(/^Zoo/);
  });

  it.each([100, 3000])(
    'ranks the nearest of equal matches first from %i m east',
    async (eastM) => {
      const near = map.getPoint([eastM, 0]);

      const [place] = await searchPlaces('Wellco', near);

      expect(place.lon).toBeCloseTo(near.lon, 5);
    },
  );

  it('filters a name by its street', async () => {
    expect(await searchPlaces('wellco quay rd', center)).toMatchObject([
      { detail: 'Pharmacy · 9 Quay Road, River Town' },
    ]);
  });

  it('merges the ways of one street', async () => {
    expect(await searchPlaces('Folsom', center)).toHaveLength(1);
  });

  it('returns distant streets of one name separately', async () => {
    expect(await searchPlaces('Church Lane', center)).toHaveLength(2);
  });

  it.each(['Bridge Patr', 'Gashapin', 'Bolt'])(
    'returns no inexact match on another continent for %j',
    async (query) => {
      expect(await searchPlaces(query, britishCenter)).toEqual([]);
    },
  );

  it('returns an exact match on another continent', async () => {
    expect(await findFirstName('Bridge Patrol', britishCenter)).toBe(
      'Bridge Patrol',
    );
  });

  it('returns at most 10 places', async () => {
    expect(await searchPlaces('gifts', center)).toHaveLength(10);
  });
});

describe('address search', () => {
  it.each([
    '120 folsom',
    '120 Folsom St Apt 4',
    '120 Folsom St #4',
    'Suite 200, 120 Folsom St',
    '120 Folsom St, 3rd floor',
    '120 1/2 Folsom St',
    '120 Folsom St, River Town, CA 95816, USA',
    '120 Folsom St River Town CA 95816',
    '120 Folsom St River Town California 95899',
    '120 Folsom St RT',
    'Tower House, 120 Folsom St, Southside, River Town',
    '122 Folsom St',
  ])('returns 120 Folsom Street for %j', async (query) => {
    expect(await findFirstName(query)).toBe('120 Folsom Street');
  });

  it.each([
    [
      'the street of an unmapped house number',
      '900 Folsom St',
      'Folsom Street',
    ],
    ['a street with an extra space', '8 O Farrell St', "8 O'Farrell Street"],
    ['a street that is named after a state', '55 Nevada', '55 Nevada Street'],
    [
      'a British address with a flat',
      'Flat 2, 3 Mill Lane, Marlow',
      '3 Mill Lane',
    ],
    ['a street with its town and country', 'Mill Lane Marlow UK', 'Mill Lane'],
    ['a ZIP code with its extension', '95816-0001', '95816'],
    ['a UK postcode', 'sn8 1aa', 'SN8 1AA'],
    ['a UK postcode without its space', 'SN81AA', 'SN8 1AA'],
    ['a UK postcode sector', 'SN8 2', 'SN8 2BB'],
    ['the sector of an unmapped postcode', 'SN8 2QY', 'SN8 2BB'],
    ['the district of an unmapped sector', 'SN8 9QY', 'SN8 1AA'],
  ])('matches %s', async (_description, query, expectedName) => {
    expect(await findFirstName(query)).toBe(expectedName);
  });

  it.each([
    '120 Folsom St, Los Angeles, CA',
    '120 Folsom St Los Angeles',
    '120 Folsom St, Old Mill, Los Angeles',
    '120 Folsom St, River Town, TX',
    '120 Folsom St 90012',
    '120 Folsom St, UK',
  ])('returns no place outside the locality in %j', async (query) => {
    expect(await searchPlaces(query, center)).toEqual([]);
  });

  it.each(['38.5, -121.25', '38.5 N 121.25 W', `38°30'00"N 121°15'00"W`])(
    'returns the point for %j',
    async (query) => {
      expect(await searchPlaces(query, center)).toMatchObject([
        { kind: 'point', lat: 38.5, lon: -121.25 },
      ]);
    },
  );

  it('returns no point for a latitude of 95', async () => {
    expect(await searchPlaces('95.5, -121.25', center)).toEqual([]);
  });
});

describe('category search', () => {
  it.each([
    ['gas', 'Northside Motors'],
    ['petrol', 'Northside Motors'],
    ['petrol stations', 'Northside Motors'],
    ['coffee near me', 'Café Señor'],
    ['ev charging', 'Charging station'],
    ['nearest hospital', 'Quiet Eye Hospital'],
    ['ER', 'Baker Royal Infirmary'],
    ['A&E', 'Baker Royal Infirmary'],
    ['hardware', 'Bolt & Nut'],
    ['toy shop', 'Gashapon'],
    ['pizza', 'Vesuvio'],
    ['coffee in southside', 'Bean Counter'],
    ['cafe keepsake street', 'Bean Counter'],
  ])('returns the nearest match of %j first', async (query, expectedName) => {
    expect(await findFirstName(query)).toBe(expectedName);
  });

  it('omits private parking', async () => {
    expect(await searchPlaces('car park', center)).toMatchObject([
      { lon: expect.closeTo(map.getPoint([700, 30]).lon, 5) },
    ]);
  });

  it('returns no place on another continent', async () => {
    expect(await searchPlaces('petrol', britishCenter)).toEqual([]);
  });

  it.each([
    ['en-US', 'Mall · Old Mill, River Town'],
    ['en-GB', 'Shopping centre · Old Mill, River Town'],
  ])('labels a category in %s', async (language, expectedDetail) => {
    const response = await getApi()
      .get('/places')
      .query({ query: 'Stonegate', language });

    expect(response.body.places).toMatchObject([
      { detail: expectedDetail, category: 'shop', area: 'Old Mill' },
    ]);
  });
});

describe('the position of a large place', () => {
  it.each<[string, string, Offset]>([
    ['its main entrance', 'Gatehouse College', [5400, 5000]],
    ['its addr:street', 'Frontage Stadium', [6200, 4980]],
    ['the road that enters it', 'Driveway Cemetery', [7400, 5400]],
    ['its terminal', 'Skyline Airport', [8500, 5500]],
    ['its center when no access is mapped', 'Heron Park', [700, 700]],
  ])('is %s', async (_description, query, expectedOffset) => {
    const [place] = await searchPlaces(query, center);

    expect(getDistanceM(place, map.getPoint(expectedOffset))).toBeLessThan(1);
  });
});

describe('POST /places/search', () => {
  it('returns the results of GET /places for the same position', async () => {
    const near = map.getPoint([3000, 0]);
    const expectedPlaces = await searchPlaces('pharmacy', near);

    const response = await getApi()
      .post('/places/search')
      .send({ query: 'pharmacy', ...near })
      .expect(200);

    expect(expectedPlaces).not.toEqual([]);
    expect(response.body.places).toEqual(expectedPlaces);
  });
});

describe('POST /places/nearest', () => {
  it.each<[Offset, string | undefined]>([
    [[390, 30], '120 Folsom Street'],
    [[495, -10], '24th Street & Folsom Street'],
    [[0, 8000], undefined],
  ])('at %j returns %s', async (offset, expectedName) => {
    const response = await getApi()
      .post('/places/nearest')
      .send(map.getPoint(offset))
      .expect(200);

    expect(response.body.place?.name).toBe(expectedName);
  });
});

describe('GET /places input', () => {
  it.each(['', '  ', '&', 'xylophone', "'); DROP TABLE places; --"])(
    'returns no place for %j',
    async (query) => {
      expect(await searchPlaces(query)).toEqual([]);
    },
  );

  it('returns no place for a word that NFKD expands beyond the lexeme limit', async () => {
    expect(await searchPlaces('㌖'.repeat(MAX_PLACE_QUERY_LENGTH))).toEqual([]);
  });

  it('returns 200 for any text', async () => {
    const text = fc.oneof(
      fc.string(),
      fc.string({ unit: 'grapheme', maxLength: 20 }),
      fc.stringMatching(/^[0-9a-z ,.:*&|!()'\\]{1,40}$/),
    );

    await fc.assert(
      fc.asyncProperty(text, async (query) => {
        expect(await searchPlaces(query, center)).toBeInstanceOf(Array);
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
    ['language', { query: 'park', language: 'fr' }],
  ])('returns 422 for an invalid %s', async (field, parameters) => {
    const response = await getApi()
      .get('/places')
      .query(parameters)
      .expect(422);

    expect(response.body.fieldErrors).toHaveProperty(field);
  });
});
