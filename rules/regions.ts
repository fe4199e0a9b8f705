export const COUNTRY_CODES = ['GB', 'US'] as const;

export type CountryCode = (typeof COUNTRY_CODES)[number];

const REGION_NAMES = {
  GB: 'Great Britain',
  'US-AZ': 'Arizona',
  'US-CA': 'California',
  'US-CT': 'Connecticut',
  'US-FL': 'Florida',
  'US-ID': 'Idaho',
  'US-IA': 'Iowa',
  'US-KS': 'Kansas',
  'US-KY': 'Kentucky',
  'US-ME': 'Maine',
  'US-MD': 'Maryland',
  'US-MA': 'Massachusetts',
  'US-MI': 'Michigan',
  'US-MO': 'Missouri',
  'US-NV': 'Nevada',
  'US-NJ': 'New Jersey',
  'US-NM': 'New Mexico',
  'US-NY': 'New York',
  'US-NC': 'North Carolina',
  'US-OH': 'Ohio',
  'US-OK': 'Oklahoma',
  'US-OR': 'Oregon',
  'US-PA': 'Pennsylvania',
  'US-SD': 'South Dakota',
  'US-TX': 'Texas',
  'US-UT': 'Utah',
  'US-VT': 'Vermont',
  'US-VA': 'Virginia',
  'US-WA': 'Washington',
  'US-WI': 'Wisconsin',
} as const;

export type RegionCode = keyof typeof REGION_NAMES;

/** `REGION_CODES` lists `GB` first, then the state codes sorted by state name. */
export const REGION_CODES = Object.keys(REGION_NAMES) as RegionCode[];

export function isRegionCode(value: unknown): value is RegionCode {
  return REGION_CODES.includes(value as RegionCode);
}

export function getRegionName(regionCode: RegionCode): string {
  return REGION_NAMES[regionCode];
}

export function getRegionCountry(regionCode: RegionCode): CountryCode {
  return regionCode === 'GB' ? 'GB' : 'US';
}
