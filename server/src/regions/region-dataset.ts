import type { RegionCode } from '@rules/regions';
import type { RegionArea } from '@scoring';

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

/** `RegionDataset` is a row of `region_datasets`. */
export interface RegionDataset extends RegionArea {
  regionCode: RegionCode;
  datasetVersion: string;
  eRef: number;
  hotspotCount: number;
  downloadBytes: number;
  source: CrashSource;
  importedAt: Date;
}
