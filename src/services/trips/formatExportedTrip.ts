import { convertAnalysisToDto } from './analysisDto';
import type { TripDetail } from './Trip';

/** Uses the field names and ISO 8601 times of `GET /export`. */
export function formatExportedTrip({
  analysis,
  points,
  ...trip
}: TripDetail): string {
  return JSON.stringify({
    ...trip,
    startedAt: new Date(trip.startedAt).toISOString(),
    endedAt: new Date(trip.endedAt).toISOString(),
    analysis: analysis && convertAnalysisToDto(analysis),
    trackPoints: points.map((point) => ({
      ...point,
      ts: new Date(point.ts).toISOString(),
    })),
  });
}
