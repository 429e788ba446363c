import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { PagedQuery, Query } from '@/services/cachedQuery';
import { type ErrorDescription, describeError } from '@/services/errors';

/** With `data` and a `failure`, the data is the last that arrived. With neither, it is loading. */
export interface ApiQuery<Data> {
  data: Data | undefined;
  failure: ErrorDescription | undefined;
  refresh: () => Promise<unknown>;
}

export interface ApiListQuery<Item> extends ApiQuery<Item[]> {
  loadMore?: () => void;
  isLoadingMore?: boolean;
  /** The `failure` is that of the next page. */
  hasNextPageFailed?: boolean;
}

export function useApiQuery<Data>(query: Query<Data>): ApiQuery<Data> {
  const { data, error, refetch } = useQuery(query);
  return { data, failure: error ? describeError(error) : undefined, refresh: refetch };
}

export function useApiInfiniteQuery<Item>(query: PagedQuery<Item>): ApiListQuery<Item> {
  const { data, error, refetch, hasNextPage, fetchNextPage, isFetchingNextPage, isFetchNextPageError } =
    useInfiniteQuery(query);
  return {
    data: useMemo(() => data?.pages.flatMap((page) => page.items), [data]),
    failure: error ? describeError(error) : undefined,
    refresh: refetch,
    loadMore: hasNextPage ? () => fetchNextPage({ cancelRefetch: false }) : undefined,
    isLoadingMore: isFetchingNextPage,
    hasNextPageFailed: isFetchNextPageError,
  };
}
