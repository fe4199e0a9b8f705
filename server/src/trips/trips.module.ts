import { Module } from '@nestjs/common';
import { SyncModule } from '../sync/sync.module';
import { TripsController } from './trips.controller';
import { TripsRepository } from './trips.repository';
import { TripsService } from './trips.service';

@Module({
  imports: [SyncModule],
  controllers: [TripsController],
  providers: [TripsService, TripsRepository],
  exports: [TripsRepository],
})
export class TripsModule {}
