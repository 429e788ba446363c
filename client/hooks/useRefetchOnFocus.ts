import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { queryClient, type ScopedKey } from '@/services/queryClient';

/** A tab stays mounted, so data that no hub event covers is refetched when the user returns to it. */
export function useRefetchOnFocus(queryKey: ScopedKey): void {
  useFocusEffect(
    useCallback(() => {
      queryClient.refetchQueries({ queryKey, type: 'active', stale: true }, { cancelRefetch: false });
    }, [queryKey]),
  );
}
