import { Injectable } from '@nestjs/common';

import { getRegionCountry, getRegionName, REGION_CODES } from '@rules/regions';
import type { RegionDto } from './dto/region.dto';
import { RegionsRepository } from './regions.repository';

@Injectable()
export class RegionsService {
  constructor(private readonly repository: RegionsRepository) {}

  async listRegions(): Promise<RegionDto[]> {
    const datasets = await this.repository.listDatasets();
    return REGION_CODES.map((regionCode) => {
      const dataset = datasets.find(
        (candidate) => candidate.regionCode === regionCode,
      );
      return {
        regionCode,
        name: getRegionName(regionCode),
        country: getRegionCountry(regionCode),
        datasetVersion: dataset?.datasetVersion ?? null,
        coveragePolygon: dataset?.coveragePolygon ?? null,
        omittedMotorways: dataset?.omittedMotorways ?? null,
        areaNames: [],
        cityNames: [],
        eRef: dataset?.eRef ?? null,
        hotspotCount: dataset?.hotspotCount ?? 0,
        downloadBytes: dataset?.downloadBytes ?? 0,
        source: dataset?.source ?? null,
        importedAt: dataset?.importedAt.toISOString() ?? null,
      };
    });
  }
}
