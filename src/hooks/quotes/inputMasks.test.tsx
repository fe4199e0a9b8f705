import { formatWithMask, type Mask } from 'react-native-mask-input';

import { createDateMask, getPostcodeMask } from './inputMasks';

function pasteText(text: string, mask: Mask): string {
  return formatWithMask({ text, mask }).masked;
}

function typeText(text: string, mask: Mask): string {
  return [...text].reduce((value, key) => pasteText(value + key, mask), '');
}

describe.each([
  ['typed', typeText],
  ['pasted', pasteText],
])('%s text', (_method, enterText) => {
  it.each([
    ['02134', '02134'],
    ['02134 ', '02134'],
    ['100010001', '10001-0001'],
    ['10001-0001', '10001-0001'],
    ['10001 0001', '10001-0001'],
    ['EC1A 1BB', 'EC1A 1BB'],
    ['w1k7da', 'w1k7da'],
  ])('masks the postcode %j as %j', (text, expectedText) => {
    expect(enterText(text, getPostcodeMask)).toBe(expectedText);
  });

  it.each([
    ['04181991', '04/18/1991'],
    ['04/18/1991', '04/18/1991'],
    ['4/8/1991', '4/8/1991'],
    ['4.18.1991', '4/18/1991'],
    ['0418199155', '04/18/1991'],
  ])('masks the date %j as %j', (text, expectedText) => {
    expect(enterText(text, createDateMask(['month', 'day', 'year']))).toBe(
      expectedText,
    );
  });
});

it('preserves the year when a digit of the day is deleted', () => {
  expect(pasteText('04/1/1991', createDateMask(['month', 'day', 'year']))).toBe(
    '04/1/1991',
  );
});
