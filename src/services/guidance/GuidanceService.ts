import { getDialect } from '@/i18n';
import type {
  Clock,
  LifecycleService,
  NetworkService,
  Unsubscribe,
} from '@/platform/device';
import type { LocationFix } from '@/platform/recording';
import type { SpeechService } from '@/platform/speech';
import type { ChangeFeed } from '@/services/ChangeFeed';
import type { HotspotCache } from '@/services/hotspots/HotspotCache';
import type { RoutingService } from '@/services/planning/RoutingService';
import type { PreferenceService } from '@/services/preferences/PreferenceService';
import type { Recorder } from '@/services/recording/Recorder';
import type { DriveUpdate } from '@/services/recording/recorderStatus';
import type { UserValueStore } from '@/services/session/UserValueStore';
import { ListenerSet } from '@/utils/ListenerSet';
import { TaskQueue } from '@/utils/TaskQueue';

import {
  advanceGuidance,
  type Announcement,
  type GuidanceContext,
} from './advanceGuidance';
import { MIN_DRIVING_SPEED_MPS, type CarMotion } from './carMotion';
import { MAX_TUNNEL_DURATION_S } from './extrapolation';
import {
  deleteSession,
  loadSession,
  saveSession,
  setPlan,
  startPlan,
  type Session,
} from './GuidanceSession';
import type { GuidanceSettings } from './GuidanceSettings';
import { buildGuidanceView, type GuidanceView } from './guidanceView';
import type { GuidedRoute } from './GuidedRoute';
import { NearbyHotspots } from './NearbyHotspots';
import { isRerouteDue, requestReroute } from './rerouting';

/**
 * `EXTRAPOLATION_INTERVAL_MS` is slightly longer than the fastest fix interval, so that the timer
 * fires only between sparser fixes.
 */
const EXTRAPOLATION_INTERVAL_MS = 1100;

interface Dependencies {
  changes: ChangeFeed;
  clock: Clock;
  hotspotCache: HotspotCache;
  lifecycle: LifecycleService;
  network: NetworkService;
  preferences: PreferenceService;
  recorder: Recorder;
  routing: RoutingService;
  settings: GuidanceSettings;
  speech: SpeechService;
  userValues: UserValueStore;
}

/**
 * `GuidanceService` announces maneuvers and hotspot warnings and requests reroutes for the open
 * drive, independently of the React tree.
 */
export class GuidanceService {
  readonly announcements = new ListenerSet<Announcement>();
  readonly views = new ListenerSet<GuidanceView | null>();
  private readonly queue = new TaskQueue();
  private readonly nearbyHotspots: NearbyHotspots;
  /** `session` is undefined until the first `DriveUpdate` of this process. */
  private session: Session | null | undefined;
  private view: GuidanceView | null = null;
  private pendingReroute: Promise<void> | null = null;
  private pendingSpeech: Promise<void> | null = null;
  private cancelTimer: Unsubscribe | null = null;

  constructor(private readonly dependencies: Dependencies) {
    const { changes, hotspotCache, lifecycle, recorder } = dependencies;
    this.nearbyHotspots = new NearbyHotspots(hotspotCache, changes);
    recorder.subscribeToDrive(async (update) => {
      await this.queue.runTask(() => this.handleDriveUpdate(update));
      // In the background, the listener awaits `pendingReroute` and `pendingSpeech`, because
      // Android destroys a headless JavaScript runtime 2 s after the location task settles.
      if (lifecycle.isForeground()) return;
      await this.pendingReroute;
      await this.pendingSpeech;
    });
  }

  getView(): GuidanceView | null {
    return this.view;
  }

  async setMuted(isMuted: boolean): Promise<void> {
    if (isMuted) this.dependencies.speech.stop();
    await this.dependencies.settings.setMuted(isMuted);
  }

  /** Removes the stop at `progress.targetIndex` and reroutes to the following target. */
  skipStop(): Promise<void> {
    return this.updateSession(this.session, (session) => {
      const { progress } = session.state;
      if (progress.targetIndex >= (session.route?.plan.stops.length ?? 0))
        return;
      session.state = {
        ...session.state,
        progress: {
          ...progress,
          status: 'offRoute',
          targetIndex: progress.targetIndex + 1,
        },
      };
    });
  }

  private async handleDriveUpdate({
    drive,
    isGuided,
    fixes,
  }: DriveUpdate): Promise<void> {
    if (!drive) return this.endSession();
    const isNewSession = this.session?.driveId !== drive.id;
    const session =
      isNewSession || !this.session
        ? await loadSession(this.dependencies.userValues, drive.id)
        : this.session;
    // `fixes` is empty in the update of a command that attaches or replaces a plan.
    if (
      isNewSession ||
      fixes.length === 0 ||
      isGuided !== (session.route !== null)
    ) {
      setPlan(
        session,
        isGuided ? await this.dependencies.recorder.getPlan() : null,
      );
    }
    this.session = session;
    const initialFixes =
      !session.state.motion && drive.position ? [drive.position] : [];
    await this.runStep(session, fixes.length > 0 ? fixes : initialFixes);
  }

