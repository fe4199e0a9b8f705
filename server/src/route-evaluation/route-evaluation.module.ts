import { Module } from '@nestjs/common';

import { RoadGraphModule } from '../road-graph/road-graph.module';
import { EvaluateRoutesCommand } from './evaluate-routes.command';
import { RouteEvaluationService } from './route-evaluation.service';

@Module({
  imports: [RoadGraphModule],
  providers: [EvaluateRoutesCommand, RouteEvaluationService],
})
export class RouteEvaluationModule {}
