// What an event does to each thing that is cached of a group.
import { isListed, prayerList } from '@mens-social/core/checkins/prayer';
import {
  checkInSchema,
  FEED_PAGE_SIZE,
  type CheckIn,
  type CheckInDetail,
  type Person,
} from '@mens-social/core/checkins/schemas';
import { addDays, type Day } from '@mens-social/core/days';
import { feedCursor, type GroupChange } from '@mens-social/core/groups/events';
import type { Group } from '@mens-social/core/groups/schemas';
import type { CheckInDay } from '@mens-social/core/groups/board';
import { askedOn, presenceAfter, presenceOn, rankAfter, type ScoreMove } from '@mens-social/core/groups/presence';
import { rankMembers, type Standing } from '@mens-social/core/groups/ranking';
import { useAccount } from '@/store/accounts/account';
import { newestFirst } from './feed-posts';
import type { Paged } from './keys';

const isMe = (userId: string): boolean => userId === useAccount.getState().user?.id;

/** The card that a change posts or edits, as it is before anyone has responded. */
function postedCard(change: GroupChange): CheckIn | undefined {
  if (change.name !== 'checkin:new' && change.name !== 'checkin:updated') return undefined;
  return checkInSchema.parse({ sharpened: false, latestComment: null, ...change });
}

const isDeleted = (checkInId: string | null, change: GroupChange): boolean =>
  change.name === 'checkin:deleted' && change.checkInId === checkInId;

function cardAfter<Card extends CheckIn>(card: Card, change: GroupChange): Card {
  if ('checkInId' in change && 'latestComment' in change && change.checkInId === card.id) {
    const { sharpenCount, commentCount, latestComment } = change;
    const sharpened = change.name === 'sharpen:changed' && isMe(change.userId) ? change.sharpened : card.sharpened;
    return { ...card, sharpenCount, commentCount, latestComment, sharpened };
  }
  const edited = 'id' in change && change.id === card.id && postedCard(change);
  const { sharpenCount, commentCount, latestComment, sharpened } = card;
  return edited ? { ...card, ...edited, sharpenCount, commentCount, latestComment, sharpened } : card;
}

export function withItems<Item>(paged: Paged<Item>, change: (items: Item[], pageIndex: number) => Item[]): Paged<Item> {
  return { ...paged, pages: paged.pages.map((page, index) => ({ ...page, items: change(page.items, index) })) };
}

export function feedAfter(feed: Paged<CheckIn>, change: GroupChange): Paged<CheckIn> {
  const posted = postedCard(change);
  if (!posted || feed.pages.some(({ items }) => items.some(({ id }) => id === posted.id)))
    return withItems(feed, (items) =>
      items.flatMap((card) => (isDeleted(card.id, change) ? [] : cardAfter(card, change))),
    );
  // One that is older than everything loaded belongs to a page that will be fetched when he scrolls to it.
  const home = feed.pages.findIndex(({ nextCursor }) => nextCursor === null || feedCursor(posted) > nextCursor);
  return withItems(feed, (items, index) => (index === home ? [posted, ...items].sort(newestFirst) : items));
}

/** One page of the usual length, however many check-ins scrolling and events have added. */
export function firstPageOf(feed: Paged<CheckIn>): Paged<CheckIn> {
  const pages = feed.pages.slice(0, 1).map((page) => {
    const last = page.items.length > FEED_PAGE_SIZE && page.items[FEED_PAGE_SIZE - 1];
    return last ? { ...page, items: page.items.slice(0, FEED_PAGE_SIZE), nextCursor: feedCursor(last) } : page;
  });
  return { pages, pageParams: feed.pageParams.slice(0, 1) };
}

export function withSharpener(detail: CheckInDetail, person: Person, sharpened: boolean): CheckInDetail {
  const others = detail.sharpeners.filter(({ id }) => id !== person.id);
  if (sharpened && others.length < detail.sharpeners.length) return detail;
  return { ...detail, sharpeners: sharpened ? [...others, person] : others };
}

export function detailAfter(detail: CheckInDetail, change: GroupChange): CheckInDetail {
  const after = cardAfter(detail, change);
  const sharpens = change.name === 'sharpen:changed' && change.checkInId === detail.id;
  return sharpens ? withSharpener(after, change.person, change.sharpened) : after;
}

