import { join } from 'node:path';
import { afterAll, beforeAll } from 'vitest';
import {
  type FakeInsurers,
  startFakeInsurers,
} from '@dev/insurers/startFakeInsurers';
import { writeTownOsmFile } from '../../crash-import/testing/grid-town';
import { createPlannedRoute } from '../../planned-routes/testing/planned-route-builders';
import {
  createScoredTrips,
  grantConsent,
  requestQuotes,
} from '../../quotes/testing/quote-requests';
import { RoadImportModule } from '../../road-import/road-import.module';
import { RoadImportService } from '../../road-import/road-import.service';
import { setUpTemporaryDirectory } from '../../road-import/testing/temporary-directory';
import type { TestUser } from '../../testing/api-client';
import { setUpSmtpInbox } from '../../testing/smtp-inbox';
import { setUpTestServer, type TestServer } from '../../testing/test-server';
import { pushVerifiedTrips } from '../../trip-verification/testing/verified-trips';
import { seedDataset } from '../../trips/testing/seed-dataset';
import { createAnalysis } from '../../trips/testing/trip-builders';
import { pushTrips } from '../../trips/testing/trip-requests';

export interface PopulatedUser extends TestUser {
  tripId: string;
  planId: string;
  quoteRequestId: string;
}

interface FullServer {
  server: TestServer;
  /** `createPopulatedUser` returns a user with rows in every table that stores user data. */
  createPopulatedUser: () => Promise<PopulatedUser>;
  /** `importTown` imports the roads and places of `writeTownOsmFile`. */
  importTown: () => Promise<void>;
}

/** Starts `AppModule` with an SMTP server and fake insurers for the enclosing file. */
export function setUpFullServer(): FullServer {
  let insurers: FakeInsurers;
  afterAll(() => insurers.stop());
  const inbox = setUpSmtpInbox();
  const directory = setUpTemporaryDirectory();
  const server = setUpTestServer(async () => {
    insurers = await startFakeInsurers();
    return {
      SMTP_URL: inbox.url,
      INSURERS: insurers.insurersJson,
      ROUTING_DATA_DIR: join(directory, 'routing'),
    };
  }, [RoadImportModule]);

  async function createPopulatedUser(): Promise<PopulatedUser> {
    const trips = createScoredTrips(7).map((trip) => ({
      ...trip,
      analysisVersion: 1,
      analysis: createAnalysis(),
    }));
    const plan = createPlannedRoute();
    const user = await server.createUser();
    await pushVerifiedTrips(server, user, trips);
    await grantConsent(user);
    await pushTrips(user.api, {
      ...trips[5],
      isExcluded: true,
      updatedAt: new Date().toISOString(),
    });
    const quoteRequest = await requestQuotes(user);
    await user.api
      .put('/planned-routes')
      .send({ plannedRoutes: [plan] })
      .expect(200);
    await user.api
      .delete('/trips')
      .send({ ids: [trips[6].id] })
      .expect(204);
    await user.api
      .post('/auth/password-reset')
      .send({ email: user.email })
      .expect(204);
    await inbox.takeCode(user.email);
    return {
      ...user,
      tripId: trips[0].id,
      planId: plan.id,
      quoteRequestId: quoteRequest.id,
    };
  }

  async function importTown(): Promise<void> {
    const path = await writeTownOsmFile(join(directory, 'town.osm'));
    await server.app
      .get(RoadImportService)
      .importRoads([path], { shouldReplace: true, reportProgress: () => {} });
  }

  beforeAll(() => seedDataset(server.database));
  return { server, createPopulatedUser, importTown };
}
