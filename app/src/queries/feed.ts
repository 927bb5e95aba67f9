import type { CheckIn, Person } from '@mens-social/core/checkins';
import type { Standing } from '@mens-social/core/ranking';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { fetchFeedPage } from '../api/checkins';
import { joinGroupRoom } from '../api/socket';
import { useMe } from '../store/account';
import { checkInWrites } from '../store/checkins';
import { feedKeys, itemsOf, keepFirstPage } from './feed-cache';
import { feedPosts, standingsWithQueued, writesOf, type Post } from './feed-posts';
import { groupKeys } from './groups';
import { queryClient } from './client';
import { useRanking } from './group-reads';

/** The signed-in man as other members see him. */
export function useMyself(): Person {
  const { id, displayName, photoKey } = useMe();
  return useMemo(() => ({ id, displayName, photoKey }), [id, displayName, photoKey]);
}

/** Hears the group's events for as long as the screen is mounted. */
export function useGroupRoom(groupId: string | undefined): void {
  useEffect(() => (groupId ? joinGroupRoom(groupId) : undefined), [groupId]);
}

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
  const ranking = useRanking(groupId).data;
  useGroupRoom(groupId);
  const query = useInfiniteQuery({
    queryKey: feedKeys.feed(groupId),
    queryFn: ({ pageParam }) => fetchFeedPage(groupId, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: itemsOf<CheckIn>,
    // Outside the room he heard no events, so even a young cache may be behind. The same goes for the ranking.
    refetchOnMount: 'always',
  });
  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: groupKeys.ranking(groupId) }, { cancelRefetch: false });
    return () => keepFirstPage(groupId);
  }, [groupId]);

  const writes = useMemo(() => writesOf(waiting, groupId), [waiting, groupId]);
  const posts = useMemo(() => feedPosts(query.data ?? [], writes, me), [query.data, writes, me]);
  const standings = useMemo(() => ranking && standingsWithQueued(ranking.items, writes), [ranking, writes]);
  return { query, posts, standings };
}
