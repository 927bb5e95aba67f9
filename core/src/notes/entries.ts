import { type Day, localDay } from '../days';
import { type Answer, type NoteRecord, type NoteVersions, type VerseLink, versionsOf } from '../records/note';
import { cleanText } from '../text';

/** A live note, as it is listed. */
export interface Entry {
  id: string;
  text: string;
  tag: string | null;
  tagKey: string | null;
  pinned: boolean;
  verse: VerseLink | null;
  answer: Answer | null;
  /** False once he has asked never to be shown it again. */
  resurface: boolean;
  createdAt: number;
  /** The versions shown here. A write that names them erases no words that have arrived since. */
  versions: NoteVersions;
  /** The day of writing, and its `YYYY-MM`. */
  day: Day;
  month: string;
  /** His words, folded. Searching fills it in, so that opening the notebook need not. */
  folded?: string;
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
  const day = note.day ?? localDay(note.createdAt);
  return {
    id: note.id,
    text,
    tag,
    tagKey: tag === null ? null : tagKeyOf(tag),
    pinned: note.pinned.value,
    verse,
    answer: note.answer.value,
    resurface: note.resurface.value,
    createdAt: note.createdAt,
    versions: versionsOf(note),
    day,
    month: day.slice(0, 7),
    folded: undefined,
  };
}

/** By day first: after a flight west a later entry can have an earlier day, which must not split a month. */
function newestFirst(a: Entry, b: Entry): number {
  if (a.day !== b.day) return a.day < b.day ? 1 : -1;
  return b.createdAt - a.createdAt || (a.id < b.id ? 1 : -1);
}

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

export interface NotebookCounts {
  total: number;
  answered: number;
  pinned: number;
  tags: TagCount[];
}

export const countNotebook = (entries: readonly Entry[]): NotebookCounts => ({
  total: entries.length,
  answered: entries.filter((entry) => entry.answer).length,
  pinned: entries.filter((entry) => entry.pinned).length,
  tags: countTags(entries),
});

/** The years in which he wrote, newest first. */
export const yearsOf = (entries: readonly Entry[]): string[] => [...new Set(entries.map(({ day }) => day.slice(0, 4)))];
