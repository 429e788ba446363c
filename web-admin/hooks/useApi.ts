import { type Call, type CallReply, type CallRequest, isOutcomeUnknown } from '@recycling/contract';
import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { callApi } from '../api/http';
import { queryClient } from '../api/session';
import { setInDraftStore, randomKey, useDraftStore } from '../api/drafts';

const refreshMs = 30_000;

/** A live query is refetched twice a minute while its page shows. */
export function useApiQuery<C extends Call>(
  call: C,
  request: CallRequest<C>,
  { isLive = false } = {},
): UseQueryResult<CallReply<C>> {
  const read = (): Promise<CallReply<C>> => callApi(call as Call, request) as Promise<CallReply<C>>;
  return useQuery({ queryKey: [call.path, request], queryFn: read, refetchInterval: isLive && refreshMs });
}

interface MutationOptions {
  /** Names the stored idempotency key, so that a retry can follow after the component has unmounted. */
  mutationName?: string;
  /** Automatic retries while the outcome is unknown. */
  retries?: number;
}

/**
 * Every write of the admin. Retries share one `Idempotency-Key` until the outcome is known. It settles once the page's
 * queries have been refetched.
 */
export function useApiMutation<Input = void, Result = void>(
  send: (input: Input, idempotencyKey: string) => Promise<Result>,
  { mutationName, retries = 0 }: MutationOptions = {},
): UseMutationResult<Result, Error, Input> & { isUnconfirmed: boolean } {
  const [ownName] = useState(randomKey);
  const name = mutationName ?? ownName;
  const mutation = useMutation({
    gcTime: 0,
    mutationFn(input: Input) {
      const key = useDraftStore.getState().keys[name] ?? randomKey();
      setInDraftStore('keys', name, key);
      return send(input, key);
    },
    retry: (failures, error) => failures < retries && isOutcomeUnknown(error),
    async onSettled(_result, error) {
      const refreshed = queryClient.invalidateQueries();
      if (isOutcomeUnknown(error)) return;
      await refreshed;
      setInDraftStore('keys', name, undefined);
    },
  });
  return { ...mutation, isUnconfirmed: useDraftStore(({ keys }) => keys[name] !== undefined) };
}
