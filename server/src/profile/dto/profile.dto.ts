import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import { IsBoolean, IsIn, IsOptional, ValidateIf } from 'class-validator';
import {
  type Appearance,
  APPEARANCES,
  DISTANCE_UNITS,
  type DistanceUnits,
  TRACKING_MODES,
  type TrackingMode,
} from '@rules/account';
import { REGION_CODES } from '@rules/regions';
import { SatisfiesRule } from '../../common/satisfies-rule.decorator';
import { isTimestamp } from '../../common/wire-formats';

/** Unlike `IsOptional`, does not skip validation for null. */
function IsOptionalNonNull(): PropertyDecorator {
  return ValidateIf((_dto, value) => value !== undefined);
}

export class ProfileDto {
  @ApiProperty({ description: 'The `sub` of the access token.' })
  id!: string;

  @ApiProperty()
  email!: string;

  @ApiProperty({ format: 'date-time' })
  createdAt!: string;

  @ApiProperty({ enum: TRACKING_MODES })
  trackingMode!: TrackingMode;

  @ApiProperty()
  autoDetect!: boolean;

  @ApiProperty({ enum: DISTANCE_UNITS })
  units!: DistanceUnits;

  @ApiProperty({ enum: APPEARANCES })
  appearance!: Appearance;

  @ApiProperty({ type: String, nullable: true })
  homeRegion!: string | null;

  @ApiProperty({
    format: 'date-time',
    description: 'The Unix epoch until the user changes a setting.',
  })
  updatedAt!: string;

  @ApiProperty({ description: 'Changes only through the quote routes.' })
  quotesOptIn!: boolean;

  @ApiProperty({ type: String, format: 'date-time', nullable: true })
  optInAt!: string | null;
}

export class UpdateProfileDto {
  @ApiProperty({
    format: 'date-time',
    description:
      'When the user made the change. The latest wins, clamped to server time.',
  })
  @SatisfiesRule(isTimestamp, 'updatedAt must be an ISO 8601 timestamp')
  updatedAt!: string;

  @ApiPropertyOptional({ enum: TRACKING_MODES })
  @IsOptionalNonNull()
  @IsIn(TRACKING_MODES)
  trackingMode?: TrackingMode;

  @ApiPropertyOptional()
  @IsOptionalNonNull()
  @IsBoolean()
  autoDetect?: boolean;

  @ApiPropertyOptional({ enum: DISTANCE_UNITS })
  @IsOptionalNonNull()
  @IsIn(DISTANCE_UNITS)
  units?: DistanceUnits;

  @ApiPropertyOptional({ enum: APPEARANCES })
  @IsOptionalNonNull()
  @IsIn(APPEARANCES)
  appearance?: Appearance;

  @ApiPropertyOptional({ type: String, nullable: true, example: 'US-CA' })
  @IsOptional()
  @IsIn(REGION_CODES)
  homeRegion?: string | null;
}
