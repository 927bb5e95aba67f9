import { addDays, daysBetween, type Day } from '@mens-social/core/days';
import type { DailyVerse } from '@mens-social/core/reading/schemas';
import { readKind } from '@mens-social/core/records/read';
import { textOf } from '../bibles/look-up';
import { parsePassage, PassageError } from '@mens-social/core/scripture/passage';
import { WEB } from '../bibles/web';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { findRecord } from '../sync/queries';
import { editorsVerses, publishedVerse } from './queries';
import { starterPassage, starterVerse } from './starter';

export interface PlannedDay {
  date: Day;
  source: 'editor' | 'starter' | 'none';
  verse?: DailyVerse;
}

/** Each day from `from` to `to`. The starter year fills what the editor has not, unless it is switched off. */
export async function plannedDays(ctx: Context, db: Db, from: Day, to: Day): Promise<PlannedDay[]> {
  const written = new Map((await editorsVerses(db, { from, to })).map((verse) => [verse.date, verse]));
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => {
    const date = addDays(from, index);
    const verse = written.get(date) ?? (ctx.settings.starterVerses ? starterVerse(date) : undefined);
    return { date, source: written.has(date) ? 'editor' : verse ? 'starter' : 'none', verse };
  });
}

async function plannedVerse(ctx: Context, db: Db, date: Day): Promise<DailyVerse | undefined> {
  return (await plannedDays(ctx, db, date, date))[0]?.verse;
}

function bareScripture(date: Day, reference: string): DailyVerse | undefined {
  try {
    return { date, reference, text: textOf(parsePassage(reference)), reflection: '', translation: WEB.code };
  } catch (error) {
    if (error instanceof PassageError) return undefined;
    throw error;
  }
}

/** A passage as it was given on a date. One that this server never gave comes without a reflection. */
export async function verseAsGiven(db: Db, date: Day, reference: string): Promise<DailyVerse | undefined> {
  const [published] = await publishedVerse(db, { date, reference });
  return published ?? starterPassage(date, reference) ?? bareScripture(date, reference);
}

/** The passage that he read on a date, whatever was imported since. If he has not read, the one planned for it. */
export async function verseShown(ctx: Context, db: Db, userId: string, date: Day): Promise<DailyVerse | undefined> {
  const read = await findRecord(db, readKind, userId, date);
  return read ? verseAsGiven(db, date, read.reference) : plannedVerse(ctx, db, date);
}

export async function referenceShown(ctx: Context, db: Db, userId: string, date: Day): Promise<string | undefined> {
  return (await verseShown(ctx, db, userId, date))?.reference;
}
