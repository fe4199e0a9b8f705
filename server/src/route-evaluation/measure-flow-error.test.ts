import { describe, expect, it } from 'vitest';

import { getDestinationPoint } from '@scoring';
import type { MatchedCount } from '../road-graph/risk/traffic-flows';
import { measureFlowError } from './measure-flow-error';

/** Creates a count of `vehiclesPerDay` on a primary road, whose default flow is 16,000. */
function createCount(eastM: number, vehiclesPerDay: number): MatchedCount {
  const point = getDestinationPoint({ lat: 51.5, lon: -0.1 }, 90, eastM);
  const points = [point, getDestinationPoint(point, 90, 100)];
  const road = {
    wayId: eastM,
    name: null,
    ref: 'A4',
    roadClass: 'primary',
    points,
  };
  return { ...point, roadName: 'A4', vehiclesPerDay, road };
}

describe('measureFlowError', () => {
  it('estimates a count from the nearest other count of its road', () => {
    const { model } = measureFlowError([
      createCount(0, 40_000),
      createCount(500, 50_000),
    ]);

    expect(model).toEqual({ medianError: 0.25, withinFactorOfTwoShare: 1 });
  });

  it('estimates the only count of a road from the class default', () => {
    const { model } = measureFlowError([createCount(0, 64_000)]);

    expect(model).toEqual({ medianError: 0.75, withinFactorOfTwoShare: 0 });
  });
});
