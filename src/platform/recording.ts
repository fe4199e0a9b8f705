import type { LatLon } from '@scoring';

import type { Unsubscribe } from './device';

export interface LocationFix extends LatLon {
  /** Unix time in whole milliseconds. */
  ts: number;
  accuracyM: number;
  /** Null when unknown. Android reports an unknown speed as 0 instead. */
  speedMps: number | null;
  bearingDeg: number | null;
}

export type LocationEvent =
  | { kind: 'fixes'; fixes: LocationFix[] }
  | { kind: 'geofenceExit' }
  /** The OS ran a task without a result, as it does to report an error. */
  | { kind: 'wakeUp' };

export type LocationListener = (event: LocationEvent) => Promise<void>;

export interface NotificationText {
  title: string;
  body: string;
}

export interface GpsOptions {
  /** Applied by Android only. */
  intervalMs: number;
  /** Applied by iOS only. */
  distanceM: number;
  /**
   * Runs the updates in an Android foreground service with this notification.
   * That needs no background permission, but is refused in the background.
   */
  serviceNotification: NotificationText | null;
}

/** Subscriptions outlive the process. Starting one replaces it; stopping is idempotent. */
export interface LocationService {
  /** Null without permission or signal. */
  getCurrentPosition(): Promise<LocationFix | null>;
  /** The OS keeps the process awake until the listener's promise settles. */
  setListener(listener: LocationListener): void;
  startGps(options: GpsOptions): Promise<void>;
  stopGps(): Promise<void>;
  startGeofence(center: LatLon, radiusM: number): Promise<void>;
  stopGeofence(): Promise<void>;
  /**
   * Starts the low-power Android foreground service without which background
   * GPS gives a few fixes an hour. Refused in the background; a no-op on iOS.
   */
  startStandby(notification: NotificationText): Promise<void>;
  stopStandby(): Promise<void>;
  /** Time since boot, since a reboot ends standby. Null on iOS, which has no standby. */
  getUptimeMs(): Promise<number | null>;
}

export type PermissionKind =
  'foreground' | 'background' | 'motion' | 'notifications';

/** `undetermined` means that the system will still show its prompt. */
export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface PermissionStatus extends Record<
  PermissionKind,
  PermissionState
> {
  /** False when the user shares only an approximate location. */
  isPrecise: boolean;
  /** The phone's own location switch. */
  isLocationEnabled: boolean;
}

export interface SystemPermissions {
  getStatus(): Promise<PermissionStatus>;
  /** Shows the system's prompt, if the system still allows one. */
  requestPermission(kind: PermissionKind): Promise<void>;
}

export type MotionActivity = 'automotive' | 'other' | 'unknown';

export interface MotionService {
  /** Reports in the foreground only. Rejects without the permission or the sensor. */
  watchActivity(
    listener: (activity: MotionActivity) => Promise<void>,
  ): Promise<Unsubscribe>;
}

export interface BatteryState {
  /** 0 to 1; null when unknown. */
  level: number | null;
  isCharging: boolean;
}

export interface BatteryService {
  getState(): Promise<BatteryState>;
}

export interface LocalNotification extends NotificationText {
  /** The trip that a tap opens. */
  tripId: string | null;
}

export interface NotificationService {
  /** Shows nothing without the permission. */
  showNotification(notification: LocalNotification): Promise<void>;
  /** Also reports the tap that launched the app. */
  subscribeToTripTaps(listener: (tripId: string) => void): Unsubscribe;
}

export interface KeepAwakeService {
  /** Keeps the screen on until the returned function is called. */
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
