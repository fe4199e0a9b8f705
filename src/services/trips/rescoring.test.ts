import { restoreVersion5Database } from '@dev/testing/restoreVersion5Database';
import { createTestBackend, TestPhone } from '@dev/testing/TestPhone';
import {
  createRecordedTrip,
  createTestRegion,
  RISKY_ROUTE,
} from '@dev/testing/tripBuilders';
import { encodeTrack } from '@rules/trackCodec';
import { getCellId, getDestinationPoint } from '@scoring';
import {
  createBoxPolygon,
  createOmittedMotorways,
  TEST_ORIGIN,
} from '@scoring/testing/builders';

const [HOTSPOT] = createTestRegion().hotspots;

/** `CUT_POLYGON` excludes `RISKY_ROUTE`, as a motorway corridor does. */
const CUT_POLYGON = createBoxPolygon({ east: TEST_ORIGIN.lon - 0.0002 });

/**
 * `ROUND_TRIP_SCORE` is the version 1 result of a round trip along `RISKY_ROUTE`, with one pass of
 * weight 2 in 8 km.
 */
const ROUND_TRIP_SCORE = {
  status: 'scored',
  score: 25,
  band: 'low',
  regionCode: 'US-CA',
  eRef: 1,
  distanceM: 8000,
  coveredShare: 1,
  totalWeight: 2,
  exposure: 0.25,
  relativeExposure: 0.25,
  stretches: [],
  profile: [],
};
const UNCOVERED_SCORE = {
  status: 'unscored',
  reason: 'outsideCoverage',
  distanceM: 4000,
  coveredShare: 0.1,
};

let backend;
let phone;
let connection;

beforeEach(async () => {
  backend = createTestBackend();
  phone = await TestPhone.create(backend);
  connection = await restoreVersion5Database(phone);
});

async function insertVersion1Trip(route, routeScore, saferAlternative = null) {
  const { id, startedAt, endedAt, points } = createRecordedTrip({ route });
  const analysis = {
    routeScore,
    datasetVersion: 'old',
    feedback: [],
    saferAlternative,
  };
  await connection.executeScript(
    `INSERT INTO trips (
       id, user_id, source, started_at, ended_at, distance_m, duration_s, has_failed,
       thumbnail_polyline, updated_at, analysis_version, score, sync_state
     ) VALUES ('${id}', '${phone.userId}', 'auto', ${startedAt}, ${endedAt}, ${routeScore.distanceM},
       400, 0, '', 0, 2, ${routeScore.score ?? 'NULL'}, 'local');
     INSERT INTO trip_tracks VALUES ('${id}', '${encodeTrack(points)}');
     INSERT INTO trip_analyses VALUES ('${id}', '${JSON.stringify(analysis)}');
     INSERT INTO trip_passes SELECT '${id}', 'elm', 2000, ${startedAt}, '${JSON.stringify(HOTSPOT)}'
       WHERE ${routeScore.status === 'scored'};`,
  );
  return id;
}

function insertVersion1RoundTrip() {
  return insertVersion1Trip([...RISKY_ROUTE, RISKY_ROUTE[0]], ROUND_TRIP_SCORE);
}

/** Stores `CUT_POLYGON` and `HOTSPOT` as the `listed` and `active` dataset of US-CA. */
async function insertVersion1Dataset(datasetVersion) {
  await connection.executeScript(
    `INSERT INTO region_list VALUES (1, ${backend.clock.getTime()});
     INSERT INTO hotspot_datasets
       SELECT key + 1, 'US-CA', value, '${datasetVersion}', 1, 1, 100, '{}', 37, -123, 40, -120, 1, NULL
       FROM json_each('["active", "listed"]');
     INSERT INTO coverage_polygons SELECT id, '${JSON.stringify(CUT_POLYGON)}' FROM hotspot_datasets;
     INSERT INTO hotspots
       VALUES (1, ${getCellId(HOTSPOT)}, 'elm', ${HOTSPOT.lat}, ${HOTSPOT.lon}, 1, 0, 0, 5, 2, '[]');`,
  );
}

