import { daysBetween, HOUR_MS, latestDayOnEarth, type Day } from '@mens-social/core/days';
import { LATE_READ_DAYS, type ReadInput, type ReadOutcome } from '@mens-social/core/reading';
import { milestoneGained, streakOf, withDays, type Run } from '@mens-social/core/streak';
import type { Refusal } from '@mens-social/core/wire';
import { recordActivity } from '../activity/record';
import type { Context } from '../context';
import type { Trx } from '../db/database';
import type { SignedInUser } from '../signed-in-user';
import { lockUser, nextRevision } from '../users/revision';
import { dayIn } from '../zones';
import { verseAsGiven, verseShown } from './plan';
import { insertRead, loadRuns, presentRead, readOn, saveRuns, type ReadRow } from './queries';

/** Whether a moment fell on `date` somewhere on Earth. The last zone is 26 hours behind the first. */
const fellOn = (date: Day, at: number): boolean =>
  date <= latestDayOnEarth(at) && date >= latestDayOnEarth(at - 26 * HOUR_MS);

function obstacleTo(date: Day, claimedAt: number | undefined, user: SignedInUser, now: number): Refusal | undefined {
  if (date > latestDayOnEarth(now)) {
    return { code: 'future_date', message: 'That day has not begun yet. Check the date on your phone.' };
  }
  if (daysBetween(date, dayIn(user.timezone, now)) > LATE_READ_DAYS) {
    return { code: 'too_late', message: `A day can be counted for ${LATE_READ_DAYS} days, and that time has passed.` };
  }
  // After a flight east, his new zone can put sign-up on a later day than the one that he lived and read.
  const readSinceSignUp = claimedAt !== undefined && claimedAt >= user.createdAt && fellOn(date, claimedAt);
  if (date < dayIn(user.timezone, user.createdAt) && !readSinceSignUp) {
    return { code: 'before_sign_up', message: 'That day was before you signed up.' };
  }
  return undefined;
}

async function newRead(
  ctx: Context,
  trx: Trx,
  user: SignedInUser,
  { date, reference, readAt }: ReadInput & { date: Day },
): Promise<ReadRow | Refusal> {
  const now = ctx.now();
  const claimedAt = readAt === undefined ? undefined : Math.min(Date.parse(readAt), now);
  const obstacle = obstacleTo(date, claimedAt, user, now);
  if (obstacle) return obstacle;
  const verse = await (reference ? verseAsGiven(trx, date, reference) : verseShown(ctx, trx, user.id, date));
  if (!verse) return { code: 'no_verse', message: 'There is no such verse for that day.' };
  return { date, reference: verse.reference, readAt: claimedAt ?? now };
}

async function extendRuns(ctx: Context, trx: Trx, userId: string, before: Run[], added: ReadRow[]): Promise<Run[]> {
  const revision = await nextRevision(trx, userId, added.length);
  for (const [index, read] of added.entries()) await insertRead(trx, { ...read, userId, revision: revision - index });
  const runs = withDays(
    before,
    added.map(({ date }) => date),
  );
  await saveRuns(trx, { userId, runs: JSON.stringify(runs), revision });

  const milestone = milestoneGained(before, runs)?.milestone;
  if (milestone) await recordActivity(ctx, trx, { kind: 'milestone', to: [userId], detail: String(milestone) });
  return runs;
}

/** Records days as read. A day already read stays as it is, and one refused day does not hold up the others. */
export function recordReads(ctx: Context, user: SignedInUser, inputs: ReadInput[]): Promise<ReadOutcome> {
  const today = dayIn(user.timezone, ctx.now());
  const byDate = new Map(inputs.map((input) => [input.date ?? today, input]));
  return ctx.write(async (trx) => {
    await lockUser(trx, user.id);
    const known: ReadRow[] = [];
    const added: ReadRow[] = [];
    const refused: ReadOutcome['refused'] = [];
    for (const [date, input] of byDate) {
      const [stored] = await readOn(trx, { userId: user.id, date });
      const read = stored ?? (await newRead(ctx, trx, user, { ...input, date }));
      if ('code' in read) refused.push({ ...read, date });
      else (stored ? known : added).push(read);
    }
    const before = await loadRuns(trx, user.id);
    const runs = added.length ? await extendRuns(ctx, trx, user.id, before, added) : before;
    return { streak: streakOf(runs, today), reads: [...known, ...added].map(presentRead), refused };
  });
}
