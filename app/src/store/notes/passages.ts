import type { Day } from '@mens-social/core/days';
import type { Entry } from '@mens-social/core/notes/entries';
import type { Passages } from '@mens-social/core/notes/passages';
import { isQuotable } from '@mens-social/core/notes/references';
import { type Excerpt, inTranslation, PASSAGES_PER_CALL } from '@mens-social/core/scripture/schemas';
import { tolerate } from '@/api/errors';
import { useKeptVerses } from '@/store/reading/kept-verses';
import { asChosen, dayId, months, passages, replacedDays, verseAmong } from '@/store/reading/scripture';
import { held, inMemory, refresh } from '@/store/reading/scripture-cache';
import { translationsNow } from '@/store/reading/translations';
import { monthOf } from '@/utils/month-grid';

/** A reference, with a day on which it was given, if there is one. */
type Link = [reference: string, date: Day | null];

/** Each passage that these entries link, once. */
export function linksOf(entries: readonly Entry[]): Link[] {
  const links = new Map<string, Day | null>();
  for (const { verse } of entries)
    if (verse?.reference && !links.get(verse.reference)) links.set(verse.reference, verse.date);
  return [...links];
}

const monthIds = (links: Link[]): string[] => [...new Set(links.flatMap(([, date]) => (date ? monthOf(date) : [])))];
const dayIds = (links: Link[]): string[] => links.flatMap(([reference, date]) => (date ? dayId(date, reference) : []));
export const referencesOf = (links: Link[]): string[] => links.map(([reference]) => reference);

/** The linked passages that the phone holds, in his translation. It never asks the server. */
export async function heldPassages(links: Link[]): Promise<Passages> {
  await Promise.all([
    held(months, monthIds(links)),
    held(replacedDays, dayIds(links)),
    held(passages, referencesOf(links)),
  ]);
  const kept = new Map(useKeptVerses.getState().map((verse) => [verse.reference, verse]));
  const { chosen, current } = translationsNow();

  function find([reference, date]: Link): Excerpt | undefined {
    const planned = date && verseAmong(inMemory(months, monthOf(date)), date, reference);
    if (planned) return asChosen(planned, chosen);
    const passage = inMemory(passages, reference);
    return (
      inMemory(replacedDays, dayId(date ?? '', reference)) ??
      (passage ? inTranslation(passage, current, passage.texts) : kept.get(reference))
    );
  }

  const found = new Map<string, Excerpt>();
  for (const link of links) {
    const passage = find(link);
    if (passage) found.set(link[0], passage);
  }
  return found;
}

/** The links whose words the server could give, and `found` lacks. */
export const stillMissing = (links: Link[], found: Passages): Link[] =>
  links.filter(([reference, date]) => !found.has(reference) && (date !== null || isQuotable(reference)));

/** Those held, and as many of the rest as the server can give now. */
export async function fetchPassages(links: Link[]): Promise<Passages> {
  let found = await heldPassages(links);
  const fetches = [
    (missing: Link[]) => refresh(months, monthIds(missing)),
    (missing: Link[]) => refresh(passages, referencesOf(missing), PASSAGES_PER_CALL),
    (missing: Link[]) => refresh(replacedDays, dayIds(missing)),
  ];
  for (const fetch of fetches) {
    const missing = stillMissing(links, found);
    if (missing.length === 0) break;
    await tolerate('fetching linked verses', fetch(missing));
    found = await heldPassages(links);
  }
  return found;
}
