import { isDeepStrictEqual } from 'node:util';

import type { ImportReport } from '@recycling/contract';

import type { ImportedRecordRow } from '../database/tables';
import { digest, type Fingerprints, fingerprints } from './fingerprints';
import type { Entry, ImportKind, OnProgress, Writes } from './kind';
import { type Known, type Match, matchEntries, statedFields } from './match';
import { forEachYielding } from './batches';
import { type Message, message, quoted } from './wording/message';

export const maxReportListLength = 1000;

export interface Plan<Fields> extends Writes<Fields> {
  /** The id of each entry. */
  ids: string[];
  /** What this file says of each record that has news, for the next import to compare with. */
  importedRecords: ImportedRecordRow[];
  changed: number;
  changes: (Omit<ImportReport['changes'][number], 'label'> & { label: Message })[];
  notes: Message[];
}

function pick<Fields extends object>(
  fields: Partial<Fields>,
  isWanted: (name: keyof Fields) => boolean,
): Partial<Fields> {
  return Object.fromEntries(
    Object.entries(fields).filter(([name]) => isWanted(name as keyof Fields)),
  ) as Partial<Fields>;
}

const differing = <Fields extends object>(fields: Partial<Fields>, from: Fields): Partial<Fields> =>
  pick(fields, (name) => !isDeepStrictEqual(fields[name], from[name]));

/** The file's records share out the places that they already hold, in the file's order. Others do not move. */
async function placesFor<Fields>(matches: Match<Fields>[], known: Map<string, Known<Fields>>): Promise<() => number> {
  const held: number[] = [];
  await forEachYielding(matches, (match) => match.known?.stored && held.push(match.known.stored.sortOrder));
  const places = Float64Array.from(held).sort();
  let last = -1;
  for (const { stored } of known.values()) last = Math.max(last, stored?.sortOrder ?? last);
  let used = 0;
  return () => places[used++] ?? ++last;
}

/** Giving ids to a list that had none would double it. Several records may share an identity, so it only warns. */
async function twinWarnings<Fields extends object>(
  kind: ImportKind<Fields>,
  matches: Match<Fields>[],
  known: Map<string, Known<Fields>>,
): Promise<Message[]> {
  const newcomers = matches.filter(({ entry, known }) => entry.id !== undefined && !known);
  if (newcomers.length === 0 || known.size === 0) return [];
  const inFile = new Set<string>();
  await forEachYielding(matches, ({ id }) => inFile.add(id));
  const omitted = new Map<string, string>();
  await forEachYielding([...known.values()], ({ id, stored }) => {
    if (stored && !inFile.has(id)) omitted.set(digest(kind.identity(stored.fields)), id);
  });
  const [first, ...others] = newcomers.filter(({ identity }) => omitted.has(identity));
  if (!first) return [];
  const [added, stored] = [quoted(first.id), quoted(omitted.get(first.identity) ?? '')];
  return [message('twins', { line: first.entry.line, added, stored, count: others.length + 1 })];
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
  known: Map<string, Known<Fields>>,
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
  const nextPlace = await placesFor(matches, known);
  let editedSince = 0;

  await forEachYielding(matches, ({ entry, id, identity, known: { stored, imported } = {} }, index) => {
    const stated = statedFields(entry);
    const lastStated = JSON.parse(imported?.stated ?? '{}') as Fingerprints<Fields>;
    const prints = fingerprints(stated);
    const news = pick(stated, (name) => prints[name] !== lastStated[name]);
    const hasNews = Object.keys(news).length > 0;
    const list = (action: 'add' | 'change', fields: Plan<Fields>['changes'][number]['fields']): void => {
      if (plan.changes.length === maxReportListLength) return;
      plan.changes.push({ line: entry.line, id, label: kind.label(entry.fields), action, fields });
    };

    plan.ids.push(id);
    if (hasNews)
      plan.importedRecords.push({
        kind: kind.name,
        id,
        identity,
        stated: JSON.stringify({ ...lastStated, ...prints }),
      });
    if (stored) {
      const fields = differing(kind.settle?.(news, lastStated, stored.fields) ?? news, stored.fields);
      const names = Object.keys(fields) as (keyof Fields & string)[];
      const place = nextPlace();
      const sortOrder = kind.isOrdered && place !== stored.sortOrder ? place : undefined;
      if (names.length > 0 || sortOrder !== undefined)
        plan.patches.push({ id, sortOrder, fields, settledOn: kind.settle && stored.fields });
      if (names.length > 0) {
        plan.changed += 1;
        list(
          'change',
          names.map((name) => ({ name, from: stored.fields[name], to: fields[name] })),
        );
      }
      if (Object.keys(differing(stated, stored.fields)).some((name) => !(name in news))) editedSince += 1;
    } else if (hasNews) {
      plan.additions.push({ id, sortOrder: kind.isOrdered ? nextPlace() : index, fields: entry.fields });
      list('add', []);
    } else {
      editedSince += 1;
    }
    onProgress('Comparing', index + 1, matches.length);
  });

  if (plan.patches.some(({ sortOrder }) => sortOrder !== undefined)) plan.notes.push(message('reordered'));
  if (editedSince > 0) plan.notes.push(message('editedSince', { count: editedSince }));
  plan.notes.push(...keptIds(matches), ...(await twinWarnings(kind, matches, known)));
  return plan;
}
