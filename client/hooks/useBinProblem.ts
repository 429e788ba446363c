import type { Bin, Category } from '@recycling/contract';
import { useMutation } from '@tanstack/react-query';

import { type NearBin, nextBinAfter } from '@/rules/nearestBin';
import { binProblemOutbox } from '@/services/binProblems';
import { binsQuery } from '@/services/city';
import { queryClient } from '@/services/queryClient';
import { showDirections } from '@/services/sharing';

export interface BinProblem {
  /** The bin that was reported, until `close`. */
  bin: Bin | undefined;
  /** False while the report is queued on the phone. */
  isSent: boolean;
  next: NearBin | undefined;
  report: (bin: Bin) => void;
  showDirections: (bin: Bin) => void;
  close: () => void;
}

/** Reports a broken bin to the city, now or once the phone is online, and finds the next bin. */
export function useBinProblem(category?: Category): BinProblem {
  const {
    variables: bin,
    data,
    mutate,
    reset,
  } = useMutation({ mutationFn: ({ id }: Bin) => binProblemOutbox.add(id) });
  // Not a subscription: every card of the list has this hook, and its screen keeps the bins fresh.
  const bins = queryClient.getQueryData<{ items: Bin[] }>(binsQuery.queryKey)?.items ?? [];
  const next = bin && nextBinAfter(bin, bins, category);
  return { bin, isSent: data === true, next, report: mutate, showDirections, close: reset };
}
