import type { MapBounds } from '@/platform/map';
import type { Database, SqlExecutor } from '@/services/database/Database';
import type { RegionCode } from '@rules/regions';
import {
  getBounds,
  getCoveredLengthM,
  getRegionOutline,
  hasOverlap,
  isPointCovered,
  listCellIdsAlong,
  measurePath,
  type CoveragePolygon,
  type Hotspot,
  type LatLon,
  type MeasuredPath,
  type RegionArea,
} from '@scoring';

import {
  findDataset,
  isSameDataset,
  type Dataset,
  type RegionsAlongPath,
  type VersionedRegion,
} from './Dataset';
import {
  selectRegionArea,
  selectDatasets,
  selectListFetchTime,
} from './datasetTable';
import {
  loadMajorWeight,
  selectHeaviestHotspots,
  selectHotspotsInCells,
} from './hotspotTable';

/**
 * A region is `missing` when its listed dataset covers `MAX_UNSTORED_SHARE` more of a path than its
 * active one.
 */
const MAX_UNSTORED_SHARE = 0.01;

/**
 * `MAX_RANKED_SPAN_DEG` bounds the duration of the query in `listHotspotsIn`, which blocks the
 * database queue.
 */
const MAX_RANKED_SPAN_DEG = 0.5;

/**
 * `HotspotReader` reads the hotspot cache without network access. Each read is one transaction,
 * isolated from `activateDataset`.
 */
export class HotspotReader {
  /**
   * `areas` retains each `RegionArea` object, because `scoring` caches its indexes by object
   * identity.
   */
  private readonly areas = new Map<string, RegionArea>();

  constructor(private readonly database: Database) {}

  async loadRegionsAlong(points: readonly LatLon[]): Promise<RegionsAlongPath> {
    const path = measurePath(points);
    const cellIds = listCellIdsAlong(points);
    return this.database.runTransaction(async (sql) => {
      if ((await selectListFetchTime(sql)) === null) {
        return { status: 'missing', regionCodes: [] };
      }
      const { stored, missingCodes } = await this.findDatasetsAlong(sql, path);
      if (missingCodes.length > 0) {
        return { status: 'missing', regionCodes: missingCodes };
      }

      const regions: VersionedRegion[] = [];
      for (const dataset of stored) {
        regions.push({
          regionCode: dataset.regionCode,
          datasetVersion: dataset.datasetVersion,
          eRef: dataset.eRef,
          ...(await this.loadArea(sql, dataset)),
          hotspots: await selectHotspotsInCells(sql, dataset, cellIds),
        });
      }
      return { status: 'ready', regions };
    });
  }

  /** Returns the region whose listed polygon contains `point`, whether or not it is downloaded. */
  findRegionCodeAt(point: LatLon): Promise<RegionCode | null> {
    return this.database.runTransaction(async (sql) => {
      for (const dataset of await selectDatasetsIn(sql, getBounds([point]))) {
        if (dataset.state !== 'listed') continue;
        const polygon = await this.loadOutline(sql, dataset);
        if (isPointCovered(point, polygon)) return dataset.regionCode;
      }
      return null;
    });
  }

  async listHeaviestHotspots(
    bounds: MapBounds,
    limit: number,
  ): Promise<Hotspot[]> {
    const hotspots = await this.listHotspotsIn(bounds, (sql, dataset) =>
      selectHeaviestHotspots(sql, dataset, bounds, { limit }),
    );
    return hotspots.slice(0, limit);
  }

  listMajorHotspots(bounds: MapBounds): Promise<Hotspot[]> {
    return this.listHotspotsIn(bounds, async (sql, dataset) =>
      selectHeaviestHotspots(sql, dataset, bounds, {
        minWeight: await loadMajorWeight(sql, dataset),
      }),
    );
  }

  /**
   * Returns the outline of the `active` dataset of `regionCode`, or else of its `listed` dataset.
   */
  findOutline(regionCode: RegionCode): Promise<CoveragePolygon | null> {
    return this.database.runTransaction(async (sql) => {
      const datasets = await selectDatasets(sql);
      const dataset =
        findDataset(datasets, regionCode, 'active') ??
        findDataset(datasets, regionCode, 'listed');
      return dataset && this.loadOutline(sql, dataset);
    });
  }

  /**
   * Runs `selectHotspots` on each `active` dataset in `bounds`, and sorts the result by descending
   * `weight`.
   */
  private async listHotspotsIn(
    bounds: MapBounds,
    selectHotspots: (sql: SqlExecutor, dataset: Dataset) => Promise<Hotspot[]>,
  ): Promise<Hotspot[]> {
    const { south, west, north, east } = bounds;
    if (Math.max(north - south, east - west) > MAX_RANKED_SPAN_DEG) return [];
    return this.database.runTransaction(async (sql) => {
      const results: Hotspot[][] = [];
      for (const dataset of await selectDatasetsIn(sql, bounds)) {
        if (dataset.state === 'active')
          results.push(await selectHotspots(sql, dataset));
      }
      return results.flat().sort((a, b) => b.weight - a.weight);
    });
  }

  private async findDatasetsAlong(
    sql: SqlExecutor,
    path: MeasuredPath,
  ): Promise<{ stored: Dataset[]; missingCodes: RegionCode[] }> {
    const stored: Dataset[] = [];
    const missingCodes: RegionCode[] = [];
    if (path.lengthM === 0) return { stored, missingCodes };

    const measureLengthM = async (dataset: Dataset | null) =>
      dataset
        ? getCoveredLengthM(path, await this.loadOutline(sql, dataset))
        : 0;
    const datasets = await selectDatasetsIn(sql, getBounds(path.vertices));
    for (const regionCode of new Set(datasets.map((d) => d.regionCode))) {
      const active = findDataset(datasets, regionCode, 'active');
      const listed = findDataset(datasets, regionCode, 'listed');
      const storedM = await measureLengthM(active);
      const listedM = isSameDataset(active, listed)
        ? storedM
        : await measureLengthM(listed);
      const toleranceM = active ? MAX_UNSTORED_SHARE * path.lengthM : 0;

      if (listedM - storedM > toleranceM) missingCodes.push(regionCode);
      else if (active && storedM > 0) stored.push(active);
    }
    return { stored, missingCodes };
  }

  private async loadOutline(
    sql: SqlExecutor,
    dataset: Dataset,
  ): Promise<CoveragePolygon> {
    return getRegionOutline(await this.loadArea(sql, dataset));
  }

  private async loadArea(
    sql: SqlExecutor,
    dataset: Dataset,
  ): Promise<RegionArea> {
    const key = `${dataset.regionCode} ${dataset.datasetVersion} ${dataset.formatVersion}`;
    const area =
      this.areas.get(key) ?? (await selectRegionArea(sql, dataset.id));
    this.areas.set(key, area);
    return area;
  }
}

async function selectDatasetsIn(
  sql: SqlExecutor,
  bounds: MapBounds,
): Promise<Dataset[]> {
  return (await selectDatasets(sql)).filter((dataset) =>
    hasOverlap(dataset, bounds),
  );
}
