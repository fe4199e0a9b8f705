import { Module } from '@nestjs/common';
import { SyncModule } from '../sync/sync.module';
import { PlannedRoutesController } from './planned-routes.controller';
import { PlannedRoutesRepository } from './planned-routes.repository';
import { PlannedRoutesService } from './planned-routes.service';

@Module({
  imports: [SyncModule],
  controllers: [PlannedRoutesController],
  providers: [PlannedRoutesService, PlannedRoutesRepository],
  exports: [PlannedRoutesRepository],
})
export class PlannedRoutesModule {}
