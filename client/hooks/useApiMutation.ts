import { useMutation, useQuery } from '@tanstack/react-query';
import { useId, useRef } from 'react';

import { getAttempts } from '@/services/idempotencyKeys';
import { type ErrorDescription, describeError } from '@/services/errors';

export interface ApiMutation<Input, Result> {
  /** Ignored while a run is under way. `onDone` is not called once the screen has closed. */
  run: (input: Input, onDone?: (result: Result) => void) => void;
  isPending: boolean;
  /** The input of the latest run. */
  input: Input | undefined;
  failure: ErrorDescription | undefined;
  /** Clears the error. */
  reset: () => void;
}

interface Options<Input, Result> {
  /**
   * Inputs with the same id are retries of one write, and share an idempotency key. By default, only equal inputs do.
   */
  attemptId?: (input: Input) => string;
  /** Called when an attempt whose response was lost, and which the user did not retry, turns out to have succeeded. */
  onFoundDone?: (result: Result) => void;
}

/** A write to the server. An attempt keeps its idempotency key until its outcome is known, so a retry is safe. */
export function useApiMutation<Input, Result>(
  action: (input: Input, idempotencyKey: string) => Promise<Result>,
  { attemptId = (input) => JSON.stringify([input]), onFoundDone }: Options<Input, Result> = {},
): ApiMutation<Input, Result> {
  const attempts = getAttempts(action);
  const isRunning = useRef(false);

  const { mutate, isPending, variables, error, reset } = useMutation({
    async mutationFn(input: Input) {
      const name = attemptId(input);
      if (onFoundDone) await attempts.resolveCompleted(onFoundDone, name);
      return attempts.run(name, (key) => action(input, key));
    },
    onSettled() {
      isRunning.current = false;
    },
  });

  // As a household query, this runs again on every hub event and when the connection returns.
  useQuery({
    queryKey: ['household', 'attempts', useId()],
    queryFn: async () => (onFoundDone && (await attempts.resolveCompleted(onFoundDone))) ?? null,
    enabled: onFoundDone !== undefined && attempts.hasUnanswered && !isPending && !error,
    staleTime: 0,
    gcTime: 0,
  });

  return {
    run(input, onDone) {
      if (isRunning.current) return;
      isRunning.current = true;
      mutate(input, { onSuccess: (result) => onDone?.(result) });
    },
    isPending,
    input: variables,
    failure: error ? describeError(error) : undefined,
    reset() {
      if (error && !isRunning.current) reset();
    },
  };
}
