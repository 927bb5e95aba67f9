import type { Day } from '@mens-social/core/days';
import { dailyVerseSchema, type DailyVerse } from '@mens-social/core/reading';
import { chaptersSchema, type Chapter } from '@mens-social/core/scripture';
import type { z } from 'zod';
import { versesApi } from '../api/verses';
import type { Disk } from '../sync/disk';
import type { AccountPart } from '../sync/session';

let accountDisk: Disk | undefined;

export const scripturePart: AccountPart = {
  open: ({ disk }) => void (accountDisk = disk),
  close: () => (accountDisk = undefined),
};

const verseKey = (date: Day, reference: string): string => `verse:${date}:${reference}`;

// The server has all of this, so a full disk loses nothing.
async function keep(disk: Disk | undefined, key: string, value: DailyVerse | Chapter): Promise<void> {
  await Promise.allSettled([disk?.setMany([[key, value]])]);
}

async function keptOrFetched<Value extends DailyVerse | Chapter>(
  key: string,
  schema: z.ZodType<Value>,
  fetchValue: () => Promise<Value>,
): Promise<Value> {
  const disk = accountDisk;
  const kept = await disk?.get(key, schema);
  if (kept) return kept;
  const fetched = await fetchValue();
  await keep(disk, key, fetched);
  return fetched;
}

export function keepVerse(verse: DailyVerse): Promise<void> {
  return keep(accountDisk, verseKey(verse.date, verse.reference), verse);
}

/** The verse that he was shown on a day. Once poured or opened here, it needs no network. */
export function loadVerse(date: Day, reference?: string): Promise<DailyVerse> {
  if (!reference) return versesApi.shownOn(date);
  return keptOrFetched(verseKey(date, reference), dailyVerseSchema, () => versesApi.shownOn(date, reference));
}

/** The chapter around a passage. Once opened, it needs no network. */
export function loadChapter(reference: string): Promise<Chapter> {
  return keptOrFetched(`chapter:${reference}`, chaptersSchema, () => versesApi.chapter(reference));
}
