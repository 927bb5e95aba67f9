import type { Day } from '@mens-social/core/days';
import type { Entry } from '@mens-social/core/notes/entries';
import type { Passages } from '@mens-social/core/notes/passages';
import { type Excerpt, inTranslation } from '@mens-social/core/scripture/schemas';
import { tolerate } from '@/api/errors';
import { monthOf } from '@/utils/month-grid';
import type { Copies } from '@/store/reading/copies';
import { useKeptVerses } from '@/store/reading/kept-verses';
import { asChosen, monthCopies, passageCopies, shownCopies, shownId, verseAmong } from '@/store/reading/scripture';
import { translationsNow } from '@/store/reading/translations';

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
const shownIds = (links: Link[]): string[] =>
  links.flatMap(([reference, date]) => (date ? shownId(date, reference) : []));
export const referencesOf = (links: Link[]): string[] => links.map(([reference]) => reference);

const heldById = async <Value>(
  copies: Copies<Value>,
  ids: string[],
): Promise<Map<string | undefined, Value | undefined>> =>
  new Map((await copies.held(ids)).map((value, at) => [ids[at], value]));

/** Those that the phone holds, in his translation. It never asks the server. */
export async function heldPassages(links: Link[]): Promise<Passages> {
  const [months, shown, lookedUp] = await Promise.all([
    heldById(monthCopies, monthIds(links)),
    heldById(shownCopies, shownIds(links)),
    heldById(passageCopies, referencesOf(links)),
  ]);
  const kept = new Map(useKeptVerses.getState().map((verse) => [verse.reference, verse]));
  const { chosen, current } = translationsNow();

  function find([reference, date]: Link): Excerpt | undefined {
    const planned = date && verseAmong(months.get(monthOf(date))?.verses, date, reference);
    if (planned) return asChosen(planned, chosen);
    const passage = lookedUp.get(reference);
    return (
      shown.get(shownId(date ?? '', reference)) ??
      (passage ? inTranslation(passage, current, passage.texts) : kept.get(reference))
    );
  }

  const passages = new Map<string, Excerpt>();
  for (const link of links) {
    const passage = find(link);
    if (passage) passages.set(link[0], passage);
  }
  return passages;
}

/** Those held, and as many of the rest as the server can give now. */
export async function fetchPassages(links: Link[]): Promise<Passages> {
  let passages = await heldPassages(links);
  const sources = [
    [monthCopies, monthIds],
    [passageCopies, referencesOf],
    [shownCopies, shownIds],
  ] as const;
  for (const [copies, idsOf] of sources) {
    const missing = links.filter(([reference]) => !passages.has(reference));
    if (missing.length === 0) break;
    await tolerate('fetching linked verses', copies.refresh(idsOf(missing)));
    passages = await heldPassages(links);
  }
  return passages;
}
