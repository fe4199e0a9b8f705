import type { ScoringRegion } from '@scoring';

import type { LocationFix } from '@/platform/recording';
import { createServices, type AppServices } from '@/services/createServices';
import type { Preferences } from '@rules/preferences';
import type { TripDetail } from '@/services/trips/Trip';

import { createFakeRouting } from '../fakeRouting';
import {
  createFakePlatform,
  type FakePlatform,
} from '../fakes/createFakePlatform';
import { createMemorySqlite } from '../fakes/createMemorySqlite';
import { FakeClock } from '../fakes/FakeClock';
import type { PhoneSystem } from '../fakes/FakeLocation';
import { ALL_PERMISSIONS_GRANTED } from '../fakes/FakePermissions';
import { createMemoryStorage } from '../fakes/FakeTokenStorage';
import { FaultSwitch, MemoryServer } from '../memoryServer';
import { SAMPLE_DRIVERS } from '../seed/sampleDrivers';
import { KillableSqlite } from '../testing/KillableSqlite';

const MAX_LISTED_TRIPS = 10_000;

export interface PhoneOptions {
  /** The initial position and clock time. */
  parkedFix: LocationFix;
  system?: PhoneSystem;
  preferences?: Partial<Preferences>;
  regions?: ScoringRegion[];
}

/** Runs `AppServices` on a fake platform without React, with a clock that advances to each played fix. */
export class SimulatedPhone {
  readonly clock: FakeClock;
  readonly server: MemoryServer;
  readonly faults = new FaultSwitch(async () => undefined);
  platform: FakePlatform;
  services: AppServices;
  readonly sqlite = new KillableSqlite(createMemorySqlite());
  private readonly storage = createMemoryStorage();

  private constructor(private readonly options: PhoneOptions) {
    this.clock = new FakeClock(options.parkedFix.ts);
    this.server = new MemoryServer({ clock: this.clock });
    [this.platform, this.services] = this.createProcess();
  }

  /** Creates a signed-in phone with all permissions granted and the app in the background. */
  static async create(options: PhoneOptions): Promise<SimulatedPhone> {
    const phone = new SimulatedPhone(options);
    const { platform, services, server } = phone;
    options.regions?.forEach((region) => server.addRegion(region));
    platform.systemPermissions.updateValue(ALL_PERMISSIONS_GRANTED);
    platform.location.updateValue({ position: options.parkedFix });
    await services.account.signUp(SAMPLE_DRIVERS.commuter);
    await services.preferences.updatePreferences(options.preferences ?? {});
    await services.recorder.start();
    await services.sync.syncNow();
    await services.hotspotCache.prefetchRegionAt(options.parkedFix);
    await phone.setForeground(false);
    return phone;
  }

  async setForeground(isForeground: boolean): Promise<void> {
    this.platform.lifecycle.setForeground(isForeground);
    await this.services.recorder.refresh();
  }

  /**
   * Plays `fixes`, which must be sorted by `ts`. The recorder receives only those that match
   * its subscriptions.
   */
  async playFixes(fixes: readonly LocationFix[]): Promise<void> {
    for (let index = 0; index < fixes.length;) {
      const fix = fixes[index++];
      const simultaneousFixes: LocationFix[] = [];
      while (fixes[index]?.ts === fix.ts)
        simultaneousFixes.push(fixes[index++]);
      await this.clock.advanceTo(fix.ts);
      await this.platform.location.movePhone(fix, ...simultaneousFixes);
    }
  }

  /** Discards all in-memory state and timers, and creates new services in the background state. */
  killProcess(): void {
    this.services.sync.stop();
    this.sqlite.cancelKill();
    this.clock.cancelTimers();
    [this.platform, this.services] = this.createProcess();
    this.platform.lifecycle.setForeground(false);
  }

  /** Returns the trips sorted by `startedAt`, ascending. */
  async listTrips(): Promise<TripDetail[]> {
    const { trips } = this.services;
    const summaries = await trips.listTrips({ limit: MAX_LISTED_TRIPS });
    const details = await Promise.all(
      summaries.reverse().map(({ id }) => trips.getTrip(id)),
    );
    return details.filter((trip) => trip !== null);
  }

  private createProcess(): [FakePlatform, AppServices] {
    const { clock, storage } = this;
    const openSqlite = () => this.sqlite.openConnection();
    const platform = createFakePlatform({
      clock,
      openSqlite,
      storage,
      system: this.options.system,
    });
    const services = createServices(platform, {
      apiUrl: 'http://localhost',
      httpAdapter: this.faults.wrapAdapter(this.server.adapter),
      routing: createFakeRouting(),
    });
    return [platform, services];
  }
}
