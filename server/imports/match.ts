import { hash } from 'node:crypto';

import { languages } from '@recycling/contract';

import type { Queries } from '../database/database';
import type { CityRecord } from '../models/batches';
import { importedRecordsAfter } from '../models/imports';
import { shortHash, fingerprints } from './fingerprints';
import type { Entry, ImportKind } from './kind';
import { forEachYielding, forEachStored } from './batches';

/** A record that is stored now, or that an import once wrote, or both. */
export interface ExistingRecord<Fields> {
  id: string;
  stored?: CityRecord<Fields>;
  /** From the last import: the hash of its identity, and the fingerprints of the file's fields as JSON. */
  imported?: { identity: string; stated: string };
}

export async function loadExisting<Fields extends object>(
  db: Queries,
  kind: ImportKind<Fields>,
): Promise<Map<string, ExistingRecord<Fields>>> {
  const known = new Map<string, ExistingRecord<Fields>>();
  await forEachStored(
    (after) => kind.listStored(db, after),
    (stored) => known.set(stored.id, { id: stored.id, stored }),
  );
  await forEachStored(
    (after) => importedRecordsAfter(db, kind.name, after),
    ({ id, identity, stated }) => known.set(id, { id, stored: known.get(id)?.stored, imported: { identity, stated } }),
  );
  return known;
}

export interface Match<Fields> {
  entry: Entry<Fields>;
  identity: string;
  id: string;
  known: ExistingRecord<Fields> | undefined;
}

export function pickFields<T extends object>(fields: Partial<T>, isWanted: (name: keyof T) => boolean): Partial<T> {
  return Object.fromEntries(Object.entries(fields).filter(([name]) => isWanted(name as keyof T))) as Partial<T>;
}

export const statedFields = <Fields extends object>({ fields, omitted }: Entry<Fields>): Partial<Fields> =>
  pickFields<Fields>(fields, (name) => !omitted.includes(name));

async function groupBy<Item>(items: Item[], toKey: (item: Item) => string | undefined): Promise<Map<string, Item[]>> {
  const groups = new Map<string, Item[]>();
  await forEachYielding(items, (item) => {
    const key = toKey(item);
    if (key !== undefined && !groups.get(key)?.push(item)) groups.set(key, [item]);
  });
  return groups;
}

const position = ({ stored }: ExistingRecord<unknown>): number => stored?.sortOrder ?? Number.MAX_SAFE_INTEGER;

/** Gives each entry its record: the one with its id, else the one with its identity, else a new one. */
export async function matchEntries<Fields extends object>(
  kind: ImportKind<Fields>,
  entries: Entry<Fields>[],
  known: Map<string, ExistingRecord<Fields>>,
): Promise<Match<Fields>[]> {
  const matches: Match<Fields>[] = [];
  const taken = new Set<string>();
  const assign = (match: Match<Fields>, id: string): void => {
    Object.assign(match, { id, known: known.get(id) });
    taken.add(id);
  };
  await forEachYielding(entries, (entry) => {
    const match = { entry, identity: shortHash(kind.identity(entry.fields)), id: '', known: undefined };
    if (entry.id !== undefined) assign(match, entry.id);
    matches.push(match);
  });
  // A record that was stored as 7 is still the one that now reads 007, unless the file has a 7 too.
  await forEachYielding(matches, (match) => {
    const former = match.entry.idValue ?? /^0+(\d+)$/.exec(match.id)?.[1];
    if (former && !match.known && known.has(former) && !taken.has(former)) assign(match, former);
  });

  /** Pairs the nth entry with the nth record among those that share a key. */
  async function pairUp(
    entryKey: (match: Match<Fields>) => string,
    recordKey: (record: ExistingRecord<Fields>) => string | undefined,
    onlyEqualNumbers = false,
  ): Promise<void> {
    const open = matches.filter(({ id }) => !id);
    if (open.length === 0 || known.size === 0) return;
    const records = await groupBy([...known.values()], (record) =>
      taken.has(record.id) ? undefined : recordKey(record),
    );
    await forEachYielding([...(await groupBy(open, entryKey))], ([key, group]) => {
      const candidates = records.get(key) ?? [];
      if (onlyEqualNumbers && candidates.length !== group.length) return;
      candidates.sort((a, b) => position(a) - position(b));
      candidates.forEach(({ id }, index) => group[index] && assign(group[index], id));
    });
  }

  const byIdentity = ({ identity }: Match<Fields>): string => identity;
  // The imported identity comes first, so that a record renamed in the admin is still found.
  await pairUp(byIdentity, ({ imported }) => imported?.identity, true);
  // If one of several records with the same identity was added or removed, the order has shifted, so unchanged rows are
  // matched first.
  await pairUp(
    ({ entry, identity }) => identity + JSON.stringify(fingerprints(statedFields(entry))),
    ({ imported }) => imported && imported.identity + imported.stated,
  );
  await pairUp(byIdentity, ({ imported }) => imported?.identity);
  await pairUp(byIdentity, ({ stored }) => stored && shortHash(kind.identity(stored.fields)));
  const { identityIn } = kind;
  if (identityIn) {
    for (const language of languages) {
      await pairUp(
        ({ entry }) => identityIn(entry.fields, language),
        ({ stored }) => stored && identityIn(stored.fields, language),
      );
    }
  }

  // A generated id is derived from the record, so that a preview shows the id that applying will give.
  const tries = new Map<string, number>();
  await forEachYielding(matches, (match) => {
    while (!match.id) {
      const count = (tries.get(match.identity) ?? 0) + 1;
      tries.set(match.identity, count);
      const id = `${kind.idPrefix}-${hash('sha256', `${match.identity}\n${count}`).slice(0, 8)}`;
      if (!taken.has(id) && !known.has(id)) assign(match, id);
    }
  });
  return matches;
}