  private async endSession(): Promise<void> {
    const { settings, speech, userValues } = this.dependencies;
    if (this.session === null) return;
    this.session = null;
    this.cancelTimer?.();
    speech.stop();
    this.publishView(null);
    if (await deleteSession(userValues)) await settings.markWarningOfferDue();
  }

  /**
   * Applies `update` to `session` and advances the guidance state. Does nothing when `session` is
   * no longer `this.session`.
   */
  private updateSession(
    session: Session | null | undefined,
    update?: (session: Session) => void | Promise<void>,
  ): Promise<void> {
    return this.queue.runTask(async () => {
      if (!session || session !== this.session) return;
      await update?.(session);
      await this.runStep(session, []);
    });
  }

  private async runStep(
    session: Session,
    fixes: readonly LocationFix[],
  ): Promise<void> {
    const { recorder, settings, speech, userValues } = this.dependencies;
    const { isMuted, warnsOnEveryDrive } = await settings.getSettings();
    const context = await this.readContext(session, fixes, warnsOnEveryDrive);
    const { state, announcement } = advanceGuidance(
      session.state,
      fixes,
      context,
    );
    session.state = state;

    if (announcement && !isMuted) {
      this.pendingSpeech = speech.speak(announcement.text, getDialect());
      this.announcements.publish(announcement);
    }
    if (state.progress.status === 'finished') {
      await recorder.replacePlan(null);
      setPlan(session, null);
    }
    if (state.progress.status === 'offRoute' && context.isOnline)
      this.startReroute(session, context.now);

    const { driveId, route } = session;
    this.publishView(
      buildGuidanceView(driveId, session.state, { ...context, route }),
    );
    this.scheduleExtrapolation(session, context.now);
    await saveSession(userValues, session);
  }

  private async readContext(
    { route, state }: Session,
    fixes: readonly LocationFix[],
    warnsOnEveryDrive: boolean,
  ): Promise<GuidanceContext> {
    const { clock, lifecycle, network, preferences } = this.dependencies;
    const position = fixes.at(-1) ?? state.motion?.fix;
    const isWarningEnabled = route !== null || warnsOnEveryDrive;
    const needsHotspots =
      position && (isWarningEnabled || lifecycle.isForeground());
    return {
      route,
      isWarningEnabled,
      hotspots: needsHotspots
        ? await this.nearbyHotspots.listAround(position)
        : [],
      units: (await preferences.getPreferences()).units,
      isOnline: route === null || (await network.isOnline()),
      now: clock.getTime(),
    };
  }

  /**
   * Starts the reroute request outside `queue`, so that the request does not delay the next fix.
   */
  private startReroute(session: Session, now: number): void {
    const { route, state } = session;
    if (
      !route ||
      !state.motion ||
      session.isRerouting ||
      !isRerouteDue(state.reroute, now)
    )
      return;
    session.isRerouting = true;
    session.state = {
      ...state,
      reroute: { ...state.reroute, lastRequestTs: now },
    };
    this.pendingReroute = this.reroute(session, route, state.motion);
  }

  private async reroute(
    session: Session,
    route: GuidedRoute,
    motion: CarMotion,
  ): Promise<void> {
    const { targetIndex } = session.state.progress;
    const plan = await requestReroute(
      this.dependencies,
      route.plan,
      targetIndex,
      motion,
    ).catch(() => null);
    session.isRerouting = false;
    await this.updateSession(session, async () => {
      const { progress, reroute } = session.state;
      const isObsolete =
        session.route !== route ||
        progress.status !== 'offRoute' ||
        progress.targetIndex !== targetIndex;
      if (isObsolete) return;
      if (plan) {
        await this.dependencies.recorder.replacePlan(plan);
        startPlan(session, plan);
      } else {
        session.state = {
          ...session.state,
          reroute: { ...reroute, failure: 'unavailable' },
        };
      }
    });
  }

  /**
   * Schedules the extrapolation timer. Android pauses timers in the background, where prompts rely
   * on a lead time that includes `fixIntervalS`.
   */
  private scheduleExtrapolation(session: Session, now: number): void {
    const { clock, lifecycle } = this.dependencies;
    const { motion } = session.state;
    const isNeeded =
      motion !== null &&
      motion.speedMps >= MIN_DRIVING_SPEED_MPS &&
      Math.abs(now - motion.fix.ts) < 1000 * MAX_TUNNEL_DURATION_S &&
      (session.route !== null || lifecycle.isForeground());
    this.cancelTimer?.();
    this.cancelTimer = isNeeded
      ? clock.startTimer(
          () => this.updateSession(session),
          EXTRAPOLATION_INTERVAL_MS,
        )
      : null;
  }

  private publishView(view: GuidanceView | null): void {
    this.view = view;
    this.views.publish(view);
  }
}
