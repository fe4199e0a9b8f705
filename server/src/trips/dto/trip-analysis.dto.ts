import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import {
  MAX_IDENTIFIER_LENGTH,
  MAX_POLYLINE_LENGTH,
  MAX_RISK_PROFILE_LENGTH,
  MAX_ROUTE_TEXT_LENGTH,
  MAX_TRIP_FEEDBACK_COUNT,
  MAX_TRIP_PASS_COUNT,
} from '@rules/limits';
import { MAX_SCORE, type RiskBand, type UnscoredReason } from '@scoring';
import { HotspotDto } from '../../hotspots/dto/hotspot.dto';

const RISK_BANDS: RiskBand[] = ['low', 'moderate', 'high'];
const UNSCORED_REASONS: UnscoredReason[] = [
  'tooShort',
  'outsideCoverage',
  'omittedMotorway',
  'mostlyGaps',
];
const FEEDBACK_KINDS = [
  'highRiskStretch',
  'saferRouteExists',
  'improved',
  'outsideCoverage',
] as const;

class TripMeasuresDto {
  @ApiProperty()
  distanceM!: number;

  @ApiProperty()
  coveredShare!: number;

  @ApiProperty()
  eRef!: number;

  @ApiProperty()
  totalWeight!: number;

  @ApiProperty()
  exposure!: number;

  @ApiProperty()
  relativeExposure!: number;

  @ApiProperty({ type: [Number], maxItems: MAX_RISK_PROFILE_LENGTH })
  profile!: number[];
}

class TripPassDto {
  @ApiProperty({
    type: HotspotDto,
    description: 'A copy, which a refreshed dataset leaves unchanged.',
  })
  hotspot!: HotspotDto;

  @ApiProperty()
  offsetM!: number;

  @ApiProperty({ format: 'date-time' })
  passedAt!: string;
}

export class FeedbackItemDto {
  @ApiProperty({ enum: FEEDBACK_KINDS })
  kind!: (typeof FEEDBACK_KINDS)[number];

  @ApiProperty({
    type: Number,
    nullable: true,
    description:
      'Points lower for saferRouteExists and improved; the covered share, 0 to 1, for outsideCoverage.',
  })
  value!: number | null;

  @ApiProperty({
    type: Number,
    nullable: true,
    description: 'Of a highRiskStretch.',
  })
  startM!: number | null;

  @ApiProperty({
    type: Number,
    nullable: true,
    description: 'Of a highRiskStretch.',
  })
  endM!: number | null;

  @ApiProperty({
    type: String,
    nullable: true,
    maxLength: MAX_ROUTE_TEXT_LENGTH,
    description: 'Of a highRiskStretch.',
  })
  roadName!: string | null;
}

class SaferAlternativeDto {
  @ApiProperty({ type: 'integer', minimum: 0, maximum: MAX_SCORE })
  score!: number;

  @ApiProperty({ description: 'Negative when the alternative is faster.' })
  extraS!: number;

  @ApiProperty({
    maxLength: MAX_POLYLINE_LENGTH,
    description: 'Encoded polyline, precision 6.',
  })
  polyline!: string;

  @ApiProperty({
    type: String,
    nullable: true,
    maxLength: MAX_ROUTE_TEXT_LENGTH,
  })
  via!: string | null;
}

/** `TripAnalysisDto` is computed by the client and stored for sync only; quotes never use it. */
export class TripAnalysisDto {
  @ApiPropertyOptional({
    type: 'integer',
    minimum: 1,
    description: 'The version of the score formula; 1 when absent.',
  })
  scoringVersion?: number;

  @ApiPropertyOptional({
    type: Number,
    minimum: 0,
    maximum: 1,
    description:
      'The share of the length on motorways that the crash data omits; 0 when absent.',
  })
  motorwayShare?: number;

  @ApiProperty({
    type: 'integer',
    nullable: true,
    minimum: 0,
    maximum: MAX_SCORE,
  })
  score!: number | null;

  @ApiProperty({ type: String, enum: RISK_BANDS, nullable: true })
  band!: RiskBand | null;

  @ApiProperty({
    type: String,
    nullable: true,
    maxLength: MAX_IDENTIFIER_LENGTH,
  })
  regionCode!: string | null;

  @ApiProperty({ type: String, enum: UNSCORED_REASONS, nullable: true })
  unscoredReason!: UnscoredReason | null;

  @ApiProperty({
    type: String,
    nullable: true,
    maxLength: MAX_IDENTIFIER_LENGTH,
  })
  datasetVersion!: string | null;

  @ApiProperty({ type: TripMeasuresDto, nullable: true })
  measures!: TripMeasuresDto | null;

  @ApiProperty({ type: [TripPassDto], maxItems: MAX_TRIP_PASS_COUNT })
  passes!: TripPassDto[];

  @ApiProperty({ type: [FeedbackItemDto], maxItems: MAX_TRIP_FEEDBACK_COUNT })
  feedback!: FeedbackItemDto[];

  @ApiProperty({ type: SaferAlternativeDto, nullable: true })
  saferAlternative!: SaferAlternativeDto | null;
}
