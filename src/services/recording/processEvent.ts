import type { LocationFix, LocationService } from '@/platform/recording';
import type { RecordedTrip } from '@/services/trips/Trip';

import { applyEvent } from './detection/applyEvent';
import type {
  DetectionContext,
  DetectionEvent,
  DetectionState,
  EndedDrive,
  Transition,
} from './detection/detectionState';
import { replayFixes, withProgress, type Drive } from './detection/drive';
import { buildRecordedTrip } from './detection/driveTrack';
import { updateSubscriptions } from './locationSubscriptions';
import {
  readDetectionContext,
  type ContextSources,
} from './readDetectionContext';
import type { RecorderRepository, RecorderState } from './RecorderRepository';

export interface EventDependencies extends ContextSources {
  location: LocationService;
  repository: RecorderRepository;
  trips: { saveRecordedTrip(trip: RecordedTrip): Promise<unknown> };
}

/** Something that the user must be told. */
export type RecorderAlert =
  'permissionRevoked' | 'gpsRefused' | 'lowBattery' | 'rebooted';

export interface EventResult {
  state: RecorderState;
  context: DetectionContext;
  savedTrips: RecordedTrip[];
  alerts: RecorderAlert[];
}

interface EventRequest {
  userId: string;
  event: DetectionEvent;
  /** Repeats the OS subscriptions even when they appear unchanged. */
  isForced: boolean;
}

/**
 * Loads the state, applies one event and stores the result. The process may die
 * between any two writes: fixes are logged first, and a trip is saved, by id,
 * before the state forgets its drive.
 */
export async function processEvent(
  dependencies: EventDependencies,
  { userId, event, isForced }: EventRequest,
): Promise<EventResult> {
  const { location, repository } = dependencies;
  const previous = await repository.loadState(userId);
  const context = await readDetectionContext(dependencies);
  const uptimeMs = await location.getUptimeMs();
  const hasRebooted = (uptimeMs ?? 0) < (previous.uptimeMs ?? 0);

  let transition = await applyAndLogEvent(
    repository,
    userId,
    previous.detection,
    event,
    context,
  );
  const isRevoked = transition.endedDrives.some(({ hasFailed }) => hasFailed);
  const { subscriptions, isRefused } = await updateSubscriptions(location, {
    detection: transition.state,
    context,
    current: {
      ...previous.subscriptions,
      ...(hasRebooted && { isStandbyOn: false }),
    },
    isForced,
  });
  if (transition.state.drive && !subscriptions.gpsMode) {
    transition = abandonDrive(transition, context);
  }

  const isSaverForced =
    context.isBatteryLow &&
    transition.state.drive?.phase === 'recording' &&
    transition.state.drive.selectedMode !== 'saver';
  const alertFlags: Record<RecorderAlert, boolean> = {
    permissionRevoked: isRevoked,
    gpsRefused: isRefused && previous.notice !== 'gpsRefused',
    lowBattery: isSaverForced && !previous.hasAnnouncedLowBattery,
    rebooted:
      hasRebooted &&
      previous.subscriptions.isStandbyOn &&
      !context.isForeground,
  };
  const hasGpsStarted =
    subscriptions.gpsMode !== null && previous.subscriptions.gpsMode === null;
  const state: RecorderState = {
    detection: transition.state,
    subscriptions,
    notice: getNotice(previous.notice, { isRevoked, isRefused, hasGpsStarted }),
    hasAnnouncedLowBattery:
      context.isBatteryLow &&
      (previous.hasAnnouncedLowBattery || isSaverForced),
    uptimeMs,
  };

  const savedTrips = await saveTrips(
    dependencies,
    userId,
    transition.endedDrives,
  );
  await repository.saveState(userId, state);
  if (hasDriveClosed(previous.detection, transition)) {
    await repository.clearDrive(
      userId,
      state.detection.drive?.afterTs ?? Number.MAX_SAFE_INTEGER,
    );
  }
  const alerts = (Object.keys(alertFlags) as RecorderAlert[]).filter(
    (alert) => alertFlags[alert],
  );
  return { state, context, savedTrips, alerts };
}

export function listDriveFixes(
  repository: RecorderRepository,
  userId: string,
  drive: Drive,
): Promise<LocationFix[]> {
  return repository.listFixes(
    userId,
    drive.afterTs,
    drive.progress.lastFix?.ts ?? drive.afterTs,
  );
}

async function applyAndLogEvent(
  repository: RecorderRepository,
  userId: string,
  state: DetectionState,
  event: DetectionEvent,
  context: DetectionContext,
): Promise<Transition> {
  if (event.kind !== 'fixes' || event.fixes.length === 0)
    return applyEvent(state, event, context);

  const { drive } = state;
  if (!drive) {
    const transition = applyEvent(state, event, context);
    const hasOpenedDrive =
      transition.state.drive !== null || transition.endedDrives.length > 0;
    if (hasOpenedDrive) await repository.appendFixes(userId, event.fixes);
    return transition;
  }

  await repository.appendFixes(userId, event.fixes);
  const isInOrder = event.fixes[0].ts > (drive.progress.lastFix?.ts ?? 0);
  if (isInOrder) return applyEvent(state, event, context);

  const { progress } = replayFixes(
    drive,
    await listDriveFixes(repository, userId, drive),
  );
  return applyEvent(
    { ...state, drive: withProgress(drive, progress) },
    event,
    context,
  );
}

function abandonDrive(
  transition: Transition,
  context: DetectionContext,
): Transition {
  const { state, endedDrives } = applyEvent(
    transition.state,
    { kind: 'gpsRefused' },
    context,
  );
  return { state, endedDrives: [...transition.endedDrives, ...endedDrives] };
}

function hasDriveClosed(
  previous: DetectionState,
  { state, endedDrives }: Transition,
): boolean {
  return (
    endedDrives.length > 0 ||
    (previous.drive !== null && previous.drive.id !== state.drive?.id)
  );
}

function getNotice(
  notice: RecorderState['notice'],
  {
    isRevoked,
    isRefused,
    hasGpsStarted,
  }: Record<'isRevoked' | 'isRefused' | 'hasGpsStarted', boolean>,
): RecorderState['notice'] {
  if (isRevoked) return 'permissionRevoked';
  if (isRefused) return 'gpsRefused';
  return notice === 'gpsRefused' && hasGpsStarted ? null : notice;
}

async function saveTrips(
  { repository, trips }: EventDependencies,
  userId: string,
  endedDrives: EndedDrive[],
): Promise<RecordedTrip[]> {
  const savedTrips: RecordedTrip[] = [];
  for (const ended of endedDrives) {
    const trip = buildRecordedTrip(
      ended,
      await listDriveFixes(repository, userId, ended.drive),
    );
    if (!trip) continue;
    await trips.saveRecordedTrip(trip);
    savedTrips.push(trip);
  }
  return savedTrips;
}
