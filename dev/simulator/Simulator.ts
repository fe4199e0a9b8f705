import { decodePolyline } from '@rules/polyline';
import { getDestinationPoint, slicePath, type LatLon } from '@scoring';

import type { PermissionKind } from '@/platform/recording';
import type { AppServices } from '@/services/createServices';
import type { RouteView } from '@/services/guidance/guidanceView';
import {
  getRouteBearingDeg,
  sliceRoute,
} from '@/services/guidance/GuidedRoute';
import { ListenerSet } from '@/utils/ListenerSet';

import type { FakePlatform } from '../fakes/createFakePlatform';
import { ALL_PERMISSIONS_GRANTED } from '../fakes/FakePermissions';
import type { FakeSpeech } from '../fakes/FakeSpeech';
import type { InsurerBehavior } from '../insurers/insurerCatalog';
import {
  FAULTS,
  type Fault,
  type FaultSwitch,
} from '../memoryServer/FaultSwitch';
import { SAMPLE_DRIVERS, type SampleDriverName } from '../seed/sampleDrivers';
import type { PreviewConfig } from '../stack/previewConfig';
import {
  scriptAcceptanceCheck4,
  scriptAcceptanceCheck5,
} from './acceptanceScripts';
import { createParkedFix } from './GpsTrace';
import type { SimulatorClock } from './SimulatorClock';
import { TracePlayer } from './TracePlayer';

/** `PARKING_DURATION_S` exceeds `STOP_TIMEOUT_MS` plus the fix interval of every tracking mode. */
const PARKING_DURATION_S = 320;
const MISSED_TURN_OVERSHOOT_M = 90;
const HEARTBEAT_MS = 1000;
/** `PANEL_SPEED_UP` is the initial `speedUp` when the panel is visible. */
const PANEL_SPEED_UP = 20;

export const SERVER_FAULTS = FAULTS.filter((fault) => fault !== 'offline');

interface SimulatorState {
  isPlaying: boolean;
  isOnline: boolean;
  serverFault: Fault;
  /**
   * `speedUp` is the number of simulated seconds per real second; `Infinity` plays fixes without a
   * delay.
   */
  speedUp: number;
  hasSignal: boolean;
}

interface DriveOptions {
  speedKmh?: number;
  /** Playback ends at `untilM`, and the drive remains in progress. */
  untilM?: number;
}

interface SimulatorOptions {
  platform: FakePlatform<SimulatorClock>;
  services: AppServices;
  faults: FaultSwitch;
  config: PreviewConfig;
}

/** Plays GPS traces and injects faults, for `SimulatorPanel` and the end-to-end tests. */
export class Simulator extends ListenerSet<SimulatorState> {
  private state: SimulatorState = {
    isPlaying: false,
    isOnline: true,
    serverFault: 'none',
    speedUp: Infinity,
    hasSignal: true,
  };

  private readonly player: TracePlayer;

  constructor(private readonly options: SimulatorOptions) {
    super();
    this.player = new TracePlayer({
      platform: options.platform,
      services: options.services,
      getSpeedUp: () => this.state.speedUp,
      onStart: () => this.updateState({ isPlaying: true, hasSignal: true }),
      onStop: () => this.updateState({ isPlaying: false }),
    });
    if (options.config.isPanelVisible) this.setSpeedUp(PANEL_SPEED_UP);
    setInterval(() => {
      if (this.state.hasSignal && !this.state.isPlaying) {
        void this.player.deliverStationaryFix();
      }
    }, HEARTBEAT_MS);
  }

  get speech(): FakeSpeech {
    return this.options.platform.speech;
  }

  getState(): SimulatorState {
    return this.state;
  }

  getPosition(): LatLon {
    return this.player.getPosition();
  }

  setSpeedUp(speedUp: number): void {
    this.updateState({ speedUp });
  }

  setSignal(hasSignal: boolean): void {
    this.updateState({ hasSignal });
  }

  /** Sets the device position to `position` without recording a drive. */
  async parkAt(position: LatLon): Promise<void> {
    const { platform, services } = this.options;
    this.cancelPlayback();
    await services.recorder.stop();
    platform.location.updateValue({
      position: createParkedFix(position, platform.clock.getTime()),
    });
    await services.recorder.start();
  }

  drivePath(
    points: LatLon[],
    { speedKmh, untilM }: DriveOptions = {},
  ): Promise<void> {
    return this.player.playTrace((trace) =>
      untilM === undefined
        ? trace.followPath(points, speedKmh).stayParked(PARKING_DURATION_S)
        : trace.followPath(slicePath(points, 0, untilM), speedKmh),
    );
  }

