import { Module } from '@nestjs/common';

import { GraphStorage } from './graph-storage';
import { RiskGraphService } from './risk-graph.service';
import { RoadGraphRepository } from './road-graph.repository';
import { RoadGraphService } from './road-graph.service';
import { RoadsRepository } from './roads.repository';
import { TrafficCountsRepository } from './traffic-counts.repository';
import { TrafficFlowService } from './traffic-flow.service';

const PROVIDERS = [
  GraphStorage,
  RiskGraphService,
  RoadGraphRepository,
  RoadGraphService,
  RoadsRepository,
  TrafficCountsRepository,
  TrafficFlowService,
];

@Module({ providers: PROVIDERS, exports: PROVIDERS })
export class RoadGraphModule {}
