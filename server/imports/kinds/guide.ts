import { type Category, type GuideFields, guideFieldsSchema, type ImportOptions } from '@recycling/contract';

import { addGuideEntries, changeGuideEntries, guideRecordsAfter } from '../../models/guide';
import { guideIdentity } from '../../rules/names';
import type { ImportKind } from '../kind';
import { validate, readOption, enumParser } from '../tables/cells';
import { readTable, type TableSchema } from '../tables/table';
import { RowError, message, quoted } from '../message';
import { languageWords } from './languageWords';
import { categoryHeaders, readCategories } from './categoryWords';

const headerAliases = {
  item: ['predmet', 'stavka', 'pojam', 'naziv', 'name', 'otpad'],
  aliases: ['alias', 'synonyms', 'other names', 'sinonimi', 'drugi nazivi', 'ostali nazivi', 'alijasi'],
  category: categoryHeaders,
  note: ['notes', 'tip', 'napomena', 'savjet', 'savet', 'bilješka', 'uputstvo'],
  language: ['lang', 'jezik'],
  key: ['ključ'],
};

const language = enumParser(languageWords);

const noCategory = enumParser({ none: ['', '-', '–', '/', 'not for these bins', 'nije za ove kontejnere', 'nijedna'] });

function readCategory(text: string): Category | null {
  if (noCategory.find(text)) return null;
  const [category, another] = new Set(readCategories('category', text));
  if (!category || another) throw new RowError('severalCategories', { column: 'category', text: quoted(text) });
  return category;
}

function guideTable(options: ImportOptions): TableSchema<keyof typeof headerAliases, GuideFields> {
  const fallback = readOption(options.language, (text) => language.read('language', text));
  const lines = new Map<string, number>();
  return {
    headerAliases,
    numbers: [],
    checkColumns(has) {
      const column = (['item', 'category'] as const).find((name) => !has(name));
      if (column) return message('noColumn', { column });
      return fallback || has('language') ? undefined : message('noLanguage');
    },
    readRow(cells, line) {
      const fields = validate(guideFieldsSchema, {
        item: cells.item,
        aliases: [...new Set(cells.aliases?.split(/ ?[|;,] ?/))].filter(Boolean),
        category: readCategory(cells.category ?? ''),
        note: cells.note ?? '',
        language: (!cells.language && fallback) || language.read('language', cells.language ?? ''),
        ...(cells.key !== undefined && { key: cells.key }),
      });
      const earlier = lines.get(guideIdentity(fields));
      if (earlier) throw new RowError('repeated', { column: 'item', text: quoted(fields.item), line: earlier });
      lines.set(guideIdentity(fields), line);
      return {
        id: undefined,
        fields,
        omitted: (['aliases', 'note'] as const).filter((name) => cells[name] === undefined),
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
    label: ({ item, language, category }) =>
      message(category ? 'guideLabel' : 'notForBinsLabel', { item, language, words: category ?? [] }),
    listStored: guideRecordsAfter,
    createWriter: async () => ({ add: addGuideEntries, change: changeGuideEntries }),
  };
}
