import { palette } from '@recycling/contract';
import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import type { ApiQuery } from '@/hooks/useApiQuery';

/** Spins for a pull alone, and not for a refetch that the user did not ask for. */
export function PullToRefresh({
  reads,
  ...given
}: { reads: ApiQuery<unknown>[] } & Partial<RefreshControlProps>): ReactElement {
  const [isPulled, setIsPulled] = useState(false);
  async function refresh(): Promise<void> {
    setIsPulled(true);
    await Promise.all(reads.map((read) => read.refresh()));
    setIsPulled(false);
  }
  return (
    <RefreshControl
      {...given}
      refreshing={isPulled}
      onRefresh={refresh}
      tintColor={palette.green}
      colors={[palette.green]}
    />
  );
}
