import { pickFields } from '@rules/fieldEdits';
import { decodeTrack } from '@rules/trackCodec';
import { DEFAULT_TRIP_EDITS } from '@rules/tripEdits';

import type { ApiSchemas } from '@/services/api/apiTypes';
import type { SqlExecutor } from '@/services/database/Database';
import {
  confirmEdits,
  getPendingEditTimes,
  mergeRemoteEdits,
} from '@/services/sync/localEdits';
import type {
  SyncCollection,
  Upload,
  UploadResult,
} from '@/services/sync/SyncCollection';
import type { SyncTable } from '@/services/sync/SyncTable';

import { convertAnalysisToDto, convertDtoToAnalysis } from './analysisDto';
import { convertRowToEdits, type TripRow } from './tripRows';
import {
  insertRecording,
  replaceAnalysis,
  selectAnalysis,
  selectEncodedPoints,
  selectTripRow,
  updateEdits,
} from './tripStorage';

type TripUpload = ApiSchemas['TripUploadDto'];
type TripDto = ApiSchemas['TripDto'];

/**
 * In `TripCollection`, the recording is immutable, each editable field is merged by latest edit
 * time, and the analysis is merged by highest `analysisVersion`.
 */
export class TripCollection implements SyncCollection<TripUpload, TripDto> {
  readonly path = '/trips';

  constructor(readonly table: SyncTable) {}

  /** Sets `track` and `analysis` to null when the server already stores them. */
  async readUpload(
    executor: SqlExecutor,
    id: string,
  ): Promise<Upload<TripUpload> | null> {
    const row = await selectTripRow(executor, id);
    if (!row) return null;
    const isOnServer = row.server_analysis_version !== null;
    const hasNewAnalysis =
      row.analysis_version > (row.server_analysis_version ?? 0);
    const analysis = hasNewAnalysis ? await selectAnalysis(executor, id) : null;
    const edits = convertRowToEdits(row);
    const body: TripUpload = {
      id,
      source: row.source,
      startedAt: new Date(row.started_at).toISOString(),
      endedAt: new Date(row.ended_at).toISOString(),
      distanceM: row.distance_m,
      durationS: row.duration_s,
      hasFailed: row.has_failed === 1,
      track: isOnServer ? null : await selectEncodedPoints(executor, id),
      ...edits.values,
      updatedAt: null,
      editTimes: getPendingEditTimes(edits),
      analysisVersion: row.analysis_version,
      analysis: analysis && convertAnalysisToDto(analysis),
    };
    return { id, revision: row.revision, body };
  }

  createBatchBody(trips: TripUpload[]): ApiSchemas['TripBatchDto'] {
    return { trips };
  }

  async finishUpload(
    executor: SqlExecutor,
    { id, body }: Upload<TripUpload>,
    result: UploadResult | undefined,
  ): Promise<void> {
    if (result?.code === 'track_required') {
      // A null `server_analysis_version` makes the next upload include `track` and `analysis`.
      await executor.runStatement(
        'UPDATE trips SET server_analysis_version = NULL WHERE id = ?',
        [id],
      );
    }
    if (result?.outcome !== 'saved') return;
    const row = await executor.selectRow<TripRow>(
      'UPDATE trips SET server_analysis_version = ?, is_unconfirmed = 0 WHERE id = ? RETURNING *',
      [body.analysisVersion, id],
    );
    if (!row) return;
    await updateEdits(
      executor,
      id,
      confirmEdits(convertRowToEdits(row), body.editTimes ?? {}),
    );
  }

  listPageRecords(page: ApiSchemas['TripPageDto']): TripDto[] {
    return page.trips;
  }

  async mergeRemote(
    executor: SqlExecutor,
    userId: string,
    remote: TripDto,
  ): Promise<void> {
    const { id, analysis, analysisVersion } = remote;
    const row = await selectTripRow(executor, id);
    if (!row) await insertRemoteRecording(executor, userId, remote);

    const remoteEdits = {
      values: pickFields(DEFAULT_TRIP_EDITS, remote),
      editTimes: remote.editTimes,
    };
    await updateEdits(
      executor,
      id,
      row
        ? mergeRemoteEdits(convertRowToEdits(row), remoteEdits)
        : { ...remoteEdits, pendingFields: [] },
    );
    // `row` belongs to an `InactiveUser` when another device has run `transferData` for that user.
    await executor.runStatement(
      `UPDATE trips SET user_id = ?, server_analysis_version = ?, verification_status = ?, is_unconfirmed = 0
       WHERE id = ?`,
      [userId, analysisVersion, remote.verificationStatus, id],
    );
    // At an equal `analysisVersion` the remote analysis is kept, because two devices can compute it from
    // different datasets.
    if (analysis && analysisVersion >= (row?.analysis_version ?? 0)) {
      await replaceAnalysis(
        executor,
        id,
        convertDtoToAnalysis(analysis, remote.distanceM),
        analysisVersion,
      );
    }
  }
}

function insertRemoteRecording(
  executor: SqlExecutor,
  userId: string,
  remote: TripDto,
): Promise<void> {
  const recording = {
    ...remote,
    startedAt: Date.parse(remote.startedAt),
    endedAt: Date.parse(remote.endedAt),
    points: decodeTrack(remote.track),
    encodedPoints: remote.track,
  };
  return insertRecording(executor, userId, recording, 'synced');
}
