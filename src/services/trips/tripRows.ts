import type { TripEdits } from '@rules/tripEdits';
import type { RiskBand } from '@scoring';

import type { LocalEdits } from '@/services/sync/localEdits';
import { parseSyncError } from '@/services/sync/SyncTable';

import type { Trip, TripSource, TripStatus } from './Trip';

export interface TripRow {
  id: string;
  source: TripSource;
  status: TripStatus;
  started_at: number;
  ended_at: number;
  distance_m: number;
  duration_s: number;
  has_failed: number;
  thumbnail_polyline: string;
  label: string | null;
  is_excluded: number;
  is_reviewed: number;
  suspicion: Trip['suspicion'];
  start_lat: number | null;
  start_lon: number | null;
  start_area: string | null;
  end_lat: number | null;
  end_lon: number | null;
  end_area: string | null;
  areas_requested_at: number | null;
  edit_times_json: string;
  pending_fields_json: string;
  analysis_version: number;
  region_code: string | null;
  score: number | null;
  band: RiskBand | null;
  safer_alt_score: number | null;
  safer_alt_extra_s: number | null;
  server_analysis_version: number | null;
  verification_status: Trip['verificationStatus'];
  sync_state: Trip['syncState'];
  revision: number;
  sync_error_json: string | null;
}

export function convertRowToTrip(row: TripRow): Trip {
  return {
    id: row.id,
    source: row.source,
    status: row.status,
    startedAt: row.started_at,
    endedAt: row.ended_at,
    distanceM: row.distance_m,
    durationS: row.duration_s,
    label: row.label,
    isReviewed: row.is_reviewed === 1,
    suspicion: row.suspicion,
    endpoints: convertRowToEndpoints(row),
    hasAreaNames: row.areas_requested_at !== null,
    regionCode: row.region_code,
    score: row.score,
    band: row.band,
    saferAltScore: row.safer_alt_score,
    saferAltExtraS: row.safer_alt_extra_s,
    thumbnailPolyline: row.thumbnail_polyline,
    verificationStatus: row.verification_status,
    syncState: row.sync_state,
    syncError: parseSyncError(row.sync_error_json),
  };
}

function convertRowToEndpoints(row: TripRow): Trip['endpoints'] {
  if (
    row.start_lat === null ||
    row.start_lon === null ||
    row.end_lat === null ||
    row.end_lon === null
  )
    return null;
  return [
    { lat: row.start_lat, lon: row.start_lon, areaName: row.start_area },
    { lat: row.end_lat, lon: row.end_lon, areaName: row.end_area },
  ];
}

export function convertRowToEdits(row: TripRow): LocalEdits<TripEdits> {
  return {
    values: {
      label: row.label,
      isExcluded: row.is_excluded === 1,
      isReviewed: row.is_reviewed === 1,
    },
    editTimes: JSON.parse(row.edit_times_json),
    pendingFields: JSON.parse(row.pending_fields_json),
  };
}
