import { DAY_MS } from '@mens-social/core/days';
import { hashKey, QueryClient, type QueryKey } from '@tanstack/react-query';
import { ApiError } from '@/api/errors';
import { useConnection } from '@/sync/pull';

const FRESH_MS = 10_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    // 'always': with no network a query fails and its screen says so, where a paused one would show a skeleton for ever.
    queries: {
      networkMode: 'always',
      staleTime: FRESH_MS,
      gcTime: 7 * DAY_MS,
      retry: (failures, error) =>
        failures < 1 && error instanceof ApiError && error.retryable && useConnection.getState().online,
    },
    mutations: { networkMode: 'always' },
  },
});

/** Options for a query that events keep up to date: it is not asked again for as long as `isCurrent` holds. */
export const keptLive = <Data>(
  isCurrent: (data: Data) => boolean,
): { meta: { live: true }; staleTime(query: { state: { data?: Data } }): number } => ({
  meta: { live: true },
  staleTime: ({ state: { data } }) => (data !== undefined && isCurrent(data) ? Infinity : FRESH_MS),
});

/** Marks every feed, thread, ranking and list as out of date, and refetches those on screen. */
export const refetchSharedData = (): void =>
  void queryClient.invalidateQueries({ predicate: ({ meta }) => !meta?.immutable });

/** Changes cached data, if there is any, without making it look freshly fetched. */
export function changeCached<Data>(queryKey: QueryKey, change: (data: Data) => Data): void {
  const query = queryClient.getQueryCache().get<Data>(hashKey(queryKey));
  if (query?.state.data === undefined) return;
  const { data, dataUpdatedAt, isInvalidated } = query.state;
  const changed = change(data);
  if (changed === data) return;
  queryClient.setQueryData<Data>(queryKey, changed, { updatedAt: dataUpdatedAt });
  if (isInvalidated) query.invalidate();
}

/** A fetch under way may have been answered before this change, so it is made again on that answer. */
export function amend<Data>(queryKey: QueryKey, repeatable: (data: Data) => Data): void {
  const apply = (): void => changeCached(queryKey, repeatable);
  apply();
  const query = queryClient.getQueryCache().get(hashKey(queryKey));
  if (query?.state.fetchStatus === 'fetching') query.promise?.then(apply, () => undefined);
}
