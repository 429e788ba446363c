import type { Queries } from '../../database/database';
import type { RewardRow, Tables } from '../../database/tables';
import { batchSize, insertRows, patchRows, type RowPatch } from '../batches';
import { type OfferedReward, rewardsWithPartner } from '../rewards';

/** One page of all partners, retired ones included. */
export function partnersAfter(db: Queries, id: string): Promise<Tables['partners'][]> {
  return db.selectFrom('partners').selectAll().where('id', '>', id).orderBy('id').limit(batchSize).execute();
}

/** One page of all rewards, retired ones included. */
export function rewardsAfter(db: Queries, id: string): Promise<OfferedReward[]> {
  return rewardsWithPartner(db).where('rewards.id', '>', id).orderBy('rewards.id').limit(batchSize).execute();
}

export function addMissingPartners(tx: Queries, partners: Tables['partners'][]): Promise<void> {
  return insertRows(tx, 'partners', partners, 'on conflict (id) do nothing');
}

export function patchPartners(tx: Queries, patches: RowPatch<Tables['partners']>[]): Promise<void> {
  return patchRows(tx, 'partners', patches);
}

export function addRewards(tx: Queries, rewards: RewardRow[]): Promise<void> {
  return insertRows(tx, 'rewards', rewards);
}

/** A patch's `stock` is added to the stock as it is at that moment, so that a redeem cannot be overwritten. */
export function shiftRewards(tx: Queries, patches: RowPatch<RewardRow>[]): Promise<void> {
  const shifted = 'rewards.stock + patch.stock';
  const counted = patches.map((patch) => ({ ...patch, stockShifts: patch.stock ? 1 : undefined }));
  return patchRows(tx, 'rewards', counted, {
    stock: `case when ${shifted} > 0 then ${shifted} else 0 end`,
    stockShifts: 'rewards."stockShifts" + 1',
  });
}
