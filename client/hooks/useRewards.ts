import { type Household, type Reward, type Voucher, voucherStatusAt } from '@recycling/contract';
import { useEffect } from 'react';

import { queryClient } from '@/services/queryClient';
import { rewardsQuery, vouchersQuery } from '@/services/rewards';

import { useRefetchOnFocus } from './useRefetchOnFocus';
import { type ApiListQuery, useApiInfiniteQuery } from './useApiQuery';
import { useServerClock } from './useServerClock';

export function useRewards(household: Household | null | undefined): ApiListQuery<Reward> {
  useRefetchOnFocus(rewardsQuery.queryKey);
  // Another member's purchase changes the stock and `availableAt`.
  const spent = household && household.lifetimePoints - household.points;
  useEffect(() => {
    queryClient.invalidateQueries({ queryKey: rewardsQuery.queryKey }, { cancelRefetch: false });
  }, [household?.id, spent]);
  return useApiInfiniteQuery(rewardsQuery);
}

const statusAt = ({ status, expiresAt }: Voucher, now: number): Voucher['status'] =>
  status === 'issued' ? voucherStatusAt(false, Date.parse(expiresAt), now) : status;

/** Changes to expired by the server's clock, even offline. */
export const useVoucherStatus = (voucher: Voucher): Voucher['status'] =>
  useServerClock((now) => statusAt(voucher, now));

export function useReadyVoucherCount(): number {
  const { data } = useApiInfiniteQuery(vouchersQuery);
  return useServerClock((now) => data?.filter((voucher) => statusAt(voucher, now) === 'issued').length ?? 0);
}
