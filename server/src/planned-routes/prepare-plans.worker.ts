import { createRecordParser } from '../sync/create-record-parser';
import { prepareBatch, type PreparedBatch } from '../sync/prepare-batch';
import { assertValidRoute } from './assert-valid-route';
import { PlannedRouteDto } from './dto/planned-route.dto';
import type { PreparedPlan } from './planned-routes.repository';

const parsePlannedRoute = createRecordParser(PlannedRouteDto);

function preparePlan(record: unknown): PreparedPlan {
  const plan = parsePlannedRoute(record);
  assertValidRoute(plan);
  const { route, ...fields } = plan;
  return { ...fields, routeJson: JSON.stringify(route) };
}

export default function preparePlans(
  body: Uint8Array,
): PreparedBatch<PreparedPlan> {
  return prepareBatch(body, 'plannedRoutes', preparePlan);
}
