import { calls, hasErrorCode, limits, type Page, type Reward, type Voucher } from '@recycling/contract';

import { send } from '@/api/http';
import { changedTerms } from '@/rules/changedTerms';

import { type Pages, pagedQuery } from './cachedQuery';
import { invalidateQueries, isOwnHousehold, queryClient, refreshHousehold } from './queryClient';

export const rewardsQuery = pagedQuery(['city', 'rewards'], calls.listRewards.reply, (cursor) =>
  send(calls.listRewards, { query: { cursor } }),
);

async function readIssuedVouchers(cursor?: string): Promise<Voucher[]> {
  const query = { status: 'issued', limit: limits.maxPageSize, cursor } as const;
  const { items, nextCursor } = await send(calls.listVouchers, { query });
  return nextCursor === null ? items : [...items, ...(await readIssuedVouchers(nextCursor))];
}

/** The first page starts with every voucher that can be used, so all of those are counted, and kept on the phone. */
async function readVouchers(cursor: string | undefined): Promise<Page<Voucher>> {
  const issued = cursor === undefined ? await readIssuedVouchers() : [];
  const { items: ended, nextCursor } = await send(calls.listVouchers, { query: { status: 'ended', cursor } });
  // One may have ended between the two reads.
  const stillIssued = issued.filter((voucher) => !ended.some(({ id }) => id === voucher.id));
  return { items: [...stillIssued, ...ended], nextCursor };
}

export const vouchersQuery = pagedQuery(['household', 'vouchers'], calls.listVouchers.reply, readVouchers);

/** Caches a new voucher, in case the phone goes offline before the list is refetched. */
function cacheVoucher(voucher: Voucher): void {
  if (!isOwnHousehold(voucher.householdId)) return;
  queryClient.setQueryData<Pages<Voucher>>(vouchersQuery.queryKey, (list) => {
    if (list?.pages.some(({ items }) => items.some(({ id }) => id === voucher.id))) return list;
    const [first = { items: [], nextCursor: null }, ...later] = list?.pages ?? [];
    return {
      pages: [{ ...first, items: [voucher, ...first.items] }, ...later],
      pageParams: list?.pageParams ?? [undefined],
    };
  });
}

export async function redeemReward({ id, cost, version }: Reward, idempotencyKey: string): Promise<Voucher> {
  let mustShowTerms = false;
  try {
    const voucher = await send(calls.redeemReward, { params: { id }, query: { cost, version }, idempotencyKey });
    cacheVoucher(voucher);
    return voucher;
  } catch (error) {
    mustShowTerms = hasErrorCode(error, ...changedTerms);
    throw error;
  } finally {
    // The stock and balance on screen may also be out of date after an error or a lost response.
    refreshHousehold();
    const offers = invalidateQueries({ queryKey: rewardsQuery.queryKey });
    if (mustShowTerms) await offers;
  }
}
