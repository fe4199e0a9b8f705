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
import { applyProgress, replayFixes } from './detection/drive';
import { buildRecordedTrips } from './detection/driveTrack';
import { cleanFixes } from './detection/fixFilter';
import { NO_CORRECTION } from './deviceClock';
import { loadStateAtTime } from './loadStateAtTime';
import { updateSubscriptions } from './locationSubscriptions';
import { updateNotices, type NoticeUpdate } from './notices';
import {
  readRecorderContext,
  type ContextSources,
  type RecorderContext,
} from './readRecorderContext';
import type { RecorderRepository, RecorderState } from './RecorderRepository';

/**
 * After an interval between events longer than `MAX_EVENT_INTERVAL_MS`, Android may have stopped
 * the service and throttled GPS.
 */
const MAX_EVENT_INTERVAL_MS = 60_000;

export interface EventDependencies extends ContextSources {
  location: LocationService;
  repository: RecorderRepository;
  trips: { saveRecordedTrip(trip: RecordedTrip): Promise<unknown> };
}

export interface EventResult extends Omit<NoticeUpdate, 'notices'> {
  /** The fixes of `event` are cleaned and corrected to the system clock. */
  event: DetectionEvent;
  state: RecorderState;
  context: RecorderContext;
  savedTrips: RecordedTrip[];
  /** `shouldStopGps` is true when no drive is open and the OS may still hold a GPS subscription. */
  shouldStopGps: boolean;
}

interface EventRequest {
  userId: string;
  event: DetectionEvent;
  /**
   * When `isForced` is true, the OS subscriptions are repeated even if `Subscriptions` is
   * unchanged.
   */
  isForced: boolean;
}

/**
 * Loads `RecorderState`, applies `event` and stores the result. The process can terminate between
 * any two writes, so fixes are stored first, and each trip is saved idempotently before its drive
 * is removed from the state.
 */
export async function processEvent(
  dependencies: EventDependencies,
  { userId, event: rawEvent, isForced }: EventRequest,
): Promise<EventResult> {
  const { location, repository } = dependencies;
  const context = await readRecorderContext(dependencies);
  const clockReading = {
    time: context.now,
    uptimeMs: await location.getUptimeMs(),
  };
  const previous = await loadStateAtTime(
    repository,
    userId,
    clockReading,
    rawEvent,
  );
  const event = correctEvent(
    rawEvent,
    previous.fixTimeCorrection.offsetMs,
    context.now,
  );

  const transition = await applyAndLogEvent(
    repository,
    userId,
    previous.detection,
    event,
    context,
  );
  const mayBeThrottled =
    transition.state.drive !== null &&
    context.now - (previous.clockReading?.time ?? 0) > MAX_EVENT_INTERVAL_MS;
  const { subscriptions, gpsStart } = await updateSubscriptions(location, {
    detection: transition.state,
    context,
    current: previous.subscriptions,
    isForced: isForced || mayBeThrottled,
  });
  const savedTrips = await saveTrips(
    dependencies,
    userId,
    transition.endedDrives,
  );

  const arrival = savedTrips.at(-1)?.points.at(-1);
  const detection = {
    ...(subscriptions.gpsMode
      ? transition
      : applyEvent(transition.state, { kind: 'gpsRefused' }, context)
    ).state,
    ...(arrival && { carPosition: { lat: arrival.lat, lon: arrival.lon } }),
  };
  const { notices, ...alerts } = updateNotices(previous.notices, {
    context,
    drive: detection.drive,
    revokedDrive: transition.endedDrives.find(({ hasFailed }) => hasFailed)
      ?.drive,
    gpsStart,
    hasSavedTrip: savedTrips.length > 0,
  });
  const state: RecorderState = {
    detection,
    subscriptions,
    notices,
    clockReading,
    fixTimeCorrection: detection.drive
      ? previous.fixTimeCorrection
      : NO_CORRECTION,
  };
  await repository.saveState(userId, state);
  await clearPreviousDrive(
    repository,
    userId,
    previous.detection,
    transition,
    detection,
  );

  const mayHaveGps =
    isForced ||
    event.kind === 'fixes' ||
    gpsStart !== null ||
    previous.subscriptions.gpsMode !== null;
  return {
    ...alerts,
    event,
    state,
    context,
    savedTrips,
    shouldStopGps: !detection.drive && mayHaveGps,
  };
}

function correctEvent(
  event: DetectionEvent,
  offsetMs: number,
  now: number,
): DetectionEvent {
  if (event.kind !== 'fixes') return event;
  const fixes = event.fixes.map((fix): LocationFix => ({
    ...fix,
    ts: fix.ts + offsetMs,
  }));
  return { kind: 'fixes', fixes: cleanFixes(fixes, now) };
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
    await repository.listDriveFixes(userId, drive),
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
    const fixes = await repository.listDriveFixes(userId, ended.drive);
    for (const trip of buildRecordedTrips(ended, fixes)) {
      await trips.saveRecordedTrip(trip);
      savedTrips.push(trip);
    }
  }
  return savedTrips;
}

/**
 * Deletes the plan and the fixes of a drive that is neither `current.drive` nor
 * `current.pausedDrive`.
 */
async function clearPreviousDrive(
  repository: RecorderRepository,
  userId: string,
  previous: DetectionState,
  { endedDrives }: Transition,
  current: DetectionState,
): Promise<void> {
  const previousDrive =
    previous.drive ?? previous.pausedDrive ?? endedDrives.at(0)?.drive;
  const currentDrive = current.drive ?? current.pausedDrive;
  if (previousDrive && previousDrive.id !== currentDrive?.id)
    await repository.clearDrive(
      userId,
      currentDrive?.afterTs ?? Number.MAX_SAFE_INTEGER,
    );
}
