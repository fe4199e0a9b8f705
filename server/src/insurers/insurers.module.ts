import { Module } from '@nestjs/common';
import { ErasureNoticesRepository } from './erasure-notices.repository';
import { ErasureNoticesService } from './erasure-notices.service';
import { InsurerClient } from './insurer.client';
import { InsurerRegistry } from './insurer.registry';

@Module({
  providers: [
    InsurerRegistry,
    InsurerClient,
    ErasureNoticesRepository,
    ErasureNoticesService,
  ],
  exports: [InsurerRegistry, InsurerClient],
})
export class InsurersModule {}
