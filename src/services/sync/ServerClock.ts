import type { Clock } from '@/platform/device';
import type {
  UserValueKey,
  UserValueStore,
} from '@/services/session/UserValueStore';

const OFFSET_KEY: UserValueKey<number> = {
  name: 'serverClockOffsetMs',
  defaultValue: 0,
};

/**
 * `ServerClock` estimates the server's time from the device clock, so that edit times are
 * comparable across devices.
 */
export class ServerClock {
  constructor(
    private readonly clock: Clock,
    private readonly userValues: UserValueStore,
  ) {}

  /** Returns the estimated server time in Unix milliseconds. */
  async getTime(): Promise<number> {
    const offsetMs = await this.userValues.getValue(OFFSET_KEY);
    return Math.round(this.clock.getTime() + offsetMs);
  }

  /**
   * Requires a `serverTime` from a response that has just arrived. The response latency can only
   * make `getTime` earlier than the server's time.
   */
  async calibrate(userId: string, serverTime: string): Promise<void> {
    const offsetMs = Date.parse(serverTime) - this.clock.getTime();
    await this.userValues.updateValue(OFFSET_KEY, () => offsetMs, userId);
  }
}
