import type { Drive } from './detection/drive';
import type { RecorderContext } from './readRecorderContext';

/**
 * A `startGps` rejection within `REJECTION_ALERT_INTERVAL_MS` of `gpsRejectedAt` is attributed to
 * the same drive.
 */
const REJECTION_ALERT_INTERVAL_MS = 30 * 60_000;

/** `RecorderAlert` is a message that is sent once, as a notification whose id is this value. */
export type RecorderAlert = 'permissionRevoked' | 'gpsRefused' | 'lowBattery';

/**
 * `RecordingNotice` is a message that the app displays until it is dismissed or its cause is
 * resolved.
 */
export type RecordingNotice = RecorderAlert | 'notificationsOff';

export interface NoticeState {
  notice: RecordingNotice | null;
  /** `needsBackground` is copied from the drive that caused the `permissionRevoked` notice. */
  needsBackground: boolean;
  /** `gpsRejectedAt` is the time at which `startGps` last rejected; 0 after a success. */
  gpsRejectedAt: number;
  hasAnnouncedLowBattery: boolean;
  hasOfferedNotifications: boolean;
}

export const NO_NOTICES: NoticeState = {
  notice: null,
  needsBackground: true,
  gpsRejectedAt: 0,
  hasAnnouncedLowBattery: false,
  hasOfferedNotifications: false,
};

/** `EventOutcome` holds the results of one event that determine notices and alerts. */
interface EventOutcome {
  context: RecorderContext;
  drive: Drive | null;
  /** `revokedDrive` is the drive that failed because its permission was revoked. */
  revokedDrive: Drive | undefined;
  gpsStart: 'succeeded' | 'rejected' | null;
  hasSavedTrip: boolean;
}

export interface NoticeUpdate {
  notices: NoticeState;
  alerts: RecorderAlert[];
  /** `resolvedAlerts` holds the alerts whose notifications no longer apply. */
  resolvedAlerts: RecorderAlert[];
}

export function updateNotices(
  previous: NoticeState,
  outcome: EventOutcome,
): NoticeUpdate {
  const { context, drive, gpsStart, revokedDrive } = outcome;
  const notices = { ...previous };
  const alerts: RecorderAlert[] = [];
  const resolvedAlerts = listResolvedAlerts(previous, outcome);
  const isResolved =
    resolvedAlerts.some((alert) => alert === previous.notice) ||
    (previous.notice === 'notificationsOff' &&
      context.notifications !== 'undetermined');
  if (isResolved) notices.notice = null;
  if (gpsStart === 'succeeded') notices.gpsRejectedAt = 0;
  if (context.isBatteryRecharged) notices.hasAnnouncedLowBattery = false;

  // `shouldOfferNotifications` requires `hasSavedTrip`, because no notification is sent before the
  // first trip.
  const shouldOfferNotifications =
    outcome.hasSavedTrip &&
    context.isDetectionOn &&
    context.notifications === 'undetermined' &&
    !previous.hasOfferedNotifications;
  if (shouldOfferNotifications && !notices.notice) {
    notices.notice = 'notificationsOff';
    notices.hasOfferedNotifications = true;
  }

  const isSaverForced =
    context.isBatteryLow &&
    drive?.phase === 'recording' &&
    drive.selectedMode !== 'saver';
  if (isSaverForced && !previous.hasAnnouncedLowBattery) {
    notices.hasAnnouncedLowBattery = true;
    if (context.notifications === 'granted') alerts.push('lowBattery');
    else notices.notice = 'lowBattery';
  }

  // In the foreground, `useStartDrive` reports a rejection in a dialog.
  if (gpsStart === 'rejected' && !context.isForeground) {
    notices.gpsRejectedAt = context.now;
    if (context.now - previous.gpsRejectedAt > REJECTION_ALERT_INTERVAL_MS) {
      notices.notice = 'gpsRefused';
      alerts.push('gpsRefused');
    }
  }

  if (revokedDrive) {
    notices.notice = 'permissionRevoked';
    notices.needsBackground = revokedDrive.needsBackground;
    alerts.push('permissionRevoked');
  }
  return { notices, alerts, resolvedAlerts };
}

function listResolvedAlerts(
  { notice, needsBackground, gpsRejectedAt }: NoticeState,
  { context, gpsStart }: EventOutcome,
): RecorderAlert[] {
  const alerts: RecorderAlert[] = [];
  const isAccessRestored = needsBackground
    ? context.canLocateInBackground
    : context.canLocate;
  if (notice === 'permissionRevoked' && isAccessRestored)
    alerts.push('permissionRevoked');
  if (
    gpsStart === 'succeeded' &&
    (notice === 'gpsRefused' || gpsRejectedAt > 0)
  )
    alerts.push('gpsRefused');
  return alerts;
}
