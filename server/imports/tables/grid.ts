import type { Message } from '../message';

/** A row that is not empty. */
export interface GridRow {
  line: number;
  /** The cells as they are displayed. */
  cells: string[];
  /** By column, the value behind a number or a date that shows as something else. A date's is its ISO day. */
  values?: Record<number, string>;
  /** The columns whose cells are merged with the row above. */
  merged?: number[];
  isHidden?: boolean;
  /** Why its cells cannot be trusted. */
  error?: Message['key'];
}

export interface GridBatch {
  rows: GridRow[];
  /** How much of the file has been read, up to 1. */
  progress: number;
}

/** One way to see a file as rows: a sheet of a workbook, GeoJSON's features, or text split at one delimiter. */
export interface Grid {
  sheet?: string;
  isHidden?: boolean;
  /** Says how it was read, given the header's line. */
  describe(line: number): Message;
  /** The first rows, among which the header must be. */
  top: GridRow[];
  batches(): AsyncIterable<GridBatch>;
}

export const maxHeaderRow = 50;
export const maxColumns = 1000;

/** Removes the invisible characters and line breaks that pasted or wrapped text brings. */
export const cleanCell = (text: string): string =>
  text
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
