import { addDays, type Day, DAY_MS } from '../days';
import type { Entry } from './entries';
import { passageOrNone, sharesVerses } from '../scripture/passage';
import { timeBetween } from './wording';
import { countOf } from '../text';

/** An older entry that comes back to him, and why. */
export interface Recall {
  entry: Entry;
  reason: 'passage' | 'day' | 'pin';
  /** "A month ago", "2 years ago". */
  age: string;
}

const mayReturn = (entry: Entry, today: Day): boolean => entry.resurface && entry.day < today;

function ageOf({ day }: Entry, today: Day): string {
  const time = timeBetween(day, today);
  return time === '1 day' ? 'Yesterday' : `${time} ago`;
}

/** An entry written on today's date in an earlier year, or else last month. A month's last day also stands for the dates that it lacks. */
export function onThisDay(entries: readonly Entry[], today: Day): Recall | undefined {
  const monthsIn = (day: Day): number => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));
  const monthsAgo = (entry: Entry): number => monthsIn(today) - monthsIn(entry.day);
  const dayOfMonth = today.slice(7);
  const endsMonth = addDays(today, 1).endsWith('-01');
  const isToday = (day: Day): boolean => (endsMonth ? day.slice(7) >= dayOfMonth : day.endsWith(dayOfMonth));
  const sameDate = entries.filter((entry) => isToday(entry.day) && mayReturn(entry, today));
  const entry = sameDate.find((e) => monthsAgo(e) % 12 === 0) ?? sameDate.find((e) => monthsAgo(e) === 1);
  if (!entry) return undefined;
  const years = Math.floor(monthsAgo(entry) / 12);
  const age = years > 1 ? `${countOf(years, 'year')} ago` : `A ${years ? 'year' : 'month'} ago`;
  return { entry, reason: 'day', age };
}

/** The newest entry whose verse shares a line with the passage: "Psalm 23:1" comes back for "Psalm 23:1-3". */
function onPassage(entries: readonly Entry[], today: Day, reference: string): Recall | undefined {
  const passage = passageOrNone(reference);
  const book = reference.replace(/\d[\d:,a-c -]*$/, '');
  const entry = entries.find((older) => {
    const linked = older.verse?.reference;
    if (!linked?.startsWith(book) || !mayReturn(older, today)) return false;
    const other = passageOrNone(linked);
    return linked === reference || (passage && other && sharesVerses(passage, other));
  });
  return entry && { entry, reason: 'passage', age: ageOf(entry, today) };
}

/** The turn follows from the date alone, so all his phones show the same pin. */
function pinInTurn(entries: readonly Entry[], today: Day): Recall | undefined {
  const pins = entries.filter((entry) => entry.pinned && mayReturn(entry, today));
  const entry = pins[(Date.parse(today) / DAY_MS) % pins.length];
  return entry && { entry, reason: 'pin', age: ageOf(entry, today) };
}

/** The one older entry for a day on which he read `reference`. `entries` are newest first. */
export const recallFor = (entries: readonly Entry[], today: Day, reference: string): Recall | undefined =>
  onPassage(entries, today, reference) ?? onThisDay(entries, today) ?? pinInTurn(entries, today);
