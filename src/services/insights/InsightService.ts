import { subDays } from 'date-fns';

import type { Clock } from '@/platform/device';
import type { Database, SqlExecutor } from '@/services/database/Database';
import type { Dataset } from '@/services/hotspots/Dataset';
import { selectDatasets } from '@/services/hotspots/datasetTable';
import type { SessionService } from '@/services/session/SessionService';
import { getAveragePeriodStart } from '@/services/trips/averagePeriod';
import type { TripEndpoint } from '@/services/trips/Trip';
import { selectAnalysis } from '@/services/trips/tripStorage';
import { getDistanceM, type Hotspot } from '@scoring';

import {
  getCountingStatusSql,
  selectCountingStatus,
  selectUncountedGroups,
  type CountingStatus,
} from './countingStatus';
import {
  selectFrequentHotspots,
  selectLatestScoredTrips,
  selectScoreStatistics,
  selectTotals,
  type TripRange,
} from './insightQueries';
import type {
  Insights,
  JourneyEnd,
  QuoteTripSummary,
  SaferJourney,
  ScoredTrip,
} from './Insights';
import { listSaferJourneys, SAME_ENDPOINT_RADIUS_M } from './listSaferJourneys';

const JOURNEY_PERIOD_DAYS = 90;
const CHART_TRIP_COUNT = 30;
const HOTSPOT_COUNT = 5;
const QUOTE_JOURNEY_COUNT = 3;
/**
 * `MAX_QUOTE_TRIP_COUNT` allows for more than eight trips per day during `COUNTED_PERIOD_MONTHS`.
 */
const MAX_QUOTE_TRIP_COUNT = 3000;

/**
 * `MAX_ANALYZED_TRIP_COUNT` limits the trips from which `hotspots` and `recommendation` are
 * computed, which bounds the query time.
 */
const MAX_ANALYZED_TRIP_COUNT = 200;

/**
 * `MAX_TIMESTAMP` is the `until` value that includes trips whose `startedAt` is in the future after
 * a clock correction.
 */
const MAX_TIMESTAMP = Number.MAX_SAFE_INTEGER;

interface InsightDependencies {
  clock: Clock;
  database: Database;
  session: SessionService;
}

/** Computes `Insights` from the signed-in user's `trips` rows, without network access. */
export class InsightService {
  constructor(private readonly dependencies: InsightDependencies) {}

  /** Resolves to null when the user has no trip with status `scored`. */
  async getInsights(): Promise<Insights | null> {
    const { clock, database, session } = this.dependencies;
    const userId = await session.requireUserId();
    return database.runTransaction((sql) =>
      selectInsights(sql, userId, clock.getTime()),
    );
  }

  async getQuoteTripSummary(): Promise<QuoteTripSummary> {
    const { clock, database, session } = this.dependencies;
    const userId = await session.requireUserId();
    const now = clock.getTime();
    return database.runTransaction(async (sql) => {
      const trips = await selectLatestScoredTrips(
        sql,
        createUnboundedRange(userId),
        MAX_QUOTE_TRIP_COUNT,
        `${getCountingStatusSql(now)} = 'counted'`,
      );
      return {
        uncountedGroups: await selectUncountedGroups(sql, userId, now),
        journeys: await selectSaferJourneys(sql, trips, QUOTE_JOURNEY_COUNT),
      };
    });
  }

  async getCountingStatus(tripId: string): Promise<CountingStatus | null> {
    const { clock, database, session } = this.dependencies;
    const userId = await session.requireUserId();
    return selectCountingStatus(database, userId, tripId, clock.getTime());
  }
}

