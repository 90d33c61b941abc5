import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** Refetches the queries on screen under a key, with requests that start after this call. */
export function refetch(queryClient: QueryClient, queryKey: QueryKey): void {
  // react-query lets a first load run on, and its reply may be from before the change.
  const isFirstLoad =
    queryClient.isFetching({ queryKey, predicate: ({ state }) => state.data === undefined }) > 0;
  const invalidate = (): Promise<void> => queryClient.invalidateQueries({ queryKey });
  void invalidate().then(() => (isFirstLoad ? invalidate() : undefined));
}

/** For after an edit of cached data, which a reply that is already on its way would undo. */
export function refetchIfOvertaken(queryClient: QueryClient, queryKey: QueryKey): void {
  if (queryClient.isFetching({ queryKey }) > 0) refetch(queryClient, queryKey);
}
