import { chaptersTouched, parseReading, PassageError, type Passage } from '@mens-social/core/scripture/passage';

/** One chapter on the page, and the passage that it was opened for. */
export interface Part {
  title: string;
  chapter: number;
  passage: Passage;
}

export const isWholeChapters = ({ ranges }: Passage): boolean =>
  ranges.every(({ from, to }) => from.verse === 1 && to.verse === Infinity);

/** The chapters that a typed or stored reference touches. If it is no passage there are none, and `fault` says why. */
export function partsOf(reference: string): { parts: Part[]; fault?: string } {
  try {
    const parts = parseReading(reference).flatMap((passage) =>
      chaptersTouched(passage).map((chapter) => ({ title: `${passage.book} ${chapter}`, chapter, passage })),
    );
    return { parts };
  } catch (error) {
    if (error instanceof PassageError) return { parts: [], fault: error.message };
    throw error;
  }
}

/** Verses that he has selected in one part of the page. */
export interface Selection {
  part: number;
  first: number;
  last: number;
}

/** A tap beside the selected verses adds one, a tap among them clears them, and a tap elsewhere starts again. */
export function afterTap(selection: Selection | undefined, part: number, verse: number): Selection | undefined {
  if (selection?.part !== part || verse < selection.first - 1 || verse > selection.last + 1)
    return { part, first: verse, last: verse };
  if (verse >= selection.first && verse <= selection.last) return undefined;
  return { part, first: Math.min(selection.first, verse), last: Math.max(selection.last, verse) };
}
