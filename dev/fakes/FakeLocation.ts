import { getDistanceM, type LatLon } from '@scoring';

import type { Clock, LifecycleService, Unsubscribe } from '@/platform/device';
import type {
  GpsOptions,
  LocationEvent,
  LocationFix,
  LocationListener,
  LocationService,
} from '@/platform/recording';

import type { FakePermissions } from './FakePermissions';
import type { TextStorage } from './FakeTokenStorage';
import { StoredValue } from './StoredValue';

export type PhoneSystem = 'android' | 'ios';

interface FakeLocationOptions {
  clock: Clock;
  lifecycle: LifecycleService;
  permissions: FakePermissions;
  storage: TextStorage;
  system: PhoneSystem;
  startPosition: LatLon;
}

interface LocationState {
  position: LocationFix;
  gps: GpsOptions | null;
  geofence: { center: LatLon; radiusM: number; isInside: boolean } | null;
  /** `isServiceRunning` is true while the Android foreground service of the `gps` subscription runs. */
  isServiceRunning: boolean;
  bootedAt: number;
}

/** `ProcessHooks` exposes the events at which the OS starts or suspends the app's process. */
interface ProcessHooks {
  runTask(task: () => Promise<void>): Promise<void>;
  onGpsStopped(): void;
}

/**
 * `THROTTLED_INTERVAL_MS` is the fix interval on Android for a background app without a foreground
 * service.
 */
const THROTTLED_INTERVAL_MS = 20 * 60_000;
/**
 * After a location event, Android allows a background app to start a foreground service for
 * `START_EXEMPTION_MS`.
 */
const START_EXEMPTION_MS = 10_000;
/**
 * `DEFAULT_INTERVAL_MS` is expo-location's interval for `Accuracy.High` when `timeInterval` is
 * missing.
 */
const DEFAULT_INTERVAL_MS = 2_000;

/**
 * `FakeLocation` is a `LocationService` that enforces the permission checks and delivery rules of
 * `system`.
 */
