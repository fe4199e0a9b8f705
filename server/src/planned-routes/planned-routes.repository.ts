import { Injectable } from '@nestjs/common';
import { DatabaseService, type Queryable } from '../database/database.service';
import type { PlannedRouteDto } from './dto/planned-route.dto';

export type PreparedPlan = Omit<PlannedRouteDto, 'route'> & {
  routeJson: string;
};

type PlannedRouteRow = Omit<PlannedRouteDto, 'createdAt'> & { createdAt: Date };

@Injectable()
export class PlannedRoutesRepository {
  constructor(private readonly database: DatabaseService) {}

  async insertPlannedRoute(
    client: Queryable,
    userId: string,
    plan: PreparedPlan,
    changeNumber: number,
  ): Promise<void> {
    await client.query(
      `INSERT INTO planned_routes (
         user_id, id, change_number, created_at, origin_label, dest_label, origin, destination,
         route, score, stops, avoid, preference
       ) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
       ON CONFLICT DO NOTHING`,
      [
        userId,
        plan.id,
        changeNumber,
        new Date(plan.createdAt),
        plan.originLabel,
        plan.destLabel,
        JSON.stringify(plan.origin),
        JSON.stringify(plan.destination),
        plan.routeJson,
        plan.score,
        JSON.stringify(plan.stops ?? []),
        plan.avoid ?? [],
        plan.preference ?? 'safer',
      ],
    );
  }

  async listPlannedRoutes(
    userId: string,
    ids: string[],
  ): Promise<PlannedRouteDto[]> {
    const { rows } = await this.database.query<PlannedRouteRow>(
      `SELECT id, created_at AS "createdAt", origin_label AS "originLabel",
         dest_label AS "destLabel", origin, stops, destination, avoid, preference,
         route, score
       FROM planned_routes WHERE user_id = $1 AND id = ANY($2) ORDER BY change_number`,
      [userId, ids],
    );
    return rows.map((row) => ({
      ...row,
      createdAt: row.createdAt.toISOString(),
    }));
  }
}
