import { type ImportOptions, inLanguage } from '@recycling/contract';

import { addRewards, rewardsAfter, shiftRewards } from '../../models/admin/rewards';
import { nameKey } from '../../rules/names';
import { titleColumns, readTitle } from '../../rules/titles';
import type { ImportKind } from '../kind';
import { readTable } from '../tables/table';
import { message } from '../message';
import { findPartners } from './partners';
import { rewardIdentity, type RewardRowFields as Fields, rewardTable } from './rewardTable';

/** The stock moves by as much as the file's figure has, so what was redeemed stays gone. */
function merge(
  { partner, stock, ...others }: Partial<Fields>,
  last: { stock?: number },
  stored: Fields,
): Partial<Fields> {
  const merged: Partial<Fields> = others;
  if (partner !== undefined && nameKey(partner) !== nameKey(stored.partner)) merged.partner = partner;
  if (stock !== undefined) {
    const redeemed = Math.max(0, (last.stock ?? 0) - stored.stock);
    merged.stock = Math.max(0, stock - redeemed);
  }
  return merged;
}

export function rewardsKind(options: ImportOptions): ImportKind<Fields> {
  return {
    name: 'rewards',
    idPrefix: 'r',
    showsIds: true,
    isOrdered: false,
    read: (bytes, onProgress) => readTable(bytes, options, rewardTable(), onProgress),
    identity: (fields) => rewardIdentity(fields),
    identityIn: rewardIdentity,
    label: ({ partner, title, cost, stock, validDays }) =>
      message('rewardLabel', { partner, title: inLanguage(title, 'en'), cost, stock, validDays }),
    listStored: async (db, after) =>
      (await rewardsAfter(db, after)).map(
        ({ id, partner, partnerAddress, cost, stock, validDays, perHousehold, ...titles }) => ({
          id,
          sortOrder: 0,
          fields: { partner, address: partnerAddress, title: readTitle(titles), cost, stock, validDays, perHousehold },
        }),
      ),
    merge,
    async createWriter(db, { additions, patches }) {
      const partners = await findPartners(db, [
        ...additions.map(({ fields }) => fields),
        ...patches.map(({ fields: { partner, address }, base }) => ({
          partner: partner ?? (address && base?.partner),
          address,
        })),
      ]);
      return {
        notes: partners.notes,
        begin: partners.save,
        async add(tx, rewards, now) {
          // The app lists the newest first, which this makes the file's order.
          const rows = rewards.map(({ id, sortOrder, fields: { partner, address, title, ...terms } }) => ({
            id,
            partnerId: partners.findOrAddId(partner),
            ...terms,
            ...titleColumns(title),
            retiredAt: null,
            createdAt: now - sortOrder,
          }));
          await addRewards(tx, rows);
        },
        async change(tx, changes) {
          const rows = changes.map(({ id, base, fields: { partner, address, title, stock, ...terms } }) => ({
            id,
            partnerId: partner && partners.findOrAddId(partner),
            ...terms,
            ...(title && titleColumns(title)),
            stock: stock === undefined || !base ? undefined : stock - base.stock,
          }));
          // A row that changes only its partner's address has nothing to update.
          await shiftRewards(
            tx,
            rows.filter(({ id, ...columns }) => Object.values(columns).some((value) => value !== undefined)),
          );
        },
      };
    },
  };
}
