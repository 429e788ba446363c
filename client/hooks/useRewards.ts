import { type Reward, type Voucher, voucherStatusAt } from '@recycling/contract';

import { rewardsQuery, vouchersQuery } from '@/services/rewardService';

import { useFreshOnFocus } from './useFreshOnFocus';
import { type ListRead, usePagedRead } from './useRead';
import { useServerClock } from './useServerClock';

export function useRewards(): ListRead<Reward> {
  useFreshOnFocus(rewardsQuery.queryKey);
  return usePagedRead(rewardsQuery);
}

const statusOf = ({ status, expiresAt }: Voucher, now: number): Voucher['status'] =>
  status === 'issued' ? voucherStatusAt(false, Date.parse(expiresAt), now) : status;

/** Turns to expired on the server's clock, with or without a signal. */
export const useVoucherStatus = (voucher: Voucher): Voucher['status'] =>
  useServerClock((now) => statusOf(voucher, now));

export function useReadyVoucherCount(): number {
  const { data } = usePagedRead(vouchersQuery);
  return useServerClock((now) => data?.filter((voucher) => statusOf(voucher, now) === 'issued').length ?? 0);
}
