import { inLanguage, type Locale, voucherStatusAt } from '@recycling/contract';
import type { DeskVoucher } from '@recycling/contract/admin';

import type { Queries } from '../../database/database';
import type { VoucherRow } from '../../database/tables';
import { lockHousehold } from '../../models/households';
import { changeVoucher, findVoucherByCode } from '../../models/vouchers';
import { orNotFound, ApiError } from '../../lib/apiError';
import { isoTime, isoTimeOrNull } from '../../rules/time';
import { readTitle } from '../../rules/titles';
import type { Callers } from '../shared/callers';
import type { AdminController } from '../shared/controller';
import { householdChanged } from '../shared/membership';

/** Another partner's voucher is answered like one that does not exist. */
async function findDeskVoucher(db: Queries, caller: Callers['staff'], code: string): Promise<VoucherRow> {
  const voucher = await findVoucherByCode(db, { code });
  const isTheirs = caller.isOperator || caller.partners.some(({ id }) => id === voucher?.partnerId);
  return orNotFound(isTheirs ? voucher : undefined, 'voucher');
}

function deskView(voucher: VoucherRow, now: number, language: Locale): DeskVoucher {
  const { code, partner, expiresAt, usedAt } = voucher;
  const title = inLanguage(readTitle(voucher), language);
  const status = voucherStatusAt(usedAt !== null, expiresAt, now);
  return { code, title, partner, status, expiresAt: isoTime(expiresAt), usedAt: isoTimeOrNull(usedAt) };
}

export const lookUpVoucher: AdminController<'lookUpVoucher'> = async (
  { database, clock },
  { caller, body, language },
) => deskView(await findDeskVoucher(database.read, caller, body.code), clock(), language);

export const markVoucherUsed: AdminController<'markVoucherUsed'> = ({ database, clock }, { caller, body, language }) =>
  database.write(async (tx, publish) => {
    await lockHousehold(tx, { id: (await findDeskVoucher(tx, caller, body.code)).householdId });
    // Read again under the lock, in case the voucher was used or its code was replaced meanwhile.
    const voucher = await findDeskVoucher(tx, caller, body.code);
    const now = clock();
    const { status } = deskView(voucher, now, language);
    if (status === 'used') throw new ApiError('voucher_used', 'This voucher has been used already.');
    if (status === 'expired') throw new ApiError('voucher_expired', 'This voucher has expired.');

    await changeVoucher(tx, voucher.id, { usedAt: now });
    publish(householdChanged(voucher.householdId));
    return deskView({ ...voucher, usedAt: now }, now, language);
  });
