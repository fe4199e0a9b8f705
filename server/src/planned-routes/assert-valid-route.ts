import { createValidationError } from '../common/api-error';
import { assertValidPolyline } from '../sync/assert-valid-polyline';
import type { PlannedRouteDto } from './dto/planned-route.dto';

/**
 * Validates the indexes and `legs` of `route` on upload, because clients use them without bounds
 * checks.
 */
export function assertValidRoute({ route, stops = [] }: PlannedRouteDto): void {
  const { polyline, maneuvers, legs, motorwayRanges = [] } = route;
  const pointCount = assertValidPolyline('route.polyline', polyline);
  const shapeIndexes = [
    ...maneuvers.map(({ shapeIndex }) => shapeIndex),
    ...(legs ?? []).map(({ endShapeIndex }) => endShapeIndex),
    ...motorwayRanges.flatMap(({ startIndex, endIndex }) => [
      startIndex,
      endIndex,
    ]),
  ];
  if (shapeIndexes.some((index) => index >= pointCount))
    throw createValidationError(
      `every index in route must be below the polyline's point count, ${pointCount}`,
    );

  const legCount = legs?.length ?? 1;
  if (legCount !== stops.length + 1)
    throw createValidationError(
      `route.legs must have ${stops.length + 1} elements, received ${legCount}`,
    );
}
