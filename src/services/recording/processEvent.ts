import type { DeviceInfo } from '@/platform/device';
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
import { replayFixes, applyProgress, type Drive } from './detection/drive';
import { buildRecordedTrip } from './detection/driveTrack';
import { updateSubscriptions } from './locationSubscriptions';
import { updateNotices, type RecorderAlert } from './notices';
import {
  readDetectionContext,
  type ContextSources,
} from './readDetectionContext';
import type { RecorderRepository, RecorderState } from './RecorderRepository';

export interface EventDependencies extends ContextSources {
  deviceInfo: DeviceInfo;
  location: LocationService;
  repository: RecorderRepository;
  trips: { saveRecordedTrip(trip: RecordedTrip): Promise<unknown> };
}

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
 * Loads the state, applies `event` and stores the result. The process can terminate between
 * any two writes, so fixes are stored first, and each trip is saved idempotently before its
 * drive is removed from the state.
 */
export async function processEvent(
  dependencies: EventDependencies,
  { userId, event, isForced }: EventRequest,
): Promise<EventResult> {
  const { location, repository } = dependencies;
  const previous = await repository.loadState(userId);
  const context = await readDetectionContext(dependencies);
  const uptimeMs = await location.getUptimeMs();
  const { appVersion } = dependencies.deviceInfo;
  const isServiceLost = hasLostService(previous, uptimeMs, appVersion);

  const transition = await applyAndLogEvent(
    repository,
    userId,
    previous.detection,
    event,
    context,
  );
  // `saveTrips` precedes `stopGps`, after which iOS can suspend the process.
  const savedTrips = await saveTrips(
    dependencies,
    userId,
    transition.endedDrives,
  );
  const { subscriptions, isRefused } = await updateSubscriptions(location, {
    detection: transition.state,
    context,
    current: {
      ...previous.subscriptions,
      ...(isServiceLost && { isStandbyOn: false }),
    },
    isForced,
  });
  const hasNoGps =
    transition.state.drive !== null && subscriptions.gpsMode === null;
  const refusal = hasNoGps
    ? applyEvent(transition.state, { kind: 'gpsRefused' }, context)
    : null;
  savedTrips.push(
    ...(await saveTrips(dependencies, userId, refusal?.endedDrives ?? [])),
  );
  const detection = refusal?.state ?? transition.state;

  const { notices, alerts } = updateNotices(previous.notices, {
    context,
    drive: detection.drive,
    isRevoked: transition.endedDrives.some(({ hasFailed }) => hasFailed),
    isRefused,
    hasGpsStarted:
      subscriptions.gpsMode !== null && previous.subscriptions.gpsMode === null,
    hasLostStandby:
      isServiceLost &&
      previous.subscriptions.isStandbyOn &&
      !context.isForeground,
    hasSavedTrip: savedTrips.length > 0,
  });
  const state = { detection, subscriptions, notices, uptimeMs, appVersion };
  await repository.saveState(userId, state);

  const openDrive =
    previous.detection.drive ?? transition.endedDrives[0]?.drive;
  if (openDrive && openDrive.id !== detection.drive?.id) {
    await repository.clearDrive(
      userId,
      detection.drive?.afterTs ?? Number.MAX_SAFE_INTEGER,
    );
  }
  return { state, context, savedTrips, alerts };
}

/** After a reboot or an app update, Android restores the tasks but not their foreground service. */
function hasLostService(
  previous: RecorderState,
  uptimeMs: number | null,
  appVersion: string,
): boolean {
  if (uptimeMs === null || previous.uptimeMs === null) return false;
  return uptimeMs < previous.uptimeMs || appVersion !== previous.appVersion;
}

function listDriveFixes(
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
    { ...state, drive: applyProgress(drive, progress) },
    event,
    context,
  );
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
