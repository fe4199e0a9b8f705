import { decodePolyline } from '@rules/polyline';
import { createValidationError } from '../common/api-error';

/** Throws a 422 that names `fieldPath` when `polyline` is empty or `decodePolyline` rejects it. */
export function assertValidPolyline(fieldPath: string, polyline: string): void {
  try {
    if (decodePolyline(polyline).length > 0) return;
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
  }
  throw createValidationError(
    `${fieldPath} must be an encoded polyline of precision 6`,
  );
}
