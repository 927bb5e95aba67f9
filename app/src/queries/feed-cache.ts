import type { CheckIn, CheckInDetail, Comment, Person } from '@mens-social/core/checkins';
import type { SharedCheckIn } from '@mens-social/core/group-events';
import type { Page } from '@mens-social/core/wire';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { newestFirst } from './feed-posts';
import { groupKeys } from './groups';
import { queryClient } from './client';

export const feedKeys = {
  feed: (groupId: string): QueryKey => [...groupKeys.all(groupId), 'feed'],
  checkIn: (checkInId: string): QueryKey => ['check-in', checkInId],
  comments: (checkInId: string): QueryKey => ['comments', checkInId],
};

export type Paged<Item> = InfiniteData<Page<Item>, string | undefined>;

export interface CheckInRef {
  groupId: string;
  checkInId: string;
}

/**
 * Changes cached data without making it look freshly fetched. A fetch under way may have been answered before the
 * change, so it is made again on that answer: every change must be safe to repeat.
 */
function amend<Data>(queryKey: QueryKey, change: (data: Data) => Data): void {
  const query = queryClient.getQueryCache().find<Data>({ queryKey });
  if (!query) return;
  const apply = (): void => {
    const { data, dataUpdatedAt, isInvalidated } = query.state;
    if (data === undefined) return;
    queryClient.setQueryData<Data>(queryKey, (cached) => cached && change(cached), { updatedAt: dataUpdatedAt });
    if (isInvalidated) query.invalidate();
  };
  apply();
  if (query.state.fetchStatus === 'fetching') query.promise?.then(apply, () => undefined);
}

function amendPages<Item>(
  queryKey: QueryKey,
  change: (page: Page<Item>, index: number, all: Page<Item>[]) => Item[],
): void {
  amend<Paged<Item>>(queryKey, (data) => ({
    ...data,
    pages: data.pages.map((page, index, all) => ({ ...page, items: change(page, index, all) })),
  }));
}

export function patchFeed({ groupId, checkInId }: CheckInRef, patch: Partial<CheckIn>): void {
  amendPages<CheckIn>(feedKeys.feed(groupId), ({ items }) =>
    items.map((item) => (item.id === checkInId ? { ...item, ...patch } : item)),
  );
}

export function patchCheckIn(ref: CheckInRef, patch: Partial<CheckIn>): void {
  patchFeed(ref, patch);
  amend<CheckInDetail>(feedKeys.checkIn(ref.checkInId), (detail) => ({ ...detail, ...patch }));
}

/** Events can arrive out of order, so an older version never replaces a newer one. */
const newerOf = <Held extends CheckIn>(held: Held, arrived: SharedCheckIn): Held =>
  held.updatedAt > arrived.updatedAt ? held : { ...held, ...arrived };

export function putCheckIn(checkIn: SharedCheckIn): void {
  const isSame = (item: CheckIn): boolean => item.id === checkIn.id;
  // One that is older than everything loaded belongs to a page that will be fetched when he scrolls to it.
  const reaches = ({ items, nextCursor }: Page<CheckIn>): boolean =>
    nextCursor === null || items.some((item) => newestFirst(checkIn, item) <= 0);
  amendPages<CheckIn>(feedKeys.feed(checkIn.groupId), ({ items }, index, all) => {
    if (all.some((page) => page.items.some(isSame))) return items.map((it) => (isSame(it) ? newerOf(it, checkIn) : it));
    return index === all.findIndex(reaches)
      ? [{ sharpened: false, latestComment: null, ...checkIn }, ...items].sort(newestFirst)
      : items;
  });
  amend<CheckInDetail>(feedKeys.checkIn(checkIn.id), (detail) => newerOf(detail, checkIn));
}

export function dropFromFeed({ groupId, checkInId }: CheckInRef): void {
  amendPages<CheckIn>(feedKeys.feed(groupId), ({ items }) => items.filter((item) => item.id !== checkInId));
}

/** An open thread asks again, and learns from the server that it is gone. */
export function forgetThread(checkInId: string): void {
  for (const queryKey of [feedKeys.checkIn(checkInId), feedKeys.comments(checkInId)])
    void queryClient.resetQueries({ queryKey });
}

/** Threads are cached by check-in alone, so they do not go with the rest of a group. */
export function forgetThreadsOf(groupId: string): void {
  for (const [, detail] of queryClient.getQueriesData<CheckInDetail>({ queryKey: ['check-in'] }))
    if (detail?.groupId === groupId) forgetThread(detail.id);
}

export function setSharpener(checkInId: string, person: Person, sharpened: boolean): void {
  amend<CheckInDetail>(feedKeys.checkIn(checkInId), (detail) => {
    const others = detail.sharpeners.filter((other) => other.id !== person.id);
    return { ...detail, sharpeners: sharpened ? [...others, person] : others };
  });
}

/** It joins the last loaded page even if more lie between; `useComments` puts it in order and shows it once. */
export function putComment(comment: Comment): void {
  amendPages<Comment>(feedKeys.comments(comment.checkInId), ({ items }, index, all) => {
    const others = items.filter((item) => item.id !== comment.id);
    return index === all.length - 1 ? [...others, comment] : others;
  });
}

export function dropComment(checkInId: string, commentId: string): void {
  amendPages<Comment>(feedKeys.comments(checkInId), ({ items }) => items.filter((item) => item.id !== commentId));
}

/** Frees what a long scroll loaded, and makes the next refresh one request. */
export function keepFirstPage(groupId: string): void {
  amend<Paged<CheckIn>>(feedKeys.feed(groupId), ({ pages, pageParams }) => ({
    pages: pages.slice(0, 1),
    pageParams: pageParams.slice(0, 1),
  }));
}

/** The check-in as some cached feed has it, which lets its thread open at once. */
export function cachedCheckIn(checkInId: string): CheckIn | undefined {
  return queryClient
    .getQueriesData<Paged<CheckIn>>({ predicate: ({ queryKey }) => queryKey.at(-1) === 'feed' })
    .flatMap(([, feed]) => feed?.pages.flatMap((page) => page.items) ?? [])
    .find((item) => item.id === checkInId);
}

/** Every loaded item once: one that arrived live can come again in a later page. */
export function itemsOf<Item extends { id: string }>({ pages }: { pages: Page<Item>[] }): Item[] {
  return [...new Map(pages.flatMap((page) => page.items).map((item) => [item.id, item])).values()];
}
