import type { Clock, Unsubscribe } from '@/platform/device';

interface Timer {
  dueAt: number;
  callback: () => void | Promise<void>;
}

/** `FakeClock` is a `Clock` whose time changes only through `advanceBy` and `advanceTo`. */
export class FakeClock implements Clock {
  private readonly timers = new Set<Timer>();

  constructor(private time: number = Date.now()) {}

  getTime(): number {
    return this.time;
  }

  startTimer(callback: Timer['callback'], delayMs: number): Unsubscribe {
    const timer = { dueAt: this.time + Math.max(0, delayMs), callback };
    this.timers.add(timer);
    return () => {
      this.timers.delete(timer);
    };
  }

  advanceBy(durationMs: number): Promise<void> {
    return this.advanceTo(this.time + durationMs);
  }

  /**
   * Runs and awaits each timer due by `targetTime`, in order. An earlier `targetTime` leaves
   * the time unchanged.
   */
  async advanceTo(targetTime: number): Promise<void> {
    for (
      let timer = this.findDueTimer(targetTime);
      timer;
      timer = this.findDueTimer(targetTime)
    ) {
      this.timers.delete(timer);
      this.time = Math.max(this.time, timer.dueAt);
      await timer.callback();
    }
    this.time = Math.max(this.time, targetTime);
  }

  cancelTimers(): void {
    this.timers.clear();
  }

  private findDueTimer(targetTime: number): Timer | undefined {
    return [...this.timers]
      .filter((timer) => timer.dueAt <= targetTime)
      .sort((first, second) => first.dueAt - second.dueAt)[0];
  }
}
