import { millisecondsInHour } from 'date-fns/constants';

import { decodePolyline } from '@rules/polyline';
import {
  buildTrackPath,
  rescoreTrack,
  scorePlannedRoute,
  scoreTrack,
  SCORING_VERSION,
  type LatLon,
  type TrackScore,
} from '@scoring';

import type { Clock } from '@/platform/device';
import { ApiError } from '@/services/api/ApiError';
import type { HotspotCache } from '@/services/hotspots/HotspotCache';
import type { RoutingService } from '@/services/planning/RoutingService';
import type { PreferenceService } from '@/services/preferences/PreferenceService';
import { isConnectionFailure, isOverload } from '@/services/sync/syncErrors';

import { getAveragePeriodStart } from './averagePeriod';
import {
  chooseSaferAlternative,
  isRoundTrip,
  type ScoredOption,
} from './saferAlternative';
import { ANALYSIS_VERSION, type TripDetail } from './Trip';
import {
  createFeedback,
  createSaferRouteFeedback,
  MIN_SCORE_DIFFERENCE,
} from './tripFeedback';
import type { TripRepository } from './TripRepository';

/**
 * A routing timeout aborts the sync, so the trip is skipped for `ROUTING_RETRY_DELAY_MS` before a
 * retry.
 */
const ROUTING_RETRY_DELAY_MS = millisecondsInHour;

interface TripScorerDependencies {
  clock: Clock;
  hotspotCache: HotspotCache;
  preferences: PreferenceService;
  routing: RoutingService;
}

/**
 * `TripScorer` scores trips from `hotspotCache`, and later requests their `saferAlternative` from
 * `routing`.
 */
export class TripScorer {
  /** `routingRetryTimes` maps a trip id to its retry time in Unix milliseconds. */
  private readonly routingRetryTimes = new Map<string, number>();

  constructor(
    private readonly trips: TripRepository,
    private readonly dependencies: TripScorerDependencies,
  ) {}

  /**
   * Scores the trip `id` without network access. The trip stays `processing` while one of its
   * regions is not downloaded. Resolves to null when the trip does not exist.
   */
  async scoreTrip(id: string): Promise<TripDetail | null> {
    const trip = await this.trips.getTrip(id);
    if (!trip || trip.analysis || trip.status === 'failed') return trip;
    await this.analyzeTrip(trip);
    return this.trips.getTrip(id);
  }

  /**
   * Rescores the scored trips of an earlier `SCORING_VERSION`, then scores each `processing` trip
   * whose regions are downloaded, without network access. Returns the number of updated trips.
   */
  async scoreCachedTrips(): Promise<number> {
    const staleIds = await this.trips.listIdsAwaitingRescore('scored');
    await this.processTrips(staleIds, (trip) => this.rescoreFromCopies(trip));

    let updatedCount = staleIds.length;
    for (const id of await this.trips.listIdsAwaitingScore()) {
      const trip = await this.scoreTrip(id);
      if (trip?.analysis) updatedCount++;
    }
    return updatedCount;
  }

  /**
   * Rescores every trip of an earlier `SCORING_VERSION`. An `unscored` trip has no hotspot copies
   * and is analyzed with the current datasets, so the caller must refresh the datasets first.
   */
  async rescoreStaleTrips(): Promise<void> {
    await this.scoreCachedTrips();
    await this.downloadAndAnalyze(
      await this.trips.listIdsAwaitingRescore('unscored'),
    );
  }

  /** Downloads the missing regions of each `processing` trip, and scores the trip. */
  async scorePendingTrips(): Promise<void> {
    await this.downloadAndAnalyze(await this.trips.listIdsAwaitingScore());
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

  /**
   * Continues after `processTrip` rejects, and rethrows the first error at the end. Connection and
   * overload errors abort immediately.
   */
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

  private downloadAndAnalyze(ids: string[]): Promise<void> {
    return this.processTrips(ids, async (trip) => {
      await this.dependencies.hotspotCache.downloadRegionsAlong(
        buildTrackPath(trip.points).points,
      );
      await this.analyzeTrip(trip);
    });
  }

  private async analyzeTrip(trip: TripDetail): Promise<void> {
    const loaded = await this.dependencies.hotspotCache.loadRegionsAlong(
      buildTrackPath(trip.points).points,
    );
    if (loaded.status === 'missing') return;

    const routeScore = scoreTrack(trip.points, loaded.regions);
    const region = loaded.regions.find(
      ({ regionCode }) =>
        routeScore.status === 'scored' && regionCode === routeScore.regionCode,
    );
    await this.saveScore(trip, routeScore, region?.datasetVersion ?? null);
  }

  private async rescoreFromCopies(trip: TripDetail): Promise<void> {
    const { analysis, points } = trip;
    if (analysis?.routeScore.status !== 'scored') return;
    await this.saveScore(
      trip,
      rescoreTrack(points, analysis.routeScore),
      analysis.datasetVersion,
    );
  }

  private async saveScore(
    trip: TripDetail,
    routeScore: TrackScore,
    datasetVersion: string | null,
  ): Promise<void> {
    const averageScore = await this.trips.getAverageScore(
      getAveragePeriodStart(trip.startedAt),
      trip.startedAt,
    );
    const saferAlternative = trip.analysis?.saferAlternative ?? null;
    // `isSearchCurrent` prevents a route request for every rescored trip whose `score` is unchanged.
    const isSearchCurrent =
      routeScore.status === 'scored' &&
      routeScore.score === trip.score &&
      (await this.trips.isAnalysisComplete(trip.id));
    const needsSaferRoute =
      !saferAlternative &&
      !isSearchCurrent &&
      routeScore.status === 'scored' &&
      routeScore.score >= MIN_SCORE_DIFFERENCE &&
      !isRoundTrip(trip.points);

    await this.trips.saveAnalysis(
      trip.id,
      {
        scoringVersion: SCORING_VERSION,
        routeScore,
        datasetVersion,
        feedback: [
          ...createSaferRouteFeedback(routeScore, saferAlternative),
          ...createFeedback(routeScore, averageScore),
        ],
        saferAlternative,
      },
      needsSaferRoute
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
    const feedback = [
      ...createSaferRouteFeedback(analysis.routeScore, saferAlternative),
      ...analysis.feedback,
    ];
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
    const { hotspotCache, preferences, routing } = this.dependencies;
    // `avoid` restricts the options to the routes that the Plan screen offers for the same journey.
    const { routeAvoidances: avoid } = await preferences.getPreferences();
    const { routes } = await routing.getRoutes(origin, destination, { avoid });
    const options: ScoredOption[] = [];
    for (const route of routes) {
      const points = decodePolyline(route.polyline);
      await hotspotCache.downloadRegionsAlong(points);
      const loaded = await hotspotCache.loadRegionsAlong(points);
      if (loaded.status === 'missing') return null;
      const score = scorePlannedRoute(
        points,
        loaded.regions,
        route.motorwayRanges,
      );
      options.push({ route, points, score });
    }
    return options;
  }
}
