import { Controller, Get, HttpStatus } from '@nestjs/common';
import { ApiOkResponse, ApiProperty } from '@nestjs/swagger';
import { SkipThrottle } from '@nestjs/throttler';
import { COUNTRY_CODES } from '@rules/regions';
import { ApiError } from '../common/api-error';
import { Public } from '../common/public.decorator';
import { GraphStorage } from '../road-graph/graph-storage';
import { RoadGraphRepository } from '../road-graph/road-graph.repository';

class HealthDto {
  @ApiProperty({ enum: ['ok'] })
  status!: 'ok';
}

@Public()
@SkipThrottle()
@Controller('health')
export class HealthController {
  constructor(
    private readonly graphs: RoadGraphRepository,
    private readonly storage: GraphStorage,
  ) {}

  /** Returns 503 while PostgreSQL is unreachable or `ROUTING_DATA_DIR` lacks the tiles that `road_graphs` references. */
  @Get()
  @ApiOkResponse({ type: HealthDto })
  async getHealth(): Promise<HealthDto> {
    for (const countryCode of COUNTRY_CODES) {
      const graph = await this.graphs.findGraph(countryCode);
      if (
        graph &&
        !(await this.storage.hasEntry(countryCode, graph.servedTilesId))
      )
        throw new ApiError(
          HttpStatus.SERVICE_UNAVAILABLE,
          'service_unavailable',
          `The routing tiles of ${countryCode} are missing from ROUTING_DATA_DIR`,
        );
    }
    return { status: 'ok' };
  }
}
