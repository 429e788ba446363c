import type { Call, CallReply, CallRequest, Locale, Page } from '@recycling/contract';
import type { InfiniteData, UseInfiniteQueryOptions, UseQueryOptions } from '@tanstack/react-query';
import type * as z from 'zod';

import { send } from '@/api/http';

import { readCached, type ScopedKey } from './queryClient';

export type Query<Data> = UseQueryOptions<Data, Error, Data, ScopedKey>;

type Cursor = string | undefined;
export type Pages<Item> = InfiniteData<Page<Item>, Cursor>;
export type PagedQuery<Item> = UseInfiniteQueryOptions<Page<Item>, Error, Pages<Item>, ScopedKey, Cursor>;

/**
 * A query whose last result is stored on the phone, and shown until a newer one arrives. TanStack's persisters restore
 * after the first frame, and either miss what the hub puts in the cache or rewrite all of it on each change.
 */
export function cachedQuery<Data>(key: ScopedKey, schema: z.ZodType<Data>, fetch: () => Promise<Data>): Query<Data> {
  return {
    queryKey: key,
    queryFn: fetch,
    initialData: () => readCached(key, schema),
    initialDataUpdatedAt: 0,
    meta: { partToStore: (data: Data) => data },
  };
}

/** A cached query that makes a single API call. */
export const cachedCall = <C extends Call>(
  key: ScopedKey,
  call: C,
  request: CallRequest<C>,
  language?: Locale,
): Query<CallReply<C>> => cachedQuery(key, call.reply as z.ZodType<CallReply<C>>, () => send(call, request, language));

/** A list that comes in pages, of which the first is kept on the phone. */
export function pagedQuery<Item>(
  key: ScopedKey,
  schema: z.ZodType<Page<Item>>,
  fetch: (cursor: Cursor) => Promise<Page<Item>>,
): PagedQuery<Item> {
  return {
    queryKey: key,
    queryFn: ({ pageParam }) => fetch(pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    initialData: () => {
      const first = readCached(key, schema);
      return first && { pages: [first], pageParams: [undefined] };
    },
    initialDataUpdatedAt: 0,
    // Coming back to a long list should not fetch all of its pages again.
    gcTime: 0,
    meta: { partToStore: (data: Pages<Item>) => data.pages[0] },
  };
}
