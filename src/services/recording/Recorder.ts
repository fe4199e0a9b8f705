import type { LatLon } from '@scoring';

import type { Unsubscribe } from '@/platform/device';
import type { MotionService } from '@/platform/recording';
import type { DrivePlan } from '@/services/guidance/DrivePlan';

import { ActivityWatcher } from './ActivityWatcher';
import { IDLE_STATE } from './detection/detectionState';
import { replayFixes } from './detection/drive';
import { NO_SUBSCRIPTIONS } from './locationSubscriptions';
import { readRecorderContext } from './readRecorderContext';
import {
  RecorderEventLoop,
  type EventLoopDependencies,
} from './RecorderEventLoop';
import {
  describeLiveDrive,
  type DriveListener,
  type RecorderStatus,
} from './recorderStatus';

const RECENT_TRACK_DURATION_MS = 10 * 60_000;

interface Dependencies extends EventLoopDependencies {
  motion: MotionService;
}

/**
 * All `Recorder` state is in SQLite, so a background task can construct a new instance for each
 * event without calling `start`.
 */
export class Recorder {
  private readonly loop: RecorderEventLoop;
  private readonly activityWatcher: ActivityWatcher;
  private unsubscribers: Unsubscribe[] = [];

  constructor(private readonly dependencies: Dependencies) {
    this.loop = new RecorderEventLoop(dependencies);
    dependencies.location.setListener(async (event) => {
      await this.loop.dispatch(event);
    });
    this.activityWatcher = new ActivityWatcher(
      dependencies.motion,
      async (activity) => {
        await this.loop.dispatch({ kind: 'activity', activity });
      },
    );
  }

  /**
   * Starts the recorder at launch and after sign-in. `start` can wait for `getCurrentPosition`, so
   * the UI must not await the result.
   */
  async start(): Promise<void> {
    const { changes, lifecycle } = this.dependencies;
    this.loop.isStopped = false;
    this.unsubscribers.forEach((unsubscribe) => unsubscribe());
    this.unsubscribers = [
      lifecycle.subscribe((isForeground) => {
        // `permissions` is published on resume, because the system settings can change them while
        // the app is in the background.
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
    this.loop.isStopped = true;
    await this.refresh();
    await this.loop.updateState((state) => ({
      ...state,
      detection: { ...IDLE_STATE, closedTs: state.detection.closedTs },
      subscriptions: NO_SUBSCRIPTIONS,
    }));
  }

  /**
   * Dispatches a `wakeUp` event, which re-evaluates the deadlines, permissions, preferences and
   * battery level.
   */
  async refresh({ isForced = false } = {}): Promise<void> {
    const result = await this.loop.dispatch({ kind: 'wakeUp' }, { isForced });
    const { motion } = await this.dependencies.systemPermissions.getStatus();
    const canWatch = Boolean(
      result?.context.isForeground && result.context.isDetectionOn,
    );
    await this.activityWatcher.setWatching(
      canWatch && motion === 'granted' && !this.loop.isStopped,
    );
  }

  /** Resolves to false when a permission is missing or `startGps` rejects. */
  async startManualDrive(plan: DrivePlan | null = null): Promise<boolean> {
    const result = await this.loop.dispatch(
      { kind: 'manualStart', isGuided: plan !== null },
      { plan },
    );
    return result?.state.detection.drive?.phase === 'recording';
  }

  /**
   * Replaces the plan of a guided drive. A null `plan` clears `isGuided`, and the next event
   * restores the mode's fix interval. `replacePlan` does not call the drive listeners, so a
   * listener can await the result.
   */
  async replacePlan(plan: DrivePlan | null): Promise<void> {
    const { repository } = this.dependencies;
    await this.loop.updateState(async (state, userId) => {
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

  /** Calls and awaits `listener` after every event, including events in a headless task. */
  subscribeToDrive(listener: DriveListener): Unsubscribe {
    this.loop.driveListeners.add(listener);
    return () => void this.loop.driveListeners.delete(listener);
  }

  /** Resolves to the trip id, or to null when the drive is below the minimum distance or duration. */
  async endDrive(): Promise<string | null> {
    const result = await this.loop.dispatch({ kind: 'manualEnd' });
    return result?.savedTrips.at(-1)?.id ?? null;
  }

  dismissNotice(): Promise<void> {
    return this.loop.updateState((state) => ({
      ...state,
      notices: { ...state.notices, notice: null },
    }));
  }

  async getStatus(): Promise<RecorderStatus> {
    const { repository, session } = this.dependencies;
    const userId = await session.getUserId();
    const state = userId === null ? null : await repository.loadState(userId);
    const { isDetectionOn } = await readRecorderContext(this.dependencies);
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
    const fixes = await repository.listDriveFixes(userId, drive, afterTs);
    return [...replayFixes(drive, fixes).points, position];
  }
}
