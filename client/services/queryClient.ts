import { type Account, hasErrorCode } from '@recycling/contract';
import {
  type InvalidateOptions,
  matchQuery,
  MutationCache,
  type Query,
  QueryCache,
  QueryClient,
  type QueryFilters,
  type QueryKey,
} from '@tanstack/react-query';
import type * as z from 'zod';

import { readStored, writeStored } from '@/device/storedJson';
import { cacheStorage } from '@/device/cacheStorage';
import { useConnection } from '@/store/connection';
import { useSession } from '@/store/session';

/** The first element is the query's scope. `household` queries are dropped when the user's household changes. */
export type ScopedKey = readonly ['account' | 'household' | 'city', ...string[]];

export const accountKey: ScopedKey = ['account'];

export const storageKey = (key: QueryKey): string => `cache/${useSession.getState().session?.userId}/${key.join('/')}`;

function handleNoHousehold(error: unknown): void {
  if (!hasErrorCode(error, 'no_household')) return;
  queryClient.setQueryData<Account>(accountKey, (account) => account && { ...account, household: null });
  // The refetched account says why the user no longer has the household.
  invalidateQueries({ queryKey: accountKey });
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: handleNoHousehold }),
  mutationCache: new MutationCache({ onError: handleNoHousehold }),
  defaultOptions: {
    // `watchConnection` decides when to refetch, alike on a phone and the web.
    queries: {
      networkMode: 'always',
      retry: false,
      staleTime: 10_000,
      refetchOnWindowFocus: false,
      refetchOnMount: () => useConnection.getState().isOnline,
    },
    // A paused write would fire long after the user has walked away.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

export const readCached = <Data>(key: QueryKey, schema: z.ZodType<Data>): Data | undefined =>
  readStored(cacheStorage, storageKey(key), schema);

/** Refetches after a change. TanStack alone would let a query's first fetch finish, though it predates the change. */
export async function invalidateQueries(filters?: QueryFilters, options?: InvalidateOptions): Promise<void> {
  const isFirstFetch = (query: Query): boolean => query.state.data === undefined && matchQuery(filters ?? {}, query);
  await Promise.all([
    queryClient.cancelQueries({ predicate: isFirstFetch }),
    queryClient.invalidateQueries(filters, options),
  ]);
}

/** Fetches the account and everything of the household again. */
export async function refreshHousehold(): Promise<void> {
  await invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'city' });
}

/** Guards against a late response from a household that the user has left. */
export const isOwnHousehold = (id: string): boolean =>
  id === queryClient.getQueryData<Account>(accountKey)?.household?.id;

/** Stores each cached query as its data changes. */
export function persistQueries(): void {
  const lastStored = new WeakMap<object, unknown>();

  queryClient.getQueryCache().subscribe((event) => {
    const { query } = event;
    const { data } = query.state;
    if (data === undefined || event.type === 'removed' || queryClient.getQueryCache().get(query.queryHash) !== query)
      return;

    const partToStore = query.meta?.partToStore as ((data: unknown) => unknown) | undefined;
    // A refetch that changed nothing leaves the same object, and needs no write.
    if (event.type === 'updated' && event.action.type === 'success' && partToStore && lastStored.get(query) !== data) {
      lastStored.set(query, data);
      writeStored(cacheStorage, storageKey(query.queryKey), partToStore(data));
    }
  });
}
