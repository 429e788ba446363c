import type { Page, PageQuery } from '@recycling/contract';
import type { SelectQueryBuilder } from 'kysely';

import type { Queries } from '../database/database';
import type { RewardRow, Tables } from '../database/tables';
import { readPage } from './paging';

export type OfferedReward = RewardRow & { partner: string; partnerAddress?: string; partnerCategory: string };

export function rewardsWithPartner(db: Queries): SelectQueryBuilder<Tables, 'rewards' | 'partners', OfferedReward> {
  return db
    .selectFrom('rewards')
    .innerJoin('partners', 'partners.id', 'rewards.partnerId')
    .selectAll('rewards')
    .select(['partners.name as partner', 'partners.address as partnerAddress', 'partners.category as partnerCategory']);
}

function onOffer(db: Queries): SelectQueryBuilder<Tables, 'rewards' | 'partners', OfferedReward> {
  return rewardsWithPartner(db).where('rewards.retiredAt', 'is', null).where('partners.retiredAt', 'is', null);
}

export function pageOfOffers(db: Queries, page: PageQuery): Promise<Page<OfferedReward>> {
  return readPage(onOffer(db), 'rewards', 'createdAt', page);
}

export function findOffer(db: Queries, id: string): Promise<OfferedReward | undefined> {
  return onOffer(db).where('rewards.id', '=', id).executeTakeFirst();
}

/** Returns false if there is none left. Otherwise the reward stays locked until the transaction ends. */
export async function takeFromStock(tx: Queries, id: string): Promise<boolean> {
  const { numUpdatedRows } = await tx
    .updateTable('rewards')
    .set((eb) => ({ stock: eb('stock', '-', 1) }))
    .where('id', '=', id)
    .where('stock', '>', 0)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
