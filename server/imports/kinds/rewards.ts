import {
  givenIdSchema,
  type ImportOptions,
  partnerFieldsSchema,
  rewardFieldsSchema,
  rewardTitleSchema,
} from '@recycling/contract';
import * as z from 'zod';

import { addRewards, rewardsAfter, shiftRewards } from '../../models/admin/rewards';
import { nameKey } from '../../rules/names';
import { titleColumns } from '../../rules/titles';
import type { ImportKind } from '../kind';
import { quoted } from '../limits';
import { BadRow, checked } from '../tables/cells';
import { readTable, type TableShape } from '../tables/table';
import { readWholeNumber } from '../tables/wholeNumber';
import { findPartners } from './partners';

const rowSchema = z.object({
  partner: partnerFieldsSchema.shape.name,
  ...rewardFieldsSchema.omit({ partnerId: true }).shape,
  title: rewardTitleSchema,
});
type Fields = z.infer<typeof rowSchema>;

// prettier-ignore
const vocabulary = {
  id: ['reward id', 'šifra', 'oznaka', 'šifra nagrade', 'id nagrade'],
  partner: ['partner name', 'business', 'company', 'naziv partnera', 'firma', 'preduzeće', 'poduzeće'],
  title: ['reward', 'reward title', 'offer', 'naziv nagrade', 'nagrada', 'ponuda', 'naslov', 'name', 'naziv'],
  cost: ['points', 'point cost', 'cost in points', 'bodovi', 'bodova', 'broj bodova', 'cijena u bodovima', 'cena u bodovima', 'poeni', 'price', 'cijena', 'cena'],
  stock: ['quantity', 'qty', 'in stock', 'zaliha', 'zalihe', 'količina', 'komada', 'broj komada', 'na stanju'],
  validDays: ['days valid', 'valid for', 'validity', 'days', 'važi dana', 'vrijedi dana', 'dana važenja', 'rok važenja', 'važenje', 'važi', 'vrijedi', 'rok', 'trajanje', 'broj dana', 'dana', 'dani'],
};
const required = ['partner', 'title', 'cost', 'stock', 'validDays'] as const;

const identity = ({ partner, title }: Fields): string => `${nameKey(partner)}\n${nameKey(title)}`;

function rewardTable(): TableShape<keyof typeof vocabulary, Fields> {
  const lines = new Map<string, number>();
  return {
    vocabulary,
    prose: [],
    lack(has) {
      const column = required.find((name) => !has(name));
      return column && `The file has no ${column} column: add one, or name it with --column ${column}=HEADER.`;
    },
    readRow({ id, partner, title, cost = '', stock = '', validDays = '' }, line) {
      const fields = checked(rowSchema, {
        partner,
        title,
        cost: readWholeNumber('cost', cost, /^(points?|pts|bod(a|ova)?|poena?)$/),
        stock: readWholeNumber('stock', stock, /^(pieces?|pcs|kom(ada?)?)$/),
        validDays: readWholeNumber('validDays', validDays, /^(days?|dana?)$/),
      });
      const earlier = lines.get(identity(fields));
      if (earlier && !id) {
        throw new BadRow(`title ${quoted(fields.title)} is already on line ${earlier}. To keep both, give each an id`);
      }
      lines.set(identity(fields), line);
      return { id: id ? checked(givenIdSchema, id, 'id') : undefined, fields, unstated: [] };
    },
  };
}

/** The stock moves by as much as the file's figure has, so what was redeemed stays gone. */
function settle(
  { partner, stock, ...others }: Partial<Fields>,
  last: { stock?: number },
  stored: Fields,
): Partial<Fields> {
  const settled: Partial<Fields> = others;
  if (partner !== undefined && nameKey(partner) !== nameKey(stored.partner)) settled.partner = partner;
  if (stock !== undefined) {
    const redeemed = Math.max(0, (last.stock ?? 0) - stored.stock);
    settled.stock = Math.max(0, stock - redeemed);
  }
  return settled;
}

export function rewardsKind(options: ImportOptions): ImportKind<Fields> {
  return {
    name: 'rewards',
    idPrefix: 'r',
    showsIds: true,
    isOrdered: false,
    read: (bytes, onProgress) => readTable(bytes, options, rewardTable(), onProgress),
    identity,
    label: ({ partner, title, cost, stock, validDays }) =>
      `${partner} · ${title} · cost ${cost} · stock ${stock} · days ${validDays}`,
    storedAfter: async (db, after) =>
      (await rewardsAfter(db, after)).map(({ id, partner, title, cost, stock, validDays }) => ({
        id,
        sortOrder: 0,
        fields: { partner, title, cost, stock, validDays },
      })),
    settle,
    async writerFor(db, { additions, patches }) {
      const partners = await findPartners(db, [...additions, ...patches]);
      return {
        notes: partners.notes,
        begin: partners.addNew,
        async add(tx, rewards, now) {
          // The app lists the newest first, which this makes the file's order.
          const rows = rewards.map(({ id, sortOrder, fields: { partner, ...terms } }) => ({
            id,
            partnerId: partners.idOf(partner),
            ...terms,
            retiredAt: null,
            createdAt: now - sortOrder,
          }));
          await addRewards(tx, rows);
        },
        async change(tx, changes) {
          const rows = changes.map(({ id, settledOn, fields: { partner, stock, ...terms } }) => ({
            id,
            partnerId: partner && partners.idOf(partner),
            ...terms,
            ...(terms.title && titleColumns(terms.title)),
            stock: stock === undefined || !settledOn ? undefined : stock - settledOn.stock,
          }));
          await shiftRewards(tx, rows);
        },
      };
    },
  };
}
