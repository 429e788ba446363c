import {
  byLanguage,
  languageFacts,
  languages,
  type Category,
  type GuideFields,
  guideFieldsSchema,
  type ImportOptions,
} from '@recycling/contract';

import { addGuideEntries, changeGuideEntries, guideRecordsAfter } from '../../models/guide';
import { guideIdentity } from '../../rules/names';
import type { ImportKind } from '../kind';
import { quoted } from '../limits';
import { BadRow, checked, readOption, wordReader } from '../tables/cells';
import { readTable, type TableShape } from '../tables/table';
import { categoryHeaders, readCategories } from './categoryWords';

const vocabulary = {
  item: ['predmet', 'stavka', 'pojam', 'naziv', 'name', 'otpad'],
  aliases: ['alias', 'synonyms', 'other names', 'sinonimi', 'drugi nazivi', 'ostali nazivi', 'alijasi'],
  category: categoryHeaders,
  note: ['notes', 'tip', 'napomena', 'savjet', 'savet', 'bilješka', 'uputstvo'],
  language: ['lang', 'jezik'],
  key: ['ključ'],
};

const language = wordReader(
  byLanguage((each) => {
    const { shortName, tag, formats, serves, alsoCalled } = languageFacts[each];
    return [shortName, tag, formats, ...serves, ...alsoCalled];
  }),
);

const nowhere = wordReader({ none: ['', '-', '–', '/', 'not for these bins', 'nije za ove kontejnere', 'nijedna'] });

function readCategory(text: string): Category | null {
  if (nowhere.find(text)) return null;
  const [category, another] = new Set(readCategories('category', text));
  if (!category || another) throw new BadRow(`category ${quoted(text)} must be one category, or empty`);
  return category;
}

function guideTable(options: ImportOptions): TableShape<keyof typeof vocabulary, GuideFields> {
  const fallback = readOption(options.language, (text) => language.read('language', text));
  const lines = new Map<string, number>();
  return {
    vocabulary,
    prose: ['note'],
    lack(has) {
      const column = (['item', 'category'] as const).find((name) => !has(name));
      if (column) return `The file has no ${column} column: add one, or name it with --column ${column}=HEADER.`;
      if (fallback || has('language')) return undefined;
      return `The file has no language column: add one, or give --language ${languages.join(' or --language ')}.`;
    },
    readRow(cells, line) {
      const fields = checked(guideFieldsSchema, {
        item: cells.item,
        aliases: [...new Set(cells.aliases?.split(/ ?[|;,] ?/))].filter(Boolean),
        category: readCategory(cells.category ?? ''),
        note: cells.note ?? '',
        language: (!cells.language && fallback) || language.read('language', cells.language ?? ''),
        ...(cells.key !== undefined && { key: cells.key }),
      });
      const earlier = lines.get(guideIdentity(fields));
      if (earlier) throw new BadRow(`item ${quoted(fields.item)} is already on line ${earlier}`);
      lines.set(guideIdentity(fields), line);
      return {
        id: undefined,
        fields,
        unstated: (['aliases', 'note'] as const).filter((name) => cells[name] === undefined),
      };
    },
  };
}

export function guideKind(options: ImportOptions): ImportKind<GuideFields> {
  return {
    name: 'guide',
    idPrefix: 'g',
    showsIds: false,
    isOrdered: true,
    read: (bytes, onProgress) => readTable(bytes, options, guideTable(options), onProgress),
    identity: guideIdentity,
    label: ({ item, language, category }) => `${item} · ${language} · ${category ?? 'not for these bins'}`,
    storedAfter: guideRecordsAfter,
    writerFor: async () => ({ add: addGuideEntries, change: changeGuideEntries }),
  };
}
