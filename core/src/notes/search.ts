import type { Day } from '../days';
import { daysMeant } from './dates';
import type { Entry } from './entries';
import type { Passages } from './passages';
import { type Passage, passageOrNone, passagesMeant, sharesVerses } from '../scripture/passage';
import { foldText } from '../text';

/** A part of the notebook. With no field set, it is the whole. */
export interface Selection {
  tagKey?: string;
  only?: 'pinned' | 'answered';
  year?: string;
}

/** An entry satisfies a term by any one of these. */
interface Term {
  /** Found in his own words. */
  phrase: string;
  /** For "#prayer": how the entry's tag begins. */
  tag: string | undefined;
  isDay: ((day: Day) => boolean) | undefined;
  references: ReadonlySet<string | null | undefined>;
}

export interface Search {
  /** An entry must satisfy them all. */
  terms: readonly Term[];
  /** What to highlight. They are plain characters, never a pattern. */
  words: readonly string[];
}

interface IndexedPassage {
  reference: string;
  passage: Passage | undefined;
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
    passage: passageOrNone(reference),
    folded: foldText(`${reference}\n${passages.get(reference)?.text ?? ''}`),
  }));
}

/** His text, answer and tag, folded on first use. */
export const ownWords = (entry: Entry): string =>
  (entry.folded ??= foldText(`${entry.text}\n${entry.answer?.text ?? ''}\n${entry.tag ?? ''}`));

/** Drops the quotation marks around a word and the punctuation after it, unless that is all there is. */
const bare = (word: string): string => word.replace(/([^'«».,;!?])['«».,;!?]+$/, '$1').replace(/^['«»„]+/, '') || word;

/** Undefined for several words that are not in quotes, and make neither a date nor a reference. */
function termOf(typedPhrase: string, isQuoted: boolean, index: PassageIndex, today: Day): Term | undefined {
  const isText = isQuoted || !typedPhrase.includes(' ');
  const phrase = isText ? bare(typedPhrase) : typedPhrase;
  const isDay = daysMeant(phrase, today);
  const typed = isDay ? [] : passagesMeant(phrase);
  const references = new Set<string>();
  let isBook = false;
  for (const { reference, passage, folded } of index) {
    const inBook = typed.find(({ book }) => book === passage?.book);
    isBook ||= inBook !== undefined;
    if ((inBook && passage && sharesVerses(inBook, passage)) || (isText && folded.includes(phrase)))
      references.add(reference);
  }
  const tag = phrase.startsWith('#') ? phrase.slice(1) : undefined;
  return isText || isDay || isBook ? { phrase, tag, isDay, references } : undefined;
}

function satisfies(entry: Entry, terms: readonly Term[]): boolean {
  for (const { phrase, tag, isDay, references } of terms) {
    if (isDay?.(entry.day) || ownWords(entry).includes(phrase)) continue;
    if (tag !== undefined && entry.tag !== null && foldText(entry.tag).startsWith(tag)) continue;
    if (references.size === 0 || !references.has(entry.verse?.reference)) return false;
  }
  return true;
}

/** Each word is a term, except that words which together make a date or a reference are one. */
function looseTerms(words: string[], index: PassageIndex, today: Day): Term[] {
  const terms: Term[] = [];
  for (let at = 0, length = 1; at < words.length; at += length) {
    for (length = Math.min(LONGEST_PHRASE, words.length - at); ; length--) {
      const term = termOf(words.slice(at, at + length).join(' '), false, index, today);
      if (!term) continue;
      terms.push(term);
      break;
    }
  }
  return terms;
}

/** Words may come in any order, unless they are in double quotes. "#prayer" finds a tag. */
export function readSearch(query: string, index: PassageIndex, today: Day): Search {
  const typed = foldText(query)
    .split('"')
    .flatMap((part, place) => {
      const words = part.split(/\s+/).filter(Boolean);
      const isQuoted = place % 2 === 1 && words.length > 0;
      return isQuoted ? (termOf(words.join(' '), true, index, today) ?? []) : looseTerms(words, index, today);
    });
  if (typed.length === 0) return NO_SEARCH;
  const terms = [...new Map(typed.map((term) => [term.phrase, term])).values()];
  return { terms, words: terms.map(({ phrase, tag }) => tag || phrase) };
}

export function findEntries(
  entries: readonly Entry[],
  { tagKey, only, year }: Selection,
  search = NO_SEARCH,
): readonly Entry[] {
  return entries.filter(
    (entry) =>
      (tagKey === undefined || entry.tagKey === tagKey) &&
      (only === undefined || (only === 'pinned' ? entry.pinned : entry.answer !== null)) &&
      (year === undefined || entry.day.startsWith(year)) &&
      satisfies(entry, search.terms),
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
