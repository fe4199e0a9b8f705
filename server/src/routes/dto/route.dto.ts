import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';

import {
  MAX_POLYLINE_LENGTH,
  MAX_ROUTE_MANEUVER_COUNT,
  MAX_ROUTE_STOP_COUNT,
  MAX_ROUTE_TEXT_LENGTH,
} from '@rules/limits';
import { MANEUVER_TYPES, type ManeuverType } from '../../road-graph/road-route';

const NON_NEGATIVE_INTEGER = {
  type: 'integer',
  minimum: 0,
  maximum: 2 ** 31 - 1,
} as const;
const TEXT = { type: String, maxLength: MAX_ROUTE_TEXT_LENGTH } as const;
const NULLABLE_TEXT = { ...TEXT, nullable: true } as const;

class ManeuverDto {
  @ApiProperty({ enum: MANEUVER_TYPES, enumName: 'ManeuverType' })
  type!: ManeuverType;

  @ApiProperty({ ...TEXT, example: 'Turn left onto Folsom Street.' })
  instruction!: string;

  @ApiPropertyOptional({
    ...NULLABLE_TEXT,
    description: 'The spoken advance notice.',
  })
  verbalAlert?: string | null;

  @ApiPropertyOptional({
    ...TEXT,
    description: 'The text spoken just before the maneuver.',
  })
  verbalInstruction?: string;

  @ApiPropertyOptional({
    ...NULLABLE_TEXT,
    description: 'The text spoken after the maneuver.',
  })
  verbalPost?: string | null;

  @ApiPropertyOptional({
    ...NULLABLE_TEXT,
    description:
      'The road that follows the maneuver, or the sign text of an unnamed ramp.',
  })
  streetName?: string | null;

  @ApiPropertyOptional({
    ...NON_NEGATIVE_INTEGER,
    nullable: true,
    description: 'For type `roundabout`, the ordinal of the exit to take.',
  })
  roundaboutExit?: number | null;

  @ApiProperty({
    ...NON_NEGATIVE_INTEGER,
    description: 'Distance from this maneuver to the next.',
  })
  distanceM!: number;

  @ApiPropertyOptional({
    ...NON_NEGATIVE_INTEGER,
    description: 'Driving time from this maneuver to the next.',
  })
  durationS?: number;

  @ApiProperty({
    ...NON_NEGATIVE_INTEGER,
    description: 'Index of the polyline point at which the maneuver happens.',
  })
  shapeIndex!: number;
}

class RouteLegDto {
  @ApiProperty({
    ...NON_NEGATIVE_INTEGER,
    description: 'Index of the polyline point at which the leg ends.',
  })
  endShapeIndex!: number;

  @ApiProperty(NON_NEGATIVE_INTEGER)
  distanceM!: number;

  @ApiProperty(NON_NEGATIVE_INTEGER)
  durationS!: number;

  @ApiProperty({
    ...NON_NEGATIVE_INTEGER,
    description:
      'Distance from the end of the leg to the requested stop or destination.',
  })
  gapM!: number;
}

class ShapeRangeDto {
  @ApiProperty(NON_NEGATIVE_INTEGER)
  startIndex!: number;

  @ApiProperty(NON_NEGATIVE_INTEGER)
  endIndex!: number;
}

class RouteRiskDto {
  @ApiProperty({
    minimum: 0,
    description: 'Expected crash weight per million trips along the route.',
  })
  weightPerMillionVehicles!: number;

  @ApiProperty({
    minimum: 0,
    maximum: 1,
    description:
      'Share of the length whose flow comes from a traffic count; the rest uses class defaults.',
  })
  countedShare!: number;
}

/**
 * `POST /routes` sets every field of a route and its maneuvers. A plan saved by an earlier version
 * lacks the optional fields.
 */
export class RouteDto {
  @ApiProperty({
    description: 'Encoded polyline, precision 6.',
    maxLength: MAX_POLYLINE_LENGTH,
  })
  polyline!: string;

  @ApiProperty(NON_NEGATIVE_INTEGER)
  distanceM!: number;

  @ApiProperty({
    ...NON_NEGATIVE_INTEGER,
    description: 'Estimated driving time without traffic.',
  })
  durationS!: number;

  @ApiProperty({
    ...NULLABLE_TEXT,
    description: 'The road on which this route differs most from the others.',
  })
  viaRoad!: string | null;

  @ApiPropertyOptional({
    type: [RouteLegDto],
    maxItems: MAX_ROUTE_STOP_COUNT + 1,
    description: 'One for each stop, and one for the destination.',
  })
  legs?: RouteLegDto[];

  @ApiPropertyOptional()
  hasToll?: boolean;

  @ApiPropertyOptional()
  hasFerry?: boolean;

  @ApiPropertyOptional()
  hasFreeway?: boolean;

  @ApiPropertyOptional({
    type: [ShapeRangeDto],
    maxItems: MAX_ROUTE_MANEUVER_COUNT,
    description:
      'Inclusive ranges of polyline point indexes on motorways and their ramps.',
  })
  motorwayRanges?: ShapeRangeDto[];

  @ApiPropertyOptional({
    type: RouteRiskDto,
    nullable: true,
    description: 'Null when the road graph has no risk estimates.',
  })
  risk?: RouteRiskDto | null;

  @ApiProperty({ type: [ManeuverDto], maxItems: MAX_ROUTE_MANEUVER_COUNT })
  maneuvers!: ManeuverDto[];
}
