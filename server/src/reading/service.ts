import { addDays, type Day } from '@mens-social/core/days';
import type { DailyVerse, VerseToday } from '@mens-social/core/reading/schemas';
import type { ParallelVerse } from '@mens-social/core/scripture/schemas';
import { streakOf } from '@mens-social/core/reading/streak';
import type { Context } from '../context';
import { notFound } from '../errors';
import type { SignedInUser } from '../signed-in-user';
import { dayIn } from '../zones';
import { plannedDays, verseAsGiven, verseShown } from './plan';
import { loadRuns } from './queries';
import { alternativesTo, bibleChoiceOf, translate, type BibleChoice } from './translate';

export async function verseToday(ctx: Context, user: SignedInUser): Promise<VerseToday> {
  const today = dayIn(user.timezone, ctx.now());
  const [verse, runs, choice] = await Promise.all([
    verseShown(ctx, ctx.db, user.id, today),
    loadRuns(ctx.db, user.id),
    bibleChoiceOf(ctx.db, user.id),
  ]);
  const read = runs.some(({ first, last }) => first <= today && today <= last);
  return { verse: verse ? translate(verse, choice) : null, read, streak: streakOf(runs, today) };
}

export async function verseOfDay(
  ctx: Context,
  user: SignedInUser,
  date: Day,
  { reference, translation }: { reference?: string; translation?: string },
): Promise<DailyVerse> {
  const verse = await (reference ? verseAsGiven(ctx.db, date, reference) : verseShown(ctx, ctx.db, user.id, date));
  if (!verse) throw notFound('That day’s verse');
  return translate(verse, await bibleChoiceOf(ctx.db, user.id, translation));
}

export async function versesOfMonth(ctx: Context, choice: BibleChoice, month: string): Promise<ParallelVerse[]> {
  const days = await plannedDays(ctx, ctx.db, `${month}-01`, addDays(`${month}-01`, 30));
  return days.flatMap(({ date, verse }) =>
    verse && date.startsWith(month)
      ? { ...translate(verse, choice), texts: alternativesTo(verse, choice.library) }
      : [],
  );
}
