export type SkipReason =
  | 'deleted'
  | 'missingDate'
  | 'outsideYears'
  | 'noInjury'
  | 'unknownSeverity'
  | 'missingCoordinates'
  | 'outsideRegion'
  | 'repeatedId'
  | 'geocoderDefault';

const SKIP_REASON_LABELS: Record<SkipReason, string> = {
  deleted: 'deleted by the publisher',
  missingDate: 'no date',
  outsideYears: 'outside the years',
  noInjury: 'no injury',
  unknownSeverity: 'unknown severity',
  missingCoordinates: 'no coordinates',
  outsideRegion: 'outside the region',
  repeatedId: 'repeated id',
  geocoderDefault: 'geocoder default',
};

/** Accounts for every data row: each is either used or skipped for one reason. */
export class RowTally {
  readCount = 0;
  readonly skippedCounts: Partial<Record<SkipReason, number>> = {};

  get usedCount(): number {
    return Object.values(this.skippedCounts).reduce(
      (rest, count) => rest - count,
      this.readCount,
    );
  }

  addSkipped(reason: SkipReason, rowCount = 1): void {
    this.skippedCounts[reason] = (this.skippedCounts[reason] ?? 0) + rowCount;
  }

  listSkipped(): { label: string; rowCount: number }[] {
    return Object.entries(SKIP_REASON_LABELS).flatMap(([reason, label]) => {
      const rowCount = this.skippedCounts[reason as SkipReason];
      return rowCount ? [{ label, rowCount }] : [];
    });
  }

  assertAnyUsed(paths: string[]): void {
    if (this.usedCount > 0) return;
    const reasons = this.listSkipped().map(
      ({ label, rowCount }) => `; ${label}: ${rowCount}`,
    );
    throw new Error(
      `${paths.join(', ')}: no usable row (read: ${this.readCount}${reasons.join('')})`,
    );
  }
}
