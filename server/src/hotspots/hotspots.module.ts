import { Module } from '@nestjs/common';
import { HotspotsController } from './hotspots.controller';
import { HotspotsRepository } from './hotspots.repository';
import { HotspotsService } from './hotspots.service';

@Module({
  controllers: [HotspotsController],
  providers: [HotspotsRepository, HotspotsService],
  exports: [HotspotsService],
})
export class HotspotsModule {}
