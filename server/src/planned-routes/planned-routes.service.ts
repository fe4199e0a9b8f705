import { Injectable } from '@nestjs/common';
import type { PushResultDto } from '../sync/dto/sync.dto';
import { SyncService } from '../sync/sync.service';
import type { PlannedRoutePageDto } from './dto/planned-route.dto';
import {
  PlannedRoutesRepository,
  type PreparedPlan,
} from './planned-routes.repository';

const table = 'planned_routes';

@Injectable()
export class PlannedRoutesService {
  constructor(
    private readonly plans: PlannedRoutesRepository,
    private readonly sync: SyncService,
  ) {}

  async pullPlannedRoutes(
    userId: string,
    cursor?: string,
  ): Promise<PlannedRoutePageDto> {
    const { changedIds, ...page } = await this.sync.getChangePage(
      { userId, table },
      cursor,
    );
    const plannedRoutes = await this.plans.listPlannedRoutes(
      userId,
      changedIds,
    );
    return { plannedRoutes, ...page };
  }

  pushPlannedRoutes(userId: string, body: Buffer): Promise<PushResultDto[]> {
    return this.sync.pushRecords<PreparedPlan>({ userId, table }, body, {
      workerPath: require.resolve('./prepare-plans.worker'),
      save: (client, plan, changeNumber) =>
        this.plans.insertPlannedRoute(client, userId, plan, changeNumber),
    });
  }

  deletePlannedRoutes(userId: string, ids: string[]): Promise<void> {
    return this.sync.deleteRecords({ userId, table }, ids);
  }
}
