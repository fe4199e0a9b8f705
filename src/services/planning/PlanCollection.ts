import type { ApiSchemas } from '@/services/api/apiTypes';
import type { SqlExecutor } from '@/services/database/Database';
import type { SyncCollection, Upload } from '@/services/sync/SyncCollection';
import type { SyncTable } from '@/services/sync/SyncTable';

import { PLAN_DEFAULTS } from './Plan';
import { insertPlan, parsePlan, type PlanRow } from './PlanRepository';

type PlanDto = ApiSchemas['PlannedRouteDto'];

export class PlanCollection implements SyncCollection<PlanDto, PlanDto> {
  readonly path = '/planned-routes';

  constructor(readonly table: SyncTable) {}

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

  createBatchBody(
    plannedRoutes: PlanDto[],
  ): ApiSchemas['PlannedRouteBatchDto'] {
    return { plannedRoutes };
  }

  listPageRecords(page: ApiSchemas['PlannedRoutePageDto']): PlanDto[] {
    return page.plannedRoutes;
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
