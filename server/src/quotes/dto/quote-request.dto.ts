import { ApiProperty } from '@nestjs/swagger';

import {
  COVER_LEVELS,
  type CoverLevel,
  CURRENCIES,
  type Currency,
} from '../../insurers/insurer-contract';

const REQUEST_STATUSES = ['sent', 'quoted', 'declined', 'error'] as const;
const SUBMISSION_STATUSES = [
  'pending',
  'quoted',
  'declined',
  'failed',
] as const;

export type QuoteRequestStatus = (typeof REQUEST_STATUSES)[number];
export type SubmissionStatus = (typeof SUBMISSION_STATUSES)[number];

export class QuoteDto {
  @ApiProperty()
  insurerId!: string;

  @ApiProperty()
  insurerLabel!: string;

  @ApiProperty({ description: 'Exact decimal, two places.', example: '94.20' })
  monthlyPremium!: string;

  @ApiProperty({ enum: CURRENCIES })
  currency!: Currency;

  @ApiProperty({ format: 'date', description: 'The last valid day.' })
  expiresAt!: string;

  @ApiProperty({ type: String, format: 'uri', nullable: true })
  offerUrl!: string | null;

  @ApiProperty({ type: String, enum: COVER_LEVELS, nullable: true })
  coverLevel!: CoverLevel | null;

  @ApiProperty({ type: String, nullable: true, example: '500.00' })
  excess!: string | null;

  @ApiProperty({ type: String, nullable: true, example: '1050.00' })
  annualPremium!: string | null;

  @ApiProperty({
    type: String,
    nullable: true,
    description:
      "The insurer's own reference; when null, the request id applies.",
  })
  reference!: string | null;

  @ApiProperty({ type: String, nullable: true, example: '+16145550142' })
  phoneNumber!: string | null;
}

class InsurerSubmissionDto {
  @ApiProperty()
  insurerId!: string;

  @ApiProperty()
  insurerLabel!: string;

  @ApiProperty({ enum: SUBMISSION_STATUSES })
  status!: SubmissionStatus;
}

export class QuoteRequestDto {
  @ApiProperty({ format: 'uuid' })
  id!: string;

  @ApiProperty()
  postcode!: string;

  @ApiProperty({ type: 'integer' })
  vehicleYear!: number;

  @ApiProperty()
  vehicleMake!: string;

  @ApiProperty()
  vehicleModel!: string;

  @ApiProperty({ format: 'date' })
  birthDate!: string;

  @ApiProperty({ type: 'integer' })
  avgScore!: number;

  @ApiProperty({ type: 'integer' })
  tripCount!: number;

  @ApiProperty({ type: 'integer', nullable: true })
  totalDistanceKm!: number | null;

  @ApiProperty({ type: 'integer', nullable: true })
  removedTripCount!: number | null;

  @ApiProperty({ enum: REQUEST_STATUSES })
  status!: QuoteRequestStatus;

  @ApiProperty({ format: 'date-time' })
  createdAt!: string;

  @ApiProperty({ type: [QuoteDto], description: 'Cheapest first.' })
  quotes!: QuoteDto[];

  @ApiProperty({
    type: [InsurerSubmissionDto],
    description: 'One entry for each insurer that was asked.',
  })
  submissions!: InsurerSubmissionDto[];
}

export class QuoteRequestListDto {
  @ApiProperty({ type: [QuoteRequestDto], description: 'Newest first.' })
  requests!: QuoteRequestDto[];
}
