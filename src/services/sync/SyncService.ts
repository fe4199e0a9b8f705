import type {
  Clock,
  LifecycleService,
  NetworkService,
  Unsubscribe,
} from '@/platform/device';
import { ApiError, type ApiErrorCode } from '@/services/api/ApiError';
import type { TokenManager } from '@/services/api/TokenManager';
import type { ChangeFeed } from '@/services/ChangeFeed';
import type { SessionService } from '@/services/session/SessionService';
import { TaskQueue } from '@/utils/TaskQueue';

import { isConnectionFailure } from './syncErrors';
import type { SyncPipeline } from './SyncPipeline';

const FIRST_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;

type SyncErrorCode = ApiErrorCode | 'storage_failed';

export interface SyncResult {
  /**
   * `isComplete` is true when no step threw. A rejected record has its own `syncError` and does not
   * affect this flag.
   */
  isComplete: boolean;
  errorCode: SyncErrorCode | null;
}

export interface SyncStatus {
  isOnline: boolean;
  /**
   * `isFirstSyncRunning` is true while a run is in progress and no trip page has been pulled for
   * the current user.
   */
  isFirstSyncRunning: boolean;
  /** `isStorageFull` is true while a record is rejected with `storage_quota_exceeded`. */
  isStorageFull: boolean;
  /** `errorCode` is the error code of the latest run; null after a successful run. */
  errorCode: SyncErrorCode | null;
}

interface Dependencies {
  changes: ChangeFeed;
  clock: Clock;
  lifecycle: LifecycleService;
  network: NetworkService;
  session: SessionService;
  tokens: TokenManager;
}

/**
 * Schedules serialized runs of `SyncPipeline.steps` on each trigger, with exponential backoff after
 * a failure.
 */
export class SyncService {
  private readonly queue = new TaskQueue();
  private queuedRun: Promise<SyncResult> | null = null;
  /** `isStarting` is true from `start` until the next run ends. */
  private isStarting = false;
  private errorCode: SyncErrorCode | null = null;
  private failureCount = 0;
  private subscriptions: Unsubscribe[] = [];
  private cancelRetry: Unsubscribe | null = null;

  constructor(
    private readonly pipeline: SyncPipeline,
    private readonly dependencies: Dependencies,
  ) {}

  /**
   * Requests a run, and subscribes to the triggers of `SyncPipeline` and to network and foreground
   * events.
   */
  start(): void {
    this.stop();
    const { changes, lifecycle, network } = this.dependencies;
    this.subscriptions = [
      ...this.pipeline.subscribeToTriggers(() => this.requestSync()),
      network.subscribe((isOnline) => {
        this.errorCode = null;
        changes.publish('sync');
        if (isOnline) this.requestSync();
      }),
      lifecycle.subscribe((isForeground) => {
        if (isForeground) this.requestSync();
      }),
    ];
    this.isStarting = true;
    changes.publish('sync');
    this.requestSync();
  }

  stop(): void {
    this.subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    this.cancelRetry?.();
    this.failureCount = 0;
    this.errorCode = null;
  }

  requestSync(): void {
    void this.syncNow();
  }

  /** Resolves after a run that starts after this call. Calls during a run share `queuedRun`. Never rejects. */
  syncNow(): Promise<SyncResult> {
    this.queuedRun ??= this.queue.runTask(() => {
      this.queuedRun = null;
      return this.runSync();
    });
    return this.queuedRun;
  }

  async getStatus(): Promise<SyncStatus> {
    const { network, session } = this.dependencies;
    const isOnline = await network.isOnline();
    const isStorageFull = await this.pipeline.isStorageFull(
      await session.getUserId(),
    );
    const isFirstSyncRunning =
      this.isStarting && isOnline && !(await this.pipeline.hasPulledTrips());
    return {
      isOnline,
      isFirstSyncRunning,
      isStorageFull,
      errorCode: this.errorCode,
    };
  }

  private async runSync(): Promise<SyncResult> {
    this.cancelRetry?.();
    const errorCode = await this.runSteps().catch(getErrorCode);

    this.isStarting = false;
    this.errorCode = errorCode;
    this.failureCount = errorCode === null ? 0 : this.failureCount + 1;
    if (errorCode !== null && errorCode !== 'signed_out') this.scheduleRetry();
    this.dependencies.changes.publish('sync');
    return { isComplete: errorCode === null, errorCode };
  }

  /**
   * Returns the `SyncErrorCode` of the first failed step. An HTTP error response does not skip the
   * remaining steps.
   */
  private async runSteps(): Promise<SyncErrorCode | null> {
    const { network, session, tokens } = this.dependencies;
    const activeSession = await session.getSession();
    if (!activeSession) return 'signed_out';
    if (!(await network.isOnline())) return 'network_unreachable';
    if (activeSession.isExpired) {
      await tokens.checkAccountDeletion();
      return 'signed_out';
    }

    let errorCode: SyncErrorCode | null = null;
    for (const runStep of this.pipeline.steps) {
      if ((await session.getUserId()) !== activeSession.userId) {
        return 'signed_out';
      }
      try {
        await runStep(activeSession.userId);
      } catch (error) {
        if (isConnectionFailure(error)) throw error;
        errorCode ??= getErrorCode(error);
      }
    }
    return errorCode;
  }

  private scheduleRetry(): void {
    const isStarted = this.subscriptions.length > 0;
    if (!isStarted) return;
    const maxDelayMs = Math.min(
      FIRST_RETRY_DELAY_MS * 2 ** (this.failureCount - 1),
      MAX_RETRY_DELAY_MS,
    );
    // Jitter in `delayMs` prevents synchronized retries after an outage.
    const delayMs = maxDelayMs * (0.75 + Math.random() / 4);
    this.cancelRetry = this.dependencies.clock.startTimer(async () => {
      await this.syncNow();
    }, delayMs);
  }
}

function getErrorCode(error: unknown): SyncErrorCode {
  return error instanceof ApiError ? error.code : 'storage_failed';
}
