import { getHotspotWeight, getRiskBand, getScore } from './formula';

describe('getHotspotWeight', () => {
  it('returns (10 * fatal + 3 * serious + slight) / periodYears', () => {
    const crashes = { fatal: 1, serious: 2, slight: 4, periodYears: 5 };

    expect(getHotspotWeight(crashes)).toBe(4);
  });

  it.each([0, -1, NaN])('rejects a period of %d years', (periodYears) => {
    const crashes = { fatal: 1, serious: 0, slight: 0, periodYears };

    expect(() => getHotspotWeight(crashes)).toThrow(
      `periodYears must be positive, received ${periodYears}`,
    );
  });
});

describe('getScore', () => {
  it('rounds every x.5 score up', () => {
    const lowerScores = [...Array(100).keys()];

    const scores = lowerScores.map((score) => getScore((score + 0.5) / 100));

    expect(scores).toEqual(lowerScores.map((score) => score + 1));
  });

  it('rounds 28.4999 down', () => {
    expect(getScore(0.284999)).toBe(28);
  });

  it('caps at 100', () => {
    expect(getScore(7)).toBe(100);
  });
});

describe('getRiskBand', () => {
  it.each([
    [0, 'low'],
    [33, 'low'],
    [34, 'moderate'],
    [66, 'moderate'],
    [67, 'high'],
    [100, 'high'],
  ])('maps score %d to band %s', (score, expectedBand) => {
    expect(getRiskBand(score)).toBe(expectedBand);
  });
});
