import { describe, expect, it } from 'vitest';
import { parseInsurers } from './parse-insurers';
import { createInsurer } from './testing/insurer-builders';

function parseEntries(...entries: unknown[]): unknown {
  return parseInsurers(JSON.stringify(entries));
}

describe('parseInsurers', () => {
  it('configures no insurer by default', () => {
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
  ])('names the entry and %s when its value is %j', (field, value) => {
    const invalidEntry = { ...createInsurer({ id: 'second' }), [field]: value };

    expect(() => parseEntries(createInsurer(), invalidEntry)).toThrow(
      new RegExp(`^INSURERS\\[1\\] is invalid: .*${field}`),
    );
  });

  it('refuses a repeated id', () => {
    expect(() => parseEntries(createInsurer(), createInsurer())).toThrow(
      /twice/,
    );
  });

  it('keeps the secret out of the error for invalid JSON', () => {
    expect(() => parseInsurers('[{"signingSecret": hunter2}]')).toThrow(
      /^INSURERS must be valid JSON$/,
    );
  });
});
