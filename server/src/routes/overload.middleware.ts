import { HttpStatus, Injectable, type NestMiddleware } from '@nestjs/common';
import type { NextFunction, Request, Response } from 'express';

import type { ErrorDto } from '../common/api-error';
import { RouteQueue } from './route-queue';

const OVERLOAD_ERROR: ErrorDto = {
  code: 'service_unavailable',
  message: 'Too many route requests are pending; retry shortly',
};

/**
 * `OverloadMiddleware` runs before the guards, so that a 503 response requires no token
 * verification, database query or validation.
 */
@Injectable()
export class OverloadMiddleware implements NestMiddleware {
  constructor(private readonly queue: RouteQueue) {}

  use(_request: Request, response: Response, next: NextFunction): void {
    if (!this.queue.isFull()) return next();
    response.status(HttpStatus.SERVICE_UNAVAILABLE).json(OVERLOAD_ERROR);
  }
}
