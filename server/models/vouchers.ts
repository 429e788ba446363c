import type { CallInput, calls, Page } from '@recycling/contract';
import type { SelectQueryBuilder } from 'kysely';

import type { Queries } from '../database/database';
import { prepared, preparedOne } from '../database/prepared';
import type { Tables, VoucherRow } from '../database/tables';
import type { Period } from '../rules/periods';
import { readPage } from './paging';

export const addVoucher = prepared((db, voucher: VoucherRow) => db.insertInto('vouchers').values(voucher));

/** The address is today's, since a shop may move. */
export type AddressedVoucher = VoucherRow & { partnerAddress?: string };

function withAddress(db: Queries): SelectQueryBuilder<Tables, 'vouchers' | 'partners', AddressedVoucher> {
  return db
    .selectFrom('vouchers')
    .innerJoin('partners', 'partners.id', 'vouchers.partnerId')
    .selectAll('vouchers')
    .select('partners.address as partnerAddress');
}

export function storedVoucher(db: Queries, id: string): Promise<AddressedVoucher> {
  return withAddress(db).where('vouchers.id', '=', id).executeTakeFirstOrThrow();
}

export const findVoucherByCode = preparedOne((db, { code }: { code: string }) =>
  db.selectFrom('vouchers').selectAll().where('code', '=', code),
);

export function pageOfVouchers(
  db: Queries,
  householdId: string,
  { status, ...page }: CallInput<typeof calls.listVouchers>['query'],
  now: number,
): Promise<Page<AddressedVoucher>> {
  const all = withAddress(db).where('householdId', '=', householdId);
  const unused = all.where('usedAt', 'is', null);
  const byStatus = {
    issued: unused.where('expiresAt', '>=', now),
    expired: unused.where('expiresAt', '<', now),
    used: all.where('usedAt', 'is not', null),
    ended: all.where((eb) => eb('usedAt', 'is not', null).or('expiresAt', '<', now)),
  };
  return readPage(status ? byStatus[status] : all, 'vouchers', 'issuedAt', page);
}

/** A household's purchases in a period, newest first. */
export const listPurchases = prepared((db, { householdId, start, end }: { householdId: string } & Period) =>
  db
    .selectFrom('vouchers')
    .select(['rewardId', 'issuedAt'])
    .where('householdId', '=', householdId)
    .where('issuedAt', '>=', start)
    .where('issuedAt', '<', end)
    .orderBy('issuedAt', 'desc'),
);

export function listUnusedVouchers(db: Queries, householdId: string): Promise<{ id: string }[]> {
  return db
    .selectFrom('vouchers')
    .select('id')
    .where('householdId', '=', householdId)
    .where('usedAt', 'is', null)
    .execute();
}

export async function changeVoucher(
  tx: Queries,
  id: string,
  change: Partial<Pick<VoucherRow, 'code' | 'usedAt'>>,
): Promise<void> {
  await tx.updateTable('vouchers').set(change).where('id', '=', id).execute();
}
