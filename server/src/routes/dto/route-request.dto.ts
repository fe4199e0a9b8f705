import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import { Type } from 'class-transformer';
import {
  ArrayMaxSize,
  IsArray,
  IsIn,
  IsObject,
  IsOptional,
  Max,
  Min,
  ValidateNested,
} from 'class-validator';

import { AVOIDABLE_FEATURES, type AvoidableFeature } from '@rules/avoidances';
import { type Dialect, DIALECTS } from '@rules/dialects';
import { MAX_ROUTE_STOP_COUNT } from '@rules/limits';
import { PositionDto } from '../../common/position.dto';
import {
  NARRATION_UNITS,
  type NarrationUnits,
} from '../../road-graph/road-route';

const MAX_SPEED_MPS = 100;

export class RouteRequestDto {
  @ApiProperty({ type: PositionDto })
  @IsObject()
  @ValidateNested()
  @Type(() => PositionDto)
  origin!: PositionDto;

  @ApiProperty({ type: PositionDto })
  @IsObject()
  @ValidateNested()
  @Type(() => PositionDto)
  destination!: PositionDto;

  @ApiPropertyOptional({
    type: [PositionDto],
    maxItems: MAX_ROUTE_STOP_COUNT,
    description: 'Visited in order.',
  })
  @IsOptional()
  @IsObject({ each: true })
  @ArrayMaxSize(MAX_ROUTE_STOP_COUNT)
  @IsArray()
  @ValidateNested()
  @Type(() => PositionDto)
  stops?: PositionDto[];

  @ApiPropertyOptional({
    enum: AVOIDABLE_FEATURES,
    enumName: 'AvoidableFeature',
    isArray: true,
    maxItems: AVOIDABLE_FEATURES.length,
    description:
      'A route uses one of these only when no route exists without it.',
  })
  @IsOptional()
  @IsIn(AVOIDABLE_FEATURES, { each: true })
  @ArrayMaxSize(AVOIDABLE_FEATURES.length)
  @IsArray()
  avoid?: AvoidableFeature[];

  @ApiPropertyOptional({
    minimum: 0,
    maximum: 360,
    description:
      'The direction of travel at `origin`, clockwise from north. The routes start in this direction.',
  })
  @IsOptional()
  @Min(0)
  @Max(360)
  headingDeg?: number;

  @ApiPropertyOptional({
    minimum: 0,
    maximum: MAX_SPEED_MPS,
    description:
      'The speed at `origin`. The routes have no turn in their first 6 s at this speed, unless the road requires one.',
  })
  @IsOptional()
  @Min(0)
  @Max(MAX_SPEED_MPS)
  speedMps?: number;

  @ApiPropertyOptional({
    enum: DIALECTS,
    description: 'The language of the narration; `en-US` when absent.',
  })
  @IsOptional()
  @IsIn(DIALECTS)
  language?: Dialect;

  @ApiPropertyOptional({
    enum: NARRATION_UNITS,
    description: 'The units of the narration; `miles` when absent.',
  })
  @IsOptional()
  @IsIn(NARRATION_UNITS)
  units?: NarrationUnits;
}