export function daysAfter(days: CheckInDay[], change: GroupChange, from: Day, to: Day): CheckInDay[] {
  const posted = postedCard(change);
  // With no move the day keeps its points, as when a post is deleted after the end.
  if (!change.move)
    return days.map((day) => {
      if (isDeleted(day.checkInId, change)) return { ...day, checkInId: null };
      return day.checkInId === posted?.id ? { ...day, habitIds: posted.habitIds } : day;
    });
  const { date, points, after } = change.move;
  const others = days.filter((day) => day.userId !== after.userId || day.date !== date);
  if (points === null || date < from || date > to) return others;
  const { id: checkInId = null, habitIds = [] } = posted ?? {};
  return [...others, { userId: after.userId, date, points, checkInId, habitIds }];
}

function recentAfter({ recentCheckIns }: Group, change: GroupChange): Group['recentCheckIns'] {
  const posted = postedCard(change);
  const others = recentCheckIns?.filter(({ id }) => id !== posted?.id && !isDeleted(id, change));
  if (!others || !posted || !isMe(posted.userId)) return others;
  return [...others, { id: posted.id, date: posted.date, habits: posted.habits }];
}

/** The request that a change adds to the group's prayer list. */
export function newPrayer({ prayers, today }: Group, change: GroupChange): CheckIn | undefined {
  const posted = postedCard(change);
  return posted && isListed(posted, today.date) && !prayers.some(({ id }) => id === posted.id) ? posted : undefined;
}

function prayersAfter(group: Group, change: GroupChange): CheckIn[] {
  const held = group.prayers.flatMap((card) => (isDeleted(card.id, change) ? [] : cardAfter(card, change)));
  return prayerList(held.concat(newPrayer(group, change) ?? []), group.today.date);
}

const withPlaces = (group: Group, standing: Standing | null, first: Standing | undefined): Group => {
  const leader = first?.points ? first : null;
  const { rank, points, lastCheckInDate } = standing ?? group;
  return {
    ...group,
    standing,
    rank,
    points,
    lastCheckInDate,
    leader,
    winner: group.status === 'finished' ? leader : null,
  };
};

/** Without the whole ranking, a group's row cannot tell where he himself lands, or who takes over from a leader. */
export const needsRanking = ({ leader }: Group, { before, after }: ScoreMove): boolean =>
  isMe(after.userId) || (after.userId === leader?.userId && (after.points < before.points || after.days < before.days));

export function groupWithRanking(group: Group, standings: Standing[]): Group {
  const today = presenceOn(group.today.date, standings, group.prayers);
  return withPlaces({ ...group, today }, standings.find(({ userId }) => isMe(userId)) ?? null, standings[0]);
}

/** A change with a move must be applied exactly once. */
export function groupAfter(group: Group, change: GroupChange): Group {
  const posted = postedCard(change);
  const ownAfter = (card: CheckIn | null, date: Day): CheckIn | null => {
    if (posted?.date === date && isMe(posted.userId) && posted.id !== card?.id) return posted;
    return card && !isDeleted(card.id, change) ? cardAfter(card, change) : null;
  };
  const { move } = change;
  const { standing, leader, today } = group;
  const prayers = prayersAfter(group, change);
  const after = {
    ...group,
    today: { ...(move ? presenceAfter(today, move) : today), prayers: askedOn(today.date, prayers) },
    notice: change.name === 'notice:changed' ? change.notice : group.notice,
    prayers,
    recentCheckIns: recentAfter(group, change),
    todayCheckIn: ownAfter(group.todayCheckIn, today.date),
    yesterdayCheckIn: ownAfter(group.yesterdayCheckIn, addDays(today.date, -1)),
  };
  if (!move || !standing) return after;
  const own = isMe(move.after.userId)
    ? { ...standing, ...move.after }
    : { ...standing, rank: rankAfter(standing, move) };
  const rivals = leader && leader.userId !== move.after.userId ? [leader, move.after] : [move.after];
  return withPlaces(after, own, rankMembers(rivals)[0]);
}
