import { HttpStatus, Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error';

export const MAX_EXPORTS_PER_USER = 2;
const MAX_EXPORTS_PER_INSTANCE = 8;

/**
 * `ExportLimiter` limits concurrent exports, because each export retains a decoded trip until its
 * client has read it.
 */
@Injectable()
export class ExportLimiter {
  /** `userIds` has one element per running export. */
  private readonly userIds: string[] = [];

  /** Throws a 429 instead of calling `runExport` when a limit is reached. */
  async runWithinLimits(
    userId: string,
    runExport: () => Promise<void>,
  ): Promise<void> {
    const userExportCount = this.userIds.filter((id) => id === userId).length;
    if (
      userExportCount >= MAX_EXPORTS_PER_USER ||
      this.userIds.length >= MAX_EXPORTS_PER_INSTANCE
    ) {
      throw new ApiError(
        HttpStatus.TOO_MANY_REQUESTS,
        'rate_limited',
        `Concurrent exports are limited to ${MAX_EXPORTS_PER_USER} per user and ${MAX_EXPORTS_PER_INSTANCE} per instance; retry shortly`,
      );
    }
    this.userIds.push(userId);
    try {
      await runExport();
    } finally {
      this.userIds.splice(this.userIds.indexOf(userId), 1);
    }
  }
}
