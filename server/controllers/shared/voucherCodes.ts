import { voucherCodeLength } from '@recycling/contract';

import type { Queries } from '../../database/database';
import { changeVoucher, findVoucherByCode, listUnusedVouchers } from '../../models/vouchers';
import { randomReadableCode } from '../../lib/secrets';

export async function unusedVoucherCode(tx: Queries): Promise<string> {
  const code = randomReadableCode(voucherCodeLength);
  return (await findVoucherByCode(tx, { code })) ? unusedVoucherCode(tx) : code;
}

export async function replaceVoucherCodes(tx: Queries, householdId: string): Promise<void> {
  for (const { id } of await listUnusedVouchers(tx, householdId)) {
    await changeVoucher(tx, id, { code: await unusedVoucherCode(tx) });
  }
}
