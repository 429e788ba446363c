import { type ImportOptions, inLanguage } from '@recycling/contract';

import { addRewards, rewardsAfter, shiftRewards } from '../../models/admin/rewards';
import { nameKey } from '../../rules/names';
import { titleColumns, readTitle } from '../../rules/titles';
import type { ImportKind } from '../kind';
import { readTable } from '../tables/table';
import { message } from '../wording/message';
import { findPartners } from './partners';
import { rewardIdentity, type RewardRowFields as Fields, rewardTable } from './rewardTable';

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
    identity: (fields) => rewardIdentity(fields),
    identityIn: rewardIdentity,
    label: ({ partner, title, cost, stock, validDays }) =>
      message('rewardLabel', { partner, title: inLanguage(title, 'en'), cost, stock, validDays }),
    storedAfter: async (db, after) =>
      (await rewardsAfter(db, after)).map(
        ({ id, partner, partnerAddress, cost, stock, validDays, perHousehold, ...titles }) => ({
          id,
          sortOrder: 0,
          fields: { partner, address: partnerAddress, title: readTitle(titles), cost, stock, validDays, perHousehold },
        }),
      ),
    settle,
    async writerFor(db, { additions, patches }) {
      const partners = await findPartners(db, [
        ...additions.map(({ fields }) => fields),
        ...patches.map(({ fields: { partner, address }, settledOn }) => ({
          partner: partner ?? (address && settledOn?.partner),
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
            partnerId: partners.idOf(partner),
            ...terms,
            ...titleColumns(title),
            retiredAt: null,
            createdAt: now - sortOrder,
          }));
          await addRewards(tx, rows);
        },
        async change(tx, changes) {
          const rows = changes.map(({ id, settledOn, fields: { partner, address, title, stock, ...terms } }) => ({
            id,
            partnerId: partner && partners.idOf(partner),
            ...terms,
            ...(title && titleColumns(title)),
            stock: stock === undefined || !settledOn ? undefined : stock - settledOn.stock,
          }));
          // A row whose only news is its partner's address has nothing to set.
          await shiftRewards(
            tx,
            rows.filter(({ id, ...columns }) => Object.values(columns).some((value) => value !== undefined)),
          );
        },
      };
    },
  };
}
