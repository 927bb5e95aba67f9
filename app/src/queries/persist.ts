import type { CheckIn } from '@mens-social/core/checkins/schemas';
import type { Group } from '@mens-social/core/groups/schemas';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
  type Persister,
} from '@tanstack/query-persist-client-core';
import type { DehydratedState, DehydrateOptions } from '@tanstack/react-query';
import { z } from 'zod';
import { tolerate } from '@/api/errors';
import type { Disk } from '@/sync/disk';
import type { AccountPart } from '@/sync/account-parts';
import { queryClient } from './client';
import { firstPageOf } from './group-changes';
import { activityKey, CACHE_KEY, groupKeys, type Paged } from './keys';

/** In UTF-16 units, which keeps the one storage entry under 256 KB. */
const CACHE_LENGTH = 110_000;
/** Checking in offline needs his list of groups, so that alone may be longer: up to what Android reads back. */
const LIST_LENGTH = 600_000;
const SAVE_EVERY_MS = 400;

type StoredQuery = DehydratedState['queries'][number];

const isPaged = (data: unknown): data is Paged<unknown> =>
  typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;

const isList = ({ queryKey }: StoredQuery): boolean => queryKey[0] === groupKeys.list[0];

const worth = (query: StoredQuery): number => (isList(query) ? 2 : Number(query.queryKey[0] === activityKey[0]));

function firstPage({ queryKey, state: { data } }: StoredQuery): unknown {
  if (!isPaged(data)) return data;
  if (queryKey.at(-1) === 'feed') return firstPageOf(data as Paged<CheckIn>);
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

/**
 * Halves the longest prayer lists until his list of groups can be stored. A group that was cut has revision 0, so that
 * it is fetched again.
 */
function withinLength(groups: Group[]): Group[] {
  const longest = Math.max(0, ...groups.map(({ prayers }) => prayers.length));
  if (longest === 0 || JSON.stringify(groups).length <= LIST_LENGTH) return groups;
  const most = Math.floor(longest / 2);
  const cut = (group: Group): Group =>
    group.prayers.length > most ? { ...group, prayers: group.prayers.slice(0, most), revision: 0 } : group;
  return withinLength(groups.map(cut));
}

/** The last good answer, marked so that the next launch checks it. */
function forStorage(query: StoredQuery): StoredQuery {
  const settled = { status: 'success', fetchStatus: 'idle', error: null, fetchFailureReason: null } as const;
  const data = isList(query) ? withinLength(query.state.data as Group[]) : firstPage(query);
  const state = { ...query.state, ...settled, data, isInvalidated: true };
  return { ...query, promise: undefined, state };
}

/** His list of groups, his Activity, and then the most recently refreshed queries that fit. */
function serialize(client: PersistedClient): string {
  const byWorth = [...client.clientState.queries].sort(
    (a, b) => worth(b) - worth(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );
  const queries: StoredQuery[] = [];
  let room = CACHE_LENGTH;
  for (const query of byWorth.map(forStorage)) {
    const { length } = JSON.stringify(isList(query) ? query.state.data : query);
    if (length > (isList(query) ? LIST_LENGTH : room)) continue;
    room -= isList(query) ? Math.min(length, CACHE_LENGTH / 2) : length;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

const persisterOn = (disk: Disk): Persister =>
  createAsyncStoragePersister({
    key: CACHE_KEY,
    throttleTime: SAVE_EVERY_MS,
    serialize,
    storage: {
      getItem: (key) => disk.get(key, z.string()),
      setItem: (key, value) => disk.setMany([[key, value]]),
      removeItem: (key) => disk.removeMany([key]),
    },
  });

const dehydrateOptions: DehydrateOptions = {
  shouldDehydrateQuery: (query) => query.state.data !== undefined && query.meta?.persist !== false,
  shouldDehydrateMutation: () => false,
};

export const queryCachePart: AccountPart = {
  async open({ disk }) {
    const restored = persistQueryClientRestore({ queryClient, persister: persisterOn(disk), maxAge: Infinity });
    await tolerate('reading cached groups', restored);
  },
  run: ({ disk }) => [persistQueryClientSubscribe({ queryClient, persister: persisterOn(disk), dehydrateOptions })],
  close: () => queryClient.clear(),
};
