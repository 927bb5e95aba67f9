import { DAY_MS, daysBetween, HOUR_MS, latestDayOnEarth, type Day } from '@mens-social/core/days';
import { LATE_READ_DAYS, referenceSchema, type ReadInput, type Streak } from '@mens-social/core/reading/schemas';
import { readKind, type Read } from '@mens-social/core/records/read';
import { milestoneGained, streakOf, withDays } from '@mens-social/core/reading/streak';
import { daySchema } from '@mens-social/core/wire';
import { recordActivity } from '../activity/record';
import type { Context } from '../context';
import { RefusalError } from '../errors';
import type { SignedInUser } from '../signed-in-user';
import { readEpoch } from '../sync/epoch';
import { requireValid, type RecordRules, type WriteScope } from '../sync/rules';
import { writeAs, writeRecord } from '../sync/write';
import { dayIn } from '../zones';
import { verseAsGiven, verseShown } from './plan';
import { loadRuns, saveRuns } from './queries';

const refusal = (code: string, message: string): RefusalError => new RefusalError(400, code, message);

/** Whether a moment fell on `date` somewhere on Earth. The last zone is 26 hours behind the first. */
const fellOn = (date: Day, at: number): boolean =>
  date <= latestDayOnEarth(at) && date >= latestDayOnEarth(at - 26 * HOUR_MS);

function requireTimely({ id: date, readAt }: Read, { user, now }: WriteScope): void {
  if (daysBetween(date, dayIn(user.timezone, now)) > LATE_READ_DAYS)
    throw refusal('too_late', `A day can be counted for ${LATE_READ_DAYS} days, and that time has passed.`);
  // After a flight east, his new zone can put sign-up on a later day than the one that he lived and read.
  if (date < dayIn(user.timezone, user.createdAt) && !(readAt >= user.createdAt && fellOn(date, readAt)))
    throw refusal('before_sign_up', 'That day was before you signed up.');
  if (!fellOn(date, readAt))
    throw refusal('wrong_day', 'A verse counts only on its own day. Check the date on your phone.');
}

/** A read that a restore took away counts again, however old, and even if its verse was lost with it. */
async function wasLostInRestore({ readAt }: Read, { trx }: WriteScope): Promise<boolean> {
  const { lostFrom, lostUntil } = await readEpoch(trx);
  return lostFrom !== null && lostUntil !== null && readAt >= lostFrom - LATE_READ_DAYS * DAY_MS && readAt <= lostUntil;
}

export const readRules: RecordRules<Read> = {
  kind: readKind,
  async admit(read, _known, scope) {
    requireValid(daySchema, read.id);
    if (read.id > latestDayOnEarth(scope.now))
      throw refusal('future_date', 'That day has not begun yet. Check the date on your phone.');
    if (fellOn(read.id, read.readAt) && (await wasLostInRestore(read, scope))) {
      requireValid(referenceSchema, read.reference);
      return read;
    }
    requireTimely(read, scope);
    const verse =
      referenceSchema.safeParse(read.reference).success && (await verseAsGiven(scope.trx, read.id, read.reference));
    if (!verse) throw refusal('no_verse', 'There is no such verse for that day.');
    return { ...read, reference: verse.reference };
  },
  async derive(reads, { ctx, trx, user }) {
    const before = await loadRuns(trx, user.id);
    const runs = withDays(
      before,
      reads.map(({ id }) => id),
    );
    await saveRuns(trx, user.id, runs);
    const milestone = milestoneGained(before, runs)?.milestone;
    if (milestone) await recordActivity(ctx, trx, { kind: 'milestone', to: [user.id], detail: String(milestone) });
  },
};

/** Records a day as read. A day that is already read stays as it is. */
export function recordRead(ctx: Context, user: SignedInUser, input: ReadInput): Promise<{ streak: Streak }> {
  return writeAs(ctx, user, async (scope) => {
    const today = dayIn(user.timezone, scope.now);
    const { date: id = today, reference, readAt } = input;
    await writeRecord(scope, readRules, {
      id,
      propose: async (known) =>
        known ?? {
          id,
          reference: reference ?? (await verseShown(ctx, scope.trx, user.id, id))?.reference ?? '',
          readAt: readAt === undefined && id === today ? scope.now : Math.min(Date.parse(readAt ?? id), scope.now),
        },
    });
    return { streak: streakOf(await loadRuns(scope.trx, user.id), today) };
  });
}
