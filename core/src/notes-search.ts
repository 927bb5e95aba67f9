import type { Entry } from './notes-entries';
import { foldText } from './text';

export interface EntryFilter {
  /** From `searchWords`. An entry must hold them all, in any order. */
  words: readonly string[];
  tagKey?: string;
  pinnedOnly?: boolean;
}

/** An entry, or the `YYYY-MM` that heads those below it. */
export type NotebookRow = Entry | string;

export interface TextRun {
  text: string;
  matched: boolean;
}

/** The words of a search. They are matched as plain characters, never as a pattern. */
export function searchWords(query: string): string[] {
  return [...new Set(foldText(query).split(/\s+/))].filter(Boolean);
}

export function findEntries(entries: readonly Entry[], { words, tagKey, pinnedOnly }: EntryFilter): Entry[] {
  return entries.filter(
    (entry) =>
      (tagKey === undefined || entry.tagKey === tagKey) &&
      (!pinnedOnly || entry.pinned) &&
      words.every((word) => entry.searchable.includes(word)),
  );
}

export function underMonths(entries: readonly Entry[]): NotebookRow[] {
  const rows: NotebookRow[] = [];
  let month = '';
  for (const entry of entries) {
    if (entry.month !== month) rows.push((month = entry.month));
    rows.push(entry);
  }
  return rows;
}

/** Cuts `text` into the runs that match a word and those between. The runs always join back into `text`. */
export function markMatches(text: string, words: readonly string[]): TextRun[] {
  const folded = foldText(text);
  const hit = new Uint8Array(folded.length);
  for (const word of words)
    for (let at = folded.indexOf(word); at >= 0; at = folded.indexOf(word, at + 1)) hit.fill(1, at, at + word.length);

  // Folding changes lengths, so each character is traced to its place in the folded text.
  const runs: TextRun[] = [];
  let place = 0;
  for (const character of text) {
    const width = foldText(character).length;
    const run = runs.at(-1);
    const matched = width === 0 ? (run?.matched ?? false) : hit.subarray(place, place + width).includes(1);
    if (run?.matched === matched) run.text += character;
    else runs.push({ text: character, matched });
    place += width;
  }
  return runs;
}
