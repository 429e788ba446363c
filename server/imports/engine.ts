import { setImmediate as nextTurn } from 'node:timers/promises';

import type { ImportReport } from '@recycling/contract';

import type { Database, Queries } from '../database/database';
import { claimImport, importRevision, saveImportedRecords } from '../models/imports';
import { ApiError } from '../lib/apiError';
import type { ImportKind, ImportRequest, OnProgress, ParsedFile, Writer } from './kind';
import { requireSmallFile } from './limits';
import { loadExisting } from './match';
import { maxReportListLength, type Plan, planImport } from './plan';
import { forEachYielding, inBatches } from './batches';
import { createTranslator } from './locales/translator';
import { FileError, FileTooLargeError, message, quoted } from './message';

export interface ImportResult {
  report: ImportReport;
  /** The records as read. */
  items(): object[];
}

/** A file that has been read and checked, with no database yet involved. */
export interface PendingImport {
  /** True when invalid rows prevent the import. */
  isStopped: boolean;
  /** Without a database, everything is new. */
  preview(database: Database | undefined): Promise<ImportResult>;
  /** Writes all of it or nothing. */
  apply(database: Database, now: number): Promise<ImportResult>;
  /** Like `apply`, but does nothing if this kind has ever been imported. */
  applyIfFirst(database: Database, now: number): Promise<void>;
}

async function rejectDuplicateIds<Fields>(parsed: ParsedFile<Fields>): Promise<ParsedFile<Fields>> {
  const lines = new Map<string, number>();
  const { badRows } = parsed;
  const entries: ParsedFile<Fields>['entries'] = [];
  await forEachYielding(parsed.entries, (entry) => {
    const { id, line } = entry;
    const earlier = id && lines.get(id);
    if (earlier) {
      badRows.push({ line, error: message('repeated', { column: 'id', text: quoted(id), line: earlier }) });
      return;
    }
    if (id) lines.set(id, line);
    entries.push(entry);
  });
  return { ...parsed, entries, badRows: badRows.sort((a, b) => a.line - b.line) };
}

type Prepared<Fields> = Plan<Fields> & { writer: Writer<Fields> };

async function write<Fields extends object>(
  tx: Queries,
  { additions, patches, importedRecords, writer }: Prepared<Fields>,
  now: number,
  onProgress: OnProgress,
): Promise<void> {
  let done = 0;
  async function save<Item>(items: Item[], saveBatch: (batch: Item[]) => Promise<void>): Promise<void> {
    for await (const batch of inBatches(items)) {
      await saveBatch(batch);
      onProgress('Writing', (done += batch.length), importedRecords.length + additions.length + patches.length);
    }
  }
  await writer.begin?.(tx);
  await save(importedRecords, (batch) => saveImportedRecords(tx, batch));
  await save(additions, (batch) => writer.add(tx, batch, now));
  // Last, since on PostgreSQL these lock rows that a bin's own calls may want.
  await save(patches, (batch) => writer.change(tx, batch, now));
}

/** Throws an `ApiError` if the file cannot be used at all. */
export async function prepareImport<Fields extends object>(
  kind: ImportKind<Fields>,
  { bytes, options, locale, onProgress = () => undefined }: ImportRequest,
): Promise<PendingImport> {
  const translate = createTranslator(locale);
  function rethrowAsApiError(error: unknown): never {
    if (!(error instanceof FileError)) throw error;
    throw new ApiError(error instanceof FileTooLargeError ? 'too_large' : 'bad_request', translate(error.detail));
  }
  async function read(): Promise<ParsedFile<Fields>> {
    requireSmallFile(bytes);
    const parsed = await rejectDuplicateIds(await kind.read(bytes, onProgress));
    if (parsed.entries.length + parsed.badRows.length === 0) throw new FileError('noRecords');
    return parsed;
  }

  const { entries, badRows, notes } = await read().catch(rethrowAsApiError);
  const isStopped = badRows.length > 0 && (!options.skipBadRows || entries.length === 0);

  async function prepare(database: Database | undefined): Promise<Prepared<Fields>> {
    const plan = await planImport(
      kind,
      entries,
      database ? await loadExisting(database.read, kind) : new Map(),
      onProgress,
    );
    return { ...plan, writer: await kind.createWriter(database?.read, plan).catch(rethrowAsApiError) };
  }

  function result(plan: Prepared<Fields>, outcome: ImportReport['outcome']): ImportResult {
    const { changed, changes, ids } = plan;
    const added = plan.additions.length;
    const counts = { added, changed, unchanged: entries.length - added - changed, bad: badRows.length };
    return {
      report: {
        outcome,
        counts,
        changes: changes.map((change) => ({ ...change, label: translate(change.label) })),
        badRows: badRows.slice(0, maxReportListLength).map(({ line, error }) => ({ line, message: translate(error) })),
        notes: [...notes, ...plan.notes, ...(plan.writer.notes ?? [])].map(translate),
      },
      items: () => entries.map(({ fields }, index) => (kind.showsIds ? { id: ids[index], ...fields } : fields)),
    };
  }

  /** Plans outside the transaction, to keep that short. Returns undefined if another import committed in between. */
  async function applyAt(
    database: Database,
    revision: string | undefined,
    now: number,
  ): Promise<ImportResult | undefined> {
    const plan = await prepare(database);
    // Sorted by key, so that each page of a table is written once and SQLite's undo log stays small.
    for (const rows of [plan.importedRecords, plan.additions, plan.patches]) {
      await nextTurn();
      rows.sort((a, b) => (a.id < b.id ? -1 : 1));
    }
    return database.write(async (tx) => {
      if (!(await claimImport(tx, kind.name, revision))) return undefined;
      await write(tx, plan, now, onProgress);
      return result(plan, 'applied');
    });
  }

  const preview: PendingImport['preview'] = async (database) =>
    result(await prepare(database), isStopped ? 'stopped' : 'previewed');

  return {
    isStopped,
    preview,
    async apply(database, now) {
      if (isStopped) return preview(database);
      for (;;) {
        const applied = await applyAt(database, await importRevision(database.read, kind.name), now);
        if (applied) return applied;
      }
    },
    async applyIfFirst(database, now) {
      const [bad] = badRows;
      if (bad) throw new Error(`Line ${bad.line} of the ${kind.name} file: ${translate(bad.error)}`);
      await applyAt(database, undefined, now);
    },
  };
}
