import type { LatLon } from '@scoring';

import type { Unsubscribe } from '@/platform/device';
import type { LocationEvent, MotionService } from '@/platform/recording';
import type { ChangeFeed } from '@/services/ChangeFeed';
import type { DrivePlan } from '@/services/guidance/DrivePlan';
import { TaskQueue } from '@/utils/TaskQueue';

import { ActivityWatcher } from './ActivityWatcher';
import type { DetectionEvent } from './detection/detectionState';
import { replayFixes } from './detection/drive';
import { cleanFixes, hasValidPosition } from './detection/fixFilter';
import { getNextCheckTime, isPositionNeeded } from './detection/schedule';
import {
  RecorderSideEffects,
  type SideEffectDependencies,
} from './RecorderSideEffects';
import { NO_SUBSCRIPTIONS, stopSubscriptions } from './locationSubscriptions';
import {
  processEvent,
  type EventDependencies,
  type EventResult,
} from './processEvent';
import { readDetectionContext } from './readDetectionContext';
import type { RecorderState } from './RecorderRepository';
import {
  describeLiveDrive,
  type DriveListener,
  type RecorderStatus,
} from './recorderStatus';

const RECENT_TRACK_DURATION_MS = 10 * 60_000;

export interface RecorderDependencies
  extends EventDependencies, SideEffectDependencies {
  changes: ChangeFeed;
  motion: MotionService;
  session: {
    getUserId(): Promise<string | null>;
    requireUserId(): Promise<string>;
  };
}

/**
 * Records drives. All drive state is in SQLite, so a background task can construct a new
 * instance for each event without calling `start`.
 */
export class Recorder {
  private readonly queue = new TaskQueue();
  private readonly activityWatcher: ActivityWatcher;
  private readonly sideEffects: RecorderSideEffects;
  private readonly driveListeners = new Set<DriveListener>();
  private unsubscribers: Unsubscribe[] = [];
  private cancelTimer: Unsubscribe | null = null;
  private isStopped = false;

  constructor(private readonly dependencies: RecorderDependencies) {
    dependencies.location.setListener((event) =>
      this.handleLocationEvent(event),
    );
    this.sideEffects = new RecorderSideEffects(dependencies);
    this.activityWatcher = new ActivityWatcher(
      dependencies.motion,
      async (activity) => {
        await this.dispatch({ kind: 'activity', activity });
      },
    );
  }

  /**
   * Call at launch and after sign-in. It can wait for `getCurrentPosition`, so the UI must not
   * await it.
   */
  async start(): Promise<void> {
    const { changes, lifecycle } = this.dependencies;
    this.isStopped = false;
    this.unsubscribers.forEach((unsubscribe) => unsubscribe());
    this.unsubscribers = [
      lifecycle.subscribe((isForeground) => {
        // Permissions can change in the system settings while the app is in the background.
        if (isForeground) changes.publish('permissions');
        else void this.refresh();
      }),
      changes.subscribe((topic) => {
        if (topic === 'permissions') void this.refresh({ isForced: true });
        if (topic === 'preferences') void this.refresh();
      }),
    ];
    await this.refresh({ isForced: lifecycle.isForeground() });
  }

  /** Saves the open drive and removes all location subscriptions until the next `start`. */
  async stop(): Promise<void> {
    this.unsubscribers.forEach((unsubscribe) => unsubscribe());
    if ((await this.getStatus()).drive) await this.endDrive();
    this.isStopped = true;
    await this.dispatch({ kind: 'wakeUp' });
    await this.updateState((state) => ({
      ...state,
      detection: { ...state.detection, drive: null, parkedFix: null },
      subscriptions: NO_SUBSCRIPTIONS,
    }));
  }

  /** Re-evaluates deadlines, permissions, settings and the battery. */
  async refresh({ isForced = false } = {}): Promise<void> {
    if (isForced) this.sideEffects.resetPrefetch();
    const result = await this.dispatch({ kind: 'wakeUp' }, isForced);
    const { motion } = await this.dependencies.systemPermissions.getStatus();
    const canWatch = Boolean(
      result?.context.isForeground && result.context.isDetectionOn,
    );
    await this.activityWatcher.setWatching(
      canWatch && motion === 'granted' && !this.isStopped,
    );
  }

  /** Resolves to false when a permission is missing or `startGps` rejects. */
  async startManualDrive(plan: DrivePlan | null = null): Promise<boolean> {
    const result = await this.enqueueEvent(
      { kind: 'manualStart', isGuided: plan !== null },
      { plan },
    );
    return result?.state.detection.drive?.phase === 'recording';
  }

  /**
   * Replaces the plan of a guided drive; null ends `isGuided`, and the next event restores the
   * mode's fix interval. It does not call the drive listeners, so a listener can await it.
   */
  async replacePlan(plan: DrivePlan | null): Promise<void> {
    const { repository } = this.dependencies;
    await this.updateState(async (state, userId) => {
      const { drive } = state.detection;
      if (!drive?.isGuided) return state;
      await repository.savePlan(userId, plan);
      return {
        ...state,
        detection: {
          ...state.detection,
          drive: { ...drive, isGuided: plan !== null },
        },
      };
    });
  }

