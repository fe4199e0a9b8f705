export const PAGE_CURSOR_PATTERN = /^[0-9a-f]{1,64}\.\d{1,9}$/;

interface PageCursor {
  datasetVersion: string;
  rowIndex: number;
}

export function formatPageCursor({
  datasetVersion,
  rowIndex,
}: PageCursor): string {
  return `${datasetVersion}.${rowIndex}`;
}

/** `text` must match `PAGE_CURSOR_PATTERN`. */
export function parsePageCursor(text: string): PageCursor {
  const separatorIndex = text.indexOf('.');
  return {
    datasetVersion: text.slice(0, separatorIndex),
    rowIndex: Number(text.slice(separatorIndex + 1)),
  };
}
