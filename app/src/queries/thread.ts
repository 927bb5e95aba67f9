import type { CheckIn, CheckInDetail, Comment } from '@mens-social/core/checkins/schemas';
import type { Page } from '@mens-social/core/wire';
import { useInfiniteQuery, useQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';
import { fetchCheckIn, fetchCommentPage } from '@/api/checkins';
import { ApiError } from '@/api/errors';
import { checkInRecord, checkInWrites } from '@/store/checkins/writes';
import { keptLive } from './client';
import { cachedCheckIn, dropFromFeed, itemsOf } from './feed-cache';
import { queuedPost, storedPost, type Post } from './feed-posts';
import { useMyself } from './feed';
import { feedKeys } from './keys';
import { isCurrent } from './revisions';

/** Deleted, or in a group that he is not in: the server does not say which. */
export const isGone = (error: unknown): boolean =>
  error instanceof ApiError && (error.status === 404 || error.status === 400);

/** A check-in that turns out to be gone leaves the feed too. */
async function fetchForThread(checkInId: string): Promise<CheckInDetail> {
  try {
    return await fetchCheckIn(checkInId);
  } catch (error) {
    const known = cachedCheckIn(checkInId);
    if (known && isGone(error)) dropFromFeed({ groupId: known.groupId, checkInId });
    throw error;
  }
}

interface Thread {
  query: UseQueryResult<CheckInDetail>;
  /** From the feed's cache until the thread's own answer comes. */
  post: Post | undefined;
}

export function useThread(checkInId: string): Thread {
  const me = useMyself();
  const waiting = checkInWrites.useWaiting();
  const query = useQuery({
    queryKey: feedKeys.checkIn(checkInId),
    queryFn: () => fetchForThread(checkInId),
    ...keptLive<CheckInDetail>(({ groupId, revision }) => isCurrent(groupId, revision)),
  });
  const checkIn: CheckIn | undefined = isGone(query.error) ? undefined : (query.data ?? cachedCheckIn(checkInId));
  if (!checkIn) return { query, post: undefined };
  const write = checkIn.userId === me.id ? waiting.get(checkInRecord(checkIn)) : undefined;
  return { query, post: write ? queuedPost(write, me, checkIn) : storedPost(checkIn) };
}

const oldestFirst = (data: { pages: Page<Comment>[] }): Comment[] =>
  itemsOf(data).sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));

export function useComments(checkInId: string): UseInfiniteQueryResult<Comment[]> {
  return useInfiniteQuery({
    queryKey: feedKeys.comments(checkInId),
    queryFn: ({ pageParam }) => fetchCommentPage(checkInId, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: oldestFirst,
    refetchOnMount: 'always',
  });
}
