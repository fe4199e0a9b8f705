import { Global, Module } from '@nestjs/common';
import { DatabaseService } from './database.service';
import { JobRunner } from './job-runner';

@Global()
@Module({
  providers: [DatabaseService, JobRunner],
  exports: [DatabaseService, JobRunner],
})
export class DatabaseModule {}
