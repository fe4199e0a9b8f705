import {
  getRegionCountry,
  getRegionName,
  REGION_CODES,
  type RegionCode,
} from '@rules/regions';
import type { ScoringRegion } from '@scoring';

import type { Clock } from '@/platform/device';
import type { ApiSchemas } from '@/services/api/apiTypes';

import { RouteError, type Routes } from './routeTypes';

const SAMPLE_SOURCE: ApiSchemas['CrashSourceDto'] = {
  name: 'Sample data',
  attribution: 'Sample data',
  firstYear: 2020,
  lastYear: 2024,
  severityDetail: 'full',
  omitsMotorways: false,
  coversWholeRegion: true,
};

interface MemoryRegion extends ScoringRegion {
  source?: Partial<ApiSchemas['CrashSourceDto']>;
  areaNames?: string[];
  cityNames?: string[];
}

interface Dataset extends MemoryRegion {
  datasetVersion: string;
  importedAt: string;
}

export class MemoryRegions {
  /** `pageSize` is the number of hotspots per page; pagination tests lower it. */
  pageSize = 5000;

  private readonly datasets = new Map<string, Dataset>();
  private importCount = 0;

  constructor(private readonly clock: Clock) {}

  readonly routes: Routes = {
    'get /regions': () => ({
      regions: REGION_CODES.map((code) => this.describeRegion(code)),
    }),
    'get /hotspots': ({ query }) =>
      this.getHotspotPage(query.region, query.cursor),
  };

  /** Stores `region` under a new `datasetVersion`, as an import does. */
  addRegion(region: MemoryRegion): void {
    this.datasets.set(region.regionCode, {
      ...region,
      datasetVersion: `v${++this.importCount}`,
      importedAt: new Date(this.clock.getTime()).toISOString(),
    });
  }

  private describeRegion(regionCode: RegionCode): ApiSchemas['RegionDto'] {
    const dataset = this.datasets.get(regionCode);
    return {
      regionCode,
      name: getRegionName(regionCode),
      country: getRegionCountry(regionCode),
      datasetVersion: dataset?.datasetVersion ?? null,
      coveragePolygon: dataset?.coveragePolygon ?? null,
      omittedMotorways: dataset?.omittedMotorways ?? null,
      areaNames: dataset?.areaNames ?? [],
      cityNames: dataset?.cityNames ?? [],
      eRef: dataset?.eRef ?? null,
      hotspotCount: dataset?.hotspots.length ?? 0,
      downloadBytes: dataset ? JSON.stringify(dataset.hotspots).length : 0,
      source: dataset ? { ...SAMPLE_SOURCE, ...dataset.source } : null,
      importedAt: dataset?.importedAt ?? null,
    };
  }

  private getHotspotPage(
    regionCode: RegionCode,
    cursor: string | undefined,
  ): ApiSchemas['HotspotPageDto'] {
    const dataset = this.datasets.get(regionCode);
    if (!dataset) throw new RouteError(404, 'region_has_no_data');
    const { datasetVersion, eRef, hotspots } = dataset;
    const [cursorVersion, offset] = cursor?.split(':') ?? [datasetVersion, 0];
    if (cursorVersion !== datasetVersion)
      throw new RouteError(409, 'dataset_changed');

    const endIndex = Number(offset) + this.pageSize;
    return {
      regionCode,
      eRef,
      datasetVersion,
      hotspotCount: hotspots.length,
      hotspots: hotspots.slice(Number(offset), endIndex),
      nextCursor:
        endIndex < hotspots.length ? `${datasetVersion}:${endIndex}` : null,
    };
  }
}
