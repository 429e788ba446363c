import { type Account, calls, type Reward, type Voucher } from '@recycling/contract';

import { send } from '@/api/http';

import { type Pages, pagedQuery } from './cachedQuery';
import { accountKey, queryClient, refreshHousehold } from './queryClient';

export const rewardsQuery = pagedQuery(['city', 'rewards'], calls.listRewards.reply, (cursor) =>
  send(calls.listRewards, { query: { cursor } }),
);

export const vouchersQuery = pagedQuery(['household', 'vouchers'], calls.listVouchers.reply, (cursor) =>
  send(calls.listVouchers, { query: { cursor } }),
);

/** Keeps a new voucher on the phone, even if the signal goes before the list is read again. */
function cacheVoucher(voucher: Voucher): void {
  // A late reply must not follow the user out of a household.
  if (voucher.householdId !== queryClient.getQueryData<Account>(accountKey)?.household?.id) return;
  queryClient.setQueryData<Pages<Voucher>>(vouchersQuery.queryKey, (list) => {
    if (list?.pages.some(({ items }) => items.some(({ id }) => id === voucher.id))) return list;
    const [first = { items: [], nextCursor: null }, ...later] = list?.pages ?? [];
    return {
      pages: [{ ...first, items: [voucher, ...first.items] }, ...later],
      pageParams: list?.pageParams ?? [undefined],
    };
  });
}

export async function redeemReward({ id, cost }: Reward, idempotencyKey: string): Promise<Voucher> {
  try {
    const voucher = await send(calls.redeemReward, { params: { id }, query: { cost }, idempotencyKey });
    cacheVoucher(voucher);
    return voucher;
  } finally {
    // After a refusal or a lost reply too, the stock and balance on the screen are out of date.
    queryClient.invalidateQueries({ queryKey: rewardsQuery.queryKey });
    refreshHousehold();
  }
}
