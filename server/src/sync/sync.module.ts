import { Module } from '@nestjs/common';
import { ChangeFeedRepository } from './change-feed.repository';
import { SyncService } from './sync.service';

@Module({
  providers: [SyncService, ChangeFeedRepository],
  exports: [SyncService, ChangeFeedRepository],
})
export class SyncModule {}
