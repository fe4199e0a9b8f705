import { decodeTrack } from '@rules/trackCodec';

import type { ApiClient } from '@/services/api/ApiClient';
import type { ApiSchemas } from '@/services/api/apiTypes';
import type { SqlExecutor } from '@/services/database/Database';
import {
  PULL_TIMEOUT_MS,
  type ChangePage,
  type SyncCollection,
  type Upload,
  type UploadResult,
} from '@/services/sync/SyncCollection';
import type { SyncTable } from '@/services/sync/SyncTable';

import { convertAnalysisToDto, convertDtoToAnalysis } from './analysisDto';
import {
  insertRecording,
  replaceAnalysis,
  selectAnalysis,
  selectEncodedPoints,
  selectTripRow,
} from './tripStorage';

type TripUpload = ApiSchemas['TripUploadDto'];
type TripDto = ApiSchemas['TripDto'];

/** The recording is immutable, edits merge by latest edit time, and the analysis by highest `analysisVersion`. */
export class TripCollection implements SyncCollection<TripUpload, TripDto> {
  constructor(
    readonly table: SyncTable,
    private readonly api: ApiClient,
  ) {}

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
    const body: TripUpload = {
      id,
      source: row.source,
      startedAt: new Date(row.started_at).toISOString(),
      endedAt: new Date(row.ended_at).toISOString(),
      distanceM: row.distance_m,
      durationS: row.duration_s,
      hasFailed: row.has_failed === 1,
      track: isOnServer ? null : await selectEncodedPoints(executor, id),
      label: row.label,
      isExcluded: row.is_excluded === 1,
      updatedAt: row.has_pending_edit
        ? new Date(row.updated_at).toISOString()
        : null,
      analysisVersion: row.analysis_version,
      analysis: analysis && convertAnalysisToDto(analysis),
    };
    return { id, revision: row.revision, body };
  }

  async sendUploads(
    userId: string,
    trips: TripUpload[],
  ): Promise<UploadResult[]> {
    const { results } = await this.api.request('put', '/trips', {
      body: { trips },
      userId,
    });
    return results;
  }

  async finishUpload(
    executor: SqlExecutor,
    { id, body }: Upload<TripUpload>,
    isSaved: boolean,
  ): Promise<void> {
    if (!isSaved) {
      // A null `server_analysis_version` makes the next upload include `track` and `analysis`.
      await executor.runStatement(
        'UPDATE trips SET server_analysis_version = NULL WHERE id = ?',
        [id],
      );
      return;
    }
    await executor.runStatement(
      `UPDATE trips SET server_analysis_version = ?,
         has_pending_edit = has_pending_edit AND updated_at IS NOT ?
       WHERE id = ?`,
      [
        body.analysisVersion,
        body.updatedAt === null ? null : Date.parse(body.updatedAt),
        id,
      ],
    );
  }

  async sendDeletes(userId: string, ids: string[]): Promise<void> {
    await this.api.request('delete', '/trips', { body: { ids }, userId });
  }

  async fetchChanges(
    userId: string,
    cursor: string | undefined,
  ): Promise<ChangePage<TripDto>> {
    const { trips, ...page } = await this.api.request('get', '/trips', {
      query: { cursor },
      userId,
      timeoutMs: PULL_TIMEOUT_MS,
    });
    return { ...page, records: trips };
  }

  async mergeRemote(
    executor: SqlExecutor,
    userId: string,
    remote: TripDto,
  ): Promise<void> {
    const { id, analysis, analysisVersion } = remote;
    const row = await selectTripRow(executor, id);
    if (!row) await insertRemoteRecording(executor, userId, remote);

    await executor.runStatement(
      `UPDATE trips SET label = ?1, is_excluded = ?2, updated_at = ?3, has_pending_edit = 0
       WHERE id = ?4 AND (NOT has_pending_edit OR updated_at < ?3)`,
      [
        remote.label,
        Number(remote.isExcluded),
        Date.parse(remote.updatedAt),
        id,
      ],
    );
    await executor.runStatement(
      'UPDATE trips SET server_analysis_version = ? WHERE id = ?',
      [analysisVersion, id],
    );
    // At an equal `analysisVersion` the remote analysis wins, because two devices can compute it from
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
