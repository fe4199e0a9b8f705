import { Module } from '@nestjs/common';

import { AreaNamesController } from './area-names.controller';
import { AreaNamesRepository } from './area-names.repository';
import { AreaNamesService } from './area-names.service';

@Module({
  controllers: [AreaNamesController],
  providers: [AreaNamesRepository, AreaNamesService],
})
export class AreaNamesModule {}
