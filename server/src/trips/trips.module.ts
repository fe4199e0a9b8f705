import { Module } from '@nestjs/common';
import { HotspotsModule } from '../hotspots/hotspots.module';
import { SyncModule } from '../sync/sync.module';
import { TripScoresRepository } from './trip-scores.repository';
import { TripScoresService } from './trip-scores.service';
import { TripsController } from './trips.controller';
import { TripsRepository } from './trips.repository';
import { TripsService } from './trips.service';

@Module({
  imports: [HotspotsModule, SyncModule],
  controllers: [TripsController],
  providers: [
    TripsService,
    TripsRepository,
    TripScoresService,
    TripScoresRepository,
  ],
  exports: [TripsRepository, TripScoresService],
})
export class TripsModule {}
