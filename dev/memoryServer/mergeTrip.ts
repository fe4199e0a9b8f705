import { getUpdatedAt, mergeEdits, pickFields } from '@rules/fieldEdits';
import { DEFAULT_TRIP_EDITS } from '@rules/tripEdits';

import type { ApiSchemas } from '@/services/api/apiTypes';

import { RouteError } from './routeTypes';

type TripDto = ApiSchemas['TripDto'];

/** Implements the merge of `TripsRepository`, without score verification. */
export function mergeTrip(
  upload: ApiSchemas['TripUploadDto'],
  stored: TripDto | undefined,
  serverTime: number,
): TripDto {
  if (
    upload.track === null &&
    !upload.analysis &&
    upload.analysisVersion > (stored?.analysisVersion ?? 0)
  ) {
    throw new RouteError(422, 'track_required');
  }
  const previous = stored ?? createTrip(upload);
  const { values, editTimes } = mergeEdits(
    {
      values: pickFields(DEFAULT_TRIP_EDITS, previous),
      editTimes: previous.editTimes,
    },
    upload,
    serverTime,
  );
  const trip = {
    ...previous,
    ...values,
    editTimes,
    updatedAt: getUpdatedAt(editTimes),
  };
  if (upload.analysis && upload.analysisVersion > trip.analysisVersion) {
    trip.analysis = upload.analysis;
    trip.analysisVersion = upload.analysisVersion;
    trip.verifiedScore = upload.analysis.score;
    trip.verificationStatus =
      trip.verifiedScore === null ? 'unscored' : 'verified';
  }
  return trip;
}

function createTrip(upload: ApiSchemas['TripUploadDto']): TripDto {
  if (upload.track === null) throw new RouteError(422, 'track_required');
  return {
    ...DEFAULT_TRIP_EDITS,
    ...upload,
    editTimes: {},
    track: upload.track,
    updatedAt: new Date(0).toISOString(),
    analysis: null,
    analysisVersion: 0,
    verifiedScore: null,
    verificationStatus: 'pending',
  };
}
