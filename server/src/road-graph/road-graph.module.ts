import { Module } from '@nestjs/common';

import { GraphStorage } from './graph-storage';
import { RiskGraphService } from './risk-graph.service';
import { RoadGraphRepository } from './road-graph.repository';
import { RoadGraphService } from './road-graph.service';
import { RoadsRepository } from './roads.repository';

const PROVIDERS = [
  GraphStorage,
  RiskGraphService,
  RoadGraphRepository,
  RoadGraphService,
  RoadsRepository,
];

@Module({ providers: PROVIDERS, exports: PROVIDERS })
export class RoadGraphModule {}
