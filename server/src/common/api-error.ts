import { HttpException, HttpStatus } from '@nestjs/common';
import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';

export type FieldErrors = Record<string, string>;

export class ApiErrorDto {
  @ApiProperty({ description: 'Stable; the app maps it to its own text.' })
  code!: string;

  @ApiProperty()
  message!: string;

  @ApiPropertyOptional({
    type: 'object',
    additionalProperties: { type: 'string' },
    description: 'The first failed rule of each invalid field, by field path.',
  })
  fieldErrors?: FieldErrors;
}

export class ApiError extends HttpException {
  constructor(
    status: HttpStatus,
    readonly code: string,
    message: string,
    readonly fieldErrors?: FieldErrors,
  ) {
    super(message, status);
  }

  toDto(): ApiErrorDto {
    const { code, message, fieldErrors } = this;
    return { code, message, fieldErrors };
  }
}

export function createValidationError(
  message: string,
  fieldErrors?: FieldErrors,
): ApiError {
  return new ApiError(
    HttpStatus.UNPROCESSABLE_ENTITY,
    'validationFailed',
    message,
    fieldErrors,
  );
}

export function createUnauthorizedError(): ApiError {
  return new ApiError(
    HttpStatus.UNAUTHORIZED,
    'unauthorized',
    'The token is missing, invalid, expired or revoked',
  );
}
