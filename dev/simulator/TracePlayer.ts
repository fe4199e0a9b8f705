import type { LatLon } from '@scoring';

import type { LocationFix } from '@/platform/recording';
import type { AppServices } from '@/services/createServices';
import { SAMPLING_BY_MODE } from '@/services/recording/detection/thresholds';

import type { FakePlatform } from '../fakes/createFakePlatform';
import { createParkedFix, GpsTrace } from './GpsTrace';
import type { SimulatorClock } from './SimulatorClock';

/**
 * `GUIDED_FIX_STRIDE` delivers enough fixes to confirm a deviation within
 * `MISSED_TURN_OVERSHOOT_M`.
 */
const GUIDED_FIX_STRIDE = 2;

interface TracePlayerOptions {
  platform: FakePlatform<SimulatorClock>;
  services: AppServices;
  getSpeedUp: () => number;
  onStart: () => void;
  onStop: () => void;
}

/** Delivers the fixes of one `GpsTrace` at a time to `platform.location`, and advances `platform.clock`. */
export class TracePlayer {
  private activeTrace: GpsTrace | null = null;

  constructor(private readonly options: TracePlayerOptions) {}

  getPosition(): LatLon {
    const { lat, lon } = this.options.platform.location.getValue().position;
    return { lat, lon };
  }

  async deliverStationaryFix(): Promise<void> {
    const { clock, location } = this.options.platform;
    await location.movePhone(
      createParkedFix(this.getPosition(), clock.getTime()),
    );
  }

  /** Plays the trace that `script` builds from `getPosition`, and replaces `activeTrace`. */
  async playTrace(script: (trace: GpsTrace) => GpsTrace): Promise<void> {
    const { platform, services, getSpeedUp, onStart } = this.options;
    // `refresh` registers the geofence before the first fix is played.
    await services.recorder.refresh();
    const trace = script(
      new GpsTrace(this.getPosition(), platform.clock.getTime()),
    );
    const fixes = await this.selectFixes(trace.fixes);
    this.activeTrace = trace;
    onStart();
    try {
      for (const fix of fixes) {
        const delayMs = 1000 / getSpeedUp();
        if (delayMs > 0)
          await new Promise((resolve) => setTimeout(resolve, delayMs));
        if (this.activeTrace !== trace) return;
        await platform.clock.advanceTo(fix.ts);
        await platform.location.movePhone(fix);
      }
    } finally {
      if (this.activeTrace === trace) this.cancelPlayback();
    }
  }

  cancelPlayback(): void {
    this.activeTrace = null;
    this.options.onStop();
  }

  /** When `getSpeedUp` returns `Infinity`, drops the `fixes` that sampling would discard, to reduce renders. */
  private async selectFixes(fixes: LocationFix[]): Promise<LocationFix[]> {
    const { services, getSpeedUp } = this.options;
    const { trackingMode } = await services.preferences.getPreferences();
    const isGuided = Boolean(services.guidance.getView()?.navigation);
    if (getSpeedUp() < Infinity || trackingMode === 'high') return fixes;
    const stride = isGuided
      ? GUIDED_FIX_STRIDE
      : SAMPLING_BY_MODE.balanced.intervalMs / 1000;
    return fixes.filter(
      (_fix, index) => (fixes.length - 1 - index) % stride === 0,
    );
  }
}
