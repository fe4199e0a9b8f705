import { getDistanceM, type LatLon } from '@scoring';

import type { Clock, LifecycleService } from '@/platform/device';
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

export interface FakeLocationOptions {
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
  isStandbyRunning: boolean;
  bootedAt: number;
}

/** The fix interval on Android for a background app without a foreground service. */
const THROTTLED_INTERVAL_MS = 20 * 60_000;

/** A `LocationService` that enforces the permission checks and delivery rules of `system`. */
export class FakeLocation
  extends StoredValue<LocationState>
  implements LocationService
{
  /** While true, `startGps` rejects. */
  isGpsRefused = false;
  /** While true, every geofence reports an exit after its registration. */
  reportsExitAtRegistration = false;
  private listener: LocationListener | null = null;
  private lastDeliveredFix: LocationFix | null = null;
  private gpsStartedAt: number | null = null;
  private completedGpsMs = 0;

  constructor(private readonly options: FakeLocationOptions) {
    const { startPosition } = options;
    const now = options.clock.getTime();
    super(options.storage, 'fairmile.location', {
      position: {
        lat: startPosition.lat,
        lon: startPosition.lon,
        ts: now,
        accuracyM: 5,
        speedMps: 0,
        bearingDeg: null,
      },
      gps: null,
      geofence: null,
      isStandbyRunning: false,
      bootedAt: now,
    });
  }

  async getCurrentPosition(): Promise<LocationFix | null> {
    return this.canLocate() ? this.getValue().position : null;
  }

  setListener(listener: LocationListener | null): void {
    this.listener = listener;
  }

  async startGps(gps: GpsOptions): Promise<void> {
    const { permissions, system, clock } = this.options;
    if (this.isGpsRefused) throw new Error('Location updates are unavailable');
    permissions.assertGranted('foreground');
    if (gps.serviceNotification) this.assertServiceCanStart();
    else if (system === 'android') permissions.assertGranted('background');

    if (!this.getValue().gps) this.lastDeliveredFix = null;
    this.gpsStartedAt ??= clock.getTime();
    this.updateValue({ gps });
  }

  async stopGps(): Promise<void> {
    this.completedGpsMs = this.getGpsOnMs();
    this.gpsStartedAt = null;
    // The GPS and standby tasks share one Android foreground service.
    if (this.getValue().gps?.serviceNotification) await this.stopStandby();
    this.updateValue({ gps: null });
  }

  async startGeofence(center: LatLon, radiusM: number): Promise<void> {
    this.options.permissions.assertGranted('background');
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
    this.updateValue({ geofence: null });
  }

  async startStandby(): Promise<void> {
    if (this.options.system === 'ios') return;
    this.options.permissions.assertGranted('foreground');
    this.assertServiceCanStart();
    this.updateValue({ isStandbyRunning: true });
  }

  async stopStandby(): Promise<void> {
    this.updateValue({ isStandbyRunning: false });
  }

  async getUptimeMs(): Promise<number | null> {
    const { system, clock } = this.options;
    return system === 'ios' ? null : clock.getTime() - this.getValue().bootedAt;
  }

  /** Returns the cumulative duration of GPS subscriptions. */
  getGpsOnMs(): number {
    const now = this.options.clock.getTime();
    return this.completedGpsMs + now - (this.gpsStartedAt ?? now);
  }

  /** Simulates a reboot, which stops the foreground service and keeps the registered tasks. */
  rebootPhone(): void {
    this.updateValue({
      isStandbyRunning: false,
      bootedAt: this.options.clock.getTime(),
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
      fixes: [fix, ...simultaneousFixes],
    });
  }

  /** Delivers `event` regardless of the active subscriptions. */
  async deliverEvent(event: LocationEvent): Promise<void> {
    await this.listener?.(event);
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
    if (!isInside) await this.deliverEvent({ kind: 'geofenceExit' });
  }

  private isFixDue(fix: LocationFix): boolean {
    const { gps, isStandbyRunning } = this.getValue();
    const previous = this.lastDeliveredFix;
    if (!gps || !this.canLocate()) return false;
    if (!previous) return true;
    if (this.options.system === 'ios') {
      return getDistanceM(previous, fix) >= gps.distanceM;
    }
    const isThrottled =
      !this.options.lifecycle.isForeground() &&
      !isStandbyRunning &&
      !gps.serviceNotification;
    return (
      fix.ts - previous.ts >=
      (isThrottled ? THROTTLED_INTERVAL_MS : gps.intervalMs)
    );
  }

  private canLocate(): boolean {
    const status = this.options.permissions.getValue();
    return status.foreground === 'granted' && status.isLocationEnabled;
  }

  private assertServiceCanStart(): void {
    const { system, lifecycle } = this.options;
    if (system === 'android' && !lifecycle.isForeground()) {
      throw new Error(
        'A foreground service cannot be started in the background',
      );
    }
  }
}
