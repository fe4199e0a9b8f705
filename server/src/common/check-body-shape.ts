import type { NextFunction, Request, Response } from 'express';
import { MAX_JSON_DEPTH } from '@rules/limits';
import { createValidationError } from './api-error';

function exceedsDepth(value: unknown, remainingDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  if (remainingDepth === 0) return true;
  return Object.values(value).some((child) =>
    exceedsDepth(child, remainingDepth - 1),
  );
}

/** Must run before `validationPipe`, whose recursion overflows the stack on deeply nested input. */
export function checkBodyShape(
  request: Request,
  _response: Response,
  next: NextFunction,
): void {
  if (Array.isArray(request.body)) {
    throw createValidationError('The body must be a JSON object');
  }
  if (exceedsDepth(request.body, MAX_JSON_DEPTH)) {
    throw createValidationError(
      `The body must be nested at most ${MAX_JSON_DEPTH} levels deep`,
    );
  }
  next();
}
