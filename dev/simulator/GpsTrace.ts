import {
  getBearingDeg,
  getDestinationPoint,
  getPointAtOffset,
  measurePath,
  type LatLon,
} from '@scoring';

import type { LocationFix } from '@/platform/recording';

const ACCURACY_M = 5;
const MPS_PER_KMH = 1 / 3.6;
const DEFAULT_SPEED_KMH = 40;

export function createParkedFix({ lat, lon }: LatLon, ts: number): LocationFix {
  return { lat, lon, ts, accuracyM: ACCURACY_M, speedMps: 0, bearingDeg: null };
}

/**
 * `GpsTrace` builds noise-free `fixes` at 1 Hz. Each method continues from the last position and
 * timestamp.
 */
export class GpsTrace {
  readonly fixes: LocationFix[] = [];

  constructor(
    private position: LatLon,
    private ts: number,
  ) {}

  followPath(points: readonly LatLon[], speedKmh = DEFAULT_SPEED_KMH): this {
    const path = measurePath(points);
    const speedMps = speedKmh * MPS_PER_KMH;
    const fixCount = Math.ceil(path.lengthM / speedMps - 1e-6);
    for (let fixNumber = 1; fixNumber <= fixCount; fixNumber++) {
      const offsetM = Math.min(path.lengthM, fixNumber * speedMps);
      this.position = getPointAtOffset(path, offsetM);
      const bearingDeg = getBearingDeg(
        getPointAtOffset(path, offsetM - 1),
        this.position,
      );
      this.appendFix({ speedMps, bearingDeg });
    }
    return this;
  }

  moveStraight(
    distanceM: number,
    speedKmh = DEFAULT_SPEED_KMH,
    bearingDeg = 0,
  ): this {
    return this.followPath(
      [
        this.position,
        getDestinationPoint(this.position, bearingDeg, distanceM),
      ],
      speedKmh,
    );
  }

  stayParked(durationS: number): this {
    for (let second = 0; second < durationS; second++) this.appendFix({});
    return this;
  }

  /** Advances by `durationS` and moves `distanceM` north without appending a fix. */
  loseSignal(durationS: number, distanceM = 0): this {
    this.ts += durationS * 1000;
    this.position = getDestinationPoint(this.position, 0, distanceM);
    return this;
  }

  private appendFix(motion: Partial<LocationFix>): void {
    this.ts += 1000;
    this.fixes.push({ ...createParkedFix(this.position, this.ts), ...motion });
  }
}
