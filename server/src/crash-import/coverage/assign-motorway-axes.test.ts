import { expect, it } from 'vitest';
import { createHotspot } from '@scoring/testing/builders';
import { getOffsetPoint } from '../testing/crash-builders';
import { assignMotorwayAxes } from './assign-motorway-axes';
import type { ClassifiedRoad } from './analyze-motorways';

function createRoad(
  roadClass: string,
  ...offsets: [number, number][]
): ClassifiedRoad {
  return {
    roadClass,
    points: offsets.map((offset) => getOffsetPoint(...offset)),
  };
}

/** `MOTORWAY` runs west along north offset 0; the street crosses it at east offset 0. */
const MOTORWAY = createRoad('motorway', [500, 0], [-500, 0]);
const STREET = createRoad('secondary', [0, -500], [0, 500]);

async function findAxisDeg(
  eastM: number,
  northM: number,
  ...otherRoads: ClassifiedRoad[]
) {
  const hotspot = createHotspot(getOffsetPoint(eastM, northM));
  await assignMotorwayAxes(
    [hotspot],
    [MOTORWAY],
    [MOTORWAY, STREET, ...otherRoads],
  );
  return hotspot.motorwayAxisDeg;
}

it('sets the axis on a street hotspot 15 m from the motorway', async () => {
  expect(await findAxisDeg(0, 15)).toBe(90);
});

it.each([
  ['on the motorway', 15, 0],
  ['at the crossing point', 0, 0],
  ['60 m from the motorway', 0, 60],
])('sets no axis on a hotspot %s', async (_description, eastM, northM) => {
  expect(await findAxisDeg(eastM, northM)).toBeUndefined();
});

it('sets no axis on a hotspot that is also on a slip road', async () => {
  const slipRoad = createRoad('motorway_link', [500, 0], [0, 15]);

  expect(await findAxisDeg(0, 15, slipRoad)).toBeUndefined();
});
