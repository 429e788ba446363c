import type { Call, CallReply, CallRequest, Page } from '@recycling/contract';
import { type InfiniteData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { callApi } from '../api/http';

export type Pages<Reply> = UseInfiniteQueryResult<InfiniteData<Reply>>;

/** A list that comes in pages. The cursor travels in the call's body if it has one, and otherwise in its query. */
export function useApiPages<C extends Call>(call: C, request: CallRequest<C>): Pages<CallReply<C>> {
  const part = call.body ? 'body' : 'query';
  const given = (request as Partial<Record<typeof part, object>>)[part];
  return useInfiniteQuery({
    queryKey: [call.path, request, 'pages'],
    queryFn: ({ pageParam: cursor }) =>
      callApi(call as Call, { ...(request as object), [part]: { ...given, cursor } }) as Promise<CallReply<C>>,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => (page as Page<unknown>).nextCursor,
  });
}
