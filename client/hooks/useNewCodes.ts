import type { Category, DisposalCode } from '@recycling/contract';
import { useEffect, useState } from 'react';

import { issueCode } from '@/services/codes';
import type { ErrorDescription } from '@/services/errors';
import { startTrip } from '@/services/trips';

import { useApiMutation } from './useApiMutation';

interface Order {
  bags: Category[];
  /** The codes of the first bags. */
  made: DisposalCode[];
}

export interface NewCodes extends Order {
  isBusy: boolean;
  /** Some bags got their codes before a failure. */
  wasInterrupted: boolean;
  /** The reply for the next bag was lost, so it may have a code. */
  isNextUnknown: boolean;
  failure: ErrorDescription | undefined;
  make: (bags: Category[]) => void;
  /** Goes on from the bag that failed. */
  retry: () => void;
  /** Leaves the rest of the bags without codes. */
  settle: () => void;
  reset: () => void;
}

/** Makes a code for each bag in turn, and hands over the first. Each is a write of its own, so none is made twice. */
export function useNewCodes(onReady: (first: DisposalCode) => void): NewCodes {
  const [order, setOrder] = useState<Order>({ bags: [], made: [] });
  const [isDone, setIsDone] = useState(false);
  const [stop, setStop] = useState<{ failure: ErrorDescription; at: number }>();

  function adopt(code: DisposalCode): void {
    setOrder(({ bags, made }) => {
      const isNext = code.category === bags[made.length] && !made.some(({ id }) => id === code.id);
      return { bags, made: isNext ? [...made, code] : made };
    });
  }
  const issue = useApiMutation(issueCode, { onFoundDone: stop && adopt });

  function finish({ bags, made }: Order): void {
    setIsDone(true);
    startTrip(made, bags);
    if (made[0]) onReady(made[0]);
  }

  function proceed(from: Order): void {
    const category = from.bags[from.made.length];
    if (!category) return finish(from);
    issue.run(category, (code) => {
      const further = { ...from, made: [...from.made, code] };
      setOrder(further);
      proceed(further);
    });
  }

  const { failure, reset } = issue;
  const at = order.made.length;
  if (failure && at > 0 && (stop?.failure.code !== failure.code || stop.at !== at)) setStop({ failure, at });
  useEffect(() => {
    // The failure is kept above. Resetting the write has it ask the server whether the lost try went through.
    if (stop && failure) reset();
  });

  const isBusy = issue.isPending || isDone;
  return {
    ...order,
    isBusy,
    wasInterrupted: stop !== undefined,
    isNextUnknown: stop?.at === at && stop.failure.isOutcomeUnknown,
    failure: stop?.failure ?? failure,
    make(bags) {
      if (isBusy) return;
      setOrder({ bags, made: [] });
      proceed({ bags, made: [] });
    },
    retry: () => proceed(order),
    settle: () => finish(order),
    reset,
  };
}
