import type { LatLon } from '@scoring';

import type { Unsubscribe } from './device';

export interface LocationFix extends LatLon {
  /** `ts` is Unix time in whole milliseconds. */
  ts: number;
  accuracyM: number;
  /** `speedMps` is null when unknown. Android reports an unknown speed as 0 instead. */
  speedMps: number | null;
  bearingDeg: number | null;
}

export type LocationEvent =
  | { kind: 'fixes'; fixes: LocationFix[] }
  | { kind: 'geofenceExit' }
  /** A `wakeUp` event means that the OS ran a task without data, for example to report an error. */
  | { kind: 'wakeUp' };

export type LocationListener = (event: LocationEvent) => Promise<void>;

export interface NotificationText {
  title: string;
  body: string;
}

export interface GpsOptions {
  /** Only Android applies `intervalMs`. */
  intervalMs: number;
  /** Only iOS applies `distanceM`. */
  distanceM: number;
  /**
   * `serviceNotification` is the notification of the Android foreground service in which the
   * updates run.
   */
  serviceNotification: NotificationText;
}

/**
 * `LocationService` subscriptions persist across process termination. Each start method replaces
 * the previous subscription, and each stop method is idempotent.
 */
export interface LocationService {
  /** Resolves to null when the location permission is missing or no fix is available. */
  getCurrentPosition(): Promise<LocationFix | null>;
  /** The OS task stays active until the promise of `listener` settles. */
  setListener(listener: LocationListener): void;
  /**
   * In the background, Android rejects `startGps` when the `background` permission is missing or
   * the system refuses to start the foreground service.
   */
  startGps(options: GpsOptions): Promise<void>;
  stopGps(): Promise<void>;
  startGeofence(center: LatLon, radiusM: number): Promise<void>;
  stopGeofence(): Promise<void>;
  /** Resolves to the monotonic time since boot, excluding deep sleep. */
  getUptimeMs(): Promise<number>;
}

export type PermissionKind =
  'foreground' | 'background' | 'motion' | 'notifications';

/** `undetermined` means that the system will still show its prompt. */
export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface PermissionStatus extends Record<
  PermissionKind,
  PermissionState
> {
  /** `isPrecise` is false when only approximate location is granted. */
  isPrecise: boolean;
  /** `isLocationEnabled` is the device-wide location services setting. */
  isLocationEnabled: boolean;
}

export interface SystemPermissions {
  /**
   * `canDeclineBeforePrompt` differs by platform: Google Play requires a decline option before the
   * system prompt, and App Review forbids that option.
   */
  canDeclineBeforePrompt: boolean;
  getStatus(): Promise<PermissionStatus>;
  /**
   * Shows the system prompt for `kind` when its state is `undetermined`, and does nothing
   * otherwise.
   */
  requestPermission(kind: PermissionKind): Promise<void>;
}

export type MotionActivity = 'automotive' | 'other' | 'unknown';

export interface MotionService {
  /**
   * Reports the motion activity in the foreground only. Rejects when the `motion` permission or the
   * sensor is missing.
   */
  watchActivity(
    listener: (activity: MotionActivity) => Promise<void>,
  ): Promise<Unsubscribe>;
}

export interface BatteryState {
  /** `level` is a fraction from 0 to 1; null when unknown. */
  level: number | null;
  isCharging: boolean;
}

export interface BatteryService {
  getState(): Promise<BatteryState>;
}

export interface NotificationTarget {
  /** A notification replaces an earlier one with the same `id`. */
  id: string;
  /** `tripId` is the id of the trip that opens when the notification is tapped. */
  tripId: string | null;
}

export type LocalNotification = NotificationText & NotificationTarget;

export interface NotificationService {
  /** Does nothing without the `notifications` permission. */
  showNotification(notification: LocalNotification): Promise<void>;
  /** `listener` also receives the tap that launched the app. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): Unsubscribe;
  dismissNotification(id: string): Promise<void>;
}

export interface KeepAwakeService {
  /** Keeps the screen on until the returned `Unsubscribe` is called. */
  keepScreenOn(): Unsubscribe;
}

export interface RecordingPlatform {
  battery: BatteryService;
  keepAwake: KeepAwakeService;
  location: LocationService;
  motion: MotionService;
  notifications: NotificationService;
  systemPermissions: SystemPermissions;
}
