import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import { AVOIDABLE_FEATURES, type AvoidableFeature } from '@rules/avoidances';
import {
  MAX_PLACE_LABEL_LENGTH,
  MAX_ROUTE_STOP_COUNT,
  MAX_SYNC_BATCH_SIZE,
} from '@rules/limits';
import { MAX_SCORE } from '@scoring';
import { PositionDto } from '../../common/position.dto';
import { STORABLE_TEXT_PATTERN } from '../../common/wire-formats';
import { RouteDto } from '../../routes/dto/route.dto';
import { SyncPageDto } from '../../sync/dto/sync.dto';

const LABEL_SCHEMA = {
  maxLength: MAX_PLACE_LABEL_LENGTH,
  pattern: STORABLE_TEXT_PATTERN,
};

const ROUTE_PREFERENCES = ['safer', 'fastest'] as const;

class PlannedStopDto extends PositionDto {
  @ApiProperty(LABEL_SCHEMA)
  label!: string;
}

/**
 * `PlannedRouteDto` is immutable. It includes the whole `route`, so that a client can open the plan
 * offline.
 */
export class PlannedRouteDto {
  @ApiProperty({ format: 'uuid' })
  id!: string;

  @ApiProperty({ format: 'date-time' })
  createdAt!: string;

  @ApiProperty(LABEL_SCHEMA)
  originLabel!: string;

  @ApiProperty(LABEL_SCHEMA)
  destLabel!: string;

  @ApiProperty({ type: PositionDto })
  origin!: PositionDto;

  @ApiProperty({ type: PositionDto })
  destination!: PositionDto;

  @ApiPropertyOptional({
    type: [PlannedStopDto],
    maxItems: MAX_ROUTE_STOP_COUNT,
    description: 'In driving order; empty when absent.',
  })
  stops?: PlannedStopDto[];

  @ApiPropertyOptional({
    enum: AVOIDABLE_FEATURES,
    enumName: 'AvoidableFeature',
    isArray: true,
    maxItems: AVOIDABLE_FEATURES.length,
    description:
      'The `avoid` of the request that returned `route`; empty when absent.',
  })
  avoid?: AvoidableFeature[];

  @ApiPropertyOptional({
    enum: ROUTE_PREFERENCES,
    enumName: 'RoutePreference',
    description: 'Selects among the routes of a reroute; `safer` when absent.',
  })
  preference?: (typeof ROUTE_PREFERENCES)[number];

  @ApiProperty({ type: RouteDto })
  route!: RouteDto;

  @ApiProperty({
    type: 'integer',
    nullable: true,
    minimum: 0,
    maximum: MAX_SCORE,
  })
  score!: number | null;
}

export class PlannedRouteBatchDto {
  @ApiProperty({ type: [PlannedRouteDto], maxItems: MAX_SYNC_BATCH_SIZE })
  plannedRoutes!: PlannedRouteDto[];
}

export class PlannedRoutePageDto extends SyncPageDto {
  @ApiProperty({ type: [PlannedRouteDto] })
  plannedRoutes!: PlannedRouteDto[];
}
