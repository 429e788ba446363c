import {
  givenIdSchema,
  inLanguage,
  type Language,
  languages,
  partnerFieldsSchema,
  rewardFieldsSchema,
  rewardTitleSchema,
  type Translated,
} from '@recycling/contract';
import * as z from 'zod';

import { nameKey } from '../../rules/names';
import { validate, enumParser } from '../tables/cells';
import type { Cells, TableSchema } from '../tables/table';
import { readWholeNumber } from '../tables/wholeNumber';
import { RowError, message, quoted } from '../message';
import { languageWords } from './languageWords';

const rowSchema = z.object({
  partner: partnerFieldsSchema.shape.name,
  address: partnerFieldsSchema.shape.address,
  ...rewardFieldsSchema.omit({ partnerId: true }).shape,
});
export type RewardRowFields = z.infer<typeof rowSchema>;

// prettier-ignore
const titleWords = ['title', 'reward', 'reward title', 'offer', 'naziv nagrade', 'nagrada', 'ponuda', 'naslov', 'name', 'naziv'];
const titleColumn = (language: Language): `title-${Language}` => `title-${language}`;
const translatedTitles = Object.fromEntries(
  languages.map((language) => [
    titleColumn(language),
    titleWords.flatMap((title) => languageWords[language].map((word) => `${title} ${word}`)),
  ]),
) as Record<`title-${Language}`, string[]>;

// prettier-ignore
const headerAliases = {
  id: ['reward id', 'šifra', 'oznaka', 'šifra nagrade', 'id nagrade'],
  partner: ['partner name', 'business', 'company', 'naziv partnera', 'firma', 'preduzeće', 'poduzeće'],
  address: ['partner address', 'adresa partnera', 'adresa firme', 'adresa'],
  title: titleWords,
  ...translatedTitles,
  cost: ['points', 'point cost', 'cost in points', 'bodovi', 'bodova', 'broj bodova', 'cijena u bodovima', 'cena u bodovima', 'poeni', 'price', 'cijena', 'cena'],
  stock: ['quantity', 'qty', 'in stock', 'zaliha', 'zalihe', 'količina', 'komada', 'broj komada', 'na stanju'],
  validDays: ['days valid', 'valid for', 'validity', 'days', 'važi dana', 'vrijedi dana', 'dana važenja', 'rok važenja', 'važenje', 'važi', 'vrijedi', 'rok', 'trajanje', 'broj dana', 'dana', 'dani'],
  perHousehold: ['most per household', 'limit per household', 'po domaćinstvu', 'najviše po domaćinstvu', 'po kućanstvu'],
};
type Column = keyof typeof headerAliases;

const pieces = /^(pieces?|pcs|kom(ada?)?)$/;
const noLimit = enumParser({ none: ['', '-', '–', '/', 'no limit', 'unlimited', 'bez ograničenja', 'neograničeno'] });

export const rewardIdentity = ({ partner, title }: RewardRowFields, language = languages[0]): string =>
  `${nameKey(partner)}\n${nameKey(inLanguage(title, language))}`;

/** The plain title serves each language that has none of its own. */
function readTitle(cells: Cells<Column>): Translated {
  const validateTitle = (text: string): string => validate(rewardTitleSchema, text, 'title');
  if (!languages.some((language) => cells[titleColumn(language)])) return validateTitle(cells.title ?? '');
  const titles = languages.map((language) => [language, cells[titleColumn(language)] || cells.title] as const);
  return Object.fromEntries(titles.flatMap(([language, text]) => (text ? [[language, validateTitle(text)]] : [])));
}

export function rewardTable(): TableSchema<Column, RewardRowFields> {
  const lines = new Map<string, number>();
  const addresses = new Map<string, { address: string; line: number }>();

  function requireOneAddress(partner: string, address: string, line: number): void {
    const earlier = addresses.get(nameKey(partner)) ?? { address, line };
    if (nameKey(earlier.address) !== nameKey(address)) throw new RowError('otherAddress', { line: earlier.line });
    addresses.set(nameKey(partner), earlier);
  }

  return {
    headerAliases,
    numbers: ['cost', 'stock', 'validDays', 'perHousehold'],
    checkColumns(has) {
      const hasTitles = languages.some((language) => has(titleColumn(language)));
      const required = ['partner', 'title', 'cost', 'stock', 'validDays'] as const;
      const column = required.find((name) => !has(name) && !(name === 'title' && hasTitles));
      return column && message('noColumn', { column });
    },
    readRow(cells, line) {
      const { id, partner, address, cost = '', stock = '', validDays = '', perHousehold } = cells;
      const fields = validate(rowSchema, {
        partner,
        ...(address && { address }),
        title: readTitle(cells),
        cost: readWholeNumber('cost', cost, /^(points?|pts|bod(a|ova)?|poena?)$/),
        stock: readWholeNumber('stock', stock, pieces),
        validDays: readWholeNumber('validDays', validDays, /^(days?|dana?)$/),
        ...(perHousehold !== undefined && {
          perHousehold: noLimit.find(perHousehold) ? null : readWholeNumber('perHousehold', perHousehold, pieces),
        }),
      });
      const earlier = lines.get(rewardIdentity(fields));
      if (earlier && !id) {
        const text = quoted(inLanguage(fields.title, languages[0]));
        throw new RowError('repeatedWithoutId', { column: 'title', text, line: earlier });
      }
      if (fields.address) requireOneAddress(fields.partner, fields.address, line);
      lines.set(rewardIdentity(fields), line);
      return { id: id ? validate(givenIdSchema, id, 'id') : undefined, fields, omitted: [] };
    },
  };
}
