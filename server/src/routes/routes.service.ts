import { Injectable, ServiceUnavailableException } from '@nestjs/common';

import type { LatLon } from '@scoring';
import { HotspotsService } from '../hotspots/hotspots.service';
import { RoadGraphService } from '../road-graph/road-graph.service';
import { EngineUnavailableError } from '../road-graph/valhalla/valhalla-engine';
import type { RouteDto } from './dto/route.dto';
import { ALL_SPEED_TYPES, findCandidates } from './find-candidates';
import { RouteQueue } from './route-queue';
import { selectRoutes } from './select-routes';
import { findViaRoad } from './via-road';

@Injectable()
export class RoutesService {
  constructor(
    private readonly roadGraph: RoadGraphService,
    private readonly hotspots: HotspotsService,
    private readonly queue: RouteQueue,
  ) {}

  async findRoutes(origin: LatLon, destination: LatLon): Promise<RouteDto[]> {
    try {
      return await this.queue.runTask(() =>
        this.searchRoutes(origin, destination),
      );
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
