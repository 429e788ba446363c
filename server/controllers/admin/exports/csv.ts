import { csvOptions } from '@recycling/contract/admin';
import { stringify } from 'csv-stringify/sync';

import type { ExportTable } from './table';

/** For programs: fixed names, and times in UTC. */
export async function* writeCsv({ columns, pages }: ExportTable): AsyncGenerator<string> {
  // Without the byte order mark, Excel garbles č and ć.
  yield stringify([columns], { bom: true });
  for await (const page of pages) yield stringify(page, csvOptions);
}
