import { Module } from '@nestjs/common';

import { HotspotsModule } from '../hotspots/hotspots.module';
import { RoadGraphModule } from '../road-graph/road-graph.module';
import { RoutesController } from './routes.controller';
import { RoutesService } from './routes.service';

@Module({
  imports: [HotspotsModule, RoadGraphModule],
  controllers: [RoutesController],
  providers: [RoutesService],
})
export class RoutesModule {}
