import { describe, expect, it } from 'vitest';

import { localizeNarration, removeNextCue } from './narration';

describe('localizeNarration', () => {
  it.each([
    ['Take the M32 ramp on the left.', 'Take the M32 slip road on the left.'],
    ['Take exit 2 towards Bristol.', 'Leave at junction 2 towards Bristol.'],
    ['Keep left to take exit 19.', 'Keep left to leave at junction 19.'],
    ['Move left onto Ramp Road.', 'Bear left onto Ramp Road.'],
    ['Continue for 900 feet.', 'Continue for 300 yards.'],
    ['Continue for less than 10 feet.', 'Continue for less than 10 yards.'],
    [
      'Enter the roundabout and take the 2nd exit.',
      'Enter the roundabout and take the 2nd exit.',
    ],
  ])('converts "%s" to "%s" for en-GB', (text, expectedText) => {
    expect(localizeNarration(text, 'en-GB')).toBe(expectedText);
  });

  it('returns en-US text unchanged', () => {
    expect(localizeNarration('Take exit 2.', 'en-US')).toBe('Take exit 2.');
  });
});

describe('removeNextCue', () => {
  it.each([
    'Turn left. Then Turn right.',
    'Turn left. Then, in 200 feet, Turn right.',
  ])('returns the first cue of "%s"', (text) => {
    expect(removeNextCue(text)).toBe('Turn left.');
  });
});
