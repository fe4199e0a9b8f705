import { Module } from '@nestjs/common';
import { BatchWorkerPool } from './batch-worker-pool';
import { ChangeFeedRepository } from './change-feed.repository';
import { SyncService } from './sync.service';

@Module({
  providers: [BatchWorkerPool, SyncService, ChangeFeedRepository],
  exports: [SyncService, ChangeFeedRepository],
})
export class SyncModule {}
