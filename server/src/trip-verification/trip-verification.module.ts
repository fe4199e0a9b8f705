import { Module } from '@nestjs/common';
import { RoadGraphModule } from '../road-graph/road-graph.module';
import { SyncModule } from '../sync/sync.module';
import { RoadMatchService } from './road-match.service';
import { TripVerificationService } from './trip-verification.service';
import { TripVerificationsRepository } from './trip-verifications.repository';

@Module({
  imports: [RoadGraphModule, SyncModule],
  providers: [
    RoadMatchService,
    TripVerificationService,
    TripVerificationsRepository,
  ],
})
export class TripVerificationModule {}
