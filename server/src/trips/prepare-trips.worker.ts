import { createValidationError } from '../common/api-error';
import { assertValidPolyline } from '../sync/assert-valid-polyline';
import { createRecordParser } from '../sync/create-record-parser';
import { prepareBatch, type PreparedBatch } from '../sync/prepare-batch';
import { assertValidTrack } from './assert-valid-track';
import { TripUploadDto } from './dto/trip.dto';
import type { PreparedTrip } from './trips.repository';

const parseTrip = createRecordParser(TripUploadDto);

function prepareTrip(record: unknown): PreparedTrip {
  const { analysis, ...trip } = parseTrip(record);
  if (Date.parse(trip.endedAt) < Date.parse(trip.startedAt)) {
    throw createValidationError('endedAt must not precede startedAt');
  }
  const alternative = analysis?.saferAlternative;
  if (alternative) {
    assertValidPolyline(
      'analysis.saferAlternative.polyline',
      alternative.polyline,
    );
  }
  if (trip.track !== null) assertValidTrack(trip.track);
  return { ...trip, analysisJson: analysis && JSON.stringify(analysis) };
}

export default function prepareTrips(
  body: Uint8Array,
): PreparedBatch<PreparedTrip> {
  return prepareBatch(body, 'trips', prepareTrip);
}
