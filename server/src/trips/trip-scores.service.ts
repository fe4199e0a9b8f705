import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { decodeTrack } from '@rules/trackCodec';
import { buildTrackPath, scoreTrack, type TrackPoint } from '@scoring';
import { JobRunner } from '../database/job-runner';
import { HotspotsService } from '../hotspots/hotspots.service';
import {
  type ScoreSummary,
  TripScoresRepository,
  type Verification,
} from './trip-scores.repository';

/** Leaves most of the app's 10 s timeout to the insurers. */
const REQUEST_TIME_LIMIT_MS = 1_000;
const JOB_TIME_LIMIT_MS = 20_000;

/** Scores trips from their points on the server's current datasets, whatever the phone reported. */
@Injectable()
export class TripScoresService {
  constructor(
    private readonly scores: TripScoresRepository,
    private readonly hotspots: HotspotsService,
    private readonly jobs: JobRunner,
  ) {}

  async verifyTrack(points: TrackPoint[]): Promise<Verification> {
    const { datasetFingerprint, regions } = await this.hotspots.loadScoringData(
      buildTrackPath(points).points,
    );
    const result = scoreTrack(points, regions);
    const verifiedScore = result.status === 'scored' ? result.score : null;
    return { verifiedScore, datasetFingerprint };
  }

  /** The figures that insurers receive. */
  async getScoreSummary(userId: string): Promise<ScoreSummary> {
    await this.verifyStaleTrips(userId, REQUEST_TIME_LIMIT_MS);
    const fingerprint = await this.hotspots.getDatasetFingerprint();
    return this.scores.getScoreSummary(userId, fingerprint);
  }

  /** Works through all users' trips after an import. */
  @Cron(CronExpression.EVERY_MINUTE)
  verifyAllStaleTrips(): Promise<void> {
    return this.jobs.runOncePer('minute', 'verify-stale-trips', () =>
      this.verifyStaleTrips(null, JOB_TIME_LIMIT_MS),
    );
  }

  private async verifyStaleTrips(
    userId: string | null,
    timeLimitMs: number,
  ): Promise<void> {
    const deadlineMs = Date.now() + timeLimitMs;
    while (Date.now() < deadlineMs) {
      const fingerprint = await this.hotspots.getDatasetFingerprint();
      const staleTracks = await this.scores.listStaleTracks(
        fingerprint,
        userId,
      );
      if (staleTracks.length === 0) return;
      for (const staleTrack of staleTracks) {
        const verification = await this.verifyTrack(
          decodeTrack(staleTrack.track),
        );
        await this.scores.saveVerification(staleTrack, verification);
      }
    }
  }
}
