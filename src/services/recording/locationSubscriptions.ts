import type { TrackingMode } from '@rules/account';
import { getDistanceM, type LatLon } from '@scoring';

import { i18n } from '@/i18n';
import type { LocationService } from '@/platform/recording';

import type {
  DetectionContext,
  DetectionState,
} from './detection/detectionState';
import { getDriveMode, type Drive } from './detection/drive';
import { GEOFENCE_RADIUS_M, SAMPLING_BY_MODE } from './detection/thresholds';

/**
 * Registration can trigger a false exit, so a geofence within this distance of `parkedFix` is
 * not replaced.
 */
const GEOFENCE_TOLERANCE_M = 50;

export interface Subscriptions {
  gpsMode: TrackingMode | null;
  geofenceCenter: LatLon | null;
  isStandbyOn: boolean;
}

export const NO_SUBSCRIPTIONS: Subscriptions = {
  gpsMode: null,
  geofenceCenter: null,
  isStandbyOn: false,
};

export interface SubscriptionRequest {
  detection: DetectionState;
  context: DetectionContext;
  current: Subscriptions;
  /** Repeats every subscription call, since the OS may have dropped a subscription. */
  isForced: boolean;
}

export interface SubscriptionResult {
  subscriptions: Subscriptions;
  /** True when the OS rejected a subscription that was not already active. */
  isRefused: boolean;
}

/**
 * Reconciles the OS subscriptions with `request.detection`. A rejected start is retried at the
 * next event.
 */
export async function updateSubscriptions(
  location: LocationService,
  request: SubscriptionRequest,
): Promise<SubscriptionResult> {
  const { current } = request;
  let isRefused = false;
  async function keepIfRefused<Value>(
    update: Promise<Value>,
    currentValue: Value,
  ): Promise<Value> {
    try {
      return await update;
    } catch {
      isRefused ||= !currentValue;
      return currentValue;
    }
  }

  // The geofence is registered first: iOS can suspend the process as soon as GPS stops.
  const geofenceCenter = await keepIfRefused(
    updateGeofence(location, request),
    current.geofenceCenter,
  );
  const gpsMode = await keepIfRefused(
    updateGps(location, request),
    current.gpsMode,
  );
  // Standby is updated last, because `stopGps` also stops the shared foreground service.
  const isStandbyOn = await keepIfRefused(
    updateStandby(location, request),
    current.isStandbyOn,
  );
  return { subscriptions: { geofenceCenter, gpsMode, isStandbyOn }, isRefused };
}

export async function stopSubscriptions(
  location: LocationService,
): Promise<void> {
  await location.stopGps();
  await location.stopGeofence();
  await location.stopStandby();
}

/** Returns the mode of the GPS subscription. `getDriveMode` determines the spacing of stored points. */
export function getGpsMode(
  drive: Drive,
  context: DetectionContext,
): TrackingMode {
  if (drive.isSuppressed) return 'saver';
  if (drive.isGuided && !context.isBatteryLow) return 'high';
  const mode = getDriveMode(drive);
  // `meetsStartRule` requires a higher fix rate than saver mode provides.
  return drive.phase === 'confirming' && mode === 'saver' ? 'balanced' : mode;
}

async function updateGps(
  location: LocationService,
  { detection: { drive }, context, current, isForced }: SubscriptionRequest,
): Promise<TrackingMode | null> {
  if (!drive) {
    if (current.gpsMode || isForced) await location.stopGps();
    return null;
  }
  const mode = getGpsMode(drive, context);
  if (mode !== current.gpsMode || isForced) {
    const serviceNotification = drive.needsOwnService
      ? i18n.t('recording.notifications.manualService', { returnObjects: true })
      : null;
    await location.startGps({ ...SAMPLING_BY_MODE[mode], serviceNotification });
  }
  return mode;
}

async function updateGeofence(
  location: LocationService,
  { detection, context, current, isForced }: SubscriptionRequest,
): Promise<LatLon | null> {
  // With location services off, iOS retains the geofence and Android drops it; null causes a new
  // registration.
  if (context.isDetectionPaused) return null;

  const currentCenter = current.geofenceCenter;
  if (!context.isDetectionOn || detection.drive?.phase === 'recording') {
    if (currentCenter || isForced) await location.stopGeofence();
    return null;
  }
  const { drive, parkedFix } = detection;
  if (drive || !parkedFix) return currentCenter;
  if (
    !isForced &&
    currentCenter &&
    getDistanceM(currentCenter, parkedFix) < GEOFENCE_TOLERANCE_M
  ) {
    return currentCenter;
  }
  const center = { lat: parkedFix.lat, lon: parkedFix.lon };
  await location.startGeofence(center, GEOFENCE_RADIUS_M);
  return center;
}

async function updateStandby(
  location: LocationService,
  { detection: { drive }, context, current, isForced }: SubscriptionRequest,
): Promise<boolean> {
  // The GPS and standby tasks share one Android foreground service, which stopping either task
  // ends.
  if (context.isDetectionPaused || drive?.needsOwnService)
    return current.isStandbyOn;

  if (!context.isDetectionOn && !drive) {
    if (current.isStandbyOn || isForced) await location.stopStandby();
    return false;
  }
  if (!context.isForeground || (current.isStandbyOn && !isForced))
    return current.isStandbyOn;
  await location.startStandby(
    i18n.t('recording.notifications.standbyService', { returnObjects: true }),
  );
  return true;
}
