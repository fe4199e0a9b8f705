import type { Clock } from '@/platform/device';
import type { Database, SqlExecutor } from '@/services/database/Database';
import type { SessionService } from '@/services/session/SessionService';
import { parseSyncError, type SyncTable } from '@/services/sync/SyncTable';

import { pickPosition } from './createApiRouting';
import { PLAN_DEFAULTS, type Plan, type SavedPlan } from './Plan';

export interface PlanRow {
  id: string;
  created_at: number;
  plan_json: string;
  sync_state: SavedPlan['syncState'];
  revision: number;
  sync_error_json: string | null;
}

interface PlanRepositoryDependencies {
  clock: Clock;
  createId: () => string;
  database: Database;
  session: SessionService;
}

/** `PlanRepository` stores the `plans` rows of the active user. A saved plan is immutable. */
export class PlanRepository {
  constructor(
    private readonly table: SyncTable,
    private readonly dependencies: PlanRepositoryDependencies,
  ) {}

  async savePlan(plan: Plan): Promise<SavedPlan> {
    const { clock, createId, database, session } = this.dependencies;
    const savedPlan: SavedPlan = {
      ...plan,
      id: createId(),
      createdAt: Math.round(clock.getTime()),
      syncState: 'local',
      syncError: null,
    };
    await insertPlan(database, await session.requireUserId(), savedPlan);
    this.table.publishLocalChange();
    return savedPlan;
  }

  /** Returns the plans in descending order of `createdAt`. */
  async listPlans(): Promise<SavedPlan[]> {
    const { database, session } = this.dependencies;
    const rows = await database.selectRows<PlanRow>(
      'SELECT * FROM plans WHERE user_id = ? ORDER BY created_at DESC, id',
      [await session.getUserId()],
    );
    return rows.map((row) => ({
      ...parsePlan(row),
      id: row.id,
      createdAt: row.created_at,
      syncState: row.sync_state,
      syncError: parseSyncError(row.sync_error_json),
    }));
  }

  async deletePlan(id: string): Promise<void> {
    const userId = await this.dependencies.session.requireUserId();
    await this.table.deleteRecord(userId, id);
  }
}

export function parsePlan(row: PlanRow): Plan {
  return { ...PLAN_DEFAULTS, ...JSON.parse(row.plan_json) } as Plan;
}

/**
 * An existing row with `plan.id` retains `plan_json`. It takes `plan.syncState`, as after a lost
 * upload response, and `userId`, as after `transferData` on another device.
 */
export async function insertPlan(
  executor: SqlExecutor,
  userId: string,
  plan: Omit<SavedPlan, 'syncError'>,
): Promise<void> {
  // `plan` may have additional properties, which the server rejects.
  const storedFields: Plan = {
    origin: pickPosition(plan.origin),
    originLabel: plan.originLabel,
    stops: plan.stops,
    destination: pickPosition(plan.destination),
    destLabel: plan.destLabel,
    avoid: plan.avoid,
    preference: plan.preference,
    route: plan.route,
    score: plan.score,
  };
  await executor.runStatement(
    `INSERT INTO plans (id, user_id, created_at, plan_json, sync_state)
     VALUES (?, ?, ?, ?, ?) ON CONFLICT (id) DO UPDATE
       SET user_id = excluded.user_id, sync_state = excluded.sync_state, sync_error_json = NULL`,
    [
      plan.id,
      userId,
      plan.createdAt,
      JSON.stringify(storedFields),
      plan.syncState,
    ],
  );
}
