export type Cell = string | number | Date | null;

/** Each column's name, with its cell in a row. */
export type Columns<Row> = Record<string, (row: Row) => Cell>;

export interface ExportTable {
  name: 'disposals' | 'vouchers';
  columns: string[];
  pages: AsyncIterable<Cell[][]>;
}
