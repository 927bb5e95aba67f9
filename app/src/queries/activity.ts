import { MOST_READ_IDS, MOST_UNREAD } from '@mens-social/core/activity/schemas';
import type { ActivityItem, ActivityPage, ActivityRead } from '@mens-social/core/activity/schemas';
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

/** `pulledAs` is the pull's cursor, until the phone changes the page. A page cached by 1.1.0 has no `unreadNotices`. */
type CachedPage = Omit<ActivityPage, 'unreadNotices'> & Partial<ActivityPage> & { pulledAs?: string };

/** Enough of an item to tell whether he has seen it. */
type ItemRef = Pick<ActivityItem, 'id' | 'kind' | 'groupId' | 'checkInId'>;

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
const withRead = (items: ActivityItem[], isRead: (item: ActivityItem) => boolean): ActivityItem[] =>
  items.map((item) => (isRead(item) ? { ...item, read: true } : item));

/** The unread items that the phone knows of: those on the loaded pages, and every notice. */
function knownUnread(pages: CachedPage[]): ItemRef[] {
  const notices = (pages[0]?.unreadNotices ?? []).map((item) => ({ ...item, kind: 'notice', checkInId: null }));
  const unread = [...notices, ...itemsIn(pages).filter(({ read }) => !read)];
  return [...new Map(unread.map((item) => [item.id, item])).values()];
}

function knowsAllUnread(): boolean {
  const pages = cachedPages();
  const counted = pages[0]?.unread ?? 0;
  return counted < MOST_UNREAD && knownUnread(pages).length >= counted;
}

export const cachedActivityItem = (id: string): ActivityItem | undefined =>
  itemsIn(cachedPages()).find((item) => item.id === id);

export function useActivity(): UseInfiniteQueryResult<ActivityItem[]> {
  const { ids } = useReadMarks();
  const select = useCallback(
    ({ pages }: InfiniteData<CachedPage>) => withRead(itemsIn(pages), ({ id }) => ids.includes(id)),
    [ids],
  );
  return useInfiniteQuery({ ...activityQuery, select });
}

/** It asks the server nothing: the pull keeps the first page current. */
const useCachedPages = (): CachedPage[] => useInfiniteQuery({ ...activityQuery, enabled: false }).data?.pages ?? [];

/** "3" or "99+", or nothing. */
export function useUnreadLabel(exceptKind?: string): string | undefined {
  const { ids } = useReadMarks();
  const pages = useCachedPages();
  const counted = pages[0]?.unread ?? 0;
  if (counted >= MOST_UNREAD) return `${MOST_UNREAD - 1}+`;
  const unread = counted - knownUnread(pages).filter(({ id, kind }) => kind === exceptKind || ids.includes(id)).length;
  return unread > 0 ? String(unread) : undefined;
}

/** The id of the item that announces the group's notice, until he has read it on any phone. */
export function useUnreadNotice(groupId: string): string | undefined {
  const { ids } = useReadMarks();
  const notices = useCachedPages()[0]?.unreadNotices;
  return notices?.find((item) => item.groupId === groupId && !ids.includes(item.id))?.id;
}

async function sendRead(request: ActivityRead): Promise<void> {
  const { ids, checkInId } = request;
  const unread = await activityApi.markRead(request);
  const isRead = (item: { id: string; checkInId?: string | null }): boolean =>
    (!ids || ids.includes(item.id)) && (!checkInId || item.checkInId === checkInId);
  const pages = cachedPages().map(({ items, nextCursor, unreadNotices }) => ({
    items: withRead(items, isRead),
    nextCursor,
    unread,
    unreadNotices: unreadNotices?.filter((item) => !isRead(item)),
  }));
  queryClient.setQueryData(queryKey, (cached) => cached && { ...cached, pages });
  await useReadMarks.save({ ids: useReadMarks.getState().ids.filter((id) => !isRead({ id })) });
}

/** Marks that do not get through are sent after the next pull. */
async function sendMarks(): Promise<void> {
  const ids = useReadMarks.getState().ids.slice(0, MOST_READ_IDS);
  if (ids.length > 0) await tolerate('marking activity read', whileAccountOpen(sendRead({ ids })));
}

/** Marks items on this phone, and answers whether there were any. */
function mark(wasSeen: (item: ItemRef) => boolean): boolean {
  const { ids } = useReadMarks.getState();
  const seen = knownUnread(cachedPages()).flatMap((item) => (!ids.includes(item.id) && wasSeen(item) ? item.id : []));
  if (seen.length > 0) void tolerate('keeping read marks', useReadMarks.save({ ids: [...ids, ...seen] }));
  return seen.length > 0;
}

export async function markActivityRead(wasSeen: (item: ItemRef) => boolean): Promise<void> {
  if (mark(wasSeen)) await sendMarks();
}

/** A thread's items may lie beyond the loaded pages, where only the server can find them. */
export async function markThreadRead(checkInId: string): Promise<void> {
  const mayHaveMore = !knowsAllUnread();
  await markActivityRead((item) => item.checkInId === checkInId && item.kind !== 'comment_removed');
  if (mayHaveMore) await tolerate('marking a thread read', whileAccountOpen(sendRead({ checkInId })));
}

/** It needs a connection only for unread items that the phone has not loaded. */
export function markAllActivityRead(): Promise<void> {
  mark(() => true);
  return knowsAllUnread() ? sendMarks() : sendRead({});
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
