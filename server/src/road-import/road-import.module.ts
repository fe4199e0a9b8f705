import { Module } from '@nestjs/common';

import { HotspotsModule } from '../hotspots/hotspots.module';
import { PlacesRepository } from '../places/places.repository';
import { RoadGraphModule } from '../road-graph/road-graph.module';
import { ImportRoadsCommand } from './import-roads.command';
import { MapLoader } from './map-loader';
import { RoadImportService } from './road-import.service';

@Module({
  imports: [HotspotsModule, RoadGraphModule],
  providers: [
    ImportRoadsCommand,
    MapLoader,
    PlacesRepository,
    RoadImportService,
  ],
})
export class RoadImportModule {}