export class FakeLocation
  extends StoredValue<LocationState>
  implements LocationService
{
  /** While `isGpsRefused` is true, `startGps` rejects. */
  isGpsRefused = false;
  /**
   * While `isBackgroundStartRefused` is true, Android rejects the start of the foreground service
   * in the background.
   */
  isBackgroundStartRefused = false;
  /**
   * While `losesTaskOptions` is true, `restoreTasks` resets the interval, as expo-location does
   * without its patch.
   */
  losesTaskOptions = false;
  /**
   * While `reportsExitAtRegistration` is true, every geofence reports an exit after its
   * registration.
   */
  reportsExitAtRegistration = false;
  /** `geofenceLatencyMs` is the delay between leaving the geofence and the delivery of the exit. */
  geofenceLatencyMs = 0;
  /** `fixTimeOffsetMs` is added to the `ts` of each fix that the app receives. */
  fixTimeOffsetMs = 0;
  hooks: ProcessHooks = {
    runTask: (task) => task(),
    onGpsStopped: () => undefined,
  };
  private listener: LocationListener | null = null;
  private lastDeliveredFix: LocationFix | null = null;
  private cancelExitDelivery: Unsubscribe | null = null;
  private startExemptUntil = 0;
  private gpsStartedAt: number | null = null;
  private completedGpsMs = 0;

  constructor(private readonly options: FakeLocationOptions) {
    const { lat, lon } = options.startPosition;
    const now = options.clock.getTime();
    super(options.storage, 'fairmile.location', {
      position: {
        lat,
        lon,
        ts: now,
        accuracyM: 5,
        speedMps: 0,
        bearingDeg: null,
      },
      gps: null,
      geofence: null,
      isServiceRunning: false,
      bootedAt: now,
    });
  }

  async getCurrentPosition(): Promise<LocationFix | null> {
    const { position } = this.getValue();
    return this.canLocate() ? this.applyTimeOffset(position) : null;
  }

  setListener(listener: LocationListener | null): void {
    this.listener = listener;
  }

  async startGps(gps: GpsOptions): Promise<void> {
    const { clock, lifecycle, permissions, system } = this.options;
    if (this.isGpsRefused) throw new Error('Location updates are unavailable');
    permissions.assertGranted('foreground');
    const isRestricted = system === 'android' && !lifecycle.isForeground();
    if (isRestricted) permissions.assertGranted('background');

    const previous = this.getValue();
    const isServiceRunning =
      !isRestricted ||
      previous.isServiceRunning ||
      (!this.isBackgroundStartRefused &&
        clock.getTime() < this.startExemptUntil);
    if (!previous.gps) this.lastDeliveredFix = null;
    this.gpsStartedAt ??= clock.getTime();
    // As in expo-location, `gps` stays set when the foreground service fails to start.
    this.updateValue({ gps, isServiceRunning });
    if (!isServiceRunning)
      throw new Error('The foreground service cannot start in the background');
  }

  async stopGps(): Promise<void> {
    if (!this.getValue().gps) return;
    this.completedGpsMs = this.getGpsOnMs();
    this.gpsStartedAt = null;
    this.updateValue({ gps: null, isServiceRunning: false });
    this.hooks.onGpsStopped();
  }

  async startGeofence(center: LatLon, radiusM: number): Promise<void> {
    this.options.permissions.assertGranted('background');
    this.cancelExitDelivery?.();
    this.updateValue({ geofence: { center, radiusM, isInside: true } });
    this.options.clock.startTimer(
      () =>
        this.reportsExitAtRegistration
          ? this.deliverEvent({ kind: 'geofenceExit' })
          : this.checkGeofence(),
      0,
    );
  }

  async stopGeofence(): Promise<void> {
    this.cancelExitDelivery?.();
    this.updateValue({ geofence: null });
  }

  async getUptimeMs(): Promise<number> {
    return this.options.clock.getTime() - this.getValue().bootedAt;
  }

  /** Returns the cumulative duration of the `gps` subscriptions. */
  getGpsOnMs(): number {
    const now = this.options.clock.getTime();
    return this.completedGpsMs + now - (this.gpsStartedAt ?? now);
  }

  /** Simulates the registration of the persisted `gps` task in a new Android process. */
  restoreTasks(): void {
    const { gps } = this.getValue();
    if (!gps || this.options.system === 'ios') return;
    const { background } = this.options.permissions.getValue();
    this.updateValue({
      gps: this.losesTaskOptions
        ? { ...gps, intervalMs: DEFAULT_INTERVAL_MS }
        : gps,
      isServiceRunning:
        background === 'granted' && !this.isBackgroundStartRefused,
    });
  }

  /**
   * Sets the position to `fix` and delivers the events of the active subscriptions.
   * `simultaneousFixes` come from other providers and have the same `ts`.
   */
  async movePhone(
    fix: LocationFix,
    ...simultaneousFixes: LocationFix[]
  ): Promise<void> {
    this.updateValue({ position: fix });
    await this.checkGeofence();
    if (!this.isFixDue(fix)) return;
    this.lastDeliveredFix = fix;
    await this.deliverEvent({
      kind: 'fixes',
      fixes: [fix, ...simultaneousFixes].map((each) =>
        this.applyTimeOffset(each),
      ),
    });
  }

  /** Delivers `event` regardless of the active subscriptions. */
  async deliverEvent(event: LocationEvent): Promise<void> {
    if (event.kind !== 'wakeUp')
      this.startExemptUntil = this.options.clock.getTime() + START_EXEMPTION_MS;
    await this.hooks.runTask(async () => this.listener?.(event));
  }

  private applyTimeOffset(fix: LocationFix): LocationFix {
    return { ...fix, ts: fix.ts + this.fixTimeOffsetMs };
  }

  private async checkGeofence(): Promise<void> {
    const { geofence, position } = this.getValue();
    const { background } = this.options.permissions.getValue();
    if (!geofence || background !== 'granted' || !this.canLocate()) return;

    const distanceM = getDistanceM(geofence.center, position);
    const isInside =
      distanceM < Math.max(geofence.radiusM, 2 * position.accuracyM);
    if (isInside === geofence.isInside) return;
    this.updateValue({ geofence: { ...geofence, isInside } });
    if (isInside) return;

    const deliverExit = (): Promise<void> =>
      this.deliverEvent({ kind: 'geofenceExit' });
    if (this.geofenceLatencyMs === 0) return deliverExit();
    this.cancelExitDelivery?.();
    this.cancelExitDelivery = this.options.clock.startTimer(
      deliverExit,
      this.geofenceLatencyMs,
    );
  }

  private isFixDue(fix: LocationFix): boolean {
    const { gps, isServiceRunning } = this.getValue();
    const previous = this.lastDeliveredFix;
    if (!gps || !this.canLocate()) return false;
    if (!previous) return true;
    if (this.options.system === 'ios') {
      return getDistanceM(previous, fix) >= gps.distanceM;
    }
    const isThrottled =
      !this.options.lifecycle.isForeground() && !isServiceRunning;
    return (
      fix.ts - previous.ts >=
      (isThrottled ? THROTTLED_INTERVAL_MS : gps.intervalMs)
    );
  }

  private canLocate(): boolean {
    const status = this.options.permissions.getValue();
    return status.foreground === 'granted' && status.isLocationEnabled;
  }
}
