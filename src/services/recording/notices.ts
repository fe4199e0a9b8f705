import type { DetectionContext } from './detection/detectionState';
import type { Drive } from './detection/drive';

/** A message that the app displays until it is dismissed. */
export type RecordingNotice =
  'permissionRevoked' | 'gpsRefused' | 'notificationsOff';

/** A message that is sent once, as a notification. */
export type RecorderAlert =
  'permissionRevoked' | 'gpsRefused' | 'lowBattery' | 'standbyLost';

export interface NoticeState {
  notice: RecordingNotice | null;
  hasAnnouncedLowBattery: boolean;
  hasOfferedNotifications: boolean;
}

export const NO_NOTICES: NoticeState = {
  notice: null,
  hasAnnouncedLowBattery: false,
  hasOfferedNotifications: false,
};

/** The results of one event that determine notices and alerts. */
interface EventOutcome {
  context: DetectionContext;
  drive: Drive | null;
  isRevoked: boolean;
  isRefused: boolean;
  hasGpsStarted: boolean;
  hasLostStandby: boolean;
  hasSavedTrip: boolean;
}

export function updateNotices(
  previous: NoticeState,
  outcome: EventOutcome,
): { notices: NoticeState; alerts: RecorderAlert[] } {
  const { context, drive } = outcome;
  const isSaverForced =
    context.isBatteryLow &&
    drive?.phase === 'recording' &&
    drive.selectedMode !== 'saver';
  const alerts: RecorderAlert[] = [];
  if (outcome.isRevoked) alerts.push('permissionRevoked');
  if (outcome.isRefused && previous.notice !== 'gpsRefused')
    alerts.push('gpsRefused');
  if (isSaverForced && !previous.hasAnnouncedLowBattery)
    alerts.push('lowBattery');
  if (outcome.hasLostStandby) alerts.push('standbyLost');

  const notice = selectNotice(previous, outcome);
  const notices = {
    notice,
    hasAnnouncedLowBattery:
      context.isBatteryLow &&
      (previous.hasAnnouncedLowBattery || isSaverForced),
    hasOfferedNotifications:
      previous.hasOfferedNotifications || notice === 'notificationsOff',
  };
  return { notices, alerts };
}

function selectNotice(
  { notice, hasOfferedNotifications }: NoticeState,
  outcome: EventOutcome,
): RecordingNotice | null {
  if (outcome.isRevoked) return 'permissionRevoked';
  if (outcome.isRefused) return 'gpsRefused';

  const { canRequestNotifications, isDetectionOn } = outcome.context;
  if (notice === 'gpsRefused' && outcome.hasGpsStarted) return null;
  if (notice === 'notificationsOff' && !canRequestNotifications) return null;
  // The notification permission is requested after the first saved trip, when it first has a use.
  const shouldOffer =
    outcome.hasSavedTrip &&
    isDetectionOn &&
    canRequestNotifications &&
    !hasOfferedNotifications;
  return notice ?? (shouldOffer ? 'notificationsOff' : null);
}
