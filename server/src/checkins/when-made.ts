import { latestDayOnEarth } from '@mens-social/core/days';
import type { Day } from '@mens-social/core/days';
import type { Context } from '../context';
import { invalid } from '../errors';
import type { SignedInUser } from '../signed-in-user';
import { dayIn } from '../zones';

/** The day and time that a write claims, neither of which may lie ahead. */
export function whenMade(
  ctx: Context,
  user: SignedInUser,
  claim: { date?: Day; updatedAt?: string },
): { date: Day; today: Day; editedAt: number } {
  const now = ctx.now();
  const today = dayIn(user.timezone, now);
  const date = claim.date ?? today;
  if (date > today && date > latestDayOnEarth(now)) throw invalid('That day has not begun yet.');
  const editedAt = claim.updatedAt === undefined ? now : Math.max(0, Math.min(Date.parse(claim.updatedAt), now));
  return { date, today, editedAt };
}