  /** Calls `listener` after every event, also in a headless task, which awaits it. */
  subscribeToDrive(listener: DriveListener): Unsubscribe {
    this.driveListeners.add(listener);
    return () => void this.driveListeners.delete(listener);
  }

  /** Resolves to the trip id, or to null when the drive is below the minimum distance or duration. */
  async endDrive(): Promise<string | null> {
    const result = await this.enqueueEvent({ kind: 'manualEnd' });
    return result?.savedTrips[0]?.id ?? null;
  }

  dismissNotice(): Promise<void> {
    return this.updateState((state) => ({
      ...state,
      notices: { ...state.notices, notice: null },
    }));
  }

  async getStatus(): Promise<RecorderStatus> {
    const { repository, session } = this.dependencies;
    const userId = await session.getUserId();
    const state = userId === null ? null : await repository.loadState(userId);
    const { isDetectionOn } = await readDetectionContext(this.dependencies);
    const drive = state?.detection.drive;
    return {
      drive: drive?.phase === 'recording' ? describeLiveDrive(drive) : null,
      isDetectionOff: !isDetectionOn,
      notice: state?.notices.notice ?? null,
    };
  }

  /** Returns the plan that was passed to `startManualDrive` for the open drive. */
  async getPlan(): Promise<DrivePlan | null> {
    const { repository, session } = this.dependencies;
    const userId = await session.requireUserId();
    const { drive } = (await repository.loadState(userId)).detection;
    return drive?.isGuided ? repository.loadPlan(userId) : null;
  }

  /** Returns the track points of the last `RECENT_TRACK_DURATION_MS`, followed by the current position. */
  async getRecentTrack(): Promise<LatLon[]> {
    const { repository, session } = this.dependencies;
    const userId = await session.requireUserId();
    const { drive } = (await repository.loadState(userId)).detection;
    const position = drive?.progress.position;
    if (!drive || !position) return [];
    const afterTs = Math.max(
      drive.afterTs,
      position.ts - RECENT_TRACK_DURATION_MS,
    );
    const fixes = await repository.listFixes(userId, afterTs, position.ts);
    return [...replayFixes(drive, fixes).points, position];
  }

  private async handleLocationEvent(event: LocationEvent): Promise<void> {
    const now = this.dependencies.clock.getTime();
    await this.dispatch(
      event.kind === 'fixes'
        ? { kind: 'fixes', fixes: cleanFixes(event.fixes, now) }
        : event,
    );
    // Android destroys a headless JavaScript runtime 2 s after the task's promise settles.
    await this.sideEffects.waitForTransfers();
  }

  /** `requestPosition` can take 30 s, so user commands call `enqueueEvent` instead. */
  private async dispatch(
    event: DetectionEvent,
    isForced = false,
  ): Promise<EventResult | null> {
    const result = await this.enqueueEvent(event, { isForced });
    if (
      result &&
      isPositionNeeded(result.state.detection, event, result.context)
    ) {
      await this.requestPosition(result);
    }
    return result;
  }

  /** Side effects run outside `queue`, so that they do not delay the next fix. */
  private async enqueueEvent(
    event: DetectionEvent,
    {
      isForced = false,
      plan,
    }: { isForced?: boolean; plan?: DrivePlan | null } = {},
  ): Promise<EventResult | null> {
    const { changes, location, repository, session } = this.dependencies;
    const result = await this.queue.runTask(async () => {
      const userId = await session.getUserId();
      if (userId === null || this.isStopped) {
        this.cancelTimer?.();
        await this.activityWatcher.setWatching(false);
        await stopSubscriptions(location);
        return null;
      }
      const processed = await processEvent(this.dependencies, {
        userId,
        event,
        isForced,
      });
      if (plan && processed.state.detection.drive)
        await repository.savePlan(userId, plan);
      this.scheduleCheck(processed);
      return processed;
    });
    if (!result) return null;

    changes.publish('recording');
    await this.notifyDriveListeners(result, event);
    await this.sideEffects.handleResult(result, event);
    return result;
  }

  private async notifyDriveListeners(
    { state }: EventResult,
    event: DetectionEvent,
  ): Promise<void> {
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
        : clock.startTimer(() => this.refresh(), checkTime - clock.getTime());
  }

  private async requestPosition({ state }: EventResult): Promise<void> {
    const { clock, location } = this.dependencies;
    const fix = await location.getCurrentPosition();
    if (!fix || !hasValidPosition(fix)) return;
    await this.enqueueEvent(
      state.detection.drive
        ? { kind: 'fixes', fixes: cleanFixes([fix], clock.getTime()) }
        : { kind: 'parkedPosition', fix },
    );
  }

  private updateState(
    computeState: (
      state: RecorderState,
      userId: string,
    ) => RecorderState | Promise<RecorderState>,
  ): Promise<void> {
    const { changes, repository, session } = this.dependencies;
    return this.queue.runTask(async () => {
      const userId = await session.getUserId();
      if (userId === null) return;
      await repository.saveState(
        userId,
        await computeState(await repository.loadState(userId), userId),
      );
      changes.publish('recording');
    });
  }
}
