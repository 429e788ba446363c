import type { Bin, Category } from '@recycling/contract';
import { useEffect, useMemo, useState } from 'react';

import { nearestWorkingBin } from '@/rules/nearestBin';
import { binsQuery, cityQuery } from '@/services/city';

import { usePosition } from './usePosition';
import { useApiQuery } from './useApiQuery';
import { useIsWatched } from './useCodes';

const refreshEveryMs = 30_000;

interface BinAdvice {
  /** Undefined when no working bin takes the category. */
  bin: Bin | undefined;
  /** From the user, when location is allowed. */
  metres: number | undefined;
  /** Nothing tells where the user is, so this is the bin nearest to the city's centre. */
  isFromCentre: boolean;
}

/** Where to take a bag. Undefined until the bins are loaded, and after a bin's rejection until they are refetched. */
export function useNearestBin(category: Category, refusingBinId?: string): BinAdvice | undefined {
  // No hub event says that a bin has filled up.
  const { data, refresh } = useApiQuery({ ...binsQuery, refetchInterval: useIsWatched() && refreshEveryMs });
  const centre = useApiQuery(cityQuery).data?.center;
  const { position } = usePosition();

  const [refreshedFor, setRefreshedFor] = useState<string>();
  useEffect(() => {
    if (refusingBinId) refresh().then(() => setRefreshedFor(refusingBinId));
  }, [refresh, refusingBinId]);
  const bins = !refusingBinId || refusingBinId === refreshedFor ? data?.items : undefined;

  return useMemo(() => {
    const refusingBin = bins?.find(({ id }) => id === refusingBinId);
    const from = position ?? refusingBin ?? centre;
    if (!bins || !from) return undefined;
    const nearest = nearestWorkingBin(
      bins.filter((bin) => bin !== refusingBin),
      category,
      from,
    );
    return { bin: nearest?.bin, metres: position ? nearest?.metres : undefined, isFromCentre: from === centre };
  }, [bins, category, centre, position, refusingBinId]);
}
