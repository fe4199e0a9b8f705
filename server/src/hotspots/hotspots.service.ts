import { HttpStatus, Injectable } from '@nestjs/common';
import {
  type CountryCode,
  getRegionCountry,
  REGION_CODES,
  type RegionCode,
} from '@rules/regions';
import { getBounds, type LatLon, listCellIdsAlong } from '@scoring';
import { ApiError } from '../common/api-error';
import type { Queryable } from '../database/database.service';
import { DatasetCache } from './dataset-cache';
import type {
  HotspotPageDto,
  HotspotPageQueryDto,
} from './dto/hotspot-page.dto';
import {
  HotspotsRepository,
  type VersionedRegion,
} from './hotspots.repository';
import { formatPageCursor, parsePageCursor } from './page-cursor';

/**
 * A page of `HOTSPOT_PAGE_SIZE` hotspots is about 90 kB compressed, which downloads within the
 * app's 10 s timeout on a slow link.
 */
export const HOTSPOT_PAGE_SIZE = 5000;

@Injectable()
export class HotspotsService {
  private cache: DatasetCache | null = null;

  constructor(private readonly repository: HotspotsRepository) {}

  async getPage(query: HotspotPageQueryDto): Promise<HotspotPageDto> {
    const cursor = query.cursor ? parsePageCursor(query.cursor) : null;
    const rowIndex = cursor?.rowIndex ?? 0;
    const range = await this.repository.findRange(
      query.region,
      rowIndex,
      HOTSPOT_PAGE_SIZE,
    );
    if (!range) {
      throw new ApiError(
        HttpStatus.NOT_FOUND,
        'region_has_no_data',
        `Region ${query.region} has no crash data`,
      );
    }

    const { datasetVersion, hotspotCount } = range;
    if (cursor && cursor.datasetVersion !== datasetVersion) {
      throw new ApiError(
        HttpStatus.CONFLICT,
        'dataset_changed',
        `Dataset ${cursor.datasetVersion} was replaced by ${datasetVersion}; restart without a cursor`,
      );
    }
    const nextRowIndex = rowIndex + HOTSPOT_PAGE_SIZE;
    const nextCursor =
      nextRowIndex < hotspotCount
        ? formatPageCursor({ datasetVersion, rowIndex: nextRowIndex })
        : null;
    return { ...range, nextCursor };
  }

  /** Returns a superset of the regions that `paths` enter, each with its hotspots near `paths`. */
  async loadRegionsAlong(
    ...paths: (readonly LatLon[])[]
  ): Promise<VersionedRegion[]> {
    const points = paths.flat();
    if (points.length === 0) return [];

    const cache = await this.loadCurrentCache();
    const cellIds = [...new Set(paths.flatMap(listCellIdsAlong))];
    const missingIds = cache.listMissingCellIds(cellIds);
    if (missingIds.length > 0) {
      const loaded = await this.repository.listHotspotsInCells(missingIds);
      // The fingerprints differ when an import committed after `loadCurrentCache` returned.
      if (loaded.datasetFingerprint !== cache.datasetFingerprint) {
        return this.loadRegionsAlong(...paths);
      }
      cache.addCells(missingIds, loaded.rows);
    }
    return cache.listRegions(getBounds(points), cellIds);
  }

  /** Returns the regions of `countryCode` that have data, each with all of its hotspots. */
  loadCountryRegions(
    countryCode: CountryCode,
    transaction?: Queryable,
  ): Promise<VersionedRegion[]> {
    const regionCodes = REGION_CODES.filter(
      (code) => getRegionCountry(code) === countryCode,
    );
    return this.repository.listRegions(regionCodes, transaction);
  }

  async loadRegion(
    regionCode: RegionCode,
  ): Promise<VersionedRegion | undefined> {
    const [region] = await this.repository.listRegions([regionCode]);
    return region;
  }

  private async loadCurrentCache(): Promise<DatasetCache> {
    const fingerprint = await this.repository.getDatasetFingerprint();
    if (this.cache?.datasetFingerprint !== fingerprint || this.cache.isFull()) {
      const { datasetFingerprint, rows } =
        await this.repository.listCoverages();
      this.cache = new DatasetCache(datasetFingerprint, rows);
    }
    return this.cache;
  }
}
