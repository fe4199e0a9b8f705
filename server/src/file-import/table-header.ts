/** `ColumnHeaders` maps each column to its accepted header names in order of preference. */
export type ColumnHeaders<Column extends string> = Partial<
  Record<Column, string[]>
>;

export interface TableLayout<Column extends string> {
  headers: ColumnHeaders<Column>;
  /** The header row must contain at least one column of each of `requiredGroups`. */
  requiredGroups: Column[][];
}

export interface TableHeader<Column extends string> {
  cells: string[];
  /**
   * `columnIndexes` has several indexes for a column whose header repeats, as in an export of
   * joined tables.
   */
  columnIndexes: Partial<Record<Column, number[]>>;
}

/**
 * `HeaderFinder` finds the header row of `layout` among the leading rows of a file, ignoring case,
 * spaces and punctuation.
 */
export class HeaderFinder<Column extends string> {
  private fewestMissingGroups: Column[][];

  constructor(private readonly layout: TableLayout<Column>) {
    this.fewestMissingGroups = layout.requiredGroups;
  }

  /** Returns the first line of `text` that contains a header name of each of `requiredGroups`. */
  findHeaderLine(text: string): string | undefined {
    return text
      .split(/[\r\n]/)
      .find((line) =>
        this.layout.requiredGroups.every((group) =>
          this.listNames(group).some((name) =>
            normalizeHeader(line).includes(normalizeHeader(name)),
          ),
        ),
      );
  }

  /** Returns null unless `cells` satisfies `requiredGroups`. */
  matchRow(cells: string[]): TableHeader<Column> | null {
    const columnIndexes = indexColumns(cells, this.layout.headers);
    const missingGroups = this.layout.requiredGroups.filter((group) =>
      group.every((column) => columnIndexes[column] === undefined),
    );
    if (missingGroups.length < this.fewestMissingGroups.length)
      this.fewestMissingGroups = missingGroups;
    return missingGroups.length === 0 ? { cells, columnIndexes } : null;
  }

  /** Returns an error message that lists the header names of `fewestMissingGroups`. */
  describeMissingColumns(): string {
    const descriptions = this.fewestMissingGroups.map((group) =>
      this.listNames(group).join(' or '),
    );
    return `the header lacks these columns: ${descriptions.join('; ')}. Check --format, and that the file is CSV in UTF-8 (named .gz if gzipped)`;
  }

  private listNames(columns: Column[]): string[] {
    return columns.flatMap((column) => this.layout.headers[column] ?? []);
  }
}

function indexColumns<Column extends string>(
  cells: string[],
  headers: ColumnHeaders<Column>,
): TableHeader<Column>['columnIndexes'] {
  const names = cells.map(normalizeHeader);
  const listIndexes = (header: string): number[] =>
    names.flatMap((name, index) =>
      name === normalizeHeader(header) ? index : [],
    );
  const columnIndexes: TableHeader<Column>['columnIndexes'] = {};
  for (const column of Object.keys(headers) as Column[]) {
    columnIndexes[column] = headers[column]
      ?.map(listIndexes)
      .find((indexes) => indexes.length > 0);
  }
  return columnIndexes;
}

function normalizeHeader(header: string): string {
  return header.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}
