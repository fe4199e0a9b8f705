import { Injectable } from '@nestjs/common';
import { createRecordParser } from '../sync/create-record-parser';
import type { PushResultDto } from '../sync/dto/sync.dto';
import { SyncService } from '../sync/sync.service';
import { assertValidRoute } from './assert-valid-route';
import {
  PlannedRouteDto,
  type PlannedRoutePageDto,
} from './dto/planned-route.dto';
import { PlannedRoutesRepository } from './planned-routes.repository';

const table = 'planned_routes';
const parsePlannedRoute = createRecordParser(PlannedRouteDto);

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

  pushPlannedRoutes(
    userId: string,
    records: unknown[],
  ): Promise<PushResultDto[]> {
    return this.sync.pushRecords({ userId, table }, records, {
      prepare: (record) => {
        const plan = parsePlannedRoute(record);
        assertValidRoute(plan);
        return plan;
      },
      save: (client, plan, changeNumber) =>
        this.plans.insertPlannedRoute(client, userId, plan, changeNumber),
    });
  }

  deletePlannedRoutes(userId: string, ids: string[]): Promise<void> {
    return this.sync.deleteRecords({ userId, table }, ids);
  }
}
