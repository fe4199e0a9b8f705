import { HttpException, HttpStatus } from '@nestjs/common';
import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import { ERROR_CODES, type ErrorCode } from './error-codes';

type FieldErrors = Record<string, string>;

export class ErrorDto {
  @ApiProperty({ enum: ERROR_CODES, enumName: 'ErrorCode' })
  code!: ErrorCode;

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
    readonly code: ErrorCode,
    message: string,
    readonly fieldErrors?: FieldErrors,
  ) {
    super(message, status);
  }

  toDto(): ErrorDto {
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
    'validation_failed',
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