  /** Plays the fastest route from `getPosition` to `lat` and `lon`. */
  async driveTo({ lat, lon }: LatLon, options?: DriveOptions): Promise<void> {
    const {
      routes: [route],
    } = await this.options.services.routing.getRoutes(this.getPosition(), {
      lat,
      lon,
    });
    if (!route) throw new Error(`getRoutes returned no route to ${lat},${lon}`);
    await this.drivePath(decodePolyline(route.polyline), options);
  }

  /** Follows the guided route from the car's offset on it, so that a call can resume after `untilM`. */
  async drivePlan(options?: DriveOptions): Promise<void> {
    const { route, offsetM } = await this.getNavigation();
    await this.drivePath(sliceRoute(route, offsetM, Infinity), options);
  }

  /** Follows the guided route to its next turn, and continues straight for `MISSED_TURN_OVERSHOOT_M`. */
  async missNextTurn(): Promise<void> {
    const { route, offsetM, maneuver } = await this.getNavigation();
    const points = sliceRoute(route, offsetM, maneuver.offsetM);
    const bearingDeg = getRouteBearingDeg(route, maneuver.offsetM - 10, 5);
    const end = getDestinationPoint(
      points[points.length - 1],
      bearingDeg,
      MISSED_TURN_OVERSHOOT_M,
    );
    await this.drivePath([...points, end], { untilM: Infinity });
  }

  /** Plays a straight trace of `distanceM` along `bearingDeg`, without a final stop. */
  driveStraight(distanceM: number, bearingDeg = 0): Promise<void> {
    return this.player.playTrace((trace) =>
      trace.moveStraight(distanceM, undefined, bearingDeg),
    );
  }

  stayParked(durationS = PARKING_DURATION_S): Promise<void> {
    return this.player.playTrace((trace) => trace.stayParked(durationS));
  }

  runAcceptanceCheck4(): Promise<void> {
    return this.player.playTrace(scriptAcceptanceCheck4);
  }

  runAcceptanceCheck5(): Promise<void> {
    return this.player.playTrace(scriptAcceptanceCheck5);
  }

  cancelPlayback(): void {
    this.player.cancelPlayback();
  }

  setOnline(isOnline: boolean): void {
    this.updateState({ isOnline });
    this.applyFault();
    this.options.platform.network.setOnline(isOnline);
  }

  setServerFault(serverFault: Fault): void {
    this.updateState({ serverFault });
    this.applyFault();
  }

  async setInsurerBehavior(
    insurerId: string,
    behavior: InsurerBehavior,
  ): Promise<void> {
    await fetch(
      `${this.options.config.insurerControlUrl}/${insurerId}/${behavior}`,
      { method: 'POST' },
    );
  }

  /** `level` is a fraction from 0 to 1. */
  async setBatteryLevel(level: number): Promise<void> {
    this.options.platform.battery.updateValue({ level });
    await this.options.services.recorder.refresh();
  }

  setGeofenceLatency(minutes: number): void {
    this.options.platform.location.geofenceLatencyMs = minutes * 60_000;
  }

  setPromptAnswer(answer: 'granted' | 'denied'): void {
    this.options.platform.systemPermissions.promptAnswer = answer;
  }

  grantPermissions(): Promise<void> {
    return this.changeSystemPermissions((permissions) =>
      permissions.updateValue(ALL_PERMISSIONS_GRANTED),
    );
  }

  revokePermission(kind: PermissionKind): Promise<void> {
    return this.changeSystemPermissions((permissions) =>
      permissions.revokePermission(kind),
    );
  }

  async signInAs(name: SampleDriverName): Promise<void> {
    const { account } = this.options.services;
    await this.grantPermissions();
    await account.signIn(SAMPLE_DRIVERS[name]);
    await account.finishOnboarding();
  }

  private async changeSystemPermissions(
    change: (permissions: FakePlatform['systemPermissions']) => void,
  ): Promise<void> {
    const { platform, services } = this.options;
    platform.lifecycle.setForeground(false);
    change(platform.systemPermissions);
    platform.lifecycle.setForeground(true);
    await services.recorder.refresh();
  }

  /** Returns the `RouteView` after `deliverStationaryFix` has ended the previous playback's extrapolation. */
  private async getNavigation(): Promise<RouteView> {
    const { platform, services } = this.options;
    await platform.clock.advanceTo(platform.clock.getTime() + HEARTBEAT_MS);
    await this.player.deliverStationaryFix();
    const navigation = services.guidance.getView()?.navigation;
    if (!navigation)
      throw new Error(
        'No guided drive is open; tap "Start drive" on Plan first',
      );
    return navigation;
  }

  private applyFault(): void {
    const { isOnline, serverFault } = this.state;
    this.options.faults.setFault(isOnline ? serverFault : 'offline');
  }

  private updateState(changes: Partial<SimulatorState>): void {
    this.state = { ...this.state, ...changes };
    this.publish(this.state);
  }
}
