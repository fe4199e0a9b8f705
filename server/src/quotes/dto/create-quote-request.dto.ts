import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import { Type } from 'class-transformer';
import {
  IsInt,
  IsObject,
  IsOptional,
  IsUUID,
  Max,
  Min,
  ValidateBy,
  ValidateNested,
} from 'class-validator';

import {
  getCalendarDate,
  MAX_UTC_OFFSET_MINUTES,
  MIN_UTC_OFFSET_MINUTES,
} from '@rules/calendarDates';
import { MAX_POSTCODE_INPUT_LENGTH, parsePostcode } from '@rules/postcodes';
import {
  isValidBirthDate,
  isValidVehicleName,
  isValidVehicleYear,
  MAX_AGE_YEARS,
  MAX_VEHICLE_NAME_LENGTH,
  MIN_AGE_YEARS,
  MIN_VEHICLE_YEAR,
} from '@rules/quotes';
import { SatisfiesRule } from '../../common/satisfies-rule.decorator';
import { QuotePreviewDto } from './quote-preview.dto';

const VEHICLE_NAME_MESSAGE = `$property must be printable text of 1 to ${MAX_VEHICLE_NAME_LENGTH} characters`;

/** Calls `isValid` with the current date at the body's `utcOffsetMinutes`. */
function SatisfiesDateRule(
  requirement: string,
  isValid: (value: unknown, currentDate: string) => boolean,
): PropertyDecorator {
  return ValidateBy({
    name: 'satisfiesDateRule',
    validator: {
      validate: (value, context) =>
        isValid(value, getApplicantDate(context?.object)),
      defaultMessage: () => `$property must be ${requirement}`,
    },
  });
}

function getApplicantDate(body?: { utcOffsetMinutes?: unknown }): string {
  // An invalid `utcOffsetMinutes` has its own validators; the date rules then use UTC.
  const offset = body?.utcOffsetMinutes;
  const isUsable =
    typeof offset === 'number' && Math.abs(offset) <= MAX_UTC_OFFSET_MINUTES;
  return getCalendarDate(Date.now(), isUsable ? offset : 0);
}

export class CreateQuoteRequestDto {
  @ApiProperty({
    format: 'uuid',
    description:
      'Repeating an id retries the insurers that failed. A new id with the content of a current request returns that request.',
  })
  @IsUUID()
  id!: string;

  @ApiProperty({ example: '43215', maxLength: MAX_POSTCODE_INPUT_LENGTH })
  @SatisfiesRule(
    (text) => parsePostcode(text) !== null,
    '$property must be a US ZIP code or a UK postcode',
  )
  postcode!: string;

  @ApiProperty({ type: 'integer', minimum: MIN_VEHICLE_YEAR })
  @SatisfiesDateRule(
    `an integer from ${MIN_VEHICLE_YEAR} to next year`,
    (value, currentDate) =>
      typeof value === 'number' && isValidVehicleYear(value, currentDate),
  )
  vehicleYear!: number;

  @ApiProperty({ maxLength: MAX_VEHICLE_NAME_LENGTH })
  @SatisfiesRule(isValidVehicleName, VEHICLE_NAME_MESSAGE)
  vehicleMake!: string;

  @ApiProperty({ maxLength: MAX_VEHICLE_NAME_LENGTH })
  @SatisfiesRule(isValidVehicleName, VEHICLE_NAME_MESSAGE)
  vehicleModel!: string;

  @ApiProperty({ format: 'date' })
  @SatisfiesDateRule(
    `a YYYY-MM-DD date that gives an age from ${MIN_AGE_YEARS} to ${MAX_AGE_YEARS}`,
    (value, currentDate) =>
      typeof value === 'string' && isValidBirthDate(value, currentDate),
  )
  birthDate!: string;

  @ApiPropertyOptional({
    type: 'integer',
    minimum: MIN_UTC_OFFSET_MINUTES,
    maximum: MAX_UTC_OFFSET_MINUTES,
    description:
      "Gives the applicant's date for the age and year rules; UTC when absent. Never stored or forwarded.",
  })
  @IsOptional()
  @IsInt()
  @Min(MIN_UTC_OFFSET_MINUTES)
  @Max(MAX_UTC_OFFSET_MINUTES)
  utcOffsetMinutes?: number;

  @ApiPropertyOptional({
    description:
      'What the user was shown. The request is rejected unless exactly this would be sent.',
  })
  @IsOptional()
  @IsObject()
  @ValidateNested()
  @Type(() => QuotePreviewDto)
  preview?: QuotePreviewDto;
}
