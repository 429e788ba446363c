import { type Reward, type Voucher, type VoucherStatus, voucherStatusAt } from '@recycling/contract';

import { redeemReward, rewardsQuery, vouchersQuery } from '@/services/rewardService';

import { useFreshOnFocus } from './useFreshOnFocus';
import { type ListRead, usePagedRead } from './useRead';
import { useServerClock } from './useServerClock';
import { useWrite, type Write } from './useWrite';

export function useRewards(): ListRead<Reward> {
  useFreshOnFocus(rewardsQuery.queryKey);
  return usePagedRead(rewardsQuery);
}

export const useRedemption = (): Write<Reward, Voucher> => useWrite(redeemReward, ({ id }) => id);
export const useVouchers = (): ListRead<Voucher> => usePagedRead(vouchersQuery);

const statusOf = ({ status, expiresAt }: Voucher, now: number): VoucherStatus =>
  status === 'issued' ? voucherStatusAt(false, Date.parse(expiresAt), now) : status;

/** Turns to expired on the server's clock, with or without a signal. */
export const useVoucherStatus = (voucher: Voucher): VoucherStatus => useServerClock((now) => statusOf(voucher, now));

export function useReadyVoucherCount(): number {
  const { data } = useVouchers();
  return useServerClock((now) => data?.filter((voucher) => statusOf(voucher, now) === 'issued').length ?? 0);
}
