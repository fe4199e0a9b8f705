import { ApiProperty } from '@nestjs/swagger';

import { MANEUVER_TYPES, type ManeuverType } from '../../road-graph/road-route';

class ManeuverDto {
  @ApiProperty({ enum: MANEUVER_TYPES, enumName: 'ManeuverType' })
  type!: ManeuverType;

  @ApiProperty({ example: 'Turn left onto Folsom Street.' })
  instruction!: string;

  @ApiProperty({
    type: 'integer',
    description: 'Distance from this maneuver to the next.',
  })
  distanceM!: number;

  @ApiProperty({
    type: 'integer',
    description: 'Index of the polyline point at which the maneuver happens.',
  })
  shapeIndex!: number;
}

export class RouteDto {
  @ApiProperty({ description: 'Encoded polyline, precision 6.' })
  polyline!: string;

  @ApiProperty({ type: 'integer' })
  distanceM!: number;

  @ApiProperty({
    type: 'integer',
    description: 'Estimated driving time without traffic.',
  })
  durationS!: number;

  @ApiProperty({
    type: String,
    nullable: true,
    description: 'The road on which this route differs most from the others.',
  })
  viaRoad!: string | null;

  @ApiProperty({ type: [ManeuverDto] })
  maneuvers!: ManeuverDto[];
}

export class RouteListDto {
  @ApiProperty({
    type: [RouteDto],
    description:
      'Up to three, fastest first; empty when no road connects the points.',
  })
  routes!: RouteDto[];
}
