/** A row that is not empty. */
export interface GridRow {
  line: number;
  cells: string[];
  /** Why its cells cannot be trusted. */
  fault?: string;
}

export interface GridBatch {
  rows: GridRow[];
  /** How much of the file has been read, up to 1. */
  share: number;
}

/** One way to see a file as rows: a sheet of a workbook, or text split at one delimiter. */
export interface Grid {
  sheet?: string;
  /** Such as "windows-1250 text with semicolons". */
  description: string;
  /** The first rows, among which the header must be. */
  top: GridRow[];
  batches(): AsyncIterable<GridBatch>;
}

export const topRows = 50;
export const widestRow = 1000;

/** Without what copying from web pages and wrapping lines in a cell leave behind. */
export const tidyCell = (text: string): string =>
  text
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
