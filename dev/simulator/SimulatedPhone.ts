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
import { FaultSwitch, MemoryServer } from '../memoryServer';
import { SAMPLE_DRIVERS } from '../seed/sampleDrivers';
import { KillableSqlite } from '../testing/KillableSqlite';
import { SimulatedProcess } from './SimulatedProcess';

const MAX_LISTED_TRIPS = 10_000;

export interface PhoneOptions {
  /** `parkedFix` is the initial position and clock time. */
  parkedFix: LocationFix;
  system?: PhoneSystem;
  preferences?: Partial<Preferences>;
  regions?: ScoringRegion[];
  geofenceLatencyMs?: number;
  /** `onProcessStart` is called with the `services` of each new process. */
  onProcessStart?: (services: AppServices) => void;
}

/**
 * Runs `AppServices` on a fake platform without React, and manages their process as the OS does.
 * `services` is replaced whenever the process ends, so read it again after each step.
 */
export class SimulatedPhone {
  /** `clock` is the true time, which the OS and `server` use. The app's clock adds `clockOffsetMs`. */
  readonly clock: FakeClock;
  readonly server: MemoryServer;
  readonly faults = new FaultSwitch(async () => undefined);
  readonly platform: FakePlatform;
  readonly sqlite = new KillableSqlite(createMemorySqlite());
  readonly routing = createFakeRouting();
  services: AppServices;
  private process: SimulatedProcess;
  private clockOffsetMs = 0;
  private activeTaskCount = 0;
  /** `isHeadless` is true from `killProcess` until the app enters the foreground. */
  private isHeadless = false;

  private constructor(private readonly options: PhoneOptions) {
    this.clock = new FakeClock(options.parkedFix.ts);
    this.server = new MemoryServer({ clock: this.clock });
    this.platform = createFakePlatform({
      clock: this.clock,
      openSqlite: () => this.sqlite.openConnection(),
      system: options.system,
    });
    const { lifecycle, location } = this.platform;
    location.geofenceLatencyMs = options.geofenceLatencyMs ?? 0;
    location.hooks = {
      runTask: (task) => this.runTask(task),
      // iOS suspends a background app after `onGpsStopped`, and can then terminate it.
      onGpsStopped: () => {
        if (options.system === 'ios' && !lifecycle.isForeground())
          this.killProcess();
      },
    };
    [this.process, this.services] = this.createProcess();
  }

  /**
   * Creates a signed-in `SimulatedPhone` with all permissions granted and the app in the
   * background.
   */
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
    if (isForeground && this.isHeadless) {
      this.isHeadless = false;
      await this.services.recorder.start();
    }
    await this.process.runWork(() => this.services.recorder.refresh());
    await this.process.runOverdueTimers();
  }

  runPeriodicTask(): Promise<void> {
    return this.runTask(() => this.services.account.runPeriodicWork());
  }

  /** Sets the system clock forward by `changeMs`. Fixes with satellite time keep their timestamps. */
  changeClock(changeMs: number, { hasSatelliteTime = false } = {}): void {
    this.clockOffsetMs += changeMs;
    if (!hasSatelliteTime) this.platform.location.fixTimeOffsetMs += changeMs;
  }

  reboot(): void {
    this.killProcess();
    this.platform.location.updateValue({ bootedAt: this.clock.getTime() });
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

  /**
   * Discards all in-memory state and timers, and creates new `services` in the background state.
   */
  killProcess(): void {
    this.isHeadless = true;
    this.sqlite.cancelKill();
    this.restartRuntime();
    this.platform.lifecycle.setForeground(false);
    this.platform.location.restoreTasks();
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

  private async runTask(task: () => Promise<unknown>): Promise<void> {
    const { process } = this;
    this.activeTaskCount++;
    try {
      await process.runWork(task);
      await process.runOverdueTimers();
    } finally {
      this.activeTaskCount--;
    }
    // Android destroys a headless JavaScript runtime when `activeTaskCount` reaches 0.
    if (
      this.isHeadless &&
      this.options.system !== 'ios' &&
      this.activeTaskCount === 0
    )
      this.restartRuntime();
  }

  /** Returns true in the foreground and during a task, and on iOS also while GPS is on. */
  private canRunTimers(): boolean {
    const { lifecycle, location } = this.platform;
    return (
      lifecycle.isForeground() ||
      this.activeTaskCount > 0 ||
      (this.options.system === 'ios' && location.getValue().gps !== null)
    );
  }

  private restartRuntime(): void {
    this.process.terminate();
    [this.process, this.services] = this.createProcess();
  }

  private createProcess(): [SimulatedProcess, AppServices] {
    const process = new SimulatedProcess({
      clock: this.clock,
      getClockOffsetMs: () => this.clockOffsetMs,
      canRunTimers: () => this.canRunTimers(),
    });
    const { openSqlite } = this.platform;
    const services = createServices(
      {
        ...this.platform,
        clock: process.clock,
        openSqlite: process.wrapSqlite(openSqlite),
      },
      {
        apiUrl: 'http://localhost',
        httpAdapter: process.wrapCall(
          this.faults.wrapAdapter(this.server.adapter),
        ),
        routing: this.routing,
      },
    );
    this.options.onProcessStart?.(services);
    return [process, services];
  }
}
