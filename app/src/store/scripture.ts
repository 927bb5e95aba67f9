import type { Day } from '@mens-social/core/days';
import type { Chapter, DailyVerse } from '@mens-social/core/reading';
import { versesApi } from '../api/verses';
import type { Disk } from '../sync/disk';
import { onAccount } from '../sync/session';

let accountDisk: Disk | undefined;

onAccount({
  open: (disk) => void (accountDisk = disk),
  close: () => (accountDisk = undefined),
});

const verseKey = (date: Day, reference: string): string => `verse:${date}:${reference}`;

// The server has all of this, so a full disk loses nothing.
async function keep(disk: Disk | undefined, key: string, value: DailyVerse | Chapter): Promise<void> {
  await Promise.allSettled([disk?.setMany([[key, value]])]);
}

async function keptOrFetched<Value extends DailyVerse | Chapter>(
  key: string,
  fetchValue: () => Promise<Value>,
): Promise<Value> {
  const disk = accountDisk;
  const kept = await disk?.get<Value>(key);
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
  return keptOrFetched(verseKey(date, reference), () => versesApi.shownOn(date, reference));
}

/** The chapter around a passage. Once opened, it needs no network. */
export function loadChapter(reference: string): Promise<Chapter> {
  return keptOrFetched(`chapter:${reference}`, () => versesApi.chapter(reference));
}
