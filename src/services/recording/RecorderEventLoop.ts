import type { Unsubscribe } from '@/platform/device';
import type { ChangeFeed } from '@/services/ChangeFeed';
import type { DrivePlan } from '@/services/guidance/DrivePlan';
import { TaskQueue } from '@/utils/TaskQueue';

import type { DetectionEvent } from './detection/detectionState';
import { hasValidPosition } from './detection/fixFilter';
import { getNextCheckTime, isPositionNeeded } from './detection/schedule';
import {
  processEvent,
  type EventDependencies,
  type EventResult,
} from './processEvent';
import type { RecorderState } from './RecorderRepository';
import {
  RecorderSideEffects,
  type SideEffectDependencies,
} from './RecorderSideEffects';
import { describeLiveDrive, type DriveListener } from './recorderStatus';

export interface EventLoopDependencies
  extends EventDependencies, SideEffectDependencies {
  changes: ChangeFeed;
  session: {
    getUserId(): Promise<string | null>;
    requireUserId(): Promise<string>;
  };
}

interface DispatchOptions {
  /** When `isForced` is true, the event repeats the OS subscriptions and the hotspot prefetch. */
  isForced?: boolean;
  /** `plan` is stored with the drive that the event opens or converts. */
  plan?: DrivePlan | null;
}

/**
 * `RecorderEventLoop` serializes the recorder's events, runs their side effects, and calls
 * `stopGps` after the last side effect.
 */
export class RecorderEventLoop {
  readonly driveListeners = new Set<DriveListener>();
  /**
   * While `isStopped` is true, every event removes the location subscriptions and is otherwise
   * ignored.
   */
  isStopped = false;
  private readonly queue = new TaskQueue();
  private readonly sideEffects: RecorderSideEffects;
  private cancelTimer: Unsubscribe | null = null;
  private activeEventCount = 0;
  private isGpsStopPending = false;

  constructor(private readonly dependencies: EventLoopDependencies) {
    this.sideEffects = new RecorderSideEffects(dependencies);
  }

  /**
   * Processes `event`, and resolves to null without a signed-in user. In the background it also
   * awaits `waitForTransfers`: iOS suspends the process once GPS stops, and Android destroys a
   * headless JavaScript runtime 2 s after the task's promise settles.
   */
  async dispatch(
    event: DetectionEvent,
    options: DispatchOptions = {},
  ): Promise<EventResult | null> {
    if (options.isForced) this.sideEffects.resetPrefetch();
    this.activeEventCount++;
    try {
      const result = await this.handleEvent(event, options);
      if (
        result &&
        isPositionNeeded(result.state.detection, event, result.context)
      )
        await this.requestPosition(result);
      if (!this.dependencies.lifecycle.isForeground())
        await this.sideEffects.waitForTransfers();
      return result;
    } finally {
      if (--this.activeEventCount === 0) await this.stopGpsIfPending();
    }
  }

  updateState(
    computeState: (
      state: RecorderState,
      userId: string,
    ) => RecorderState | Promise<RecorderState>,
  ): Promise<void> {
    const { changes, repository, session } = this.dependencies;
    return this.queue.runTask(async () => {
      const userId = await session.getUserId();
      if (userId === null) return;
      const state = await computeState(
        await repository.loadState(userId),
        userId,
      );
      await repository.saveState(userId, state);
      changes.publish('recording');
    });
  }

  /**
   * Runs the listeners and side effects outside `queue`, so that they do not delay the next fix.
   */
  private async handleEvent(
    event: DetectionEvent,
    options: DispatchOptions = {},
  ): Promise<EventResult | null> {
    const result = await this.queue.runTask(() =>
      this.storeEvent(event, options),
    );
    if (!result) return null;

    this.dependencies.changes.publish('recording');
    await this.notifyDriveListeners(result);
    await this.sideEffects.handleResult(result);
    return result;
  }

  private async storeEvent(
    event: DetectionEvent,
    { isForced = false, plan }: DispatchOptions,
  ): Promise<EventResult | null> {
    const { location, repository, session } = this.dependencies;
    const userId = await session.getUserId();
    if (userId === null || this.isStopped) {
      this.cancelTimer?.();
      await location.stopGeofence();
      await location.stopGps();
      return null;
    }

    const result = await processEvent(this.dependencies, {
      userId,
      event,
      isForced,
    });
    const { drive } = result.state.detection;
    if (plan && drive) await repository.savePlan(userId, plan);
    this.isGpsStopPending =
      !drive && (this.isGpsStopPending || result.shouldStopGps);
    this.scheduleCheck(result);
    return result;
  }

  private stopGpsIfPending(): Promise<void> {
    return this.queue.runTask(async () => {
      if (!this.isGpsStopPending) return;
      this.isGpsStopPending = false;
      await this.dependencies.location.stopGps();
    });
  }

  private async notifyDriveListeners({
    state,
    event,
  }: EventResult): Promise<void> {
    const { drive } = state.detection;
    const update = {
      drive: drive?.phase === 'recording' ? describeLiveDrive(drive) : null,
      isGuided: drive?.isGuided ?? false,
      fixes: event.kind === 'fixes' ? event.fixes : [],
    };
    // `allSettled` keeps a listener's rejection from interrupting the recording.
    await Promise.allSettled(
      [...this.driveListeners].map((listener) => listener(update)),
    );
  }

  private scheduleCheck({ state, context }: EventResult): void {
    const { clock } = this.dependencies;
    const checkTime = getNextCheckTime(state.detection, context);
    this.cancelTimer?.();
    this.cancelTimer =
      checkTime === null
        ? null
        : clock.startTimer(async () => {
            await this.dispatch({ kind: 'wakeUp' });
          }, checkTime - clock.getTime());
  }

  private async requestPosition({ state }: EventResult): Promise<void> {
    const fix = await this.dependencies.location.getCurrentPosition();
    if (!fix || !hasValidPosition(fix)) return;
    await this.handleEvent(
      state.detection.drive
        ? { kind: 'fixes', fixes: [fix] }
        : { kind: 'parkedPosition', fix },
    );
  }
}
