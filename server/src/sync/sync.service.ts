import { HttpStatus, Injectable } from '@nestjs/common';
import { MAX_SYNC_BATCH_SIZE, SYNC_PAGE_BYTES } from '@rules/limits';
import { ApiError } from '../common/api-error';
import type { Queryable } from '../database/database.service';
import { BatchWorkerPool } from './batch-worker-pool';
import {
  type Change,
  ChangeFeedRepository,
  type UserCollection,
} from './change-feed.repository';
import type { PushResultDto, SyncPageDto } from './dto/sync.dto';
import { createRejection, type Preparation } from './prepare-batch';

const INITIAL_CURSOR = '0';

/** An `ApiError` from `save` rejects only that record. */
interface PushSteps<Prepared> {
  /** `workerPath` is the module that validates the records; see `BatchWorkerPool`. */
  workerPath: string;
  /** `isQuotaExempt` returns true when `prepared` is saved even at `ACCOUNT_QUOTA_MB`. */
  isQuotaExempt?(prepared: Prepared): boolean;
  /** `saveEdits` saves the edits of a record that is rejected at `ACCOUNT_QUOTA_MB`. */
  saveEdits?(
    client: Queryable,
    prepared: Prepared,
    changeNumber: number,
  ): Promise<void>;
  save(
    client: Queryable,
    prepared: Prepared,
    changeNumber: number,
  ): Promise<void>;
}

function createQuotaError(): ApiError {
  return new ApiError(
    HttpStatus.UNPROCESSABLE_ENTITY,
    'storage_quota_exceeded',
    'The account has reached ACCOUNT_QUOTA_MB',
  );
}

/** Returns the longest prefix of `changes` within the page limits, with at least one element. */
export function takePage<Item extends Pick<Change, 'sizeBytes'>>(
  changes: Item[],
): Item[] {
  const page: Item[] = [];
  let pageBytes = 0;
  for (const change of changes.slice(0, MAX_SYNC_BATCH_SIZE)) {
    if (page.length > 0 && pageBytes + change.sizeBytes > SYNC_PAGE_BYTES)
      break;
    page.push(change);
    pageBytes += change.sizeBytes;
  }
  return page;
}

/** Implements push, pull and delete for every `SyncedTable`. */
@Injectable()
export class SyncService {
  constructor(
    private readonly changeFeed: ChangeFeedRepository,
    private readonly workers: BatchWorkerPool,
  ) {}

  /** Saves the valid records of `body` in one transaction, and returns one result per record. */
  async pushRecords<Prepared>(
    collection: UserCollection,
    body: Buffer,
    steps: PushSteps<Prepared>,
  ): Promise<PushResultDto[]> {
    const preparations = await this.workers.prepareRecords<Prepared>(
      steps.workerPath,
      body,
    );
    return this.savePreparations(collection, preparations, steps);
  }

  /**
   * A record that is updated after this query gets a new `change_number`, and appears on a later
   * page.
   */
  async getChangePage(
    collection: UserCollection,
    cursor = INITIAL_CURSOR,
  ): Promise<SyncPageDto & { changedIds: string[] }> {
    const changes = await this.changeFeed.listChanges(
      collection,
      cursor,
      MAX_SYNC_BATCH_SIZE + 1,
    );
    const page = takePage(changes);
    return {
      changedIds: page
        .filter(({ isDeleted }) => !isDeleted)
        .map(({ id }) => id),
      deletedIds: page.filter(({ isDeleted }) => isDeleted).map(({ id }) => id),
      nextCursor: page.at(-1)?.changeNumber ?? cursor,
      hasMore: page.length < changes.length,
    };
  }

  deleteRecords(collection: UserCollection, ids: string[]): Promise<void> {
    return this.changeFeed.deleteRecords(collection, ids);
  }

  private savePreparations<Prepared>(
    collection: UserCollection,
    preparations: Preparation<Prepared>[],
    steps: PushSteps<Prepared>,
  ): Promise<PushResultDto[]> {
    const preparedIds = preparations
      .filter((preparation) => 'prepared' in preparation)
      .map(({ id }) => id);
    return this.changeFeed.writeChanges(
      collection.userId,
      preparations.length,
      async (client, firstChangeNumber, isQuotaReached) => {
        const deletedIds = await this.changeFeed.listDeletedIds(
          client,
          collection,
          preparedIds,
        );
        const savePreparation = async (
          preparation: Preparation<Prepared>,
          changeNumber: number,
        ): Promise<PushResultDto> => {
          if ('outcome' in preparation) return preparation;
          const { id, prepared } = preparation;
          if (deletedIds.includes(id)) return { id, outcome: 'deleted' };
          if (isQuotaReached && !steps.isQuotaExempt?.(prepared)) {
            await steps.saveEdits?.(client, prepared, changeNumber);
            return createRejection(id, createQuotaError());
          }
          return steps.save(client, prepared, changeNumber).then(
            () => ({ id, outcome: 'saved' }),
            (error: unknown) => createRejection(id, error),
          );
        };

        const results: PushResultDto[] = [];
        for (const [index, preparation] of preparations.entries()) {
          results.push(
            await savePreparation(preparation, firstChangeNumber + index),
          );
        }
        return results;
      },
    );
  }
}
