import { DAY_MS } from '@mens-social/core/days';
import { dehydrate, hydrate, QueryClient, type DehydratedState, type InfiniteData } from '@tanstack/react-query';
import debounce from 'lodash.debounce';
import { z } from 'zod';
import { ApiError } from '../api/errors';
import { onForeground } from '../platform/device';
import type { AccountPart } from '../sync/session';
import { reconnected, useConnection } from '../sync/pull';

const CACHE_KEY = 'queries';
/** In UTF-16 units, which keeps the one storage entry under 256 KB. */
const CACHE_LENGTH = 120_000;
const SAVE_DELAY_MS = 300;

type StoredQuery = DehydratedState['queries'][number];

export const queryClient = new QueryClient({
  defaultOptions: {
    // 'always': with no network a query fails and its screen says so, where a paused one would show a skeleton for ever.
    queries: {
      networkMode: 'always',
      staleTime: 10_000,
      gcTime: 7 * DAY_MS,
      retry: (failures, error) =>
        failures < 1 && error instanceof ApiError && error.retryable && useConnection.getState().online,
    },
    mutations: { networkMode: 'always' },
  },
});

/** Marks every feed, thread, ranking and list as out of date, and refetches those on screen. */
export const refetchSharedData = (): void =>
  void queryClient.invalidateQueries({ predicate: ({ meta }) => !meta?.immutable });

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;

/** The last good answer, of a list only its first page, marked so that the next launch refreshes it. */
function forStorage({ state, ...query }: StoredQuery): StoredQuery {
  const data = isPaged(state.data)
    ? { pages: state.data.pages.slice(0, 1), pageParams: state.data.pageParams.slice(0, 1) }
    : state.data;
  const settled = { status: 'success', fetchStatus: 'idle', error: null, fetchFailureReason: null } as const;
  return { ...query, promise: undefined, state: { ...state, ...settled, data, isInvalidated: true } };
}

/** The most recently refreshed queries that fit. */
function snapshot(): DehydratedState {
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: (query) => query.state.data !== undefined && query.meta?.persist !== false,
    shouldDehydrateMutation: () => false,
  });
  const kept: StoredQuery[] = [];
  let room = CACHE_LENGTH;
  for (const query of queries.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt).map(forStorage)) {
    const { length } = JSON.stringify(query);
    if (length > room) continue;
    room -= length;
    kept.push(query);
  }
  return { mutations: [], queries: kept };
}

export const queryCachePart: AccountPart = {
  async open({ disk }) {
    const stored = await disk.get(CACHE_KEY, z.custom<DehydratedState>());
    if (stored) hydrate(queryClient, stored);
  },
  run({ disk }) {
    // Only a cache: when storage is full, going without it is the right loss.
    const save = debounce(() => Promise.allSettled([disk.setMany([[CACHE_KEY, snapshot()]])]), SAVE_DELAY_MS, {
      maxWait: 10 * SAVE_DELAY_MS,
    });
    const refresh = debounce(refetchSharedData, 50);
    return [
      save.cancel,
      refresh.cancel,
      queryClient.getQueryCache().subscribe((event) => {
        const changed = event.type === 'removed' || (event.type === 'updated' && event.action.type === 'success');
        if (changed && event.query.meta?.persist !== false) void save();
      }),
      reconnected.on(refresh),
      onForeground(refresh),
    ];
  },
  close: () => queryClient.clear(),
};
