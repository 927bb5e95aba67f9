import type { Day } from '@mens-social/core/days';
import type { DailyVerse } from '@mens-social/core/reading';
import starterYear from '../../content/starter-year.json' with { type: 'json' };
import { TRANSLATION } from './bible';
import { parsePassage, textOf } from './passage';

const entries = new Map(starterYear.map((entry) => [entry.day, entry]));
const texts = new Map<string, string>();

/** The starter year's verse for a date of any year. */
export function starterVerse(date: Day): DailyVerse | undefined {
  const entry = entries.get(date.slice(5));
  if (!entry) return undefined;
  const { reference, reflection } = entry;
  const text = texts.get(reference) ?? textOf(parsePassage(reference));
  texts.set(reference, text);
  return { date, reference, text, reflection, translation: TRANSLATION };
}
