import type { RowCounter } from './row-counter';

export function formatCount(count: number): string {
  return count.toLocaleString('en-US');
}

export function formatNote(note: string): string {
  return `Note: ${note}`;
}

export function formatRowCounts(rows: RowCounter): string[] {
  return [
    `Rows read: ${formatCount(rows.readCount)}`,
    `Rows used: ${formatCount(rows.usedCount)}`,
    ...rows
      .listSkipped()
      .map(
        ({ label, rowCount }) =>
          `Rows skipped, ${label}: ${formatCount(rowCount)}`,
      ),
  ];
}
