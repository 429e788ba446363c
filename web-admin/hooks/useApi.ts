import { type Call, type CallReply, type CallRequest, isOutcomeUnknown } from '@recycling/contract';
import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { callApi } from '../api/http';
import { queryClient } from '../api/session';
import { keepUnfinished, randomKey, useUnfinished } from '../api/unfinished';

const refreshMs = 30_000;

/** A live read is made again twice a minute while its page shows. */
export function useApiQuery<C extends Call>(
  call: C,
  request: CallRequest<C>,
  { isLive = false } = {},
): UseQueryResult<CallReply<C>> {
  const read = (): Promise<CallReply<C>> => callApi(call as Call, request) as Promise<CallReply<C>>;
  return useQuery({ queryKey: [call.path, request], queryFn: read, refetchInterval: isLive && refreshMs });
}

interface MutationOptions {
  /** Lets the attempt be taken up again after its component has gone. */
  attemptName?: string;
  /** How often it is sent again unasked while its outcome is open. */
  resends?: number;
}

/**
 * Every write of the admin. Each try of one attempt gets the same `Idempotency-Key`, which ends once the outcome is
 * known. It settles when the lists on the page show that outcome.
 */
export function useApiMutation<Input = void, Result = void>(
  send: (input: Input, idempotencyKey: string) => Promise<Result>,
  { attemptName, resends = 0 }: MutationOptions = {},
): UseMutationResult<Result, Error, Input> & { isOutcomeOpen: boolean } {
  const [ownName] = useState(randomKey);
  const name = attemptName ?? ownName;
  const write = useMutation({
    gcTime: 0,
    mutationFn(input: Input) {
      const key = useUnfinished.getState().keys[name] ?? randomKey();
      keepUnfinished('keys', name, key);
      return send(input, key);
    },
    retry: (failures, error) => failures < resends && isOutcomeUnknown(error),
    async onSettled(_result, error) {
      const refreshed = queryClient.invalidateQueries();
      if (isOutcomeUnknown(error)) return;
      await refreshed;
      keepUnfinished('keys', name, undefined);
    },
  });
  return { ...write, isOutcomeOpen: useUnfinished(({ keys }) => keys[name] !== undefined) };
}
