import { Module } from '@nestjs/common';

import { CrashImportModule } from '../crash-import/crash-import.module';
import { RoadGraphModule } from '../road-graph/road-graph.module';
import { EvaluateRoutesCommand } from './evaluate-routes.command';
import { RouteEvaluationService } from './route-evaluation.service';

@Module({
  imports: [CrashImportModule, RoadGraphModule],
  providers: [EvaluateRoutesCommand, RouteEvaluationService],
})
export class RouteEvaluationModule {}
