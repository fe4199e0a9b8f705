import fc from 'fast-check';

const SYNTAX_FRAGMENTS = [
  '"',
  ',',
  ';',
  '\n',
  '\r',
  '\0',
  '-',
  '.',
  '[',
  ']',
  '{',
  '}',
  ':',
  '\\',
  '1e999',
  'null',
  '__proto__',
  '\\ud800',
];

/** Generates copies of `content` with up to four ranges replaced by `SYNTAX_FRAGMENTS` or random bytes. */
export function createCorruptionArbitrary(
  content: string,
): fc.Arbitrary<Buffer> {
  const edit = fc.record({
    offset: fc.nat(content.length),
    removedLength: fc.nat(8),
    insertion: fc.oneof(
      fc.constantFrom(...SYNTAX_FRAGMENTS).map((text) => Buffer.from(text)),
      fc.uint8Array({ maxLength: 8 }),
    ),
  });
  return fc
    .array(edit, { minLength: 1, maxLength: 4 })
    .map((edits) =>
      edits.reduce(
        (bytes, { offset, removedLength, insertion }) =>
          Buffer.concat([
            bytes.subarray(0, offset),
            insertion,
            bytes.subarray(offset + removedLength),
          ]),
        Buffer.from(content),
      ),
    );
}
