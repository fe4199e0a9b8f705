import { expect, it } from 'vitest';
import type { HotspotPattern } from '@scoring';
import { TEST_ORIGIN } from '@scoring/testing/builders';
import type { Crash, PatternFlags } from '../crash';
import { createPatternFinder } from './find-patterns';

function createFlaggedCrashes(
  crashCount: number,
  patternFlags?: PatternFlags,
): Crash[] {
  return Array.from({ length: crashCount }, () => ({
    ...TEST_ORIGIN,
    severity: 'slight',
    patternFlags,
  }));
}

function createCyclistCrashes(
  cyclistCount: number,
  totalCount: number,
): Crash[] {
  return [
    ...createFlaggedCrashes(cyclistCount, { cyclist: true }),
    ...createFlaggedCrashes(totalCount - cyclistCount, { cyclist: false }),
  ];
}

/** Evaluates `crashes` against a dataset in which `datasetPercent` of the crashes involve a cyclist. */
function findPatterns(crashes: Crash[], datasetPercent = 20): HotspotPattern[] {
  return createPatternFinder(createCyclistCrashes(datasetPercent, 100))(
    crashes,
  );
}

it('returns the count and share ratio for 5 of 10 crashes against 20% (p = 0.033)', () => {
  expect(findPatterns(createCyclistCrashes(5, 10))).toEqual([
    { kind: 'cyclist', crashCount: 5, shareRatio: 2.5 },
  ]);
});

it('returns no pattern for 5 of 11 crashes against 20% (p = 0.0504)', () => {
  expect(findPatterns(createCyclistCrashes(5, 11))).toEqual([]);
});

it('returns no pattern for 2 of 2 crashes against 1%', () => {
  expect(findPatterns(createCyclistCrashes(2, 2), 1)).toEqual([]);
});

it('returns no pattern for a significant share ratio of 1.4', () => {
  expect(findPatterns(createCyclistCrashes(280, 1000))).toEqual([]);
});

it('excludes the crashes whose kind is not recorded from both shares', () => {
  const unrecorded = createFlaggedCrashes(900);
  const findInDataset = createPatternFinder([
    ...createCyclistCrashes(20, 100),
    ...unrecorded,
  ]);

  expect(
    findInDataset([...createCyclistCrashes(5, 10), ...unrecorded]),
  ).toMatchObject([{ shareRatio: 2.5 }]);
});

it('orders patterns by descending crashCount', () => {
  const crashes = [
    ...createFlaggedCrashes(5, { pedestrian: true, rearEnd: false }),
    ...createFlaggedCrashes(8, { pedestrian: false, rearEnd: true }),
  ];
  const others = createFlaggedCrashes(200, {
    pedestrian: false,
    rearEnd: false,
  });

  const patterns = createPatternFinder([...crashes, ...others])(crashes);

  expect(patterns.map(({ kind }) => kind)).toEqual(['rearEnd', 'pedestrian']);
});
