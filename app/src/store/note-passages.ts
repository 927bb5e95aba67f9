import type { Day } from '@mens-social/core/days';
import type { Entry } from '@mens-social/core/notes-entries';
import type { Passages } from '@mens-social/core/notes-passages';
import { loadVerse } from './scripture';

/** Each reference that these entries link, with a day on which it was given. */
export function linksOf(entries: readonly Entry[]): Map<string, Day> {
  const links = new Map<string, Day>();
  for (const { verse } of entries)
    if (verse?.reference && verse.date) links.set(verse.reference, links.get(verse.reference) ?? verse.date);
  return links;
}

export async function passagesOf(links: ReadonlyMap<string, Day>): Promise<Passages> {
  const loads = await Promise.allSettled(
    [...links].map(async ([reference, date]) => [reference, await loadVerse(date, reference)] as const),
  );
  return new Map(loads.flatMap((load) => (load.status === 'fulfilled' ? [load.value] : [])));
}
