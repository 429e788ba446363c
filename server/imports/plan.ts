import { isDeepStrictEqual } from 'node:util';

import type { ImportReport } from '@recycling/contract';

import type { ImportedRecordRow } from '../database/tables';
import { shortHash, type Fingerprints, fingerprints } from './fingerprints';
import type { Entry, ImportKind, OnProgress, Writes } from './kind';
import { type ExistingRecord, type Match, matchEntries, pickFields, statedFields } from './match';
import { forEachYielding } from './batches';
import { type Message, message, quoted } from './message';

export const maxReportListLength = 1000;

export interface Plan<Fields> extends Writes<Fields> {
  /** The id of each entry. */
  ids: string[];
  /** Each record that differs from the last import, for the next import to compare with. */
  importedRecords: ImportedRecordRow[];
  changed: number;
  changes: (Omit<ImportReport['changes'][number], 'label'> & { label: Message })[];
  notes: Message[];
}

const differing = <Fields extends object>(fields: Partial<Fields>, from: Fields): Partial<Fields> =>
  pickFields(fields, (name) => !isDeepStrictEqual(fields[name], from[name]));

/** The file's records take the positions that they already hold, in the file's order. Other records do not move. */
async function allocateSortOrders<Fields>(
  matches: Match<Fields>[],
  known: Map<string, ExistingRecord<Fields>>,
): Promise<() => number> {
  const held: number[] = [];
  await forEachYielding(matches, (match) => match.known?.stored && held.push(match.known.stored.sortOrder));
  const places = Float64Array.from(held).sort();
  let last = -1;
  for (const { stored } of known.values()) last = Math.max(last, stored?.sortOrder ?? last);
  let used = 0;
  return () => places[used++] ?? ++last;
}

/**
 * Adding ids to a file that had none would duplicate its records. Records may share an identity, so this only warns.
 */
async function warnOfDuplicates<Fields extends object>(
  kind: ImportKind<Fields>,
  matches: Match<Fields>[],
  known: Map<string, ExistingRecord<Fields>>,
): Promise<Message[]> {
  const newRecords = matches.filter(({ entry, known }) => entry.id !== undefined && !known);
  if (newRecords.length === 0 || known.size === 0) return [];
  const inFile = new Set<string>();
  await forEachYielding(matches, ({ id }) => inFile.add(id));
  const notInFile = new Map<string, string>();
  await forEachYielding([...known.values()], ({ id, stored }) => {
    if (stored && !inFile.has(id)) notInFile.set(shortHash(kind.identity(stored.fields)), id);
  });
  const [first, ...others] = newRecords.filter(({ identity }) => notInFile.has(identity));
  if (!first) return [];
  const [added, stored] = [quoted(first.id), quoted(notInFile.get(first.identity) ?? '')];
  return [message('likelyDuplicates', { line: first.entry.line, added, stored, count: others.length + 1 })];
}

function keptIds<Fields>(matches: Match<Fields>[]): Message[] {
  const kept = matches.filter(({ entry, id }) => entry.id !== undefined && entry.id !== id);
  const [first] = kept;
  if (!first) return [];
  return [message('keptIds', { stored: quoted(first.id), given: quoted(first.entry.id ?? ''), count: kept.length })];
}

/**
 * A field is written only where the file differs from the last import. So a heartbeat's status, an edit in the admin
 * and a deletion all outlast importing the same file again.
 */
export async function planImport<Fields extends object>(
  kind: ImportKind<Fields>,
  entries: Entry<Fields>[],
  known: Map<string, ExistingRecord<Fields>>,
  onProgress: OnProgress,
): Promise<Plan<Fields>> {
  const plan: Plan<Fields> = {
    ids: [],
    additions: [],
    patches: [],
    importedRecords: [],
    changed: 0,
    changes: [],
    notes: [],
  };
  const matches = await matchEntries(kind, entries, known);
  const nextSortOrder = await allocateSortOrders(matches, known);
  let editedSince = 0;

  await forEachYielding(matches, ({ entry, id, identity, known: { stored, imported } = {} }, index) => {
    const stated = statedFields(entry);
    const lastImported = JSON.parse(imported?.stated ?? '{}') as Fingerprints<Fields>;
    const digests = fingerprints(stated);
    const updates = pickFields(stated, (name) => digests[name] !== lastImported[name]);
    const hasUpdates = Object.keys(updates).length > 0;
    const list = (action: 'add' | 'change', fields: Plan<Fields>['changes'][number]['fields']): void => {
      if (plan.changes.length === maxReportListLength) return;
      plan.changes.push({ line: entry.line, id, label: kind.label(entry.fields), action, fields });
    };

    plan.ids.push(id);
    if (hasUpdates)
      plan.importedRecords.push({
        kind: kind.name,
        id,
        identity,
        stated: JSON.stringify({ ...lastImported, ...digests }),
      });
    if (stored) {
      const fields = differing(kind.merge?.(updates, lastImported, stored.fields) ?? updates, stored.fields);
      const names = Object.keys(fields) as (keyof Fields & string)[];
      const place = nextSortOrder();
      const sortOrder = kind.isOrdered && place !== stored.sortOrder ? place : undefined;
      if (names.length > 0 || sortOrder !== undefined)
        plan.patches.push({ id, sortOrder, fields, base: kind.merge && stored.fields });
      if (names.length > 0) {
        plan.changed += 1;
        list(
          'change',
          names.map((name) => ({ name, from: stored.fields[name], to: fields[name] })),
        );
      }
      if (Object.keys(differing(stated, stored.fields)).some((name) => !(name in updates))) editedSince += 1;
    } else if (hasUpdates) {
      plan.additions.push({ id, sortOrder: kind.isOrdered ? nextSortOrder() : index, fields: entry.fields });
      list('add', []);
    } else {
      editedSince += 1;
    }
    onProgress('Comparing', index + 1, matches.length);
  });

  if (plan.patches.some(({ sortOrder }) => sortOrder !== undefined)) plan.notes.push(message('reordered'));
  if (editedSince > 0) plan.notes.push(message('editedSince', { count: editedSince }));
  plan.notes.push(...keptIds(matches), ...(await warnOfDuplicates(kind, matches, known)));
  return plan;
}
