import { Injectable, ServiceUnavailableException } from '@nestjs/common';
import pLimit from 'p-limit';

import type { LatLon } from '../../../scoring';
import { HotspotsService } from '../hotspots/hotspots.service';
import { RoadGraphService } from '../road-graph/road-graph.service';
import { EngineUnavailableError } from '../road-graph/valhalla/valhalla-engine';
import type { RouteDto } from './dto/route.dto';
import { ALL_SPEED_TYPES, findCandidates } from './find-candidates';
import { selectRoutes } from './select-routes';
import { findViaRoad } from './via-road';

/** Scoring runs on the event loop, so more at once would delay every other API route. */
const MAX_RUNNING_REQUEST_COUNT = 2;

/** City trips clear a queue of this length in a second or two, well inside the app's timeout. */
export const MAX_PENDING_REQUEST_COUNT = 24;

@Injectable()
export class RoutesService {
  private readonly queue = pLimit(MAX_RUNNING_REQUEST_COUNT);

  constructor(
    private readonly roadGraph: RoadGraphService,
    private readonly hotspots: HotspotsService,
  ) {}

  async findRoutes(origin: LatLon, destination: LatLon): Promise<RouteDto[]> {
    if (
      this.queue.activeCount + this.queue.pendingCount >=
      MAX_PENDING_REQUEST_COUNT
    ) {
      throw new ServiceUnavailableException(
        `${MAX_PENDING_REQUEST_COUNT} route requests are pending`,
      );
    }

    try {
      return await this.queue(() => this.searchRoutes(origin, destination));
    } catch (error) {
      if (!(error instanceof EngineUnavailableError)) throw error;
      throw new ServiceUnavailableException(error.message);
    }
  }

  private async searchRoutes(
    origin: LatLon,
    destination: LatLon,
  ): Promise<RouteDto[]> {
    const engine = await this.roadGraph.findEngineAt(origin);
    if (!engine) return [];
    const candidates = await findCandidates(
      engine,
      { origin, destination, speedTypes: ALL_SPEED_TYPES },
      (paths) => this.hotspots.loadRegionsAlong(...paths),
    );
    const routes = selectRoutes(candidates);
    return routes.map((route) => ({
      polyline: route.polyline,
      distanceM: route.distanceM,
      durationS: route.durationS,
      viaRoad: findViaRoad(route, routes),
      maneuvers: route.maneuvers.map(
        ({ type, instruction, distanceM, shapeIndex }) => ({
          type,
          instruction,
          distanceM,
          shapeIndex,
        }),
      ),
    }));
  }
}
