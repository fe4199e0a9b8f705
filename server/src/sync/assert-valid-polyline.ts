import { createValidationError } from '../common/api-error';
import { decodePolyline, encodePolyline } from '../road-graph/polyline';

/** The user's other phones draw and score a synced polyline, and the decoder accepts any text. */
export function assertValidPolyline(fieldPath: string, polyline: string): void {
  const points = decodePolyline(polyline);
  const isValid =
    points.length > 0 &&
    points.every(
      ({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180,
    ) &&
    encodePolyline(points) === polyline;
  if (isValid) return;
  throw createValidationError(
    `${fieldPath} must be an encoded polyline of precision 6`,
  );
}
