import { type ImportOptions, prijedor } from '@recycling/contract';
import writeWorkbook from 'write-excel-file/node';

import type { ImportResult, ReadFile } from '../engine';
import { type ImporterName, importers } from '../importers';

export function read(kind: ImporterName, file: string | Uint8Array, options: ImportOptions = {}): Promise<ReadFile> {
  return importers[kind]({ bytes: Buffer.from(file), options }, { cityCenter: prijedor });
}

/** What a file gives with no database. */
export async function tryFile(...args: Parameters<typeof read>): Promise<ImportResult['report'] & { items: object[] }> {
  const { report, items } = await (await read(...args)).preview(undefined);
  return { ...report, items: items() };
}

export function workbook(sheets: Record<string, (string | number | boolean | null)[][]>): Promise<Buffer> {
  return writeWorkbook(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();
}
