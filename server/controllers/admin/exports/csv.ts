import { stringify } from 'csv-stringify/sync';

import type { ExportTable } from './table';

/** Where the list separator is a semicolon, as in Bosnia, Excel begins a cell after one, even inside quotes. */
const defuseAfterSemicolon = (text: string): string => text.replace(/;(?=[\s"]*[=+\-@])/g, ";'");

/** For programs: fixed names, and times in UTC. */
export async function* writeCsv({ columns, pages }: ExportTable): AsyncGenerator<string> {
  // Without the byte order mark, Excel garbles č and ć.
  yield stringify([columns], { bom: true });
  const cast = { string: defuseAfterSemicolon, date: (time: Date) => time.toISOString() };
  for await (const page of pages) yield stringify(page, { escape_formulas: true, cast });
}
