/** Counts the data rows that were read, and those skipped for each `Reason`. */
export class RowCounter<Reason extends string = string> {
  readCount = 0;
  readonly skippedCounts = {} as Record<Reason, number>;

  /** The key order of `reasonLabels` is the order of the report. */
  constructor(private readonly reasonLabels: Record<Reason, string>) {}

  get usedCount(): number {
    return Object.values<number>(this.skippedCounts).reduce(
      (usedCount, count) => usedCount - count,
      this.readCount,
    );
  }

  addSkipped(reason: Reason, rowCount = 1): void {
    this.skippedCounts[reason] = (this.skippedCounts[reason] ?? 0) + rowCount;
  }

  listSkipped(): { label: string; rowCount: number }[] {
    return Object.entries<string>(this.reasonLabels).flatMap(
      ([reason, label]) => {
        const rowCount = this.skippedCounts[reason as Reason];
        return rowCount ? [{ label, rowCount }] : [];
      },
    );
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
