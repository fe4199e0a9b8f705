import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import { Transform } from 'class-transformer';
import {
  IsIn,
  IsString,
  Max,
  MaxLength,
  Min,
  ValidateIf,
} from 'class-validator';

import { type Dialect, DIALECTS } from '@rules/dialects';
import { MAX_PLACE_QUERY_LENGTH } from '@rules/places';

/** Leaves a blank `value` as a string, because `Number('')` is the valid coordinate 0. */
function parseCoordinate({ value }: { value: unknown }): unknown {
  return typeof value === 'string' && value.trim() !== ''
    ? Number(value)
    : value;
}

function hasPosition(query: PlaceQueryDto): boolean {
  return query.lat !== undefined || query.lon !== undefined;
}

export class PlaceQueryDto {
  @ApiProperty({ maxLength: MAX_PLACE_QUERY_LENGTH })
  @IsString()
  @MaxLength(MAX_PLACE_QUERY_LENGTH)
  query!: string;

  @ApiPropertyOptional({ minimum: -90, maximum: 90 })
  @ValidateIf(hasPosition)
  @Transform(parseCoordinate)
  @Min(-90)
  @Max(90)
  lat?: number;

  @ApiPropertyOptional({ minimum: -180, maximum: 180 })
  @ValidateIf(hasPosition)
  @Transform(parseCoordinate)
  @Min(-180)
  @Max(180)
  lon?: number;

  @ApiPropertyOptional({
    enum: DIALECTS,
    default: 'en-US',
    description: 'The dialect of category labels.',
  })
  @IsIn(DIALECTS)
  language: Dialect = 'en-US';
}
