import type { DetectionContext } from './detection/detectionState';
import type { Drive } from './detection/drive';

/** A message that stays in the app until the user dismisses it. */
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

/** What one event did. */
interface EventFacts {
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
  facts: EventFacts,
): { notices: NoticeState; alerts: RecorderAlert[] } {
  const { context, drive } = facts;
  const isSaverForced =
    context.isBatteryLow &&
    drive?.phase === 'recording' &&
    drive.selectedMode !== 'saver';
  const alerts: RecorderAlert[] = [];
  if (facts.isRevoked) alerts.push('permissionRevoked');
  if (facts.isRefused && previous.notice !== 'gpsRefused')
    alerts.push('gpsRefused');
  if (isSaverForced && !previous.hasAnnouncedLowBattery)
    alerts.push('lowBattery');
  if (facts.hasLostStandby) alerts.push('standbyLost');

  const notice = selectNotice(previous, facts);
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
  facts: EventFacts,
): RecordingNotice | null {
  if (facts.isRevoked) return 'permissionRevoked';
  if (facts.isRefused) return 'gpsRefused';

  const { canAskToNotify, isDetectionOn } = facts.context;
  if (notice === 'gpsRefused' && facts.hasGpsStarted) return null;
  if (notice === 'notificationsOff' && !canAskToNotify) return null;
  // Notifications first matter once drives end by themselves and there is a score to announce.
  const shouldOffer =
    facts.hasSavedTrip &&
    isDetectionOn &&
    canAskToNotify &&
    !hasOfferedNotifications;
  return notice ?? (shouldOffer ? 'notificationsOff' : null);
}
