import { countPolylinePoints } from '@rules/polyline';
import { createValidationError } from '../common/api-error';

/** Returns the point count. Throws a 422 that names `fieldPath` when `polyline` is empty or `countPolylinePoints` rejects it. */
export function assertValidPolyline(
  fieldPath: string,
  polyline: string,
): number {
  try {
    const pointCount = countPolylinePoints(polyline);
    if (pointCount > 0) return pointCount;
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
  }
  throw createValidationError(
    `${fieldPath} must be an encoded polyline of precision 6`,
  );
}
