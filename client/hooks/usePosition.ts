import type { Position } from '@recycling/contract';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { askForLocation, readPositionIfAllowed } from '@/device/location';

interface PositionState {
  /** Null when location is not allowed or is off, and undefined until that is known. */
  position: Position | null | undefined;
  ask: (isUserInitiated: boolean) => Promise<void>;
}

export function usePosition(): PositionState {
  const { data: position, refetch } = useQuery({ queryKey: ['position'], queryFn: readPositionIfAllowed });
  const ask = useCallback(
    async (isUserInitiated: boolean) => {
      await askForLocation(isUserInitiated);
      await refetch();
    },
    [refetch],
  );
  return { position, ask };
}
