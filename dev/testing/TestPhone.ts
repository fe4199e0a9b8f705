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

const CREDENTIALS = { email: 'driver@example.com', password: 'correct-horse' };

export interface TestBackend {
  clock: FakeClock;
  server: MemoryServer;
}

export function createTestBackend(): TestBackend {
  const clock = new FakeClock(TEST_START_TIME + 86_400_000);
  const server = new MemoryServer({ clock });
  server.addRegion(createTestRegion());
  return { clock, server };
}

/** The real services on a fake device. It syncs only when told to, until `sync.start()`. */
export class TestPhone {
  readonly faults = new FaultSwitch(async () => undefined);
  readonly routing = createFakeRouting();
  readonly platform: FakePlatform<Clock>;
  readonly sqlite = new KillableSqlite(createMemorySqlite());
  services: AppServices;
  userId = '';

  private constructor(
    private readonly backend: TestBackend,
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

  /** Phones of one backend share an account, unless `email` differs. */
  static async create(
    backend: TestBackend,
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
    await session.startSession(this.userId, email);
  }

  /** Starts a new process on the same storage. */
  restartApp(): void {
    this.services = this.launchApp();
  }

  /** Saves and scores a trip, as the recorder does at the end of a drive. */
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

  /** Runs `action` once, after the app has built its next request to `route` and before the server receives it. */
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
