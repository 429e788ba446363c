import { type GuideFields, maxAliases } from '@recycling/contract';

import { guideIdentity } from './names';

interface StoredEntry {
  id: string;
  fields: GuideFields;
}

interface Guides {
  /** The starter guide that the database has had so far, and today's. */
  earlier: GuideFields[];
  current: GuideFields[];
  stored: StoredEntry[];
  /** The record that an import once made of this item, which may since have been renamed or deleted. */
  findImportedId(entry: GuideFields): string | undefined;
}

export interface GuideUpgrade {
  /** New entries, and those that replace one which the city never edited. */
  whole: { id: string | undefined; fields: GuideFields }[];
  /** Changes to the key and the aliases of entries that the city has made or edited. */
  amended: { id: string; fields: Partial<GuideFields> }[];
}

const toName = (entry: GuideFields, item: string): string => guideIdentity({ ...entry, item });
const listNames = (entry: GuideFields): string[] => [entry.item, ...entry.aliases].map((name) => toName(entry, name));
const without = (names: string[], others: string[]): string[] => names.filter((name) => !others.includes(name));
const serialize = ({ item, aliases, category, note, language }: GuideFields): string =>
  JSON.stringify([item, aliases, category, note, language]);
const meansTheSame = (a: GuideFields, b: GuideFields): boolean => a.item === b.item && a.category === b.category;

/** The names that the city added, changed or deleted by turning `before` into `after`. Either may be undefined. */
function listChangedNames(before: GuideFields | undefined, after: GuideFields | undefined): string[] {
  const [old = [], now = []] = [before, after].map((entry) => entry && listNames(entry));
  return before && after && meansTheSame(before, after)
    ? [...without(old, now), ...without(now, old)]
    : [...old, ...now];
}

/**
 * A three-way merge of the earlier starter guide, the city's and today's. It undoes no edit, and adds nothing under a
 * name that the city has added, changed or deleted.
 */
export function planGuideUpgrade({ earlier, current, stored, findImportedId }: Guides): GuideUpgrade {
  const byId = new Map(stored.map((record) => [record.id, record]));
  const byIdentity = new Map(stored.map((record) => [guideIdentity(record.fields), record]));
  const findRecord = (entry: GuideFields): StoredEntry | undefined =>
    byId.get(findImportedId(entry) ?? '') ?? byIdentity.get(guideIdentity(entry));

  const upgrade: GuideUpgrade = { whole: [], amended: [] };
  // A city that deleted every entry wants a guide of its own.
  if (!earlier.some(findRecord)) return upgrade;

  const origins = new Map(earlier.map((entry) => [findRecord(entry), entry]));
  const cityNames = new Set([
    ...earlier.flatMap((entry) => (findRecord(entry) ? [] : listNames(entry))),
    ...stored.flatMap((record) => listChangedNames(origins.get(record), record.fields)),
  ]);

  for (const entry of current) {
    const record = findRecord(entry);
    const origin = record && origins.get(record);
    const isFree = (name: string): boolean => !cityNames.has(toName(entry, name));
    const aliases = entry.aliases.filter((alias) => isFree(alias) || origin?.aliases.includes(alias));

    if (!record) {
      if (!findImportedId(entry) && isFree(entry.item))
        upgrade.whole.push({ id: undefined, fields: { ...entry, aliases } });
    } else if (origin && serialize(origin) === serialize(record.fields)) {
      upgrade.whole.push({ id: record.id, fields: { ...entry, aliases } });
    } else {
      const own = record.fields.aliases;
      const merged =
        origin && meansTheSame(origin, record.fields)
          ? [...without(own, without(origin.aliases, aliases)), ...without(aliases, origin.aliases)]
          : own;
      const fields = { key: record.fields.key || entry.key, aliases: merged.slice(0, maxAliases) };
      upgrade.amended.push({ id: record.id, fields });
    }
  }
  return upgrade;
}
