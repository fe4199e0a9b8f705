import { HttpStatus, Injectable } from '@nestjs/common';
import {
  type CountryCode,
  getRegionCountry,
  REGION_CODES,
  type RegionCode,
} from '../../../rules/regions';
import { getBounds, type LatLon, listCellIdsAlong } from '../../../scoring';
import { ApiError } from '../common/api-error';
import type { Queryable } from '../database/database.service';
import type {
  HotspotPageDto,
  HotspotPageQueryDto,
} from './dto/hotspot-page.dto';
import {
  HotspotsRepository,
  type VersionedRegion,
} from './hotspots.repository';
import { formatPageCursor, parsePageCursor } from './page-cursor';

/** About 90 kB compressed, which a slow mobile link delivers within the app's timeout. */
export const HOTSPOT_PAGE_SIZE = 5000;

type CachedCoverage = Pick<
  VersionedRegion,
  'datasetVersion' | 'coveragePolygon'
>;

@Injectable()
export class HotspotsService {
  /** Scoring indexes each polygon object once, so requests share the object of a version. */
  private readonly coverageCache = new Map<RegionCode, CachedCoverage>();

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

  /** A superset of the regions that the path enters, each with its hotspots near the path. */
  async loadRegionsAlong(
    points: readonly LatLon[],
  ): Promise<VersionedRegion[]> {
    if (points.length === 0) return [];

    // A concurrent request may replace a cache entry while the query runs.
    const knownCoverages = new Map(this.coverageCache);
    const regions = await this.repository.listNearbyRegions(
      getBounds(points),
      listCellIdsAlong(points),
      [...knownCoverages.values()].map(({ datasetVersion }) => datasetVersion),
    );
    return regions.map((region) => {
      const { regionCode, datasetVersion } = region;
      const coveragePolygon =
        region.coveragePolygon ??
        knownCoverages.get(regionCode)!.coveragePolygon;
      this.coverageCache.set(regionCode, { datasetVersion, coveragePolygon });
      return { ...region, coveragePolygon };
    });
  }

  /** The country's regions that have data, each with all of its hotspots. */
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
}
