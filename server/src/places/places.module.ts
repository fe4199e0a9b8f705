import { Module } from '@nestjs/common';

import { NameSearchService } from './name-search.service';
import { PlacesController } from './places.controller';
import { PlacesRepository } from './places.repository';
import { PlacesService } from './places.service';

@Module({
  controllers: [PlacesController],
  providers: [NameSearchService, PlacesRepository, PlacesService],
})
export class PlacesModule {}
