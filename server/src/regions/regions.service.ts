import { Injectable } from '@nestjs/common';

import {
  getRegionCountry,
  getRegionName,
  REGION_CODES,
  type RegionCode,
} from '@rules/regions';
import { getPolygonBounds, getRegionOutline } from '@scoring';
import type { RegionDto } from './dto/region.dto';
import { type AreaNames, getAreaNames } from './name-area';
import type { RegionDataset } from './region-dataset';
import { RegionsRepository } from './regions.repository';

const NO_NAMES: AreaNames = { areaNames: [], cityNames: [] };

@Injectable()
export class RegionsService {
  private readonly namesByRegion = new Map<
    RegionCode,
    { version: string; names: AreaNames }
  >();

  constructor(private readonly repository: RegionsRepository) {}

  async listRegions(): Promise<RegionDto[]> {
    const datasets = await this.repository.listDatasets();
    const placesVersion = await this.repository.getPlacesVersion();
    const regions = REGION_CODES.map(async (regionCode) => {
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
        ...(dataset
          ? await this.loadAreaNames(dataset, placesVersion)
          : NO_NAMES),
        eRef: dataset?.eRef ?? null,
        hotspotCount: dataset?.hotspotCount ?? 0,
        downloadBytes: dataset?.downloadBytes ?? 0,
        source: dataset?.source ?? null,
        importedAt: dataset?.importedAt.toISOString() ?? null,
      };
    });
    return Promise.all(regions);
  }

  private async loadAreaNames(
    dataset: RegionDataset,
    placesVersion: string,
  ): Promise<AreaNames> {
    const version = `${dataset.datasetVersion} ${placesVersion}`;
    const cached = this.namesByRegion.get(dataset.regionCode);
    if (cached?.version === version) return cached.names;

    const outline = getRegionOutline(dataset);
    const cities = await this.repository.listCities(getPolygonBounds(outline));
    const names = getAreaNames(outline, cities);
    this.namesByRegion.set(dataset.regionCode, { version, names });
    return names;
  }
}
