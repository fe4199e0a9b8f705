import { Module } from '@nestjs/common';
import { HotspotsModule } from '../hotspots/hotspots.module';
import { RoadGraphModule } from '../road-graph/road-graph.module';
import { ImportTrafficCommand } from './import-traffic.command';
import { TrafficImportService } from './traffic-import.service';

@Module({
  imports: [HotspotsModule, RoadGraphModule],
  providers: [ImportTrafficCommand, TrafficImportService],
})
export class TrafficImportModule {}
