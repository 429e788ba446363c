import { type calls, inLanguage, type Locale, limits, type Voucher, voucherStatusAt } from '@recycling/contract';

import type { Queries } from '../database/database';
import { postEntry } from '../models/pointEntries';
import { findOffer, type OfferedReward, pageOfOffers, takeFromStock } from '../models/rewards';
import { type AddressedVoucher, addVoucher, listPurchases, pageOfVouchers, storedVoucher } from '../models/vouchers';
import { orNotFound, ApiError } from '../lib/apiError';
import { lastPeriod } from '../rules/periods';
import { requireSpendable } from '../rules/spending';
import { dayMs, isoTime, isoTimeOrNull } from '../rules/time';
import { readTitle } from '../rules/titles';
import { newId } from '../lib/secrets';
import type { Controller, RecordController } from './shared/controller';
import { pointsChanged, requireNotPaused } from './shared/membership';
import { rewardVersion } from './shared/versions';
import { pageView } from './shared/views';
import { unusedVoucherCode } from './shared/voucherCodes';

function voucherView(row: AddressedVoucher, now: number, language: Locale): Voucher {
  const { id, rewardId, householdId, redeemedBy, code, partner, partnerAddress = '', cost } = row;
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
    title: inLanguage(readTitle(row), language),
    partner,
    partnerAddress,
    cost,
  };
}

const limitWindowMs = limits.rewardLimitDays * dayMs;

/** For each reward: when its `perHousehold` lets the household buy it again, or null if it may now. */
async function readAvailability(
  db: Queries,
  householdId: string | null,
  now: number,
): Promise<(reward: OfferedReward) => number | null> {
  const purchases = householdId ? await listPurchases(db, { householdId, ...lastPeriod(limitWindowMs, now) }) : [];
  return ({ id, perHousehold }) => {
    const blocking = perHousehold && purchases.filter(({ rewardId }) => rewardId === id)[perHousehold - 1];
    return blocking ? blocking.issuedAt + limitWindowMs : null;
  };
}

export const listRewards: Controller<'listRewards'> = async ({ database, clock }, { caller, query, language }) => {
  const availableAt = await readAvailability(database.read, caller.user.householdId, clock());
  return pageView(await pageOfOffers(database.read, query), (row) => ({
    id: row.id,
    partnerId: row.partnerId,
    partner: row.partner,
    partnerCategory: row.partnerCategory,
    partnerAddress: row.partnerAddress ?? '',
    title: inLanguage(readTitle(row), language),
    cost: row.cost,
    stock: row.stock,
    validDays: row.validDays,
    perHousehold: row.perHousehold,
    availableAt: isoTimeOrNull(availableAt(row)),
    active: row.retiredAt === null,
    version: rewardVersion(row, 'buyer'),
  }));
};

async function requireWithinLimit(tx: Queries, householdId: string, reward: OfferedReward, now: number): Promise<void> {
  const { perHousehold } = reward;
  if (!perHousehold) return;
  const availableAt = await readAvailability(tx, householdId, now);
  if (availableAt(reward) === null) return;
  const days = limits.rewardLimitDays;
  throw new ApiError('reward_limit', `A household can buy at most ${perHousehold} of this in any ${days} days.`);
}

export const redeemReward: RecordController<typeof calls.redeemReward> = {
  keyScope: ({ params }) => `reward ${params.id}`,
  async create({ clock }, request, { tx, household, publish }) {
    const householdId = household.id;
    const rewardId = request.params.id;
    const now = clock();
    requireNotPaused(household);
    // Taken first, so that the terms below are read under the reward's lock. An error rolls this back.
    const wasInStock = await takeFromStock(tx, rewardId);
    const offer = orNotFound(await findOffer(tx, rewardId), 'reward');
    const { partnerId, partner, title, titles, cost, validDays } = offer;
    if (!wasInStock) throw new ApiError('out_of_stock', 'Out of stock');
    if (cost !== (request.query.cost ?? cost)) throw new ApiError('cost_changed', `This now costs ${cost} points.`);
    if (request.query.version && request.query.version !== rewardVersion(offer, 'buyer')) {
      throw new ApiError('reward_changed', 'This reward has changed. Read it again.');
    }
    await requireWithinLimit(tx, householdId, offer, now);
    requireSpendable(household, cost);

    const id = newId();
    await addVoucher(tx, {
      id,
      rewardId,
      partnerId,
      householdId,
      redeemedBy: request.caller.user.id,
      code: await unusedVoucherCode(tx),
      title,
      titles,
      partner,
      cost,
      issuedAt: now,
      expiresAt: now + validDays * dayMs,
      usedAt: null,
    });
    const balance = await postEntry(tx, { householdId, delta: -cost, reason: 'redeem', refId: id, at: now });
    publish(pointsChanged(householdId, balance));
    return id;
  },
  load: async ({ clock }, { language }, db, id) => voucherView(await storedVoucher(db, id), clock(), language),
};

export const listVouchers: Controller<'listVouchers'> = async ({ database, clock }, request) => {
  const now = clock();
  const page = await pageOfVouchers(database.read, request.caller.householdId, request.query, now);
  return pageView(page, (row) => voucherView(row, now, request.language));
};
