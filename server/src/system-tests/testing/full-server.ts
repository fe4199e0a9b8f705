import { afterAll, beforeAll } from 'vitest';
import {
  type FakeInsurers,
  startFakeInsurers,
} from '../../../../dev/insurers/startFakeInsurers';
import { FEATURE_MODULES } from '../../feature-modules';
import { createPlannedRoute } from '../../planned-routes/testing/planned-route-builders';
import {
  createScoredTrips,
  prepareApplicant,
  requestQuotes,
} from '../../quotes/testing/quote-requests';
import type { TestUser } from '../../testing/api-client';
import { setUpSmtpInbox } from '../../testing/smtp-inbox';
import { setUpTestServer, type TestServer } from '../../testing/test-server';
import { seedDataset } from '../../trips/testing/seed-dataset';
import {
  createAnalysis,
  createTripUpload,
} from '../../trips/testing/trip-builders';

export interface PopulatedUser extends TestUser {
  tripId: string;
  planId: string;
  quoteRequestId: string;
}

export interface FullServer {
  server: TestServer;
  /** Returns a user with rows in every table that can hold a user's data. */
  createPopulatedUser: () => Promise<PopulatedUser>;
}

/** Runs every feature, with a mail server and insurers, for the enclosing file. */
export function setUpFullServer(): FullServer {
  let insurers: FakeInsurers;
  afterAll(() => insurers.stop());
  const inbox = setUpSmtpInbox();
  const server = setUpTestServer(FEATURE_MODULES, async () => {
    insurers = await startFakeInsurers();
    return { SMTP_URL: inbox.url, INSURERS: insurers.insurersJson };
  });

  async function createPopulatedUser(): Promise<PopulatedUser> {
    const trips = createScoredTrips().map((trip) => ({
      ...trip,
      analysisVersion: 1,
      analysis: createAnalysis(),
    }));
    const plan = createPlannedRoute();
    const user = await prepareApplicant(await server.createUser(), trips);
    const quoteRequest = await requestQuotes(user);
    await user.api
      .put('/planned-routes')
      .send({ plannedRoutes: [plan] })
      .expect(200);
    await user.api
      .delete('/trips')
      .send({ ids: [createTripUpload().id] })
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

  beforeAll(() => seedDataset(server.database));
  return { server, createPopulatedUser };
}
