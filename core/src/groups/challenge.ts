import { addDays, daysBetween, type Day } from '../days';

/** Both dates are inclusive, and each member meets them on his own calendar. */
export interface Challenge {
  startDate: Day;
  endDate: Day | null;
}

/** How long a queued check-in is accepted after its day. */
export const LATE_CHECK_IN_DAYS = 7;
/** How long after the challenge's end queued check-ins still count, and the ranking is provisional. */
const SETTLING_DAYS = 2;

export const CHALLENGE_FINISHED = 'This challenge has finished.';

export type ChallengePhase = 'upcoming' | 'running' | 'finished';

export function challengePhase({ startDate, endDate }: Challenge, today: Day): ChallengePhase {
  if (endDate !== null && today > endDate) return 'finished';
  return today < startDate ? 'upcoming' : 'running';
}

/** The spec's status. A challenge that has yet to start is active. */
export function groupStatus(challenge: Challenge, today: Day): 'active' | 'finished' {
  return challengePhase(challenge, today) === 'finished' ? 'finished' : 'active';
}

export function isWithinChallenge(challenge: Challenge, day: Day): boolean {
  return challengePhase(challenge, day) === 'running';
}

/** From the end date on, a man's going does not alter the result. */
export const keepsPlace = ({ endDate }: Challenge, today: Day): boolean => endDate !== null && today >= endDate;

/** True once this member can no longer send anything that counts. */
export function isSettled({ endDate }: Challenge, today: Day): boolean {
  return endDate !== null && endDate < today && today > addDays(endDate, SETTLING_DAYS);
}

/** Why a check-in made on `date` cannot be accepted today, as a sentence; null when it can. */
export function checkInObstacle(challenge: Challenge, date: Day, member: { today: Day; joinedOn: Day }): string | null {
  const phase = challengePhase(challenge, date);
  if (phase === 'upcoming') return 'This challenge has not started yet.';
  if (phase === 'finished' || isSettled(challenge, member.today)) return CHALLENGE_FINISHED;
  if (date < member.joinedOn) return 'That day is before you joined this group.';
  if (daysBetween(date, member.today) > LATE_CHECK_IN_DAYS)
    return `A check-in must arrive within ${LATE_CHECK_IN_DAYS} days.`;
  return null;
}
