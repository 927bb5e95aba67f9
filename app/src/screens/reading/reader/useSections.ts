import type { Entry } from '@mens-social/core/notes/entries';
import { chaptersTouched, passageOrNone, type Passage } from '@mens-social/core/scripture/passage';
import { holdsVerse, portionOf } from '@mens-social/core/scripture/portion';
import type { Chapter } from '@mens-social/core/scripture/schemas';
import { useMemo } from 'react';
import { useNotes } from '@/hooks/useNotes';
import { useChapters } from '@/hooks/useScripture';
import type { Cached } from '@/store/reading/scripture-cache';
import { isWholeChapters, type Part } from './parts';

/** A chapter as the page shows it: only the portion's verses, or all of them with the passage's highlighted. */
export interface Section extends Chapter {
  reference: string;
  /** His entries by verse number. It is empty while the notebook is locked. */
  written: ReadonlyMap<number, Entry[]>;
}

type Linked = { passage: Passage | undefined; entry: Entry }[];

/** His entries on the books of these parts. Many share a reference, and each reference is parsed once. */
function entriesOn(parts: Part[], entries: readonly Entry[]): Linked {
  const books = [...new Set(parts.map(({ passage }) => passage.book))];
  const parsed = new Map<string, Passage | undefined>();
  return entries.flatMap((entry) => {
    const reference = entry.verse?.reference;
    if (!reference || !books.some((book) => reference.startsWith(book))) return [];
    if (!parsed.has(reference)) parsed.set(reference, passageOrNone(reference));
    return { passage: parsed.get(reference), entry };
  });
}

function entriesByVerse({ passage: { book }, chapter }: Part, { verses }: Chapter, linked: Linked): Section['written'] {
  const written = new Map<number, Entry[]>();
  for (const { passage, entry } of linked) {
    if (passage?.book !== book || !chaptersTouched(passage).includes(chapter)) continue;
    for (const verse of verses)
      if (holdsVerse(passage, chapter, verse)) written.set(verse.number, [...(written.get(verse.number) ?? []), entry]);
  }
  return written;
}

function sectionOf(part: Part, text: Chapter, isPortion: boolean, linked: Linked): Section {
  const { passage, chapter } = part;
  const named =
    isPortion || isWholeChapters(passage) ? [] : text.verses.filter((it) => holdsVerse(passage, chapter, it));
  return {
    ...text,
    reference: isPortion ? passage.reference : text.title,
    verses: isPortion ? portionOf(passage, chapter, text.verses) : text.verses,
    highlighted: named.map(({ number }) => number),
    written: entriesByVerse(part, text, linked),
  };
}

export function useSections(parts: Part[], isPortion: boolean): Cached<Section[]> {
  const { value: chapters, ...loading } = useChapters([...new Set(parts.map(({ title }) => title))]);
  const { entries } = useNotes();
  const linked = useMemo(() => entriesOn(parts, entries), [parts, entries]);
  const value = useMemo(
    () =>
      chapters &&
      parts.flatMap((part) =>
        chapters.filter(({ title }) => title === part.title).map((text) => sectionOf(part, text, isPortion, linked)),
      ),
    [parts, chapters, isPortion, linked],
  );
  return { ...loading, value };
}
