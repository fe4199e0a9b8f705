import type { TripDto } from './dto/trip.dto';

/**
 * `StoredTrip` is a `TripDto` whose analysis, which can be several megabytes long, remains unparsed
 * JSON text.
 */
export type StoredTrip = Omit<TripDto, 'analysis'> & {
  analysisJson: string | null;
};

/** Returns the JSON members of `trip` without the enclosing braces. */
export function formatTripMembers({
  analysisJson,
  ...fields
}: Omit<StoredTrip, 'track'>): string {
  return `${JSON.stringify(fields).slice(1, -1)},"analysis":${analysisJson ?? 'null'}`;
}
