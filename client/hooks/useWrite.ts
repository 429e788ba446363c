import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { type Failure, failureOf } from '@/services/failures';

export interface Write<Input, Result> {
  /** Ignored while a run is under way. `onDone` is not called once the screen has closed. */
  run: (input: Input, onDone?: (result: Result) => void) => void;
  isPending: boolean;
  /** The input of the latest run. */
  input: Input | undefined;
  failure: Failure | undefined;
  reset: () => void;
}

const newKey = (): string =>
  [Date.now(), Math.random(), Math.random()].map((part) => part.toString(36).replace('0.', '')).join('-');

/**
 * A change on the server. Inputs of one name keep their idempotency key until the server has answered, so a retry is safe.
 */
export function useWrite<Input, Result>(
  action: (input: Input, idempotencyKey: string) => Promise<Result>,
  nameOf = (input: Input): string => JSON.stringify([input]),
): Write<Input, Result> {
  const unansweredKeys = useRef(new Map<string, string>());
  const isRunning = useRef(false);

  const { mutate, isPending, variables, error, reset } = useMutation({
    async mutationFn(input: Input) {
      const name = nameOf(input);
      const key = unansweredKeys.current.get(name) ?? newKey();
      unansweredKeys.current.delete(name);
      try {
        return await action(input, key);
      } catch (thrown) {
        if (!failureOf(thrown).isRefusal) unansweredKeys.current.set(name, key);
        throw thrown;
      }
    },
    onSettled() {
      isRunning.current = false;
    },
  });

  return {
    run(input, onDone) {
      if (isRunning.current) return;
      isRunning.current = true;
      mutate(input, { onSuccess: (result) => onDone?.(result) });
    },
    isPending,
    input: variables,
    failure: error ? failureOf(error) : undefined,
    reset() {
      if (!isRunning.current) reset();
    },
  };
}
