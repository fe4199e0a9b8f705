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
import type { RecorderContext } from './readRecorderContext';

/**
 * Registration can trigger a false exit, so a geofence within `GEOFENCE_TOLERANCE_M` of `parkedFix`
 * is not replaced.
 */
const GEOFENCE_TOLERANCE_M = 50;

export interface Subscriptions {
  gpsMode: TrackingMode | null;
  /** `gpsPhase` selects the text of the Android service notification. */
  gpsPhase: Drive['phase'] | null;
  geofenceCenter: LatLon | null;
}

export const NO_SUBSCRIPTIONS: Subscriptions = {
  gpsMode: null,
  gpsPhase: null,
  geofenceCenter: null,
};

interface SubscriptionRequest {
  detection: DetectionState;
  context: RecorderContext;
  current: Subscriptions;
  /**
   * When `isForced` is true, every subscription call is repeated, because the OS may have dropped a
   * subscription.
   */
  isForced: boolean;
}

interface SubscriptionResult {
  subscriptions: Subscriptions;
  /**
   * `gpsStart` is null when `startGps` was not called, or when only a change of options was
   * rejected.
   */
  gpsStart: 'succeeded' | 'rejected' | null;
}

/**
 * Starts the OS subscriptions that `request.detection` requires; a rejected call is retried at the
 * next event. It never calls `stopGps`, which `Recorder` defers until the side effects have finished.
 */
export async function updateSubscriptions(
  location: LocationService,
  request: SubscriptionRequest,
): Promise<SubscriptionResult> {
  // `updateGps` runs first: Android permits a foreground service start only briefly after a geofence event.
  const gps = await updateGps(location, request);
  const geofenceCenter = await updateGeofence(location, request).catch(
    () => request.current.geofenceCenter,
  );
  return { ...gps, subscriptions: { ...gps.subscriptions, geofenceCenter } };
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
): Promise<SubscriptionResult> {
  if (!drive) return { subscriptions: NO_SUBSCRIPTIONS, gpsStart: null };
  const gpsMode = getGpsMode(drive, context);
  if (
    gpsMode === current.gpsMode &&
    drive.phase === current.gpsPhase &&
    !isForced
  )
    return { subscriptions: current, gpsStart: null };

  try {
    await location.startGps({
      ...SAMPLING_BY_MODE[gpsMode],
      serviceNotification: i18n.t(
        `recording.notifications.service.${drive.phase}`,
        { returnObjects: true },
      ),
    });
  } catch {
    // When `canLocateInBackground` is false, Android rejects new GPS options but keeps the service
    // running.
    const isStillRunning =
      current.gpsMode !== null && !context.canLocateInBackground;
    return {
      subscriptions: current,
      gpsStart: isStillRunning ? null : 'rejected',
    };
  }
  return {
    subscriptions: { ...current, gpsMode, gpsPhase: drive.phase },
    gpsStart: 'succeeded',
  };
}

async function updateGeofence(
  location: LocationService,
  {
    detection: { drive, parkedFix },
    context,
    current,
    isForced,
  }: SubscriptionRequest,
): Promise<LatLon | null> {
  // While `isDetectionPaused` is true, iOS retains the geofence and Android drops it; null causes a
  // new registration.
  if (context.isDetectionPaused) return null;

  const currentCenter = current.geofenceCenter;
  if (!context.isDetectionOn || drive?.phase === 'recording') {
    if (currentCenter || isForced) await location.stopGeofence();
    return null;
  }
  if (drive || !parkedFix) return currentCenter;
  if (
    !isForced &&
    currentCenter &&
    getDistanceM(currentCenter, parkedFix) < GEOFENCE_TOLERANCE_M
  )
    return currentCenter;

  const center = { lat: parkedFix.lat, lon: parkedFix.lon };
  await location.startGeofence(center, GEOFENCE_RADIUS_M);
  return center;
}
