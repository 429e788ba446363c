import type { Bin, Category } from '@recycling/contract';
import { useMemo } from 'react';

import { nearestWorkingBin } from '@/rules/nearestBin';
import { binsQuery, cityQuery } from '@/services/cityService';

import { usePosition } from './usePosition';
import { useRead } from './useRead';

export interface BinAdvice {
  /** Undefined when no working bin takes the category. */
  bin: Bin | undefined;
  /** From the user, when location is allowed. */
  metres: number | undefined;
  /** Nothing tells where the user is, so this is the bin nearest to the city's centre. */
  isFromCentre: boolean;
}

/** Where to take a bag. Undefined until the bins are known. */
export function useNearestBin(category: Category, refusingBinId?: string): BinAdvice | undefined {
  const bins = useRead(binsQuery).data?.items;
  const centre = useRead(cityQuery).data?.center;
  const { position } = usePosition();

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
