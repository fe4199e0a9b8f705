import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import { Type } from 'class-transformer';
import {
  IsInt,
  IsISO8601,
  IsOptional,
  IsString,
  MaxLength,
  Min,
} from 'class-validator';

const MAX_CONSENT_VERSION_LENGTH = 64;
const CONSENT_STATUSES = ['none', 'granted', 'outdated', 'suspended'] as const;

export type ConsentStatus = (typeof CONSENT_STATUSES)[number];

export class GrantQuoteConsentDto {
  @ApiProperty({
    maxLength: MAX_CONSENT_VERSION_LENGTH,
    description: 'The version that the user was shown.',
  })
  @IsString()
  @MaxLength(MAX_CONSENT_VERSION_LENGTH)
  consentVersion!: string;

  @ApiProperty({
    type: 'integer',
    description: 'The revision of the consent text that the app displayed.',
  })
  @IsInt()
  textRevision!: number;
}

export class WithdrawalQueryDto {
  @ApiPropertyOptional({
    type: 'integer',
    minimum: 0,
    description:
      'The time since the user withdrew; 0 when absent. A later grant remains in force.',
  })
  @IsOptional()
  @Type(() => Number)
  @IsInt()
  @Min(0)
  elapsedMs?: number;

  @ApiPropertyOptional({
    format: 'date-time',
    description:
      'The `grantedAt` known to the app. That grant is withdrawn regardless of `elapsedMs`.',
  })
  @IsOptional()
  @IsISO8601({ strict: true })
  knownGrantedAt?: string;
}

class InsurerDto {
  @ApiProperty()
  id!: string;

  @ApiProperty()
  label!: string;

  @ApiProperty({ type: [String], description: 'Regions in which it quotes.' })
  regionCodes!: string[];
}

export class QuoteEligibilityDto {
  @ApiProperty({
    type: 'integer',
    nullable: true,
    description:
      'The distance-weighted mean verified score of the last 12 months; null when `tripCount` is 0.',
  })
  avgScore!: number | null;

  @ApiProperty({ type: 'integer' })
  tripCount!: number;

  @ApiProperty({ type: 'integer' })
  totalDistanceKm!: number;

  @ApiProperty({
    type: 'integer',
    description: 'Counted trips excluded or deleted since `optedInAt`.',
  })
  removedTripCount!: number;

  @ApiProperty({
    type: 'integer',
    description: 'Uploaded trips that await their first verification.',
  })
  pendingTripCount!: number;
}

export class QuoteConsentDto {
  @ApiProperty({ description: 'Changes with `textRevision` or the insurers.' })
  consentVersion!: string;

  @ApiProperty({
    type: 'integer',
    description: 'The only `textRevision` that a grant may name.',
  })
  textRevision!: number;

  @ApiProperty({
    enum: CONSENT_STATUSES,
    description:
      '`outdated`: granted for an earlier `consentVersion`. `suspended`: granted before a restore from backup.',
  })
  status!: ConsentStatus;

  @ApiProperty({
    type: String,
    format: 'date-time',
    nullable: true,
    description:
      'The first grant since the previous withdrawal. When it changes, the app deletes its copies.',
  })
  optedInAt!: string | null;

  @ApiProperty({
    type: String,
    format: 'date-time',
    nullable: true,
    description: 'The latest grant.',
  })
  grantedAt!: string | null;

  @ApiProperty({ type: [InsurerDto] })
  insurers!: InsurerDto[];

  @ApiProperty()
  eligibility!: QuoteEligibilityDto;
}
