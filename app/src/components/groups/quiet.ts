import { daysBetween, localDay, type Day } from '@mens-social/core/days';
import { hasGoneQuiet } from '@mens-social/core/groups/board';
import type { Standing } from '@mens-social/core/groups/ranking';
import type { ScheduledChallenge } from '@mens-social/core/groups/schedule';
import { useMe } from '@/store/accounts/account';
import { useToday } from '@/sync/clock';
import { weekdayInWords } from './day-wording';
import { shortDate } from './wording';

/** On the reader's calendar, since the man's own timezone is not shared. */
export const joinedOn = ({ joinedAt }: Standing): Day => localDay(Date.parse(joinedAt));

/** The other men who have gone quiet, the most recent first. Nobody is shown that he has himself. */
export function useQuietMen(challenge: ScheduledChallenge, standings: readonly Standing[] = []): Standing[] {
  const myId = useMe().id;
  const today = useToday();
  const isQuiet = (man: Standing): boolean =>
    man.userId !== myId && hasGoneQuiet(challenge, { ...man, joinedOn: joinedOn(man) }, today);
  return standings.filter(isQuiet).sort((a, b) => (b.lastCheckInDate ?? '').localeCompare(a.lastCheckInDate ?? ''));
}

/** "yesterday", "on Friday" or "on 3 Jan". */
export function whenLastIn(day: Day, today: Day): string {
  const ago = daysBetween(day, today);
  return ago === 1 ? 'yesterday' : `on ${ago < 7 ? weekdayInWords(day) : shortDate(day, today)}`;
}

export function lastSeenLine({ lastCheckInDate }: Standing, today: Day): string {
  if (lastCheckInDate === null) return 'No check-in yet';
  return lastCheckInDate >= today ? 'In today' : `Last in ${whenLastIn(lastCheckInDate, today)}`;
}
