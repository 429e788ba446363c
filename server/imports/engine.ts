import { setImmediate as nextTurn } from 'node:timers/promises';

import type { ImportReport } from '@recycling/contract';

import type { Database, Queries } from '../database/database';
import { claimImport, importRevision, saveImportedRecords } from '../models/imports';
import { ApiError } from '../lib/apiError';
import type { ImportKind, ImportRequest, OnProgress, Reading, Writer } from './kind';
import { requireSmallFile } from './limits';
import { loadKnown } from './match';
import { maxReportListLength, type Plan, planImport } from './plan';
import { forEachYielding, inBatches } from './batches';
import { BadFile, FileTooLarge, message, quoted, wordingFor } from './wording/message';

export interface ImportResult {
  report: ImportReport;
  /** The records as read. */
  items(): object[];
}

/** A file that has been read and checked, with no database yet involved. */
export interface ReadFile {
  /** Its bad rows keep it from being applied. */
  isStopped: boolean;
  /** Without a database, everything is new. */
  preview(database: Database | undefined): Promise<ImportResult>;
  /** Writes all of it or nothing. */
  apply(database: Database, now: number): Promise<ImportResult>;
  /** Like `apply`, but does nothing if this kind has ever been imported. */
  applyIfFirst(database: Database, now: number): Promise<void>;
}

async function withoutRepeatedIds<Fields>(reading: Reading<Fields>): Promise<Reading<Fields>> {
  const lines = new Map<string, number>();
  const { badRows } = reading;
  const entries: Reading<Fields>['entries'] = [];
  await forEachYielding(reading.entries, (entry) => {
    const { id, line } = entry;
    if (id !== undefined && lines.has(id)) {
      badRows.push({ line, fault: message('repeated', { column: 'id', text: quoted(id), line: lines.get(id) ?? 0 }) });
      return;
    }
    if (id !== undefined) lines.set(id, line);
    entries.push(entry);
  });
  return { ...reading, entries, badRows: badRows.sort((a, b) => a.line - b.line) };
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

/** Throws a `Refusal` if the file cannot be used at all. */
export async function readImport<Fields extends object>(
  kind: ImportKind<Fields>,
  { bytes, options, locale, onProgress = () => undefined }: ImportRequest,
): Promise<ReadFile> {
  const say = wordingFor(locale);
  function refuse(error: unknown): never {
    if (!(error instanceof BadFile)) throw error;
    throw new ApiError(error instanceof FileTooLarge ? 'too_large' : 'bad_request', say(error.told));
  }
  async function read(): Promise<Reading<Fields>> {
    requireSmallFile(bytes);
    const reading = await withoutRepeatedIds(await kind.read(bytes, onProgress));
    if (reading.entries.length + reading.badRows.length === 0) throw new BadFile('noRecords');
    return reading;
  }

  const { entries, badRows, notes } = await read().catch(refuse);
  const isStopped = badRows.length > 0 && (!options.skipBadRows || entries.length === 0);

  async function planFor(database: Database | undefined): Promise<Prepared<Fields>> {
    const plan = await planImport(
      kind,
      entries,
      database ? await loadKnown(database.read, kind) : new Map(),
      onProgress,
    );
    return { ...plan, writer: await kind.writerFor(database?.read, plan).catch(refuse) };
  }

  function result(plan: Prepared<Fields>, outcome: ImportReport['outcome']): ImportResult {
    const { changed, changes, ids } = plan;
    const added = plan.additions.length;
    const counts = { added, changed, unchanged: entries.length - added - changed, bad: badRows.length };
    return {
      report: {
        outcome,
        counts,
        changes: changes.map((change) => ({ ...change, label: say(change.label) })),
        badRows: badRows.slice(0, maxReportListLength).map(({ line, fault }) => ({ line, message: say(fault) })),
        notes: [...notes, ...plan.notes, ...(plan.writer.notes ?? [])].map(say),
      },
      items: () => entries.map(({ fields }, index) => (kind.showsIds ? { id: ids[index], ...fields } : fields)),
    };
  }

  /** Plans outside the transaction, to keep that short. Gives undefined if another import got in between. */
  async function applyAt(
    database: Database,
    revision: string | undefined,
    now: number,
  ): Promise<ImportResult | undefined> {
    const plan = await planFor(database);
    // In the order of their keys, each page of a table is written once, and SQLite's undo log stays small.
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

  const preview: ReadFile['preview'] = async (database) =>
    result(await planFor(database), isStopped ? 'stopped' : 'previewed');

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
      if (bad) throw new Error(`Line ${bad.line} of the ${kind.name} file: ${say(bad.fault)}`);
      await applyAt(database, undefined, now);
    },
  };
}
