import type { Entry } from '@mens-social/core/notes/entries';
import { passageOrNone } from '@mens-social/core/scripture/passage';
import { holdsVerse, portionOf } from '@mens-social/core/scripture/portion';
import type { Chapter } from '@mens-social/core/scripture/schemas';
import { useMemo } from 'react';
import { useNotes } from '@/hooks/useNotes';
import { useChapters } from '@/hooks/useScripture';
import type { Shown } from '@/store/reading/scripture-cache';
import { isWholeChapters, type Part } from './parts';

/** A chapter as the page shows it: only the portion's verses, or all of them with the passage's highlighted. */
export interface Section extends Chapter {
  reference: string;
  /** His entries by verse number. It is empty while the notebook is locked. */
  written: ReadonlyMap<number, Entry[]>;
}

function entriesByVerse(
  { passage: { book }, chapter }: Part,
  { verses }: Chapter,
  entries: readonly Entry[],
): Section['written'] {
  const written = new Map<number, Entry[]>();
  for (const entry of entries) {
    const linked = entry.verse?.reference?.startsWith(book) && passageOrNone(entry.verse.reference);
    if (!linked) continue;
    for (const verse of verses)
      if (holdsVerse(linked, chapter, verse)) written.set(verse.number, [...(written.get(verse.number) ?? []), entry]);
  }
  return written;
}

function sectionOf(part: Part, text: Chapter, isPortion: boolean, entries: readonly Entry[]): Section {
  const { passage, chapter } = part;
  const named =
    isPortion || isWholeChapters(passage) ? [] : text.verses.filter((it) => holdsVerse(passage, chapter, it));
  return {
    ...text,
    reference: isPortion ? passage.reference : text.title,
    verses: isPortion ? portionOf(passage, chapter, text.verses) : text.verses,
    highlighted: named.map(({ number }) => number),
    written: entriesByVerse(part, text, entries),
  };
}

export function useSections(parts: Part[], isPortion: boolean): Shown<Section[]> & { isOpening: boolean } {
  const { value: chapters, ...loading } = useChapters([...new Set(parts.map(({ title }) => title))]);
  const { entries } = useNotes();
  const value = useMemo(
    () =>
      chapters &&
      parts.flatMap((part) =>
        chapters.filter(({ title }) => title === part.title).map((text) => sectionOf(part, text, isPortion, entries)),
      ),
    [parts, chapters, isPortion, entries],
  );
  return { ...loading, value };
}
