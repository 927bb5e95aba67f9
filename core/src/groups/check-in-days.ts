import { isWithinChallenge, type Challenge } from './challenge';
import { addDays, type Day } from '../days';

/** Until noon he can still check in for yesterday. */
export const isYesterdayOpen = (hour: number): boolean => hour < 12;

/** A challenge as one member meets it. */
export interface JoinedChallenge extends Challenge {
  joinedOn?: Day;
}

export function takesCheckIn(group: JoinedChallenge, date: Day): boolean {
  return isWithinChallenge(group, date) && date >= (group.joinedOn ?? date);
}

/** The days whose check-in he can begin or edit now, oldest first: today, and until noon yesterday. */
export function openDays(group: JoinedChallenge, today: Day, hour: number): Day[] {
  if (!isWithinChallenge(group, today)) return [];
  const yesterday = addDays(today, -1);
  return isYesterdayOpen(hour) && takesCheckIn(group, yesterday) ? [yesterday, today] : [today];
}
