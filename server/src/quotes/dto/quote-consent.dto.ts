import { ApiProperty } from '@nestjs/swagger';
import { IsString, MaxLength } from 'class-validator';

const MAX_CONSENT_VERSION_LENGTH = 64;
const CONSENT_STATUSES = ['none', 'granted', 'outdated'] as const;

export type ConsentStatus = (typeof CONSENT_STATUSES)[number];

export class GrantQuoteConsentDto {
  @ApiProperty({ description: 'The version that the user was shown.' })
  @IsString()
  @MaxLength(MAX_CONSENT_VERSION_LENGTH)
  consentVersion!: string;
}

export class InsurerDto {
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
    description: 'Mean verified score; null without a scored trip.',
  })
  avgScore!: number | null;

  @ApiProperty({ type: 'integer' })
  tripCount!: number;
}

export class QuoteConsentDto {
  @ApiProperty({
    description: 'Changes with the consent text or the insurers.',
  })
  consentVersion!: string;

  @ApiProperty({
    enum: CONSENT_STATUSES,
    description: '`outdated`: granted for an earlier consentVersion.',
  })
  status!: ConsentStatus;

  @ApiProperty({ type: String, format: 'date-time', nullable: true })
  grantedAt!: string | null;

  @ApiProperty({ type: [InsurerDto] })
  insurers!: InsurerDto[];

  @ApiProperty()
  eligibility!: QuoteEligibilityDto;
}
