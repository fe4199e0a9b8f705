import type { AxiosAdapter } from 'axios';

import { createFakeRouting } from '@dev/fakeRouting';
import {
  createFakePlatform,
  type FakePlatform,
} from '@dev/fakes/createFakePlatform';
import { createMemorySqlite } from '@dev/fakes/createMemorySqlite';
import { FakeClock } from '@dev/fakes/FakeClock';
import { FaultSwitch, MemoryServer } from '@dev/memoryServer';
import { TEST_START_TIME } from '@scoring/testing/builders';

import type { Clock } from '@/platform/device';
import { createServices, type AppServices } from '@/services/createServices';

import type { RecordedTrip, TripDetail } from '@/services/trips/Trip';
import { createRecordedTrip, createTestRegion } from './tripBuilders';
import { KillableSqlite } from './KillableSqlite';

export const CREDENTIALS = {
  email: 'driver@example.com',
  password: 'correct-horse',
};

/** `TestBackend` and the real server process of dev/contract both implement `Backend`. */
export interface Backend {
  clock: Clock;
  server: { adapter: AxiosAdapter };
}

export interface TestBackend extends Backend {
  clock: FakeClock;
  server: MemoryServer;
}

export function createTestBackend(): TestBackend {
  const clock = new FakeClock(TEST_START_TIME + 86_400_000);
  const server = new MemoryServer({ clock });
  server.addRegion(createTestRegion());
  return { clock, server };
}

/** Runs `createServices` on a `FakePlatform`. Until `sync.start()`, only `syncNow` starts a sync. */
export class TestPhone {
  readonly faults = new FaultSwitch(async () => undefined);
  readonly routing = createFakeRouting();
  readonly platform: FakePlatform<Clock>;
  readonly sqlite = new KillableSqlite(createMemorySqlite());
  services: AppServices;
  userId = '';

  private constructor(
    private readonly backend: Backend,
    clockOffsetMs: number,
  ) {
    this.platform = createFakePlatform<Clock>({
      clock: {
        getTime: () => backend.clock.getTime() + clockOffsetMs,
        startTimer: (callback, delayMs) =>
          backend.clock.startTimer(callback, delayMs),
      },
      openSqlite: () => this.sqlite.openConnection(),
    });
    this.services = this.launchApp();
  }

  /** Instances with the same `backend` and `email` share an account. */
  static async create(
    backend: Backend,
    { clockOffsetMs = 0, email = CREDENTIALS.email } = {},
  ): Promise<TestPhone> {
    const phone = new TestPhone(backend, clockOffsetMs);
    await phone.signIn(email);
    return phone;
  }

  async signIn(email = CREDENTIALS.email): Promise<void> {
    const { api, session, tokens } = this.services;
    const credentials = { ...CREDENTIALS, email };
    const issuedTokens = await api
      .postPublic('/auth/signin', credentials)
      .catch(() => api.postPublic('/auth/signup', credentials));
    this.userId = (await tokens.storeTokens(issuedTokens)).userId;
    await session.startSession(this.userId, email, issuedTokens.restoredAt);
  }

  /** Recreates `services` on the existing storage. */
  restartApp(): void {
    this.services = this.launchApp();
  }

  /** Calls `saveRecordedTrip` and `scoreTrip`, as `Recorder` does when a drive ends. */
  async recordTrip(trip: RecordedTrip = createRecordedTrip()): Promise<string> {
    await this.services.trips.saveRecordedTrip(trip);
    await this.services.tripScorer.scoreTrip(trip.id);
    return trip.id;
  }

  getTrip(id: string): Promise<TripDetail | null> {
    return this.services.trips.getTrip(id);
  }

  async listTripIds(): Promise<string[]> {
    const trips = await this.services.trips.listTrips({ limit: 10_000 });
    return trips.map(({ id }) => id);
  }

  async syncNow(): Promise<boolean> {
    return (await this.services.sync.syncNow()).isComplete;
  }

  /** Runs `action` once, after the next request to `route` is serialized and before the server receives it. */
  interruptRequest(route: string, action: () => Promise<unknown>): void {
    this.faults.setRule(async ({ method, url }) => {
      if (`${method} ${url}` === route) {
        this.faults.setFault('none');
        await action();
      }
      return 'none' as const;
    });
  }

  private launchApp(): AppServices {
    return createServices(this.platform, {
      apiUrl: 'https://api.example.com',
      httpAdapter: this.faults.wrapAdapter(this.backend.server.adapter),
      routing: this.routing,
    });
  }
}
