import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { client } from './client';

// For what is not cached on the device. Both refetch on reconnect, and when a record of one of `topics` changes.

/** The reply of a GET, as a TanStack query. A null path fetches nothing. */
export function useServerData(path, { params, topics, ...options } = {}) {
  return useQuery({
    queryKey: [path, params],
    queryFn: () => client.workspace.api.get(path, params),
    enabled: path !== null,
    meta: { topics },
    ...options,
  });
}

/** A paged list: the query, with the `items` so far and `loadMore`. */
export function useServerList(path, { params, topics } = {}) {
  const { data, error, isPending, isPlaceholderData, isFetching, hasNextPage, fetchNextPage, refetch } =
    useInfiniteQuery({
      queryKey: [path, params, 'pages'],
      queryFn: ({ pageParam }) => client.workspace.api.get(path, { ...params, after: pageParam }),
      initialPageParam: null,
      getNextPageParam: (page) => page.next,
      placeholderData: keepPreviousData,
      enabled: path !== null,
      meta: { topics },
    });
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
  const loadMore = () => hasNextPage && !isFetching && fetchNextPage();
  return { items, error, isPending, isPlaceholderData, hasNextPage, loadMore, refetch };
}
