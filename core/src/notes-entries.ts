import { type Day, localDay } from './days';
import type { NoteRecord, VerseLink } from './notes';
import { cleanText, countOf, foldText } from './text';

/** A live note, with what listing and searching need worked out once. */
export interface Entry {
  id: string;
  text: string;
  tag: string | null;
  tagKey: string | null;
  pinned: boolean;
  verse: VerseLink | null;
  createdAt: number;
  /** The day of writing on this device's calendar, and its `YYYY-MM`. */
  day: Day;
  month: string;
  /** Text, tag and reference, folded. */
  searchable: string;
}

export interface TagCount {
  key: string;
  name: string;
  count: number;
}

/** Tags are case-blind: two with the same key are one tag. */
export const tagKeyOf = (tag: string): string => cleanText(tag).toLowerCase();

/** Undefined for a deleted note. */
export function toEntry(note: NoteRecord): Entry | undefined {
  const text = note.text.value;
  if (text === null) return undefined;
  const tag = note.tag.value;
  const verse = note.verse.value;
  const day = localDay(note.createdAt);
  return {
    id: note.id,
    text,
    tag,
    tagKey: tag === null ? null : tagKeyOf(tag),
    pinned: note.pinned.value,
    verse,
    createdAt: note.createdAt,
    day,
    month: day.slice(0, 7),
    searchable: foldText(`${text}\n${tag ?? ''}\n${verse?.reference ?? ''}`),
  };
}

const newestFirst = (a: Entry, b: Entry): number => b.createdAt - a.createdAt || (a.id < b.id ? 1 : -1);

/** Places `added` among entries that are already newest first, without sorting those again. */
export function placeEntries(sorted: readonly Entry[], added: readonly Entry[]): Entry[] {
  const waiting = [...added].sort(newestFirst).reverse();
  const placed: Entry[] = [];
  for (const entry of sorted) {
    for (let next = waiting.at(-1); next && newestFirst(next, entry) < 0; next = waiting.at(-1)) {
      placed.push(next);
      waiting.pop();
    }
    placed.push(entry);
  }
  return placed.concat(waiting.reverse());
}

/** The most used first, each spelled as on its newest entry. */
export function countTags(entries: readonly Entry[]): TagCount[] {
  const tags = new Map<string, TagCount>();
  for (const { tag, tagKey } of entries) {
    if (tag === null || tagKey === null) continue;
    const counted = tags.get(tagKey);
    if (counted) counted.count += 1;
    else tags.set(tagKey, { key: tagKey, name: tag, count: 1 });
  }
  return [...tags.values()].sort((a, b) => b.count - a.count || (a.key < b.key ? -1 : 1));
}

export interface Memory {
  entry: Entry;
  /** "A month ago", "A year ago", "2 years ago". */
  age: string;
}

/** An entry written on today's date in an earlier year, or else last month. */
export function onThisDay(entries: readonly Entry[], today: Day): Memory | undefined {
  const monthsIn = (day: Day): number => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));
  const monthsAgo = (entry: Entry): number => monthsIn(today) - monthsIn(entry.day);
  const dayOfMonth = today.slice(7);
  const sameDate = entries.filter((entry) => entry.day.endsWith(dayOfMonth) && entry.day < today);
  const entry = sameDate.find((e) => monthsAgo(e) % 12 === 0) ?? sameDate.find((e) => monthsAgo(e) === 1);
  if (!entry) return undefined;
  const years = Math.floor(monthsAgo(entry) / 12);
  return { entry, age: years > 1 ? `${countOf(years, 'year')} ago` : `A ${years ? 'year' : 'month'} ago` };
}
