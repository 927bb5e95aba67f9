import type { DailyVerse } from '@mens-social/core/reading/schemas';
import type { Translation } from '@mens-social/core/scripture/schemas';

export interface VerseTables {
  /** The editor's verse for each date that he has filled. */
  dailyVerses: DailyVerse;
  /** Every passage that a date has ever had, so that a read or a note outlives its replacement. */
  publishedVerses: DailyVerse;
  /** A mark for each month that the editor has touched, which changes with every change to it. */
  verseMonths: { month: string; edition: string };
  /** The imported translations. Each import has a new `id`. */
  bibles: Translation & { id: string };
  /** `chapters` is a `Book` as JSON. */
  bibleBooks: { bibleId: string; book: string; chapters: string };
  /** One row, or none for the WEB. */
  defaultBible: { code: string };
  /** His reads as JSON runs, written with them, so that a streak costs one row. */
  readingStreaks: { userId: string; runs: string };
}