/**
 * Adds the server dataset `v2`, whose motorway is 15 m from `RISKY_ROUTE` and has the opposite
 * direction.
 */
function addRegionWithMotorway() {
  const motorway = RISKY_ROUTE.map((point) =>
    getDestinationPoint(point, 90, 15),
  ).reverse();
  backend.server.addRegion({
    ...createTestRegion(),
    coveragePolygon: CUT_POLYGON,
    omittedMotorways: createOmittedMotorways(motorway),
  });
}

describe('a scored trip of scoringVersion 1', () => {
  it('is rescored offline from its hotspot copies, with its datasetVersion', async () => {
    const id = await insertVersion1RoundTrip();
    phone.faults.setFault('offline');

    await phone.services.tripScorer.scoreCachedTrips();

    expect(await phone.getTrip(id)).toMatchObject({
      score: 50,
      band: 'moderate',
      analysis: {
        scoringVersion: 2,
        datasetVersion: 'old',
        routeScore: { passes: [{ hotspot: HOTSPOT }, { hotspot: HOTSPOT }] },
      },
    });
  });

  it('syncs the new score to a second device, regardless of the current dataset', async () => {
    const id = await insertVersion1RoundTrip();
    backend.server.addRegion(createTestRegion({ fatal: 2 }));
    const secondPhone = await TestPhone.create(backend);

    await phone.syncNow();
    await secondPhone.syncNow();

    expect(await secondPhone.getTrip(id)).toMatchObject({
      score: 50,
      analysis: { scoringVersion: 2 },
    });
  });

  it.each([
    [50, 0],
    [25, 1],
  ])(
    'with a stored score of %d and a new score of 50 sends %d route requests',
    async (score, expectedCount) => {
      await insertVersion1Trip(RISKY_ROUTE, { ...ROUND_TRIP_SCORE, score });
      await phone.services.tripScorer.scoreCachedTrips();

      await phone.syncNow();

      expect(phone.routing.routeRequestCount).toBe(expectedCount);
    },
  );

  it('keeps its saferAlternative', async () => {
    const alternative = { score: 5, extraS: 60, polyline: '', via: null };
    const id = await insertVersion1Trip(
      RISKY_ROUTE,
      ROUND_TRIP_SCORE,
      alternative,
    );

    await phone.services.tripScorer.scoreCachedTrips();

    expect((await phone.getTrip(id)).analysis).toMatchObject({
      saferAlternative: alternative,
      feedback: [
        { kind: 'saferRouteExists', value: 45 },
        { kind: 'highRiskStretch' },
      ],
    });
  });
});

describe('an unscored trip of scoringVersion 1', () => {
  it('is scored after the sync that downloads omittedMotorways', async () => {
    const id = await insertVersion1Trip(RISKY_ROUTE, UNCOVERED_SCORE);
    await insertVersion1Dataset('v1');
    addRegionWithMotorway();

    await phone.syncNow();

    expect(await phone.getTrip(id)).toMatchObject({
      score: 50,
      syncState: 'synced',
    });
  });

  it('is read with empty passes and stretches before the sync', async () => {
    const id = await insertVersion1Trip(RISKY_ROUTE, UNCOVERED_SCORE);

    expect((await phone.getTrip(id)).analysis).toMatchObject({
      scoringVersion: 1,
      routeScore: {
        ...UNCOVERED_SCORE,
        motorwayShare: 0,
        passes: [],
        stretches: [],
      },
    });
  });
});

describe('a dataset of format_version 1', () => {
  it('does not score a drive in a motorway corridor', async () => {
    await insertVersion1Dataset('v1');
    phone.faults.setFault('offline');

    const id = await phone.recordTrip();

    expect((await phone.getTrip(id)).status).toBe('unscored');
  });

  it('is downloaded again although its datasetVersion is current', async () => {
    await insertVersion1Dataset('v2');
    addRegionWithMotorway();
    await phone.syncNow();

    const id = await phone.recordTrip();

    expect((await phone.getTrip(id)).score).toBe(50);
  });
});
