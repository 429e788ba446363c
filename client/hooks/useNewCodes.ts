import type { Category, DisposalCode } from '@recycling/contract';
import { useState } from 'react';

import { issueCode } from '@/services/codeService';
import type { Failure } from '@/services/failures';
import { startTrip } from '@/services/tripService';

import { useWrite } from './useWrite';

interface Order {
  bags: Category[];
  /** The codes of the first bags. */
  made: DisposalCode[];
}

export interface NewCodes extends Order {
  isBusy: boolean;
  /** Some bags got their codes before a failure. */
  wasInterrupted: boolean;
  failure: Failure | undefined;
  make: (bags: Category[]) => void;
  /** Goes on from the bag that failed. */
  retry: () => void;
  /** Leaves the rest of the bags without codes. */
  settle: () => void;
  reset: () => void;
}

/** Makes a code for each bag in turn, and hands over the first. Each is a write of its own, so none is made twice. */
export function useNewCodes(onReady: (first: DisposalCode) => void): NewCodes {
  const issue = useWrite(issueCode);
  const [order, setOrder] = useState<Order>({ bags: [], made: [] });
  const [isDone, setIsDone] = useState(false);
  const [wasInterrupted, setWasInterrupted] = useState(false);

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

  if (issue.failure && order.made.length > 0 && !wasInterrupted) setWasInterrupted(true);

  const isBusy = issue.isPending || isDone;
  return {
    ...order,
    isBusy,
    wasInterrupted,
    failure: issue.failure,
    make(bags) {
      if (isBusy) return;
      setOrder({ bags, made: [] });
      proceed({ bags, made: [] });
    },
    retry: () => proceed(order),
    settle: () => finish(order),
    reset: issue.reset,
  };
}
