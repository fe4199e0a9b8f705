import type { RegionCode } from '@rules/regions';
import type { CoveragePolygon } from '@scoring';

export const SEVERITY_DETAILS = [
  'full',
  'noSeriousLevel',
  'fatalOnly',
] as const;

export type SeverityDetail = (typeof SEVERITY_DETAILS)[number];

export interface CrashSource {
  name: string;
  attribution: string;
  firstYear: number | null;
  lastYear: number | null;
  severityDetail: SeverityDetail;
  omitsMotorways: boolean;
  coversWholeRegion: boolean;
}

/** A row of `region_datasets`. */
export interface RegionDataset {
  regionCode: RegionCode;
  datasetVersion: string;
  eRef: number;
  coveragePolygon: CoveragePolygon;
  hotspotCount: number;
  downloadBytes: number;
  source: CrashSource;
  importedAt: Date;
}
