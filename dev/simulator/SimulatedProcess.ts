import type { Clock } from '@/platform/device';
import type {
  SqliteConnection,
  SqliteOpener,
  SqlValue,
} from '@/platform/sqlite';

interface ProcessOptions {
  clock: Clock;
  getClockOffsetMs: () => number;
  canRunTimers: () => boolean;
}

type TimerCallback = Parameters<Clock['startTimer']>[0];

/**
 * `SimulatedProcess` is one JavaScript runtime of the app. After `terminate`, its timers never fire
 * and its I/O never settles.
 */
export class SimulatedProcess {
  readonly clock: Clock;
  private isTerminated = false;
  /** `pendingRuns` holds the `resolve` function of each pending `runWork`. */
  private readonly pendingRuns = new Set<() => void>();
  private readonly overdueTimers = new Set<{ callback: TimerCallback }>();

  constructor(private readonly options: ProcessOptions) {
    this.clock = {
      getTime: () => options.clock.getTime() + options.getClockOffsetMs(),
      startTimer: (callback, delayMs) => {
        const timer = { callback };
        const cancel = options.clock.startTimer(async () => {
          if (options.canRunTimers()) await this.runWork(callback);
          else this.overdueTimers.add(timer);
        }, delayMs);
        return () => {
          cancel();
          this.overdueTimers.delete(timer);
        };
      },
    };
  }

  /** Settles when `work` does, or resolves when the process terminates. */
  runWork(work: () => unknown): Promise<void> {
    if (this.isTerminated) return Promise.resolve();
    return new Promise((resolve, reject) => {
      this.pendingRuns.add(resolve);
      Promise.resolve(work())
        .then(() => resolve(), reject)
        .finally(() => this.pendingRuns.delete(resolve));
    });
  }

  /** Runs the timers that became due while `canRunTimers` was false. */
  async runOverdueTimers(): Promise<void> {
    for (const timer of this.overdueTimers) {
      if (!this.options.canRunTimers()) return;
      this.overdueTimers.delete(timer);
      await this.runWork(timer.callback);
    }
  }

  terminate(): void {
    this.isTerminated = true;
    this.pendingRuns.forEach((resolve) => resolve());
  }

  /** Wraps `call`, so that it is neither invoked nor settled after `terminate`. */
  wrapCall<Arguments extends unknown[], Result>(
    call: (...callArguments: Arguments) => Promise<Result>,
  ): (...callArguments: Arguments) => Promise<Result> {
    return (...callArguments) =>
      this.isTerminated ? new Promise(() => undefined) : call(...callArguments);
  }

  wrapSqlite(openSqlite: SqliteOpener): SqliteOpener {
    return this.wrapCall(async (): Promise<SqliteConnection> => {
      const connection = await openSqlite();
      return {
        executeScript: this.wrapCall(connection.executeScript),
        runStatement: this.wrapCall(connection.runStatement),
        selectRows: <Row>(sql: string, params: SqlValue[]) =>
          this.wrapCall(connection.selectRows<Row>)(sql, params),
      };
    });
  }
}
