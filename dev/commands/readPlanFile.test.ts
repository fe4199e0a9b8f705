import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  createDrivePlan,
  createFixes,
  type Leg,
} from '@/services/guidance/testing/builders';

import { replayTrace } from '../simulator/replayTrace';
import { readPlanFile } from './readPlanFile';

const LEGS: Leg[] = [
  [0, 600],
  [90, 600],
];
const { route } = createDrivePlan(LEGS);
const directory = mkdtempSync(path.join(tmpdir(), 'fairmile-plan-'));

function readPlan(overrides = {}) {
  const filePath = path.join(directory, 'route.json');
  writeFileSync(filePath, JSON.stringify({ ...route, ...overrides }));
  return readPlanFile(filePath);
}

afterAll(() => rmSync(directory, { recursive: true }));

it('returns a plan for which replayTrace announces one offRoute text and the arrival', async () => {
  const fixes = createFixes([
    [0, 800],
    [90, 200],
    [180, 200],
    [90, 400],
  ]);

  const { announcements } = await replayTrace(fixes, { plan: readPlan() });

  expect(
    announcements.map(({ kind }) => kind).filter((kind) => kind !== 'maneuver'),
  ).toEqual(['offRoute', 'arrival']);
});

it.each([
  ['polyline is invalid', { polyline: '!!' }],
  ['the length of polyline', { polyline: '' }],
  ['must have the type arrive', { maneuvers: [] }],
  [
    'each shapeIndex',
    { maneuvers: [{ ...route.maneuvers[2], shapeIndex: 3 }] },
  ],
])('rejects a route with the error "%s"', (expectedMessage, overrides) => {
  expect(() => readPlan(overrides)).toThrow(expectedMessage);
});
