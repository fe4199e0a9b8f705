import { GeofencingEventType, type LocationObject } from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import type {
  LocationEvent,
  LocationFix,
  LocationListener,
} from '@/platform/recording';

/**
 * The OS persists the names in `LOCATION_TASKS`. `TaskManager` unregisters a task that the bundle
 * no longer defines.
 */
export const LOCATION_TASKS = {
  gps: 'fairmile.gps',
  geofence: 'fairmile.geofence',
} as const;

let listener: LocationListener | null = null;

export function setLocationListener(nextListener: LocationListener): void {
  listener = nextListener;
}

export function toLocationFix({
  coords,
  timestamp,
}: LocationObject): LocationFix {
  return {
    ts: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy ?? Number.MAX_SAFE_INTEGER,
    speedMps: coords.speed,
    bearingDeg: coords.heading,
  };
}

/** `data` is null when the task reports an error, such as a revoked permission on iOS. */
function defineTask<Data>(
  taskName: string,
  toEvent: (data: Data) => LocationEvent,
): void {
  TaskManager.defineTask<Data | null>(taskName, async ({ data, error }) => {
    await listener?.(data && !error ? toEvent(data) : { kind: 'wakeUp' });
  });
}

function toFixesEvent({
  locations,
}: {
  locations: LocationObject[];
}): LocationEvent {
  return { kind: 'fixes', fixes: locations.map(toLocationFix) };
}

/**
 * `defineLocationTasks` must be called at module scope, in the same tick as `createServices`,
 * because the OS can load the bundle for a task without mounting a component.
 */
export function defineLocationTasks(): void {
  defineTask(LOCATION_TASKS.gps, toFixesEvent);
  defineTask<{ eventType: GeofencingEventType }>(
    LOCATION_TASKS.geofence,
    ({ eventType }) => ({
      kind: eventType === GeofencingEventType.Exit ? 'geofenceExit' : 'wakeUp',
    }),
  );
}
