import { getDistanceM, type LatLon } from '@scoring';

import { i18n } from '@/i18n';
import type {
  NotificationService,
  NotificationText,
} from '@/platform/recording';
import type { Trip } from '@/services/trips/Trip';

import type {
  DetectionEvent,
  DetectionState,
} from './detection/detectionState';
import type { EventResult } from './processEvent';

const PREFETCH_SPACING_M = 5_000;

export interface SideEffectDependencies {
  hotspotCache: { prefetchRegionAt(point: LatLon): Promise<void> };
  notifications: NotificationService;
  sync: { syncNow(): Promise<unknown> };
  tripScorer: { scoreTrip(id: string): Promise<Trip | null> };
}

/** Runs hotspot downloads, scoring, notifications and sync after `processEvent` has stored the state. */
export class RecorderSideEffects {
  private prefetchedPosition: LatLon | null = null;
  private pendingPrefetch: Promise<unknown> | null = null;
  private pendingSync: Promise<unknown> | null = null;

  constructor(private readonly dependencies: SideEffectDependencies) {}

  /**
   * Forces a prefetch at the next event, since the previous `prefetchRegionAt` may have failed
   * offline.
   */
  resetPrefetch(): void {
    this.prefetchedPosition = null;
  }

  /** Awaits the prefetch and the sync that started since the previous call. */
  async waitForTransfers(): Promise<void> {
    const transfers = [this.pendingPrefetch, this.pendingSync];
    this.pendingPrefetch = null;
    this.pendingSync = null;
    await Promise.all(transfers);
  }

  async handleResult(
    { state, alerts, savedTrips }: EventResult,
    event: DetectionEvent,
  ): Promise<void> {
    const { notifications, sync, tripScorer } = this.dependencies;
    this.prefetchHotspots(state.detection);
    for (const alert of alerts) {
      const text = i18n.t(`recording.notifications.${alert}`, {
        returnObjects: true,
      });
      await notifications.showNotification({ ...text, tripId: null });
    }
    for (const { id, hasFailed } of savedTrips) {
      const trip = await tripScorer.scoreTrip(id).finally(() => {
        this.pendingSync = sync.syncNow();
      });
      // A failed trip is reported through `alerts`, and after `manualEnd` the UI opens the trip.
      if (!trip || hasFailed || event.kind === 'manualEnd') continue;
      await notifications.showNotification({
        ...describeTrip(trip),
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
    this.pendingPrefetch =
      this.dependencies.hotspotCache.prefetchRegionAt(position);
  }
}

function describeTrip({ status, score, band }: Trip): NotificationText {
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
