import type { Position } from '@recycling/contract';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { askForLocation, readPositionIfAllowed } from '@/device/location';

interface PositionState {
  /** Null when location is not allowed or is off, and undefined until that is known. */
  position: Position | null | undefined;
  ask: (isWished: boolean) => Promise<void>;
}

export function usePosition(): PositionState {
  const { data: position, refetch } = useQuery({ queryKey: ['position'], queryFn: readPositionIfAllowed });
  const ask = useCallback(
    async (isWished: boolean) => {
      await askForLocation(isWished);
      await refetch();
    },
    [refetch],
  );
  return { position, ask };
}
