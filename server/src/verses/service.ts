import type { Day } from '@mens-social/core/days';
import type { Chapter, DailyVerse, ReadInput, Streak, VerseToday } from '@mens-social/core/reading';
import { streakOf } from '@mens-social/core/streak';
import type { Context } from '../context';
import { invalid, notFound, RefusalError } from '../errors';
import type { SignedInUser } from '../signed-in-user';
import { dayIn } from '../zones';
import { chapterAround, parsePassage, PassageError } from './passage';
import { verseAsGiven, verseShown } from './plan';
import { loadRuns } from './queries';
import { recordReads } from './reads';

export async function verseToday(ctx: Context, user: SignedInUser): Promise<VerseToday> {
  const today = dayIn(user.timezone, ctx.now());
  const [verse, runs] = await Promise.all([verseShown(ctx, ctx.db, user.id, today), loadRuns(ctx.db, user.id)]);
  const read = runs.some(({ first, last }) => first <= today && today <= last);
  return { verse: verse ?? null, read, streak: streakOf(runs, today) };
}

export async function recordRead(ctx: Context, user: SignedInUser, input: ReadInput): Promise<{ streak: Streak }> {
  const { streak, refused } = await recordReads(ctx, user, [input]);
  if (refused[0]) throw new RefusalError(400, refused[0].code, refused[0].message);
  return { streak };
}

export async function verseOfDay(ctx: Context, user: SignedInUser, date: Day, reference?: string): Promise<DailyVerse> {
  const verse = await (reference ? verseAsGiven(ctx.db, date, reference) : verseShown(ctx, ctx.db, user.id, date));
  if (!verse) throw notFound('That day’s verse');
  return verse;
}

export function chapterOf(reference: string): Chapter {
  try {
    return chapterAround(parsePassage(reference));
  } catch (error) {
    throw error instanceof PassageError ? invalid(error.message) : error;
  }
}
