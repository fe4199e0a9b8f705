import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import { Cron, CronExpression, Interval } from '@nestjs/schedule';
import { type AppConfig, InjectConfig } from '../config/app-config';
import { JobRunner } from '../database/job-runner';
import { ErasureNoticesRepository } from './erasure-notices.repository';
import { InsurerClient } from './insurer.client';
import { InsurerRegistry } from './insurer.registry';
import type { Insurer } from './parse-insurers';

const POLL_INTERVAL_MS = 2_000;
const BATCH_SIZE = 20;

/** Delivers `erasure_notices` on every instance; `claimDueRequestIds` assigns each row to one instance. */
@Injectable()
export class ErasureNoticesService implements OnModuleDestroy {
  private readonly logger = new Logger(ErasureNoticesService.name);
  private readonly deliveriesByInsurerId = new Map<string, Promise<void>>();
  private isStopping = false;

  constructor(
    @InjectConfig() private readonly config: AppConfig,
    private readonly registry: InsurerRegistry,
    private readonly client: InsurerClient,
    private readonly notices: ErasureNoticesRepository,
    private readonly jobs: JobRunner,
  ) {}

  /** Runs one `sendBatches` loop per insurer, so that one insurer's timeout delays no other insurer. */
  @Interval(POLL_INTERVAL_MS)
  async sendDueNotices(): Promise<void> {
    await Promise.all(
      this.registry
        .listAllInsurers()
        .map(
          (insurer) =>
            this.deliveriesByInsurerId.get(insurer.id) ??
            this.startDelivery(insurer),
        ),
    );
  }

  @Cron(CronExpression.EVERY_HOUR)
  reportUndeliverableNotices(): Promise<void> {
    return this.jobs.runOncePer('hour', 'report-undeliverable-notices', () =>
      this.logUnconfiguredInsurers(),
    );
  }

  async onModuleDestroy(): Promise<void> {
    this.isStopping = true;
    await Promise.allSettled(this.deliveriesByInsurerId.values());
  }

  private async logUnconfiguredInsurers(): Promise<void> {
    const insurerIds = await this.notices.listUnconfiguredInsurerIds(
      this.registry.listAllInsurers().map(({ id }) => id),
    );
    for (const insurerId of insurerIds) {
      this.logger.error(
        `erasure_notices has rows for insurer ${insurerId}, which INSURERS lacks; add its entry with "regions": []`,
      );
    }
  }

  private startDelivery(insurer: Insurer): Promise<void> {
    const delivery = this.sendBatches(insurer).finally(() =>
      this.deliveriesByInsurerId.delete(insurer.id),
    );
    this.deliveriesByInsurerId.set(insurer.id, delivery);
    return delivery;
  }

  private async sendBatches(insurer: Insurer): Promise<void> {
    while (!this.isStopping) {
      const acknowledgedCount = await this.sendBatch(insurer);
      if (acknowledgedCount < BATCH_SIZE) return;
    }
  }

  private async sendBatch(insurer: Insurer): Promise<number> {
    const requestIds = await this.notices.claimDueRequestIds(
      insurer.id,
      BATCH_SIZE,
    );
    if (requestIds.length === 0) return 0;

    const acknowledgements = await Promise.all(
      requestIds.map((requestId) =>
        this.client.sendErasureNotice(
          insurer,
          requestId,
          AbortSignal.timeout(this.config.INSURER_TIMEOUT_MS),
        ),
      ),
    );
    const acknowledgedIds = requestIds.filter(
      (_requestId, index) => acknowledgements[index],
    );
    await this.notices.deleteNotices(insurer.id, acknowledgedIds);
    return acknowledgedIds.length;
  }
}
