import { createParamDecorator } from '@nestjs/common';
import type { Request } from 'express';
import { MAX_SYNC_BATCH_SIZE } from '@rules/limits';
import { createValidationError } from '../common/api-error';

/**
 * Injects the array at `body[key]` without validating its elements. `@Body()` would reject the entire
 * batch for one invalid record.
 */
export const SyncBatch = createParamDecorator(
  (key: string, context): unknown[] => {
    const records: unknown = context.switchToHttp().getRequest<Request>()
      .body?.[key];
    if (Array.isArray(records) && records.length <= MAX_SYNC_BATCH_SIZE) {
      return records;
    }
    const message = `${key} must be an array of at most ${MAX_SYNC_BATCH_SIZE} records`;
    throw createValidationError(message, { [key]: message });
  },
);
