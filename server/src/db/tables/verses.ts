import type { Day } from '@mens-social/core/days';
import type { DailyVerse } from '@mens-social/core/reading';

export interface VerseTables {
  /** The editor's verse for each date that he has filled. */
  dailyVerses: DailyVerse;
  /** Every passage that a date has ever had, so that a read or a note outlives its replacement. */
  publishedVerses: DailyVerse;
  verseReads: { userId: string; date: Day; reference: string; readAt: number; revision: number };
  /** His reads as JSON runs, written with them, so that a streak costs one row. `revision` is his latest read's. */
  readingStreaks: { userId: string; runs: string; revision: number };
}
