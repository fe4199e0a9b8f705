import { millisecondsInHour } from 'date-fns/constants';

import { decodePolyline } from '@rules/polyline';
import {
  buildTrackPath,
  scorePlannedRoute,
  scoreTrack,
  type LatLon,
} from '@scoring';

import type { Clock } from '@/platform/device';
import { ApiError } from '@/services/api/ApiError';
import type { HotspotCache } from '@/services/hotspots/HotspotCache';
import type { RoutingService } from '@/services/planning/RoutingService';
import { isConnectionFailure, isOverload } from '@/services/sync/syncErrors';

import { getAveragePeriodStart } from './averagePeriod';
import {
  chooseSaferAlternative,
  isRoundTrip,
  type ScoredOption,
} from './saferAlternative';
import { ANALYSIS_VERSION, type TripDetail } from './Trip';
import { createFeedback, MIN_SCORE_DIFFERENCE } from './tripFeedback';
import type { TripRepository } from './TripRepository';

/** A routing timeout aborts the sync, so the trip is skipped for this interval before a retry. */
const ROUTING_RETRY_DELAY_MS = millisecondsInHour;

export interface TripScorerDependencies {
  clock: Clock;
  hotspotCache: HotspotCache;
  routing: RoutingService;
}

/** Scores trips locally, and runs the deferred steps that need the network. */
export class TripScorer {
  /** Unix milliseconds, by trip id. */
  private readonly routingRetryTimes = new Map<string, number>();

  constructor(
    private readonly trips: TripRepository,
    private readonly dependencies: TripScorerDependencies,
  ) {}

  /**
   * Needs no network. The trip stays `processing` while a region along it is not downloaded.
   * Resolves to null when the trip does not exist.
   */
  async scoreTrip(id: string): Promise<TripDetail | null> {
    const trip = await this.trips.getTrip(id);
    if (!trip || trip.analysis || trip.status === 'failed') return trip;
    await this.analyzeTrip(trip);
    return this.trips.getTrip(id);
  }

  /** Scores each processing trip whose regions are downloaded. Returns the number scored. */
  async scoreCachedTrips(): Promise<number> {
    let scoredCount = 0;
    for (const id of await this.trips.listIdsAwaitingScore()) {
      const trip = await this.scoreTrip(id);
      if (trip?.analysis) scoredCount++;
    }
    return scoredCount;
  }

  /** Downloads the missing regions of each `processing` trip, and scores the trip. */
  async scorePendingTrips(): Promise<void> {
    const ids = await this.trips.listIdsAwaitingScore();
    await this.processTrips(ids, async (trip) => {
      await this.dependencies.hotspotCache.downloadRegionsAlong(
        buildTrackPath(trip.points).points,
      );
      await this.analyzeTrip(trip);
    });
  }

  async findPendingSaferRoutes(): Promise<void> {
    const now = this.dependencies.clock.getTime();
    const ids = (await this.trips.listIdsAwaitingSaferRoute()).filter(
      (id) => (this.routingRetryTimes.get(id) ?? now) <= now,
    );
    await this.processTrips(ids, async (trip) => {
      try {
        await this.findSaferRoute(trip);
      } catch (error) {
        if (error instanceof ApiError && error.code === 'timeout') {
          this.routingRetryTimes.set(trip.id, now + ROUTING_RETRY_DELAY_MS);
        }
        throw error;
      }
    });
  }

  /** Continues after a trip fails, and rethrows the first error at the end. Connection and overload errors abort at once. */
  private async processTrips(
    ids: string[],
    processTrip: (trip: TripDetail) => Promise<void>,
  ): Promise<void> {
    const errors: unknown[] = [];
    for (const id of ids) {
      try {
        const trip = await this.trips.getTrip(id);
        if (trip) await processTrip(trip);
      } catch (error) {
        if (isConnectionFailure(error) || isOverload(error)) throw error;
        errors.push(error);
      }
    }
    if (errors.length > 0) throw errors[0];
  }

  private async analyzeTrip(trip: TripDetail): Promise<void> {
    const loaded = await this.dependencies.hotspotCache.loadRegionsAlong(
      buildTrackPath(trip.points).points,
    );
    if (loaded.status === 'missing') return;

    const routeScore = scoreTrack(trip.points, loaded.regions);
    const scored = routeScore.status === 'scored' ? routeScore : null;
    const region = loaded.regions.find(
      ({ regionCode }) => regionCode === scored?.regionCode,
    );
    const averageScore = await this.trips.getAverageScore(
      getAveragePeriodStart(trip.startedAt),
      trip.startedAt,
    );
    const canHaveSaferRoute =
      scored !== null &&
      scored.score >= MIN_SCORE_DIFFERENCE &&
      !isRoundTrip(trip.points);

    await this.trips.saveAnalysis(
      trip.id,
      {
        routeScore,
        datasetVersion: region?.datasetVersion ?? null,
        feedback: createFeedback(routeScore, averageScore),
        saferAlternative: null,
      },
      canHaveSaferRoute
        ? ANALYSIS_VERSION.awaitingSaferRoute
        : ANALYSIS_VERSION.complete,
    );
  }

  private async findSaferRoute(trip: TripDetail): Promise<void> {
    const { analysis, points, score } = trip;
    if (!analysis || score === null) return;
    const options = await this.scoreOptions(
      points[0],
      points[points.length - 1],
    );
    if (!options) return;

    const saferAlternative = chooseSaferAlternative({ points, score }, options);
    const feedback = [...analysis.feedback];
    if (saferAlternative) {
      feedback.unshift({
        kind: 'saferRouteExists',
        value: score - saferAlternative.score,
      });
    }
    await this.trips.saveAnalysis(
      trip.id,
      { ...analysis, feedback, saferAlternative },
      ANALYSIS_VERSION.complete,
    );
  }

  /** Resolves to null when a region is removed between its download and `loadRegionsAlong`. */
  private async scoreOptions(
    origin: LatLon,
    destination: LatLon,
  ): Promise<ScoredOption[] | null> {
    const { hotspotCache, routing } = this.dependencies;
    const routes = await routing.getRoutes(origin, destination);
    const options: ScoredOption[] = [];
    for (const route of routes) {
      const points = decodePolyline(route.polyline);
      await hotspotCache.downloadRegionsAlong(points);
      const loaded = await hotspotCache.loadRegionsAlong(points);
      if (loaded.status === 'missing') return null;
      const score = scorePlannedRoute(points, loaded.regions);
      options.push({ route, points, score });
    }
    return options;
  }
}
