import { MOST_READ_IDS, MOST_UNREAD, type ActivityItem, type ActivityPage } from '@mens-social/core/activity/schemas';
import {
  infiniteQueryOptions,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { z } from 'zod';
import { activityApi } from '@/api/activity';
import { tolerate } from '@/api/errors';
import { onSocket } from '@/api/socket';
import { createAccountStore } from '@/sync/account-store';
import { pullSection, syncNow } from '@/sync/pull';
import { joinParts, whileAccountOpen } from '@/sync/account-parts';
import { queryClient } from './client';
import { activityKey } from './keys';

/** `pulledAs` is the pull's cursor, for as long as the page is just as the pull brought it. */
type CachedPage = ActivityPage & { pulledAs?: string };

const activityQuery = infiniteQueryOptions({
  queryKey: activityKey,
  queryFn: ({ pageParam }): Promise<CachedPage> => activityApi.list(pageParam || undefined),
  initialPageParam: '',
  getNextPageParam: (page) => page.nextCursor,
  staleTime: Infinity,
});
const { queryKey } = activityQuery;

/** What he has read that the server does not know of yet. It is laid over whatever the server says. */
const useReadMarks = createAccountStore('activity-read', z.object({ ids: z.array(z.string()) }), { ids: [] });

const cachedPages = (): CachedPage[] => queryClient.getQueryData(queryKey)?.pages ?? [];
const itemsIn = (pages: CachedPage[]): ActivityItem[] => pages.flatMap((page) => page.items);
const withRead = (items: ActivityItem[], ids?: string[]): ActivityItem[] =>
  items.map((item) => (!ids || ids.includes(item.id) ? { ...item, read: true } : item));

export function useActivity(): UseInfiniteQueryResult<ActivityItem[]> {
  const { ids } = useReadMarks();
  const select = useCallback(({ pages }: InfiniteData<CachedPage>) => withRead(itemsIn(pages), ids), [ids]);
  return useInfiniteQuery({ ...activityQuery, select });
}

/** "3" or "99+", or nothing. It asks the server nothing: the pull keeps it current. */
export function useUnreadLabel(exceptKind?: string): string | undefined {
  const { ids } = useReadMarks();
  const pages = useInfiniteQuery({ ...activityQuery, enabled: false }).data?.pages ?? [];
  const counted = pages[0]?.unread ?? 0;
  if (counted >= MOST_UNREAD) return `${MOST_UNREAD - 1}+`;
  const unread =
    counted - itemsIn(pages).filter(({ id, kind, read }) => !read && (kind === exceptKind || ids.includes(id))).length;
  return unread > 0 ? String(unread) : undefined;
}

async function sendRead(ids?: string[]): Promise<void> {
  const unread = await activityApi.markRead(ids);
  const pages = cachedPages().map(({ items, nextCursor }) => ({ items: withRead(items, ids), nextCursor, unread }));
  queryClient.setQueryData(queryKey, (cached) => cached && { ...cached, pages });
  await useReadMarks.save({ ids: useReadMarks.getState().ids.filter((id) => ids && !ids.includes(id)) });
}

/** Marks that do not get through are sent after the next pull. */
async function sendMarks(): Promise<void> {
  const ids = useReadMarks.getState().ids.slice(0, MOST_READ_IDS);
  if (ids.length > 0) await tolerate('marking activity read', whileAccountOpen(sendRead(ids)));
}

function mark(wasSeen: (item: ActivityItem) => boolean): boolean {
  const { ids } = useReadMarks.getState();
  const seen = withRead(itemsIn(cachedPages()), ids).flatMap((item) => (!item.read && wasSeen(item) ? [item.id] : []));
  if (seen.length > 0) void tolerate('keeping read marks', useReadMarks.save({ ids: [...ids, ...seen] }));
  return seen.length > 0;
}

export async function markActivityRead(wasSeen: (item: ActivityItem) => boolean): Promise<void> {
  if (mark(wasSeen)) await sendMarks();
}

/** It needs a connection only for unread items that the phone has not loaded. */
export function markAllActivityRead(): Promise<void> {
  const pages = cachedPages();
  const allLoaded = itemsIn(pages).filter(({ read }) => !read).length === pages[0]?.unread;
  mark(() => true);
  return allLoaded ? sendMarks() : sendRead();
}

const firstPagePull = pullSection('activity', {
  cursor: () => cachedPages()[0]?.pulledAs,
  async apply({ page, cursor }) {
    const pages = cachedPages();
    const first = page ? { ...page, pulledAs: cursor } : pages[0];
    // The pull says nothing of older pages: they are read again while he looks at them, and otherwise let go.
    if (pages.length > 1 && queryClient.getQueryCache().find({ queryKey, type: 'active' }))
      void queryClient.invalidateQueries({ queryKey });
    else if (first && (page || pages.length > 1))
      queryClient.setQueryData(queryKey, { pages: [first], pageParams: [''] });
    void sendMarks();
  },
});

export const activityPart = joinParts(useReadMarks, firstPagePull, { run: () => [onSocket('group:gone', syncNow)] });
