import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { GuideEntry, Language } from '@recycling/contract';
import { parse } from 'csv-parse/sync';

const rowsOf = <Row>(path: string): Row[] => parse(readFileSync(join(__dirname, path)), { bom: true, columns: true });

export const starterGuide = rowsOf<Record<keyof GuideEntry, string>>('../../../../content/guide.csv').map(
  (row) => ({ ...row, aliases: row.aliases.split('|'), category: row.category || null }) as GuideEntry,
);

/** Model-written, as people type, each with its model-labelled bin or "none". */
export const sampleQueries = (file: string): { query: string; language: Language; bin: string }[] => rowsOf(file);
