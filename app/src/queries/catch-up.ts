// Each cached feed, ranking, group and thread holds its revision, and takes the events that follow it. So it does not
// matter in what order events and answers arrive, and only what still lags afterwards is fetched.
import { commentSchema, type CheckIn, type CheckInDetail } from '@mens-social/core/checkins/schemas';
import type { GroupEvent } from '@mens-social/core/groups/events';
import type { Group } from '@mens-social/core/groups/schemas';
import type { CheckInDay } from '@mens-social/core/groups/board';
import { rankingWithScore } from '@mens-social/core/groups/presence';
import { hashKey, type Query, type QueryKey } from '@tanstack/react-query';
import { amend, changeCached, queryClient } from './client';
import { dropComment, forgetThread, itemsOf, putComment, threadsOf } from './feed-cache';
import {
  daysAfter,
  detailAfter,
  feedAfter,
  firstPageOf,
  groupAfter,
  groupWithRanking,
  needsRanking,
  newPrayer,
} from './group-changes';
import { listedGroups, updateGroup } from './groups';
import { feedKeys, groupKeys, type HeldRanking, type Paged } from './keys';
import { eventsAfter, roomOf } from './revisions';

const cached = (queryKey: QueryKey): Query | undefined => queryClient.getQueryCache().get(hashKey(queryKey));

/** Returns what applies the events that follow some data's revision. */
const advance =
  <Data extends { revision: number }>(groupId: string, after: (data: Data, event: GroupEvent) => Data) =>
  (data: Data): Data =>
    eventsAfter(groupId, data.revision).reduce(
      (held, event) => ({ ...after(held, event), revision: event.revision }),
      data,
    );

function advanceFeed(groupId: string, feed: Paged<CheckIn>): Paged<CheckIn> {
  const events = eventsAfter(groupId, feed.pages[0]?.revision ?? 0);
  if (events.length === 0) return feed;
  const revision = events.at(-1)?.revision;
  const pages = events.reduce(feedAfter, feed).pages.map((page) => ({ ...page, revision }));
  return cached(feedKeys.feed(groupId))?.isActive() ? { ...feed, pages } : firstPageOf({ ...feed, pages });
}

/**
 * An event does not say which responses to a check-in he has made or may see. So a request that joins the prayer list
 * with responses is taken from the feed. If the feed lacks it, revision 0 has the group fetched.
 */
function withFeedCards(group: Group, checkInIds: Set<string>): Group {
  const feed = queryClient.getQueryData<Paged<CheckIn>>(feedKeys.feed(group.id));
  const cards = feed?.pages[0]?.revision === group.revision ? itemsOf(feed) : [];
  const prayers = group.prayers.map((held) =>
    checkInIds.has(held.id) ? cards.find(({ id }) => id === held.id) : held,
  );
  return prayers.every((card) => card !== undefined) ? { ...group, prayers } : { ...group, revision: 0 };
}

function advanceGroup(group: Group): Group {
  let exact = true;
  const unknownResponses = new Set<string>();
  const advanced = advance<Group>(group.id, (held, event) => {
    if (event.move && needsRanking(held, event.move)) exact = false;
    const added = newPrayer(held, event);
    if (added && added.sharpenCount + added.commentCount > 0) unknownResponses.add(added.id);
    return groupAfter(held, event);
  })(group);
  if (advanced === group) return group;
  const after = unknownResponses.size > 0 ? withFeedCards(advanced, unknownResponses) : advanced;
  const ranking = queryClient.getQueryData<HeldRanking>(groupKeys.ranking(group.id));
  if (ranking?.revision === after.revision) return groupWithRanking(after, ranking.items);
  return exact ? after : { ...after, revision: 0 };
}

/** Comments and the board's days hold no revision, so each event is applied to them once, as it comes in turn. */
function applyToLists(event: GroupEvent): void {
  if (event.name === 'checkin:deleted') forgetThread(event.checkInId);
  if (event.name === 'comment:new') putComment(commentSchema.parse(event));
  if (event.name === 'comment:deleted') dropComment(event.checkInId, event.commentId);
  if (!event.move && !event.name.startsWith('checkin:')) return;
  for (const { queryKey } of queryClient.getQueryCache().findAll({ queryKey: groupKeys.all(event.groupId) })) {
    const [, , part, from = '', to = '', userId] = queryKey.map(String);
    const authorId = 'userId' in event ? event.userId : (event.move?.after.userId ?? userId);
    if (part === 'days' && !userId) amend<CheckInDay[]>(queryKey, (days) => daysAfter(days, event, from, to));
    else if (part === 'recap' || (part === 'days' && userId === authorId))
      void queryClient.invalidateQueries({ queryKey });
  }
}

export function applyEvents(groupId: string): void {
  changeCached(
    groupKeys.ranking(groupId),
    advance<HeldRanking>(groupId, (ranking, { move }) =>
      move ? { ...ranking, items: rankingWithScore(ranking.items, move.after) } : ranking,
    ),
  );
  changeCached<Paged<CheckIn>>(feedKeys.feed(groupId), (feed) => advanceFeed(groupId, feed));
  updateGroup(groupId, advanceGroup);
  for (const { id } of threadsOf(groupId))
    changeCached(feedKeys.checkIn(id), advance<CheckInDetail>(groupId, detailAfter));

  const room = roomOf(groupId);
  if (!room) return;
  for (const event of eventsAfter(groupId, room.listsAt)) {
    room.listsAt = event.revision;
    applyToLists(event);
  }
}

/** Fetches what events could not bring up to date, at most once for each revision. */
export function fetchWhatLags(groupId: string): void {
  const room = roomOf(groupId);
  if (!room) return;
  const { latest, askedAt } = room;
  const refetch = (queryKey: QueryKey, revision: number | undefined): boolean => {
    const query = cached(queryKey);
    if (!query || revision === latest) return false;
    // One that is being fetched is looked at again when its answer comes.
    if (query.state.fetchStatus === 'fetching') return true;
    if (askedAt.get(query.queryHash) === latest) return false;
    askedAt.set(query.queryHash, latest);
    void queryClient.invalidateQueries({ queryKey, exact: true });
    return query.isActive();
  };

  const threads = threadsOf(groupId);
  for (const { id, revision } of threads) refetch(feedKeys.checkIn(id), revision);
  const feed = queryClient.getQueryData<Paged<CheckIn>>(feedKeys.feed(groupId));
  const loadingGroup = [
    refetch(feedKeys.feed(groupId), feed?.pages[0]?.revision),
    ...[groupKeys.ranking(groupId), groupKeys.detail(groupId)].map((key) =>
      refetch(key, queryClient.getQueryData<{ revision: number }>(key)?.revision),
    ),
  ].includes(true);
  const row = listedGroups().find(({ id }) => id === groupId);
  if (row && !loadingGroup) refetch(groupKeys.list, row.revision);

  if (room.listsAt === latest) return;
  room.listsAt = latest;
  for (const queryKey of [groupKeys.all(groupId), ...threads.map(({ id }) => feedKeys.comments(id))])
    void queryClient.invalidateQueries({ queryKey, predicate: ({ meta }) => !meta?.live });
}
