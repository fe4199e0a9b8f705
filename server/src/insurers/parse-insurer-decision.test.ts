import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { InsurerResponseError } from './insurer-contract';
import { parseInsurerDecision } from './parse-insurer-decision';
import { createOfferJson } from './testing/insurer-builders';

describe('parseInsurerDecision', () => {
  it('parses an offer and drops unknown keys', () => {
    const bodyText = createOfferJson({
      offerUrl: 'https://quotes.example/1',
      extra: 1,
    });

    expect(parseInsurerDecision(bodyText, 'USD')).toEqual({
      status: 'quoted',
      offer: {
        monthlyPremium: '94.20',
        currency: 'USD',
        expiresAt: '2999-01-01',
        offerUrl: 'https://quotes.example/1',
        coverLevel: null,
        excess: null,
        annualPremium: null,
        reference: null,
        phoneNumber: null,
      },
    });
  });

  it('parses the status declined', () => {
    expect(parseInsurerDecision('{"status":"declined"}', 'GBP')).toEqual({
      status: 'declined',
    });
  });

  it.each([
    ['status', 'maybe'],
    ['monthlyPremium', 94.2],
    ['monthlyPremium', '94.205'],
    ['monthlyPremium', '0.00'],
    ['monthlyPremium', '-5'],
    ['monthlyPremium', '1e3'],
    ['monthlyPremium', '100000'],
    ['coverLevel', 'gold'],
    ['excess', 250],
    ['annualPremium', '0'],
    ['reference', '<b>'],
    ['phoneNumber', '614-555-0142'],
    ['currency', 'GBP'],
    ['expiresAt', '2020-01-01'],
    ['expiresAt', '2999-02-30'],
    ['offerUrl', 'http://quotes.example'],
    ['offerUrl', 'javascript:alert(1)'],
    ['offerUrl', 'https://trusted.example@quotes.example'],
  ])('rejects %s with the value %j', (field, value) => {
    expect(() =>
      parseInsurerDecision(createOfferJson({ [field]: value }), 'USD'),
    ).toThrow(`${field} is invalid`);
  });

  it('throws InsurerResponseError for arbitrary text and JSON', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.json()), (bodyText) => {
        expect(() => parseInsurerDecision(bodyText, 'USD')).toThrow(
          InsurerResponseError,
        );
      }),
      { seed: 1 },
    );
  });
});
