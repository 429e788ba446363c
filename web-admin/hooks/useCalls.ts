import type { Call, CallReply, CallRequest } from '@recycling/contract';
import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { ask } from '../api/http';
import { queryClient } from '../api/session';

export function useRead<C extends Call>(call: C, request: CallRequest<C>): UseQueryResult<CallReply<C>> {
  return useQuery({ queryKey: [call.path, request], queryFn: () => ask(call, request) });
}

/** It settles once the lists on the page show the change. */
export function useWrite<Input, Result>(
  mutationFn: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  return useMutation({ mutationFn, gcTime: 0, onSuccess: () => queryClient.invalidateQueries() });
}
