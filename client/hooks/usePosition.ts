import type { Position } from '@recycling/contract';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { askForLocation, readPositionIfAllowed } from '@/device/location';

interface PositionState {
  /** Null when location is not allowed or is off, and undefined until that is known. */
  position: Position | null | undefined;
  /** Asks for permission if need be, and reads the position again. */
  ask: (isUserInitiated: boolean) => Promise<Position | null | undefined>;
}

export function usePosition(): PositionState {
  const { data: position, refetch } = useQuery({ queryKey: ['position'], queryFn: readPositionIfAllowed });
  const ask = useCallback(
    async (isUserInitiated: boolean) => {
      await askForLocation(isUserInitiated);
      return (await refetch()).data;
    },
    [refetch],
  );
  return { position, ask };
}