async function selectInsights(
  sql: SqlExecutor,
  userId: string,
  now: number,
): Promise<Insights | null> {
  const allTime = createUnboundedRange(userId);
  const [latestTrip] = await selectLatestScoredTrips(sql, allTime, 1);
  if (!latestTrip) return null;

  const recent = { ...allTime, since: getAveragePeriodStart(now) };
  const previous = createPeriod(userId, recent.since);
  const hasRecentTrip = latestTrip.startedAt > recent.since;
  const period = hasRecentTrip
    ? recent
    : createPeriod(userId, latestTrip.startedAt);

  const statistics = await selectScoreStatistics(sql, period);
  const previousStatistics = await selectScoreStatistics(sql, previous);
  const trips = await selectLatestScoredTrips(sql, period, CHART_TRIP_COUNT);
  const journeyTrips = await selectLatestScoredTrips(
    sql,
    { ...allTime, since: subDays(now, JOURNEY_PERIOD_DAYS).getTime() },
    MAX_ANALYZED_TRIP_COUNT,
  );
  const [recommendation = null] = await selectSaferJourneys(
    sql,
    journeyTrips,
    1,
  );
  return {
    averageScore: hasRecentTrip ? statistics.averageScore : null,
    previousAverageScore: previousStatistics.averageScore,
    periodEnd: hasRecentTrip ? now : latestTrip.startedAt,
    scoredTripCount: statistics.tripCount,
    hotspotTripCount: Math.min(statistics.tripCount, MAX_ANALYZED_TRIP_COUNT),
    trips: trips.reverse(),
    totals: await selectTotals(sql, period),
    allTimeTotals: await selectTotals(sql, allTime),
    hotspots: await selectFrequentHotspots(sql, period, {
      tripCount: MAX_ANALYZED_TRIP_COUNT,
      hotspotCount: HOTSPOT_COUNT,
    }),
    recommendation,
  };
}

/**
 * Omits a journey whose `alternative` was scored with a dataset other than the one that the Plan
 * screen uses. The journey's next trip has a current `alternative`.
 */
async function selectSaferJourneys(
  sql: SqlExecutor,
  trips: ScoredTrip[],
  limit: number,
): Promise<SaferJourney[]> {
  const datasets = await selectDatasets(sql);
  const journeys: SaferJourney[] = [];
  for (const journey of listSaferJourneys(trips)) {
    if (journeys.length === limit) break;
    const [origin, destination] = journey.trip.endpoints;
    const analysis = await selectAnalysis(sql, journey.trip.id);
    if (!analysis?.saferAlternative) continue;
    if (
      isDatasetOutdated(
        datasets,
        journey.trip.regionCode,
        analysis.datasetVersion,
      )
    )
      continue;
    const hotspots = analysis.routeScore.passes.map(({ hotspot }) => hotspot);
    journeys.push({
      ...journey,
      origin: createJourneyEnd(origin, hotspots),
      destination: createJourneyEnd(destination, hotspots),
      alternative: analysis.saferAlternative,
    });
  }
  return journeys;
}

function isDatasetOutdated(
  datasets: Dataset[],
  regionCode: string | null,
  datasetVersion: string | null,
): boolean {
  return datasets.some(
    (dataset) =>
      dataset.regionCode === regionCode &&
      dataset.datasetVersion !== datasetVersion,
  );
}

/** Takes `roadNames` from the nearest of `hotspots` within `SAME_ENDPOINT_RADIUS_M` of `point`. */
function createJourneyEnd(
  point: TripEndpoint,
  hotspots: Hotspot[],
): JourneyEnd {
  let nearest = {
    distanceM: SAME_ENDPOINT_RADIUS_M,
    roadNames: [] as string[],
  };
  for (const hotspot of hotspots) {
    const distanceM = getDistanceM(point, hotspot);
    if (hotspot.roadNames.length > 0 && distanceM < nearest.distanceM) {
      nearest = { distanceM, roadNames: hotspot.roadNames };
    }
  }
  return { ...point, roadNames: nearest.roadNames };
}

function createUnboundedRange(userId: string): TripRange {
  return { userId, since: -MAX_TIMESTAMP, until: MAX_TIMESTAMP };
}

function createPeriod(userId: string, until: number): TripRange {
  return { userId, since: getAveragePeriodStart(until), until };
}
