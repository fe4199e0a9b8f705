import { Injectable } from '@nestjs/common';
import { DatabaseService } from './database.service';

/** Every instance triggers each scheduled job. `JobRunner` runs it on the first instance that updates `job_runs`. */
@Injectable()
export class JobRunner {
  constructor(private readonly database: DatabaseService) {}

  /** Skips `job` if it started less than half a `period` ago; the margin tolerates clock skew between instances. */
  async runOncePer(
    period: 'minute' | 'hour',
    jobName: string,
    job: () => Promise<unknown>,
  ): Promise<void> {
    const { rowCount } = await this.database.query(
      `INSERT INTO job_runs (job_name, started_at) VALUES ($1, now())
       ON CONFLICT (job_name) DO UPDATE SET started_at = now()
         WHERE job_runs.started_at < now() - $2::interval / 2`,
      [jobName, `1 ${period}`],
    );
    if (rowCount === 1) await job();
  }
}
