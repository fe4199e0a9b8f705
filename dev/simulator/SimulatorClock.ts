import type { Clock, Unsubscribe } from '@/platform/device';

import { FakeClock } from '../fakes/FakeClock';
import type { TextStorage } from '../fakes/FakeTokenStorage';
import { StoredValue } from '../fakes/StoredValue';

const TICK_MS = 50;

/** `SimulatorClock` is a `Clock` that adds a persisted offset, `skippedMs`, to the system time. */
export class SimulatorClock implements Clock {
  private readonly offset: StoredValue<{ skippedMs: number }>;
  private readonly timers: FakeClock;

  constructor(storage: TextStorage) {
    this.offset = new StoredValue(storage, 'fairmile.clock', { skippedMs: 0 });
    this.timers = new FakeClock(this.getTime());
    setInterval(() => void this.timers.advanceTo(this.getTime()), TICK_MS);
  }

  getTime(): number {
    return Date.now() + this.offset.getValue().skippedMs;
  }

  startTimer(
    callback: () => void | Promise<void>,
    delayMs: number,
  ): Unsubscribe {
    return this.timers.startTimer(
      callback,
      this.getTime() + delayMs - this.timers.getTime(),
    );
  }

  /** Increases `skippedMs` to reach `targetTime`, and awaits the timers that are due. */
  advanceTo(targetTime: number): Promise<void> {
    const { skippedMs } = this.offset.getValue();
    this.offset.updateValue({
      skippedMs: Math.max(skippedMs, targetTime - Date.now()),
    });
    return this.timers.advanceTo(this.getTime());
  }
}
