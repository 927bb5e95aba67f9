import { z } from 'zod';
import { MOST_QUOTED_VERSES, referenceSchema } from '../reading/schemas';
import { lastVerse } from '../scripture/books';
import {
  chaptersTouched,
  checkVerses,
  covers,
  isPartOfVerse,
  parsePassage,
  PassageError,
  passageOrNone,
} from '../scripture/passage';

/** A reference as he typed it, checked with no Bible at hand. It gives the standard spelling: "mk 1.35" is "Mark 1:35". */
export const typedReferenceSchema = referenceSchema
  .transform((typed, context) => {
    try {
      const passage = parsePassage(typed);
      checkVerses(passage);
      return passage.reference;
    } catch (error) {
      if (!(error instanceof PassageError)) throw error;
      context.addIssue(error.message);
      return z.NEVER;
    }
  })
  .pipe(referenceSchema);

/** A book's name, a chapter, and perhaps verses: "1 Cor. 16:13–14". */
const OPENING = /^[\s("“]*(\d? ?\p{L}[\p{L} .]{1,24}\d+([:.]\d+[a-c]?(?:[-–]\d+(?::\d+)?)?)?)/u;

/** The reference with which a text begins. It needs a verse, since "Mark 3 times" is a man; only a psalm does not. */
export function openingReference(text: string): string | undefined {
  const [, typed, verses] = OPENING.exec(text) ?? [];
  const reference = typedReferenceSchema.safeParse(typed).data;
  return verses || reference?.startsWith('Psalm') ? reference : undefined;
}

/** False for part of a verse and for a long passage. The server does not look those up, so an entry only names them. */
export function isQuotable(reference: string): boolean {
  const passage = passageOrNone(reference);
  if (!passage) return true;
  const places = chaptersTouched(passage).flatMap((chapter) =>
    Array.from({ length: lastVerse(passage.book, chapter) }, (_, index) => ({ chapter, verse: index + 1 })),
  );
  return !isPartOfVerse(passage) && places.filter((place) => covers(passage, place)).length <= MOST_QUOTED_VERSES;
}
