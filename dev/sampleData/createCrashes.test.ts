import { createBritishTown } from './createBritishTown';
import { CRASH_YEARS, createCrashes } from './createCrashes';
import { listIntegers } from './planeGeometry';
import { SeededRandom } from './SeededRandom';

function createTownCrashes(seed = 1): ReturnType<typeof createCrashes> {
  return createCrashes(
    createBritishTown(new SeededRandom(seed)),
    new SeededRandom(seed),
  );
}

describe('createCrashes', () => {
  it('returns the same crashes for the same seed', () => {
    expect(createTownCrashes(7)).toEqual(createTownCrashes(7));
  });

  it('generates crashes in exactly the years of CRASH_YEARS', () => {
    const years = new Set(
      createTownCrashes().map(({ date }) => date.getUTCFullYear()),
    );

    expect(years).toEqual(
      new Set(listIntegers(CRASH_YEARS.first, CRASH_YEARS.last)),
    );
  });
});
