import { ApiProperty } from '@nestjs/swagger';
import { MAX_PLACE_LABEL_LENGTH, MAX_SYNC_BATCH_SIZE } from '@rules/limits';
import { MAX_SCORE } from '@scoring';
import { STORABLE_TEXT_PATTERN } from '../../common/wire-formats';
import { RouteEndDto } from '../../routes/dto/route-request.dto';
import { RouteDto } from '../../routes/dto/route.dto';
import { SyncPageDto } from '../../sync/dto/sync.dto';

/** Immutable. Includes the whole `route`, so that a client can open the plan offline. */
export class PlannedRouteDto {
  @ApiProperty({ format: 'uuid' })
  id!: string;

  @ApiProperty({ format: 'date-time' })
  createdAt!: string;

  @ApiProperty({
    maxLength: MAX_PLACE_LABEL_LENGTH,
    pattern: STORABLE_TEXT_PATTERN,
  })
  originLabel!: string;

  @ApiProperty({
    maxLength: MAX_PLACE_LABEL_LENGTH,
    pattern: STORABLE_TEXT_PATTERN,
  })
  destLabel!: string;

  @ApiProperty({ type: RouteEndDto })
  origin!: RouteEndDto;

  @ApiProperty({ type: RouteEndDto })
  destination!: RouteEndDto;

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
