import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { Piscina } from 'piscina';
import { type AppConfig, InjectConfig } from '../config/app-config';
import { ChangeFeedRepository } from '../sync/change-feed.repository';
import type { TrackAnalysis } from './analyze-track';
import { RoadMatchService } from './road-match.service';
import {
  type ClaimedTrip,
  type TripKey,
  TripVerificationsRepository,
  type Verification,
} from './trip-verifications.repository';

const WORLD_BOUNDS = { west: -180, south: -90, east: 180, north: 90 };
/** `ANALYSIS_TIMEOUT_MS` terminates the worker thread before the lease of `claimDueTrip` expires. */
const ANALYSIS_TIMEOUT_MS = 45_000;
const WORKER_IDLE_TIMEOUT_MS = 600_000;

/** Drains the `trip_verifications` queue. Scoring runs in a worker thread, and map matching in Valhalla's process. */
@Injectable()
export class TripVerificationService
  implements OnApplicationBootstrap, OnModuleDestroy
{
  private readonly logger = new Logger(TripVerificationService.name);
  private readonly workerPool: Piscina<TripKey, TrackAnalysis | null>;
  private timer?: NodeJS.Timeout;
  private activeRun: Promise<void> | null = null;
  private checkedInputsJson: string | null = null;
  private isStopping = false;

  constructor(
    @InjectConfig() private readonly config: AppConfig,
    private readonly verifications: TripVerificationsRepository,
    private readonly roadMatch: RoadMatchService,
    private readonly changeFeed: ChangeFeedRepository,
  ) {
    this.workerPool = new Piscina({
      filename: require.resolve('./analyze-track.worker'),
      workerData: config,
      minThreads: 0,
      maxThreads: 1,
      idleTimeout: WORKER_IDLE_TIMEOUT_MS,
      // With `atomics` enabled an idle worker blocks its event loop, on which the pg pool depends.
      atomics: 'disabled',
    });
  }

  onApplicationBootstrap(): void {
    const intervalMs = this.config.TRIP_VERIFICATION_INTERVAL_MS;
    if (intervalMs === 0) return;
    this.timer = setInterval(() => void this.verifyDueTrips(), intervalMs);
  }

  async onModuleDestroy(): Promise<void> {
    this.isStopping = true;
    clearInterval(this.timer);
    await this.activeRun;
    await this.workerPool.destroy();
  }

  /** Resolves when no trip is due, and never rejects. Concurrent calls share `activeRun`. */
  verifyDueTrips(): Promise<void> {
    this.activeRun ??= this.drainQueue()
      .catch((error: unknown) =>
        this.logger.warn(`Trip verification is paused: ${String(error)}`),
      )
      .finally(() => (this.activeRun = null));
    return this.activeRun;
  }

  private async drainQueue(): Promise<void> {
    while (!this.isStopping) {
      await this.queueStaleTrips();
      const trip = await this.verifications.claimDueTrip();
      if (!trip) return;
      await this.verifyTrip(trip).catch((error: unknown) =>
        this.logger.error(
          `Verification of trip ${trip.tripId} failed and is retried after its lease: ${String(error)}`,
        ),
      );
    }
  }

  /**
   * `queueStaleTrips` runs after each of this instance's writes, so that a result saved during an
   * import is also requeued.
   */
  private async queueStaleTrips(): Promise<void> {
    const inputsJson = JSON.stringify(
      await this.verifications.getInputKeys(WORLD_BOUNDS),
    );
    if (inputsJson === this.checkedInputsJson) return;
    await this.verifications.queueStaleTrips();
    this.checkedInputsJson = inputsJson;
  }

  private async verifyTrip(trip: ClaimedTrip): Promise<void> {
    const analysis = await this.workerPool.run(trip, {
      signal: AbortSignal.timeout(ANALYSIS_TIMEOUT_MS),
    });
    if (!analysis) return;

    const { verification, matchChunks } = analysis;
    const hasPassedMatching = ['verified', 'unscored'].includes(trip.status);
    const isOffRoad =
      !hasPassedMatching &&
      (await this.roadMatch.isOffRoad(
        matchChunks,
        verification.status === 'verified',
      ));
    await this.saveVerification(
      trip,
      isOffRoad ? { ...verification, status: 'offRoad' } : verification,
    );
  }

  /**
   * A new `change_number` makes each phone download the trip, so `saveVerification` assigns one
   * only when `status` changes.
   */
  private async saveVerification(
    trip: ClaimedTrip,
    verification: Verification,
  ): Promise<void> {
    if (verification.status === trip.status) {
      return this.verifications.saveVerification(trip, verification);
    }
    await this.changeFeed.writeChanges(
      trip.userId,
      1,
      async (transaction, changeNumber) => {
        await this.verifications.setChangeNumber(
          transaction,
          trip,
          changeNumber,
        );
        await this.verifications.saveVerification(
          trip,
          verification,
          transaction,
        );
      },
    );
  }
}
