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

import { PLAN_DEFAULTS } from './Plan';
import { insertPlan, parsePlan, type PlanRow } from './PlanRepository';

type PlanDto = ApiSchemas['PlannedRouteDto'];

export class PlanCollection implements SyncCollection<PlanDto, PlanDto> {
  constructor(
    readonly table: SyncTable,
    private readonly api: ApiClient,
  ) {}

  async readUpload(
    executor: SqlExecutor,
    id: string,
  ): Promise<Upload<PlanDto> | null> {
    const row = await executor.selectRow<PlanRow>(
      'SELECT * FROM plans WHERE id = ?',
      [id],
    );
    if (!row) return null;
    const createdAt = new Date(row.created_at).toISOString();
    return {
      id,
      revision: row.revision,
      body: { ...parsePlan(row), id, createdAt },
    };
  }

  async sendUploads(
    userId: string,
    plannedRoutes: PlanDto[],
  ): Promise<UploadResult[]> {
    const { results } = await this.api.request('put', '/planned-routes', {
      body: { plannedRoutes },
      userId,
    });
    return results;
  }

  async sendDeletes(userId: string, ids: string[]): Promise<void> {
    await this.api.request('delete', '/planned-routes', {
      body: { ids },
      userId,
    });
  }

  async fetchChanges(
    userId: string,
    cursor: string | undefined,
  ): Promise<ChangePage<PlanDto>> {
    const { plannedRoutes, ...page } = await this.api.request(
      'get',
      '/planned-routes',
      { query: { cursor }, userId, timeoutMs: PULL_TIMEOUT_MS },
    );
    return { ...page, records: plannedRoutes };
  }

  mergeRemote(
    executor: SqlExecutor,
    userId: string,
    remote: PlanDto,
  ): Promise<void> {
    return insertPlan(executor, userId, {
      ...PLAN_DEFAULTS,
      ...remote,
      createdAt: Date.parse(remote.createdAt),
      syncState: 'synced',
    });
  }
}
