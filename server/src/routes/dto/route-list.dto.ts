import { ApiProperty } from '@nestjs/swagger';

import { RouteDto } from './route.dto';

const FAILURE_REASONS = [
  'outsideMap',
  'farFromRoad',
  'samePlace',
  'notConnected',
] as const;

export class RouteFailureDto {
  @ApiProperty({
    enum: FAILURE_REASONS,
    enumName: 'RouteFailureReason',
    description:
      '`outsideMap`: no imported extract contains the waypoint. `farFromRoad`: no road is within 1 km of it. `samePlace`: there is no distance to drive. `notConnected`: no road joins the waypoints.',
  })
  reason!: (typeof FAILURE_REASONS)[number];

  @ApiProperty({
    type: 'integer',
    nullable: true,
    description:
      'For `outsideMap` and `farFromRoad`, the index in `[origin, ...stops, destination]`.',
  })
  waypointIndex!: number | null;
}

export class RouteListDto {
  @ApiProperty({
    type: [RouteDto],
    description: 'Up to three, fastest first; empty when `failure` is set.',
  })
  routes!: RouteDto[];

  @ApiProperty({ type: RouteFailureDto, nullable: true })
  failure!: RouteFailureDto | null;
}
