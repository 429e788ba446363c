import { type GuideFields, maxAliases } from '@recycling/contract';

import { guideIdentity } from './names';

interface StoredEntry {
  id: string;
  fields: GuideFields;
}

interface Guides {
  /** The starter guide that the database began with, and today's. */
  earlier: GuideFields[];
  current: GuideFields[];
  stored: StoredEntry[];
  /** The record that an import once made of this item, which may since have been renamed or deleted. */
  importedIdOf(entry: GuideFields): string | undefined;
}

export interface GuideUpgrade {
  /** New entries, and those that replace one which the city never touched. */
  whole: { id: string | undefined; fields: GuideFields }[];
  /** What is only added to the entries that the city has made or changed. */
  amended: { id: string; fields: Partial<GuideFields> }[];
}

const nameOf = (entry: GuideFields, item: string): string => guideIdentity({ ...entry, item });
const namesOf = (entry: GuideFields): string[] => [entry.item, ...entry.aliases].map((name) => nameOf(entry, name));
const contentOf = ({ item, aliases, category, note, language }: GuideFields): string =>
  JSON.stringify([item, aliases, category, note, language]);

/** What today's starter guide can add to a city's, undoing no edit and answering for no name that the city has ruled on. */
export function planGuideUpgrade({ earlier, current, stored, importedIdOf }: Guides): GuideUpgrade {
  const byId = new Map(stored.map((record) => [record.id, record]));
  const byIdentity = new Map(stored.map((record) => [guideIdentity(record.fields), record]));
  const recordOf = (entry: GuideFields): StoredEntry | undefined =>
    byId.get(importedIdOf(entry) ?? '') ?? byIdentity.get(guideIdentity(entry));

  const growth: GuideUpgrade = { whole: [], amended: [] };
  const deleted = earlier.filter((entry) => !recordOf(entry));
  // That city wants a guide of its own.
  if (deleted.length === earlier.length) return growth;

  const before = new Map(earlier.map((entry) => [guideIdentity(entry), entry]));
  const starterContents = new Set(earlier.map(contentOf));
  const isUntouched = ({ fields }: StoredEntry): boolean => starterContents.has(contentOf(fields));
  const changed = earlier.filter((entry) => contentOf(recordOf(entry)?.fields ?? entry) !== contentOf(entry));
  const cityEntries = stored.filter((record) => !isUntouched(record)).map(({ fields }) => fields);
  const deletedNames = new Set(deleted.flatMap(namesOf));
  const ruledOn = new Set([...deleted, ...changed, ...cityEntries].flatMap(namesOf));
  const isWanted = (entry: GuideFields): boolean =>
    !importedIdOf(entry) &&
    !ruledOn.has(guideIdentity(entry)) &&
    !namesOf(entry).some((name) => deletedNames.has(name));

  for (const entry of current) {
    const was = before.get(guideIdentity(entry));
    const record = recordOf(entry);
    const isFree = (alias: string): boolean => !ruledOn.has(nameOf(entry, alias));

    if (record && !isUntouched(record)) {
      const { item, category, aliases, key } = record.fields;
      const meansTheSame = item === was?.item && category === was.category;
      const grown = [...aliases, ...(meansTheSame ? entry.aliases.filter(isFree) : [])].slice(0, maxAliases);
      growth.amended.push({ id: record.id, fields: { key: key || entry.key, aliases: grown } });
    } else if (record || isWanted(entry)) {
      const aliases = entry.aliases.filter((alias) => isFree(alias) || was?.aliases.includes(alias));
      growth.whole.push({ id: record?.id, fields: { ...entry, aliases } });
    }
  }
  return growth;
}
