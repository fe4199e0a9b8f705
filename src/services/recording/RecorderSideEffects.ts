import { getDistanceM, type LatLon } from '@scoring';

import { i18n } from '@/i18n';
import type { Clock } from '@/platform/device';
import type {
  NotificationService,
  NotificationText,
} from '@/platform/recording';
import type { Trip } from '@/services/trips/Trip';

import type { DetectionState } from './detection/detectionState';
import type { EventResult } from './processEvent';

const PREFETCH_SPACING_M = 5_000;
/**
 * `TRANSFER_TIMEOUT_MS` bounds the time for which a slow network keeps GPS active after a drive.
 */
const TRANSFER_TIMEOUT_MS = 30_000;

export interface SideEffectDependencies {
  clock: Clock;
  hotspotCache: { prefetchRegionAt(point: LatLon): Promise<void> };
  notifications: NotificationService;
  sync: { syncNow(): Promise<unknown> };
  tripScorer: { scoreTrip(id: string): Promise<Trip | null> };
}

/** Runs hotspot downloads, scoring, notifications and sync after `processEvent` has stored the state. */
export class RecorderSideEffects {
  private prefetchedPosition: LatLon | null = null;
  private readonly transfers: Promise<unknown>[] = [];

  constructor(private readonly dependencies: SideEffectDependencies) {}

  /**
   * Forces a prefetch at the next event, since the previous `prefetchRegionAt` may have failed
   * offline.
   */
  resetPrefetch(): void {
    this.prefetchedPosition = null;
  }

  /** Awaits the prefetch and the sync that started since the previous call, for up to `TRANSFER_TIMEOUT_MS`. */
  async waitForTransfers(): Promise<void> {
    const transfers = this.transfers.splice(0);
    if (transfers.length === 0) return;
    await new Promise<void>((resolve) => {
      const cancelTimeout = this.dependencies.clock.startTimer(
        resolve,
        TRANSFER_TIMEOUT_MS,
      );
      void Promise.allSettled(transfers).then(cancelTimeout).then(resolve);
    });
  }

  async handleResult({
    event,
    state,
    alerts,
    resolvedAlerts,
    savedTrips,
  }: EventResult): Promise<void> {
    const { notifications, sync, tripScorer } = this.dependencies;
    this.prefetchHotspots(state.detection);
    for (const alert of resolvedAlerts)
      await notifications.dismissNotification(alert);
    for (const alert of alerts) {
      const text = i18n.t(`recording.notifications.${alert}`, {
        returnObjects: true,
      });
      await notifications.showNotification({
        ...text,
        id: alert,
        tripId: null,
      });
    }
    for (const { id, hasFailed } of savedTrips) {
      const trip = await tripScorer.scoreTrip(id).finally(() => {
        this.transfers.push(sync.syncNow());
      });
      // A failed trip is reported through `alerts`, and after `manualEnd` the UI opens the trip.
      if (!trip || hasFailed || event.kind === 'manualEnd') continue;
      await notifications.showNotification({
        ...describeTrip(trip),
        id,
        tripId: id,
      });
    }
  }

  private prefetchHotspots({ drive, parkedFix }: DetectionState): void {
    const position = drive?.progress.position ?? parkedFix;
    const previous = this.prefetchedPosition;
    if (
      !position ||
      (previous && getDistanceM(previous, position) < PREFETCH_SPACING_M)
    )
      return;
    this.prefetchedPosition = position;
    this.transfers.push(
      this.dependencies.hotspotCache.prefetchRegionAt(position),
    );
  }
}

function describeTrip({
  status,
  score,
  band,
  suspicion,
}: Trip): NotificationText {
  if (suspicion) {
    const key = status === 'excluded' ? 'excluded' : 'unconfirmed';
    return i18n.t(`recording.notifications.${key}`, { returnObjects: true });
  }
  if (score === null || band === null) {
    const key = status === 'processing' ? 'processing' : 'unscored';
    return i18n.t(`recording.notifications.${key}`, { returnObjects: true });
  }
  return {
    title: i18n.t('recording.notifications.scored.title', {
      score,
      band: i18n.t(`risk.band.${band}`),
    }),
    body: i18n.t('recording.notifications.scored.body'),
  };
}
