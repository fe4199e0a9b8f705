import { z } from 'zod';

import { decodePolyline } from '@rules/polyline';
import { getPathLengthM, MAX_PATH_LENGTH_M } from '@scoring';
import { MANEUVER_TYPES } from '@server/road-graph/road-route';

import {
  createPlanFromRoute,
  type DrivePlan,
} from '@/services/guidance/DrivePlan';

import { readJsonFile } from './readJsonFile';

const MANEUVER_SCHEMA = z.object({
  type: z.enum(MANEUVER_TYPES),
  instruction: z.string(),
  verbalAlert: z.string().nullish(),
  verbalInstruction: z.string().optional(),
  streetName: z.string().nullish(),
  roundaboutExit: z.int().nullish(),
  distanceM: z.number().nonnegative(),
  durationS: z.number().nonnegative().optional(),
  shapeIndex: z.int().nonnegative(),
});

const ROUTE_SCHEMA = z
  .object({
    polyline: z.string(),
    distanceM: z.number().positive(),
    durationS: z.number().nonnegative(),
    viaRoad: z.string().nullable().default(null),
    maneuvers: z.array(MANEUVER_SCHEMA),
  })
  .superRefine(({ polyline, maneuvers }, context) => {
    try {
      const points = decodePolyline(polyline);
      const lengthM = getPathLengthM(points);
      if (lengthM === 0 || lengthM > MAX_PATH_LENGTH_M) {
        context.addIssue(
          `the length of polyline must be above 0 and at most ${MAX_PATH_LENGTH_M} m`,
        );
      }
      const isOrdered = maneuvers.every(
        ({ shapeIndex }, index) =>
          shapeIndex < points.length &&
          shapeIndex >= (maneuvers[index - 1]?.shapeIndex ?? 0),
      );
      if (!isOrdered)
        context.addIssue(
          `each shapeIndex must be ascending and below ${points.length}`,
        );
    } catch (error) {
      context.addIssue(`polyline is invalid: ${(error as Error).message}`);
    }
    if (
      maneuvers.length === 0 ||
      maneuvers.findIndex(({ type }) => type === 'arrive') !==
        maneuvers.length - 1
    ) {
      context.addIssue(
        'the last of maneuvers, and no other, must have the type arrive',
      );
    }
  });

/** Reads one element of `routes` in the response of `POST /routes`. */
export function readPlanFile(filePath: string): DrivePlan {
  return createPlanFromRoute(readJsonFile(filePath, ROUTE_SCHEMA));
}
