import { Module } from '@nestjs/common';
import { RoadGraphModule } from '../road-graph/road-graph.module';
import { HealthController } from './health.controller';

@Module({ imports: [RoadGraphModule], controllers: [HealthController] })
export class HealthModule {}
