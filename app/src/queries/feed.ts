import type { CheckIn, Person } from '@mens-social/core/checkins/schemas';
import type { Standing } from '@mens-social/core/groups/ranking';
import {
  useInfiniteQuery,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { fetchFeedPage } from '@/api/checkins';
import { useMe } from '@/store/accounts/account';
import { checkInWrites } from '@/store/checkins/writes';
import { keptLive } from './client';
import { itemsOf, keepFirstPage } from './feed-cache';
import { feedPosts, writesOf, type Post } from './feed-posts';
import { loadGroup } from './groups';
import { feedKeys, type Paged } from './keys';
import { isCurrent } from './revisions';
import { useRanking } from './group-reads';

type FeedPage = Paged<CheckIn>['pages'][number];
type Cursor = string | undefined;

/** The signed-in man as other members see him. */
export function useMyself(): Person {
  const { id, displayName, photoKey } = useMe();
  return useMemo(() => ({ id, displayName, photoKey }), [id, displayName, photoKey]);
}

export const feedQuery = (groupId: string): UseInfiniteQueryOptions<FeedPage, Error, CheckIn[], QueryKey, Cursor> => ({
  queryKey: feedKeys.feed(groupId),
  queryFn: async ({ pageParam }) => (pageParam ? fetchFeedPage(groupId, pageParam) : (await loadGroup(groupId)).page),
  initialPageParam: undefined,
  getNextPageParam: (page) => page.nextCursor,
  select: itemsOf<CheckIn>,
  ...keptLive<Paged<CheckIn>>(({ pages }) => isCurrent(groupId, pages[0]?.revision)),
});

interface Feed {
  query: UseInfiniteQueryResult<CheckIn[]>;
  /** The loaded check-ins and his own waiting ones. */
  posts: Post[];
  /** With his waiting check-ins counted. Undefined until the ranking has loaded. */
  standings: Standing[] | undefined;
}

export function useFeed(groupId: string): Feed {
  const me = useMyself();
  const waiting = checkInWrites.useWaiting();
  const standings = useRanking(groupId).data?.items;
  const query = useInfiniteQuery(feedQuery(groupId));
  useEffect(() => () => keepFirstPage(groupId), [groupId]);

  const writes = useMemo(() => writesOf(waiting, groupId), [waiting, groupId]);
  const posts = useMemo(() => feedPosts(query.data ?? [], writes, me), [query.data, writes, me]);
  return { query, posts, standings };
}
