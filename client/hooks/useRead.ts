import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { PagedQuery, Query } from '@/services/cachedQuery';
import { type Failure, failureOf } from '@/services/failures';

/** With `data` and a `failure`, the data is the last that arrived. With neither, it is loading. */
export interface Read<Data> {
  data: Data | undefined;
  failure: Failure | undefined;
  refresh: () => Promise<unknown>;
}

export interface ListRead<Item> extends Read<Item[]> {
  loadMore?: () => void;
  isLoadingMore?: boolean;
}

export function useRead<Data>(query: Query<Data>): Read<Data> {
  const { data, error, refetch } = useQuery(query);
  return { data, failure: error ? failureOf(error) : undefined, refresh: refetch };
}

export function usePagedRead<Item>(query: PagedQuery<Item>): ListRead<Item> {
  const { data, error, refetch, hasNextPage, fetchNextPage, isFetchingNextPage } = useInfiniteQuery(query);
  return {
    data: useMemo(() => data?.pages.flatMap((page) => page.items), [data]),
    failure: error ? failureOf(error) : undefined,
    refresh: refetch,
    loadMore: hasNextPage ? () => fetchNextPage({ cancelRefetch: false }) : undefined,
    isLoadingMore: isFetchingNextPage,
  };
}
