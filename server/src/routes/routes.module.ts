import {
  type MiddlewareConsumer,
  Module,
  type NestModule,
} from '@nestjs/common';

import { HotspotsModule } from '../hotspots/hotspots.module';
import { RoadGraphModule } from '../road-graph/road-graph.module';
import { OverloadMiddleware } from './overload.middleware';
import { RouteQueue } from './route-queue';
import { RoutesController } from './routes.controller';
import { RoutesService } from './routes.service';

@Module({
  imports: [HotspotsModule, RoadGraphModule],
  controllers: [RoutesController],
  providers: [RouteQueue, RoutesService],
})
export class RoutesModule implements NestModule {
  configure(consumer: MiddlewareConsumer): void {
    consumer.apply(OverloadMiddleware).forRoutes(RoutesController);
  }
}
