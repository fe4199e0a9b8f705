import { describe, expect, it } from 'vitest';

import { getRiskSpeeds } from './risk-speeds';

const MAIN_ROAD = { lengthM: 1000, roadClass: 'primary' } as const;
const NO_RISK = { perVehicle: 0, weight: 0 };

describe('getRiskSpeeds', () => {
  it('lowers constrainedKph more than freeflowKph for the same risk', () => {
    const withoutRisk = getRiskSpeeds(MAIN_ROAD, 60, NO_RISK);

    const withRisk = getRiskSpeeds(MAIN_ROAD, 60, { perVehicle: 1, weight: 1 });

    expect(withRisk.freeflowKph).toBeLessThan(withoutRisk.freeflowKph);
    expect(withRisk.constrainedKph).toBeLessThan(withRisk.freeflowKph);
  });

  it('returns a lower speed for a residential street than for a primary road', () => {
    const street = { ...MAIN_ROAD, roadClass: 'residential' } as const;

    expect(getRiskSpeeds(street, 60, NO_RISK).freeflowKph).toBeLessThan(
      getRiskSpeeds(MAIN_ROAD, 60, NO_RISK).freeflowKph,
    );
  });

  it.each([
    [60, 1000, 1],
    [250, 0, 252],
  ])(
    'clamps %i km/h with a risk of %i to %i km/h',
    (speedKph, risk, expectedKph) => {
      expect(
        getRiskSpeeds(MAIN_ROAD, speedKph, { perVehicle: risk, weight: 0 }),
      ).toEqual({
        freeflowKph: expectedKph,
        constrainedKph: expectedKph,
      });
    },
  );
});
