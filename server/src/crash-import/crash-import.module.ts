import { Module } from '@nestjs/common';
import { HotspotsModule } from '../hotspots/hotspots.module';
import { RegionsModule } from '../regions/regions.module';
import { RoadGraphModule } from '../road-graph/road-graph.module';
import { ExportHotspotsCommand } from './commands/export-hotspots.command';
import { ImportCrashesCommand } from './commands/import-crashes.command';
import { ImportHotspotsCommand } from './commands/import-hotspots.command';
import { ListRegionsCommand } from './commands/list-regions.command';
import { DatasetBuilderService } from './dataset-builder.service';
import { DatasetWriterService } from './dataset-writer.service';
import { DatasetRepository } from './dataset.repository';

@Module({
  imports: [HotspotsModule, RegionsModule, RoadGraphModule],
  providers: [
    DatasetBuilderService,
    DatasetRepository,
    DatasetWriterService,
    ExportHotspotsCommand,
    ImportCrashesCommand,
    ImportHotspotsCommand,
    ListRegionsCommand,
  ],
  exports: [DatasetBuilderService, DatasetWriterService],
})
export class CrashImportModule {}
