import fc from 'fast-check';

import { parsePostcode } from './postcodes';

describe('parsePostcode', () => {
  it.each([
    ['M1 1AA', 'M1 1AA'],
    ['DN55 1PT', 'DN55 1PT'],
    ['EC1A 1BB', 'EC1A 1BB'],
    ['N1P 1AA', 'N1P 1AA'],
    ['w1k7da', 'W1K 7DA'],
    [' bs1\u00a0 4dj ', 'BS1 4DJ'],
    ['cr0 2yr', 'CR0 2YR'],
    ['02134', '02134'],
    ['10001-0001', '10001-0001'],
    ['100010001', '10001-0001'],
    ['10001 0001', '10001-0001'],
  ])('parses %j as %j', (input, expectedText) => {
    expect(parsePostcode(input)?.text).toBe(expectedText);
  });

  it.each([
    'SW1A 0A[',
    'EH 1JS',
    'P01 3AX',
    '2134',
    '00000',
    '10001-',
    '1000100',
    'SW1A',
    'K1A 0B1',
    '',
  ])('rejects %j', (input) => {
    expect(parsePostcode(input)).toBeNull();
  });

  it.each([
    ['B1 1AA', 'GB'],
    ['G1 1XQ', 'GB'],
    ['ZE1 0AA', 'GB'],
    ['02134', 'US-MA'],
    ['43215', 'US-OH'],
    ['95814-1234', 'US-CA'],
    ['20500', 'US-DC'],
    ['20190', 'US-VA'],
    ['73301', 'US-TX'],
    ['06390', 'US-NY'],
    ['83414', 'US-WY'],
  ])('maps %s to regionCode %s', (input, expectedRegionCode) => {
    expect(parsePostcode(input)?.regionCode).toBe(expectedRegionCode);
  });

  it.each([
    'BT1 5GS',
    'JE2 3AB',
    'GY1 1AA',
    'IM1 1AA',
    '00901',
    '96799',
    '09012',
  ])('accepts %s without a region', (input) => {
    expect(parsePostcode(input)).toEqual({ text: input, regionCode: null });
  });

  it('is idempotent on its canonical text', () => {
    const postcodeLikeText = fc.stringMatching(
      /^([a-zA-Z]{1,2}\d[a-z\d]? ?\d[a-z]{2}|\d{5}([- ]?\d{4})?)$/,
    );
    fc.assert(
      fc.property(postcodeLikeText, (input) => {
        const postcode = parsePostcode(input);
        fc.pre(postcode !== null);
        expect(parsePostcode(postcode.text)).toEqual(postcode);
      }),
      { seed: 1 },
    );
  });
});
