import { hash } from 'node:crypto';
import { addDays, type Day } from '@mens-social/core/days';
import type { DailyVerse } from '@mens-social/core/reading/schemas';
import { gregorianEaster } from 'date-easter';
import starterYear from '../../content/starter-year.json' with { type: 'json' };
import { textOf } from '../bibles/look-up';
import { parsePassage } from '@mens-social/core/scripture/passage';
import { WEB } from '../bibles/web';

interface Entry {
  /** `MM-DD`. A reading that follows Easter gives this day to one that it displaces. */
  day: string;
  daysAfterEaster?: number;
  reference: string;
  reflection: string;
}

const ENTRIES: Entry[] = starterYear;

/** A year's readings by `MM-DD`, each exactly once. */
function arrange(year: number): Map<string, Entry> {
  const easter = gregorianEaster(year).toString();
  const arranged = new Map<string, Entry>();
  for (const entry of ENTRIES)
    if (entry.daysAfterEaster !== undefined) arranged.set(addDays(easter, entry.daysAfterEaster).slice(5), entry);
  const vacated = [...arranged.values()].map(({ day }) => day).filter((day) => !arranged.has(day));
  vacated.sort();
  for (const entry of ENTRIES.filter(({ daysAfterEaster }) => daysAfterEaster === undefined))
    arranged.set((arranged.has(entry.day) && vacated.shift()) || entry.day, entry);
  return arranged;
}

const years = new Map<number, Map<string, Entry>>();
const texts = new Map<string, string>();

function verseOf(date: Day, { reference, reflection }: Entry): DailyVerse {
  const text = texts.get(reference) ?? textOf(parsePassage(reference));
  texts.set(reference, text);
  return { date, reference, text, reflection, translation: WEB.code };
}

/** The starter year's verse for a date of any year. */
export function starterVerse(date: Day): DailyVerse | undefined {
  const year = Number(date.slice(0, 4));
  if (!years.has(year)) years.set(year, arrange(year));
  const entry = years.get(year)?.get(date.slice(5));
  return entry && verseOf(date, entry);
}

/** A starter passage with its reflection, on a date where an earlier arrangement of the year may have put it. */
export function starterPassage(date: Day, reference: string): DailyVerse | undefined {
  const entry = ENTRIES.find((candidate) => candidate.reference === reference);
  return entry && verseOf(date, entry);
}

let edition: string | undefined;

/** Changes when a build corrects the starter year. */
export const starterEdition = (): string => (edition ??= hash('sha256', JSON.stringify(ENTRIES)));
