import { type Category, limits } from '@recycling/contract';
import { useRef } from 'react';

import { assignCodes, type Bag, isReady, missingCategories } from '@/rules/codes';
import { completeBags } from '@/services/codes';
import type { ErrorDescription } from '@/services/errors';
import { useSession } from '@/store/session';

import { useApiMutation } from './useApiMutation';
import { useCodes } from './useCodes';

export interface CodeRequest {
  /** Makes a new code for each bag. */
  make: (categories: Category[]) => void;
  /** Reuses this member's ready codes, and creates the rest. Offline or at a limit, it reuses any member's. */
  takeOrMake: (categories: Category[]) => void;
  /** Whether `takeOrMake` would need no new code for this category. */
  hasCodeFor: (category: Category) => boolean;
  /** The bags whose codes are being made. */
  busyWith: Category[] | undefined;
  failure: ErrorDescription | undefined;
  retry: () => void;
  reset: () => void;
  /** How many more active codes the household may have. */
  room: number;
}

/** Gets a code for each of some bags, and hands over their ids in the bags' order. */
export function useCodeRequest(onReady: (firstId: string, ids: string[]) => void): CodeRequest {
  const { codes, hasSignal } = useCodes();
  const userId = useSession(({ session }) => session?.userId);
  const { run, input, isPending, failure, reset } = useApiMutation(completeBags, {
    attemptId: ({ bags }) => missingCategories(bags).join(),
  });
  const takesReady = useRef(false);
  const room = limits.activeCodes - codes.filter(({ status }) => status === 'active').length;

  function finish(bags: Bag[]): void {
    const ids = bags.flatMap(({ codeId }) => codeId ?? []);
    if (ids[0]) onReady(ids[0], ids);
  }

  function make(categories: Category[]): void {
    takesReady.current = false;
    const bags = categories.map((category) => ({ category }));
    run({ bags, fallback: bags }, finish);
  }

  function plan(categories: Category[]): { bags: Bag[]; fallback: Bag[] } {
    const ready = codes.filter(isReady);
    const withOwn = assignCodes(
      categories.map((category) => ({ category })),
      ready.filter(({ createdBy }) => createdBy === userId),
    );
    const fallback = assignCodes(withOwn, ready);
    return { bags: hasSignal && missingCategories(withOwn).length <= room ? withOwn : fallback, fallback };
  }

  function takeOrMake(categories: Category[]): void {
    if (isPending) return;
    takesReady.current = true;
    const planned = plan(categories);
    if (missingCategories(planned.bags).length > 0) run(planned, finish);
    else finish(planned.bags);
  }

  const asked = input?.bags.map(({ category }) => category) ?? [];
  return {
    make,
    takeOrMake,
    hasCodeFor: (category) => missingCategories(plan([category]).bags).length === 0,
    busyWith: isPending ? asked : undefined,
    failure,
    // Chooses the codes again, since those reused in the first attempt may have been used since.
    retry: () => (takesReady.current ? takeOrMake : make)(asked),
    reset,
    room,
  };
}
