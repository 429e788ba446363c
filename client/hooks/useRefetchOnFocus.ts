import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { queryClient, type ScopedKey } from '@/services/queryClient';

/** A tab stays mounted, so what no hub event covers is read again when the user comes back to it. */
export function useRefetchOnFocus(queryKey: ScopedKey): void {
  useFocusEffect(
    useCallback(() => {
      queryClient.refetchQueries({ queryKey, type: 'active', stale: true }, { cancelRefetch: false });
    }, [queryKey]),
  );
}
