import type { MapBounds } from '@/platform/map';
import type { Database, SqlExecutor } from '@/services/database/Database';
import type { RegionCode } from '@rules/regions';
import {
  getBounds,
  getCoveredLengthM,
  hasOverlap,
  isPointCovered,
  listCellIdsAlong,
  measurePath,
  type CoveragePolygon,
  type Hotspot,
  type LatLon,
  type MeasuredPath,
} from '@scoring';

import {
  findDataset,
  type Dataset,
  type RegionsAlongPath,
  type VersionedRegion,
} from './Dataset';
import {
  selectCoveragePolygon,
  selectDatasets,
  selectListFetchTime,
} from './datasetTable';
import { selectHeaviestHotspots, selectHotspotsInCells } from './hotspotTable';

/** A region is `missing` when its listed dataset covers this share more of a path than its active one. */
const MAX_UNSTORED_SHARE = 0.01;

/** Bounds the duration of the query in `listHeaviestHotspots`, which blocks the database queue. */
const MAX_RANKED_SPAN_DEG = 0.5;

/** Reads the cache without the network. Each read is one transaction, isolated from `activateDataset`. */
export class HotspotReader {
  /** Keyed by region and version. `scoring` indexes a polygon once per object. */
  private readonly polygons = new Map<string, CoveragePolygon>();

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
          coveragePolygon: await this.loadPolygon(sql, dataset),
          hotspots: await selectHotspotsInCells(sql, dataset, cellIds),
        });
      }
      return { status: 'ready', regions };
    });
  }

  /** The region whose listed polygon contains `point`, whether or not it is downloaded. */
  findRegionCodeAt(point: LatLon): Promise<RegionCode | null> {
    return this.database.runTransaction(async (sql) => {
      for (const dataset of await selectDatasetsIn(sql, getBounds([point]))) {
        if (dataset.state !== 'listed') continue;
        const polygon = await this.loadPolygon(sql, dataset);
        if (isPointCovered(point, polygon)) return dataset.regionCode;
      }
      return null;
    });
  }

  async listHeaviestHotspots(
    bounds: MapBounds,
    limit: number,
  ): Promise<Hotspot[]> {
    const { south, west, north, east } = bounds;
    if (Math.max(north - south, east - west) > MAX_RANKED_SPAN_DEG) return [];
    return this.database.runTransaction(async (sql) => {
      const hotspots: Hotspot[] = [];
      for (const dataset of await selectDatasetsIn(sql, bounds)) {
        if (dataset.state !== 'active') continue;
        hotspots.push(
          ...(await selectHeaviestHotspots(sql, dataset, bounds, limit)),
        );
      }
      return hotspots.sort((a, b) => b.weight - a.weight).slice(0, limit);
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
        ? getCoveredLengthM(path, await this.loadPolygon(sql, dataset))
        : 0;
    const datasets = await selectDatasetsIn(sql, getBounds(path.vertices));
    for (const regionCode of new Set(datasets.map((d) => d.regionCode))) {
      const active = findDataset(datasets, regionCode, 'active');
      const listed = findDataset(datasets, regionCode, 'listed');
      const storedM = await measureLengthM(active);
      const isCurrent = active?.datasetVersion === listed?.datasetVersion;
      const listedM = isCurrent ? storedM : await measureLengthM(listed);
      const toleranceM = active ? MAX_UNSTORED_SHARE * path.lengthM : 0;

      if (listedM - storedM > toleranceM) missingCodes.push(regionCode);
      else if (active && storedM > 0) stored.push(active);
    }
    return { stored, missingCodes };
  }

  private async loadPolygon(
    sql: SqlExecutor,
    dataset: Dataset,
  ): Promise<CoveragePolygon> {
    const key = `${dataset.regionCode} ${dataset.datasetVersion}`;
    const polygon =
      this.polygons.get(key) ?? (await selectCoveragePolygon(sql, dataset.id));
    this.polygons.set(key, polygon);
    return polygon;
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
