import { afterAll, afterEach, beforeAll, onTestFinished, vi } from 'vitest';
import type { FakeInsurer } from '@dev/insurers/FakeInsurer';
import type { InsurerBehavior } from '@dev/insurers/insurerCatalog';
import {
  startFakeInsurers,
  type FakeInsurers,
} from '@dev/insurers/startFakeInsurers';
import type { Environment } from '../../config/app-config';
import type { Insurer } from '../../insurers/parse-insurers';
import { createApiClient, type TestUser } from '../../testing/api-client';
import { startTestServer, type TestServer } from '../../testing/test-server';
import { pushVerifiedTrips } from '../../trip-verification/testing/verified-trips';
import { seedDataset } from '../../trips/testing/seed-dataset';
import { createScoredTrips, grantConsent } from './quote-requests';

export const WAIT_TIMEOUT_MS = 30_000;

/** Starts a `TestServer` and `FakeInsurers` for the enclosing test file. */
export class QuoteServer {
  server!: TestServer;
  private fakes!: FakeInsurers;

  constructor() {
    beforeAll(async () => {
      this.fakes = await startFakeInsurers();
      this.server = await startTestServer({
        INSURERS: this.fakes.insurersJson,
      });
      await seedDataset(this.server.database);
    });
    afterEach(() => this.setBehaviors('quote', 'quote', 'quote'));
    afterAll(async () => {
      await this.server.stop();
      await this.fakes.stop();
    });
  }

  get insurers(): FakeInsurer[] {
    return this.fakes.insurers;
  }

  get insurerConfigs(): Insurer[] {
    return JSON.parse(this.fakes.insurersJson);
  }

  setBehaviors(...behaviors: InsurerBehavior[]): void {
    behaviors.forEach((behavior, index) =>
      this.insurers[index].setBehavior(behavior),
    );
  }

  /** Counts the applications with `requestId` per element of `insurers`. */
  countApplications(requestId: string): number[] {
    return this.insurers.map(
      ({ receivedApplications }) =>
        receivedApplications.filter(
          (received) => received.requestId === requestId,
        ).length,
    );
  }

  async waitForApplications(requestId: string): Promise<void> {
    await vi.waitUntil(
      () => !this.countApplications(requestId).includes(0),
      WAIT_TIMEOUT_MS,
    );
  }

  /** Counts the acknowledged erasure notices for `requestId` per element of `insurers`. */
  countErasures(requestId: string): number[] {
    return this.insurers.map(
      ({ erasedRequestIds }) =>
        erasedRequestIds.filter((id) => id === requestId).length,
    );
  }

  async createApplicant(trips = createScoredTrips()): Promise<TestUser> {
    const user = await this.server.createUser();
    await pushVerifiedTrips(this.server, user, trips);
    await grantConsent(user);
    return user;
  }

  /** Starts a second instance on `server.databaseUrl`; `onTestFinished` stops it. */
  async startInstance(environment: Environment = {}): Promise<TestServer> {
    const instance = await startTestServer({
      DATABASE_URL: this.server.databaseUrl,
      INSURERS: this.fakes.insurersJson,
      ...environment,
    });
    onTestFinished(instance.stop);
    return instance;
  }

  /** Returns `user` with an `api` client for a new instance that has `environment`. */
  async reconnectUser(
    user: TestUser,
    environment?: Environment,
  ): Promise<TestUser> {
    const { url } = await this.startInstance(environment);
    return { ...user, api: createApiClient(url, user.accessToken) };
  }
}
