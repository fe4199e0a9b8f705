/** For each column, its accepted header names in order of preference. */
export type ColumnHeaders<Column extends string> = Partial<
  Record<Column, string[]>
>;

export interface TableLayout<Column extends string> {
  headers: ColumnHeaders<Column>;
  /** The header row must contain at least one column of each group. */
  requiredGroups: Column[][];
}

export interface TableHeader<Column extends string> {
  cells: string[];
  columnIndexes: Partial<Record<Column, number>>;
}

/** Finds the header among the leading rows of a file, which can include title rows. */
export class HeaderFinder<Column extends string> {
  private fewestMissingGroups: Column[][];

  constructor(private readonly layout: TableLayout<Column>) {
    this.fewestMissingGroups = layout.requiredGroups;
  }

  /** Returns null unless `cells` satisfies `requiredGroups`. Ignores case, spaces and punctuation. */
  matchRow(cells: string[]): TableHeader<Column> | null {
    const columnIndexes = indexColumns(cells, this.layout.headers);
    const missingGroups = this.layout.requiredGroups.filter((group) =>
      group.every((column) => columnIndexes[column] === undefined),
    );
    if (missingGroups.length < this.fewestMissingGroups.length)
      this.fewestMissingGroups = missingGroups;
    if (missingGroups.length > 0) return null;
    assertDistinctHeaders(cells, columnIndexes);
    return { cells, columnIndexes };
  }

  /** Names the columns missing from the row that matched the most `requiredGroups`. */
  describeMissingColumns(): string {
    const descriptions = this.fewestMissingGroups.map((group) =>
      group.flatMap((column) => this.layout.headers[column] ?? []).join(' or '),
    );
    return `the header lacks these columns: ${descriptions.join('; ')}. Check --format, and that the file is CSV in UTF-8 (named .gz if gzipped)`;
  }
}

function indexColumns<Column extends string>(
  cells: string[],
  headers: ColumnHeaders<Column>,
): Partial<Record<Column, number>> {
  const names = cells.map(normalizeHeader);
  const columnIndexes: Partial<Record<Column, number>> = {};
  for (const column of Object.keys(headers) as Column[]) {
    columnIndexes[column] = headers[column]
      ?.map((header) => names.indexOf(normalizeHeader(header)))
      .find((index) => index >= 0);
  }
  return columnIndexes;
}

function assertDistinctHeaders(
  cells: string[],
  columnIndexes: Partial<Record<string, number>>,
): void {
  const names = cells.map(normalizeHeader);
  for (const index of Object.values(columnIndexes)) {
    if (index !== undefined && names.lastIndexOf(names[index]) !== index) {
      throw new Error(
        `the header has more than one column "${cells[index].trim()}"`,
      );
    }
  }
}

function normalizeHeader(header: string): string {
  return header.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}
