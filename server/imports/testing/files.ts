import { type ImportOptions, prijedor } from '@recycling/contract';
import { writeXlsx } from 'hucre/xlsx';

import type { ImportResult, PendingImport } from '../engine';
import { type ImporterName, importers } from '../importers';

export function read(
  kind: ImporterName,
  file: string | Uint8Array,
  options: ImportOptions = {},
): Promise<PendingImport> {
  return importers[kind]({ bytes: Buffer.from(file), options }, { cityCenter: prijedor });
}

/** What a file gives with no database. */
export async function tryFile(...args: Parameters<typeof read>): Promise<ImportResult['report'] & { items: object[] }> {
  const { report, items } = await (await read(...args)).preview(undefined);
  return { ...report, items: items() };
}

export async function workbook(sheets: Record<string, (string | number | boolean | null)[][]>): Promise<Buffer> {
  return Buffer.from(await writeXlsx({ sheets: Object.entries(sheets).map(([name, rows]) => ({ name, rows })) }));
}
