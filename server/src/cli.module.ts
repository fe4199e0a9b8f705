import { Module } from '@nestjs/common';
import type { Command } from 'commander';
import { InjectCommander } from 'nest-commander';
import { AppConfigModule } from './config/app-config.module';
import { CrashImportModule } from './crash-import/crash-import.module';
import { DatabaseModule } from './database/database.module';
import { DatabaseService } from './database/database.service';
import { RestoreModule } from './restore/restore.module';
import { RoadImportModule } from './road-import/road-import.module';
import { RouteEvaluationModule } from './route-evaluation/route-evaluation.module';
import { TrafficImportModule } from './traffic-import/traffic-import.module';

@Module({
  imports: [
    AppConfigModule,
    CrashImportModule,
    DatabaseModule,
    RestoreModule,
    RoadImportModule,
    RouteEvaluationModule,
    TrafficImportModule,
  ],
})
export class CliModule {
  constructor(@InjectCommander() program: Command, database: DatabaseService) {
    program.hook('preAction', () => database.applyMigrations());
  }
}
