import { ApiProperty } from '@nestjs/swagger';
import {
  ArrayMaxSize,
  IsInt,
  IsISO8601,
  MaxLength,
  ValidateIf,
} from 'class-validator';
import type { QuoteFigures } from '@rules/quoteRequests';
import { MAX_INSURER_COUNT, MAX_INSURER_ID_LENGTH } from '@rules/quotes';

function IsNullableInt(): PropertyDecorator {
  return (target, key) => {
    ValidateIf((_body, value) => value !== null)(target, key);
    IsInt()(target, key);
  };
}

export class QuotePreviewDto implements QuoteFigures {
  @ApiProperty({ format: 'date-time' })
  @IsISO8601({ strict: true })
  optedInAt!: string;

  @ApiProperty({
    type: 'array',
    items: { type: 'string', maxLength: MAX_INSURER_ID_LENGTH },
    maxItems: MAX_INSURER_COUNT,
  })
  @ArrayMaxSize(MAX_INSURER_COUNT)
  @MaxLength(MAX_INSURER_ID_LENGTH, { each: true })
  insurerIds!: string[];

  @ApiProperty({ type: 'integer' })
  @IsInt()
  avgScore!: number;

  @ApiProperty({ type: 'integer' })
  @IsInt()
  tripCount!: number;

  @ApiProperty({ type: 'integer', nullable: true })
  @IsNullableInt()
  totalDistanceKm!: number | null;

  @ApiProperty({ type: 'integer', nullable: true })
  @IsNullableInt()
  removedTripCount!: number | null;
}
