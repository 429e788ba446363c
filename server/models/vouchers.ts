import type { Page, PageQuery } from '@recycling/contract';

import type { Queries } from '../database/database';
import { prepared, preparedOne } from '../database/prepared';
import type { VoucherRow } from '../database/tables';
import { readPage } from './paging';

export const addVoucher = prepared((db, voucher: VoucherRow) => db.insertInto('vouchers').values(voucher));

export function storedVoucher(db: Queries, id: string): Promise<VoucherRow> {
  return db.selectFrom('vouchers').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

export const findVoucherByCode = preparedOne((db, { code }: { code: string }) =>
  db.selectFrom('vouchers').selectAll().where('code', '=', code),
);

export function pageOfVouchers(db: Queries, householdId: string, page: PageQuery): Promise<Page<VoucherRow>> {
  return readPage(
    db.selectFrom('vouchers').selectAll().where('householdId', '=', householdId),
    'vouchers',
    'issuedAt',
    page,
  );
}

export function unusedVouchersOf(db: Queries, householdId: string): Promise<{ id: string }[]> {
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
