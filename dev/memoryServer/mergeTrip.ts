import type { ApiSchemas } from '@/services/api/apiTypes';

import { RouteError } from './routeTypes';

type TripDto = ApiSchemas['TripDto'];

/** Implements the merge of `TripsRepository`, without score verification. */
export function mergeTrip(
  upload: ApiSchemas['TripUploadDto'],
  stored: TripDto | undefined,
  serverTime: number,
): TripDto {
  const trip = { ...(stored ?? createTrip(upload)) };
  const editedAt =
    upload.updatedAt === null ? null : Date.parse(upload.updatedAt);
  if (editedAt !== null && editedAt >= Date.parse(trip.updatedAt)) {
    trip.label = upload.label;
    trip.isExcluded = upload.isExcluded;
    trip.updatedAt = new Date(Math.min(editedAt, serverTime)).toISOString();
  }
  if (upload.analysis && upload.analysisVersion > trip.analysisVersion) {
    trip.analysis = upload.analysis;
    trip.analysisVersion = upload.analysisVersion;
    trip.verifiedScore = upload.analysis.score;
  }
  return trip;
}

function createTrip(upload: ApiSchemas['TripUploadDto']): TripDto {
  if (upload.track === null) throw new RouteError(422, 'track_required');
  return {
    ...upload,
    track: upload.track,
    updatedAt: new Date(0).toISOString(),
    analysis: null,
    analysisVersion: 0,
    verifiedScore: null,
  };
}
