import type { MapBounds } from '@/platform/map';
import type { ApiSchemas } from '@/services/api/apiTypes';
import type { RegionCode } from '@rules/regions';
import type { ScoringRegion } from '@scoring';

export type CrashSource = ApiSchemas['CrashSourceDto'];

export interface DatasetSummary {
  datasetVersion: string;
  hotspotCount: number;
  downloadBytes: number;
  source: CrashSource;
  /**
   * `areaNames` holds the main city of each part of the area, largest part first; empty when
   * unknown.
   */
  areaNames: string[];
  /** `cityNames` holds the cities and towns inside the area. */
  cityNames: string[];
}

/** `Dataset` is one version of a region's crash data. */
export interface Dataset extends DatasetSummary, MapBounds {
  id: number;
  regionCode: RegionCode;
  state: 'listed' | 'downloading' | 'active';
  eRef: number;
  formatVersion: number;
  downloadedCount: number;
  nextCursor: string | null;
}

export interface RegionStatus {
  regionCode: RegionCode;
  /** `listed` is the server's dataset; null when the server has none for the region. */
  listed: DatasetSummary | null;
  /** `stored` is the fully downloaded dataset that scoring reads. */
  stored: DatasetSummary | null;
  hasPartialDownload: boolean;
}

export interface DownloadProgress {
  regionCode: RegionCode;
  downloadedCount: number;
  hotspotCount: number;
}

export interface VersionedRegion extends ScoringRegion {
  datasetVersion: string;
}

export type RegionsAlongPath =
  | { status: 'ready'; regions: VersionedRegion[] }
  /** `regionCodes` is empty when the region list itself was never fetched. */
  | { status: 'missing'; regionCodes: RegionCode[] };

/** Returns false when `a` or `b` is null, or when their difference requires a new download. */
export function isSameDataset(a: Dataset | null, b: Dataset | null): boolean {
  return (
    a !== null &&
    b !== null &&
    a.datasetVersion === b.datasetVersion &&
    a.formatVersion === b.formatVersion
  );
}

export function findDataset(
  datasets: readonly Dataset[],
  regionCode: RegionCode,
  state: Dataset['state'],
): Dataset | null {
  return (
    datasets.find(
      (dataset) => dataset.regionCode === regionCode && dataset.state === state,
    ) ?? null
  );
}
