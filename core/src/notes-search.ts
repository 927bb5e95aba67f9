import type { Day } from './days';
import { daysMeant } from './notes-dates';
import type { Entry } from './notes-entries';
import { type Citation, namesBook, type Passages, readCitation, sharesVerses } from './notes-passages';
import { foldText } from './text';

/** A part of the notebook. With no field set, it is the whole. */
export interface Selection {
  tagKey?: string;
  only?: 'pinned' | 'answered';
  year?: string;
}

type Term = (entry: Entry) => boolean;

export interface Search {
  /** An entry must satisfy them all. */
  terms: readonly Term[];
  /** What to highlight. They are plain characters, never a pattern. */
  words: readonly string[];
}

interface IndexedPassage {
  reference: string;
  citation: Citation | undefined;
  /** The reference and the verse's words. */
  folded: string;
}

/** Each passage that the notebook links, once, so that a verse shared by many entries is searched once. */
export type PassageIndex = readonly IndexedPassage[];

/** An entry, or the `YYYY-MM` that heads those below it. */
export type NotebookRow = Entry | string;

interface TextRun {
  text: string;
  matched: boolean;
}

/** "12th of March 2026", "Song of Solomon 2:4". */
const LONGEST_PHRASE = 4;

const NO_SEARCH: Search = { terms: [], words: [] };

export function indexPassages(references: Iterable<string>, passages: Passages): PassageIndex {
  return Array.from(references, (reference) => ({
    reference,
    citation: readCitation(reference),
    folded: foldText(`${reference}\n${passages.get(reference)?.text ?? ''}`),
  }));
}

/** His text, answer and tag, folded on first use. Calling it ahead of a search spares that search the work. */
export const ownWords = (entry: Entry): string =>
  (entry.folded ??= foldText(`${entry.text}\n${entry.answer?.text ?? ''}\n${entry.tag ?? ''}`));

function linkingAny(passages: PassageIndex): Term {
  const references = new Set<string | null | undefined>(passages.map(({ reference }) => reference));
  return references.size === 0 ? () => false : (entry) => references.has(entry.verse?.reference);
}

/** The entries that a phrase names by their date or their passage. Undefined if it names neither. */
function namedBy(phrase: string, index: PassageIndex, today: Day): Term | undefined {
  const isMeant = daysMeant(phrase, today);
  if (isMeant) return (entry) => isMeant(entry.day);
  const typed = readCitation(phrase);
  const inBook = typed ? index.filter(({ citation }) => citation && namesBook(typed, citation)) : [];
  if (!typed || inBook.length === 0) return undefined;
  return linkingAny(inBook.filter(({ citation }) => citation && sharesVerses(typed, citation)));
}

function wordTerm(word: string, index: PassageIndex, today: Day): Term {
  const inVerse = linkingAny(index.filter(({ folded }) => folded.includes(word)));
  const named = namedBy(word, index, today);
  return (entry) => named?.(entry) || ownWords(entry).includes(word) || inVerse(entry);
}

/** Words may come in any order, except those that together make a date or a reference, which are taken as one. */
export function readSearch(query: string, index: PassageIndex, today: Day): Search {
  const typed = foldText(query).split(/\s+/).filter(Boolean);
  if (typed.length === 0) return NO_SEARCH;
  const terms = new Map<string, Term>();
  for (let at = 0, length = 1; at < typed.length; at += length) {
    for (length = Math.min(LONGEST_PHRASE, typed.length - at); length > 1; length--) {
      const phrase = typed.slice(at, at + length).join(' ');
      const named = namedBy(phrase, index, today);
      if (!named) continue;
      terms.set(phrase, (entry) => named(entry) || ownWords(entry).includes(phrase));
      break;
    }
    const word = typed[at];
    if (length === 1 && word && !terms.has(word)) terms.set(word, wordTerm(word, index, today));
  }
  return { terms: [...terms.values()], words: [...terms.keys()] };
}

export function findEntries(
  entries: readonly Entry[],
  { tagKey, only, year }: Selection,
  search = NO_SEARCH,
): readonly Entry[] {
  const terms: Term[] = [];
  if (tagKey !== undefined) terms.push((entry) => entry.tagKey === tagKey);
  if (only) terms.push((entry) => (only === 'pinned' ? entry.pinned : entry.answer !== null));
  if (year) terms.push((entry) => entry.day.startsWith(year));
  return [...terms, ...search.terms].reduce((left, term) => left.filter(term), entries);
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

/** The heading of the pinned entries, among those of the months. */
export const PINNED = 'Pinned';

export function pinnedFirst(entries: readonly Entry[]): NotebookRow[] {
  const pins: Entry[] = [];
  const others: Entry[] = [];
  for (const entry of entries) (entry.pinned ? pins : others).push(entry);
  return pins.length === 0 ? underMonths(others) : [PINNED, ...pins].concat(underMonths(others));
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
    const width = character <= '~' ? 1 : foldText(character).length;
    const run = runs.at(-1);
    const matched = width === 0 ? (run?.matched ?? false) : hit.subarray(place, place + width).includes(1);
    if (run?.matched === matched) run.text += character;
    else runs.push({ text: character, matched });
    place += width;
  }
  return runs;
}
