import { type Voucher, voucherStatusAt } from '@recycling/contract';

import type { VoucherRow } from '../database/tables';
import { postEntry } from '../models/pointEntries';
import { findOffer, pageOfOffers, takeFromStock } from '../models/rewards';
import { addVoucher, pageOfVouchers, storedVoucher } from '../models/vouchers';
import { found, Refusal } from '../refusal';
import { dayMs, isoTime, isoTimeOrNull } from '../rules/time';
import { newId } from '../secrets';
import type { Controller } from './shared/controller';
import { createOnce } from './shared/idempotency';
import { pointsChanged, writeAsMember } from './shared/membership';
import { pageView } from './shared/views';
import { unusedVoucherCode } from './shared/voucherCodes';

function voucherView(row: VoucherRow, now: number): Voucher {
  const { id, rewardId, householdId, redeemedBy, code, title, partner, cost } = row;
  return {
    id,
    rewardId,
    householdId,
    redeemedBy,
    code,
    status: voucherStatusAt(row.usedAt !== null, row.expiresAt, now),
    issuedAt: isoTime(row.issuedAt),
    expiresAt: isoTime(row.expiresAt),
    usedAt: isoTimeOrNull(row.usedAt),
    title,
    partner,
    cost,
  };
}

export const listRewards: Controller<'listRewards'> = async ({ database }, { query }) =>
  pageView(await pageOfOffers(database.read, query), (row) => {
    const { id, partnerId, partner, title, cost, stock, validDays, retiredAt } = row;
    return { id, partnerId, partner, title, cost, stock, validDays, active: retiredAt === null };
  });

export const redeemReward: Controller<'redeemReward'> = (context, request) =>
  writeAsMember(context, request.caller, async (tx, { id: householdId, points }, announce) => {
    const rewardId = request.params.id;
    const now = context.clock();

    const voucherId = await createOnce(tx, request, `reward ${rewardId}`, now, async () => {
      // Taken first, so that the terms below are read under the reward's lock. A refusal puts it back.
      const wasInStock = await takeFromStock(tx, rewardId);
      const { partnerId, partner, title, cost, validDays } = found(await findOffer(tx, rewardId), 'reward');
      if (!wasInStock) throw new Refusal('out_of_stock', 'Out of stock');
      if (cost !== (request.query.cost ?? cost)) throw new Refusal('cost_changed', `This now costs ${cost} points.`);
      if (points < cost)
        throw new Refusal('insufficient_points', `This costs ${cost} points, and the household has ${points}.`);

      const id = newId();
      await addVoucher(tx, {
        id,
        rewardId,
        partnerId,
        householdId,
        redeemedBy: request.caller.user.id,
        code: await unusedVoucherCode(tx),
        title,
        partner,
        cost,
        issuedAt: now,
        expiresAt: now + validDays * dayMs,
        usedAt: null,
      });
      const balance = await postEntry(tx, { householdId, delta: -cost, reason: 'redeem', refId: id, at: now });
      announce(pointsChanged(householdId, balance));
      return id;
    });
    return voucherView(await storedVoucher(tx, voucherId), now);
  });

export const listVouchers: Controller<'listVouchers'> = async ({ database, clock }, { caller, query }) =>
  pageView(await pageOfVouchers(database.read, caller.householdId, query), (row) => voucherView(row, clock()));
