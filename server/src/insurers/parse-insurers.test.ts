import { describe, expect, it } from 'vitest';
import { parseInsurers } from './parse-insurers';
import { createInsurer } from './testing/insurer-builders';

function parseEntries(...entries: unknown[]): unknown {
  return parseInsurers(JSON.stringify(entries));
}

describe('parseInsurers', () => {
  it('returns no insurers for an empty array', () => {
    expect(parseInsurers('[]')).toEqual([]);
  });

  it.each([
    'https://quotes.example/v1',
    'http://127.0.0.1:4000',
    'http://localhost:4000',
  ])('accepts the url %s', (url) => {
    expect(parseEntries(createInsurer({ url }))).toMatchObject([{ url }]);
  });

  it.each([
    ['url', 'http://quotes.example'],
    ['url', 'http://localhost.quotes.example'],
    ['url', 'https://user:password@quotes.example'],
    ['url', 'https://quotes.example?key=1'],
    ['url', 'quotes.example'],
    ['id', 'Has Spaces'],
    ['label', ''],
    ['signingSecret', 'short'],
    ['regions', ['US-GA']],
    ['regions', 'GB'],
    ['region', ['GB']],
  ])('reports the entry index and %s for the value %j', (field, value) => {
    const invalidEntry = { ...createInsurer({ id: 'second' }), [field]: value };

    expect(() => parseEntries(createInsurer(), invalidEntry)).toThrow(
      new RegExp(`^INSURERS\\[1\\] is invalid: .*${field}`),
    );
  });

  it('rejects a duplicate id', () => {
    expect(() => parseEntries(createInsurer(), createInsurer())).toThrow(
      /twice/,
    );
  });

  it('omits signingSecret from the error for invalid JSON', () => {
    expect(() => parseInsurers('[{"signingSecret": hunter2}]')).toThrow(
      /^INSURERS must be valid JSON$/,
    );
  });
});
