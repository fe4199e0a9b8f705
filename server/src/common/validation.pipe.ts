import { ValidationPipe } from '@nestjs/common';
import type { ValidationError } from 'class-validator';
import { createValidationError } from './api-error';

const MAX_REPORTED_FIELDS = 20;

function listFieldErrors(
  errors: ValidationError[],
  pathPrefix = '',
): [path: string, message: string][] {
  return errors.flatMap(({ property, constraints = {}, children = [] }) => {
    const path = pathPrefix + property;
    const [message] = Object.values(constraints);
    return message ? [[path, message]] : listFieldErrors(children, `${path}.`);
  });
}

/**
 * `validationPipe` converts input to its DTO class, drops unknown fields and rejects invalid ones
 * with 422.
 */
export const validationPipe = new ValidationPipe({
  transform: true,
  whitelist: true,
  stopAtFirstError: true,
  exceptionFactory: (errors) => {
    const entries = listFieldErrors(errors).slice(0, MAX_REPORTED_FIELDS);
    return createValidationError(
      entries.map(([path, message]) => `${path}: ${message}`).join('; '),
      Object.fromEntries(entries),
    );
  },
});
