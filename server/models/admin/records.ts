import type { PartnerFields } from '@recycling/contract';

import type { Queries } from '../../database/database';
import type { RewardRow, Tables } from '../../database/tables';
import { lockBins, rememberKeys } from '../binKeys';

type Ordered = 'bins' | 'episodes' | 'guide_entries';
type Retirable = 'bins' | 'episodes' | 'partners' | 'rewards';

/** Retired rows too, in the operator's order. */
export async function allInOrder<Table extends Ordered>(db: Queries, table: Table): Promise<Tables[Table][]> {
  const rows = db.selectFrom<Ordered>(table).selectAll().orderBy('sortOrder').orderBy('id');
  return (await rows.execute()) as unknown as Tables[Table][];
}

export async function nextSortOrder(db: Queries, table: Ordered): Promise<number> {
  const rows = db.selectFrom(table).select((eb) => eb.fn.max<number | null>('sortOrder').as('last'));
  return ((await rows.executeTakeFirstOrThrow()).last ?? -1) + 1;
}

export async function findRecord<Table extends Ordered | Retirable>(
  db: Queries,
  table: Table,
  id: string,
): Promise<Tables[Table] | undefined> {
  const row = await db.selectFrom<Ordered | Retirable>(table).selectAll().where('id', '=', id).executeTakeFirst();
  return row as unknown as Tables[Table] | undefined;
}

/** Forms are saved one after another, so that what one has checked still holds when it writes. */
export async function lockRecords(tx: Queries): Promise<void> {
  await tx
    .insertInto('revisions')
    .values({ name: 'records', value: '' })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value: '' }))
    .execute();
}

/** A null `retiredAt` restores the record. Returns undefined if there is no such record. */
export async function saveRetirement(
  tx: Queries,
  table: Retirable,
  id: string,
  retiredAt: number | null,
): Promise<{ id: string } | undefined> {
  const endsKey = table === 'bins' && retiredAt !== null;
  if (endsKey) await rememberKeys(tx, await lockBins(tx, [id]));
  const change = endsKey ? { retiredAt, keyHash: null } : { retiredAt };
  return tx.updateTable(table).set(change).where('id', '=', id).returning('id').executeTakeFirst();
}

export function eraseGuideEntry(tx: Queries, id: string): Promise<{ id: string } | undefined> {
  return tx.deleteFrom('guide_entries').where('id', '=', id).returning('id').executeTakeFirst();
}

export function allPartners(db: Queries): Promise<Tables['partners'][]> {
  return db.selectFrom('partners').selectAll().orderBy('name').orderBy('id').execute();
}

export function changePartnerFields(
  tx: Queries,
  id: string,
  fields: PartnerFields,
): Promise<{ id: string } | undefined> {
  return tx.updateTable('partners').set(fields).where('id', '=', id).returning('id').executeTakeFirst();
}

export function allRewards(db: Queries): Promise<(RewardRow & { partner: string; partnerRetiredAt: number | null })[]> {
  return db
    .selectFrom('rewards')
    .innerJoin('partners', 'partners.id', 'partnerId')
    .selectAll('rewards')
    .select(['partners.name as partner', 'partners.retiredAt as partnerRetiredAt'])
    .orderBy('createdAt', 'desc')
    .orderBy('rewards.id', 'desc')
    .execute();
}
