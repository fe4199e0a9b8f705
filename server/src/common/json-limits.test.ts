import fc from 'fast-check';
import { expect, it } from 'vitest';
import { MAX_JSON_DEPTH, MAX_JSON_VALUE_COUNT } from '@rules/limits';
import { assertJsonWithinLimits } from './json-limits';

function createNestedArrays(depth: number, innerJson = ''): Buffer {
  return Buffer.from('['.repeat(depth) + innerJson + ']'.repeat(depth));
}

it('rejects nesting deeper than MAX_JSON_DEPTH', () => {
  expect(() =>
    assertJsonWithinLimits(
      createNestedArrays(MAX_JSON_DEPTH + 1),
      MAX_JSON_VALUE_COUNT,
    ),
  ).toThrow('levels deep');
});

it('rejects more than MAX_JSON_VALUE_COUNT values', () => {
  const body = Buffer.from(JSON.stringify(Array(MAX_JSON_VALUE_COUNT).fill(0)));

  expect(() => assertJsonWithinLimits(body, MAX_JSON_VALUE_COUNT)).toThrow(
    `received ${MAX_JSON_VALUE_COUNT + 1}`,
  );
});

it('ignores brackets and escaped quotes inside strings', () => {
  fc.assert(
    fc.property(fc.array(fc.stringMatching(/^[[{"\\,é]*$/)), (texts) => {
      const body = createNestedArrays(
        MAX_JSON_DEPTH - 1,
        JSON.stringify(texts),
      );

      expect(() =>
        assertJsonWithinLimits(body, MAX_JSON_VALUE_COUNT),
      ).not.toThrow();
    }),
    { seed: 1 },
  );
});
