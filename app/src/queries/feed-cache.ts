import type { CheckIn, CheckInDetail, Comment, Person, SharpenResult } from '@mens-social/core/checkins/schemas';
import type { GroupChange } from '@mens-social/core/groups/events';
import { hasCheckedIn } from '@mens-social/core/groups/ranking';
import type { Page } from '@mens-social/core/wire';
import { markCopyDeleted } from '@/store/checkins/copies';
import { amend, changeCached, queryClient } from './client';
import { standingsWith } from './feed-posts';
import { detailAfter, feedAfter, firstPageOf, groupAfter, withItems, withSharpener } from './group-changes';
import { cachedGroup, listedGroups, refreshUnlessHeard, updateGroup } from './groups';
import { feedKeys, groupKeys, type HeldRanking, type Paged } from './keys';
import { recentEvents } from './revisions';

interface CheckInRef {
  groupId: string;
  checkInId: string;
}

/** Shows what an answer says ahead of its event, which will do the same again and raise the revision. */
function anticipate({ groupId, checkInId }: CheckInRef, change: GroupChange): void {
  changeCached<Paged<CheckIn>>(feedKeys.feed(groupId), (feed) => feedAfter(feed, change));
  changeCached<CheckInDetail>(feedKeys.checkIn(checkInId), (detail) => detailAfter(detail, change));
  updateGroup(groupId, (group) => groupAfter(group, change));
}

/** His own check-in, as the server has just answered it, takes the waiting write's place everywhere at once. */
export function showOwnCheckIn(checkIn: CheckIn): void {
  const { id, groupId, date, updatedAt } = checkIn;
  const overtaken = recentEvents(groupId).some((event) =>
    event.name === 'checkin:deleted'
      ? event.checkInId === id
      : 'updatedAt' in event && event.id === id && event.updatedAt >= updatedAt,
  );
  if (overtaken) return;
  changeCached<HeldRanking>(groupKeys.ranking(groupId), (ranking) => ({
    ...ranking,
    items: standingsWith(ranking.items, checkIn, cachedGroup(groupId)),
  }));
  anticipate({ groupId, checkInId: id }, { name: 'checkin:updated', ...checkIn });
  updateGroup(groupId, (group) => (hasCheckedIn(group, date) ? group : { ...group, lastCheckInDate: date }));
  refreshUnlessHeard(groupId);
}

/** A card that already shows his sharpen has had its event, and perhaps later ones, so its count is left alone. */
export function showOwnSharpen({ groupId, checkInId }: CheckInRef, me: Person, result: SharpenResult): void {
  const show = <Card extends CheckIn>(card: Card): Card =>
    card.id === checkInId && card.sharpened !== result.sharpened ? { ...card, ...result } : card;
  amend<Paged<CheckIn>>(feedKeys.feed(groupId), (feed) => withItems(feed, (items) => items.map(show)));
  updateGroup(groupId, (group) => ({ ...group, prayers: group.prayers.map(show) }));
  amend<CheckInDetail>(feedKeys.checkIn(checkInId), (detail) => withSharpener(show(detail), me, result.sharpened));
}

export const dropFromFeed = (gone: CheckInRef): void => anticipate(gone, { name: 'checkin:deleted', ...gone });

/** An open thread asks again, and learns from the server that it is gone. */
export function forgetThread(checkInId: string): void {
  for (const queryKey of [feedKeys.checkIn(checkInId), feedKeys.comments(checkInId)])
    if (queryClient.getQueryData(queryKey)) void queryClient.resetQueries({ queryKey });
}

export function showCheckInGone(gone: CheckInRef): void {
  dropFromFeed(gone);
  forgetThread(gone.checkInId);
  void markCopyDeleted(gone.checkInId);
  refreshUnlessHeard(gone.groupId);
}

/** Threads are cached by check-in alone, apart from the rest of a group. */
export const threadsOf = (groupId: string): CheckInDetail[] =>
  queryClient
    .getQueriesData<CheckInDetail>({ queryKey: feedKeys.checkIns })
    .flatMap(([, detail]) => (detail?.groupId === groupId ? detail : []));

/** It joins the last loaded page even if more lie between; `useComments` puts it in order and shows it once. */
export function putComment(comment: Comment): void {
  amend<Paged<Comment>>(feedKeys.comments(comment.checkInId), (thread) =>
    withItems(thread, (items, index) => {
      const others = items.filter((item) => item.id !== comment.id);
      return index === thread.pages.length - 1 ? [...others, comment] : others;
    }),
  );
}

export function dropComment(checkInId: string, commentId: string): void {
  amend<Paged<Comment>>(feedKeys.comments(checkInId), (thread) =>
    withItems(thread, (items) => items.filter((item) => item.id !== commentId)),
  );
}

/** Frees what a long scroll loaded, and makes the next refresh one request. */
export const keepFirstPage = (groupId: string): void => amend(feedKeys.feed(groupId), firstPageOf);

/** The check-in as its thread, a feed or a prayer list has it cached, which lets its thread open at once. */
export function cachedCheckIn(checkInId: string): CheckIn | undefined {
  return (
    queryClient.getQueryData<CheckInDetail>(feedKeys.checkIn(checkInId)) ??
    queryClient
      .getQueriesData<Paged<CheckIn>>({ predicate: ({ queryKey }) => queryKey.at(-1) === 'feed' })
      .flatMap(([, feed]) => feed?.pages.flatMap((page) => page.items) ?? [])
      .concat(listedGroups().flatMap(({ prayers }) => prayers))
      .find((item) => item.id === checkInId)
  );
}

/** Every loaded item once: one that arrived live can come again in a later page. */
export function itemsOf<Item extends { id: string }>({ pages }: { pages: Page<Item>[] }): Item[] {
  return [...new Map(pages.flatMap((page) => page.items).map((item) => [item.id, item])).values()];
}
