import { VERSE_LIMITS, referenceSchema, type DailyVerse } from '@mens-social/core/reading';
import { textSchema } from '@mens-social/core/wire';
import { ZodError } from 'zod';
import { TRANSLATION } from './bible';
import { isLookedUpText, isPartOfVerse, parsePassage, PassageError, textOf } from './passage';
import { DateError, readDate, type DateOrder } from './written-date';

export const COLUMNS = ['date', 'reference', 'reflection', 'text', 'translation'] as const;
export type Column = (typeof COLUMNS)[number];

/** A day's verse as the editor wrote it. What he left out is empty. */
export type Draft = Record<Column, string>;

const reflectionSchema = textSchema('The reflection', VERSE_LIMITS.reflection);
const verseTextSchema = textSchema('The passage', VERSE_LIMITS.text);
const translationSchema = textSchema('The translation', VERSE_LIMITS.translation);

function scriptureOf(draft: Draft): Pick<DailyVerse, 'reference' | 'text' | 'translation'> {
  const passage = parsePassage(referenceSchema.parse(draft.reference));
  const reference = referenceSchema.parse(passage.reference);
  const translation = draft.translation.trim();
  const isWeb = /^(web|world english bible)$/i.test(translation);
  if (draft.text.trim()) {
    if (!translation) throw new PassageError('The text needs the name of its translation, such as KJV.');
    const text = verseTextSchema.parse(draft.text);
    // An export fills in the text, which then stays behind when the row is given another reference.
    if (isWeb && !isPartOfVerse(passage) && isLookedUpText(text) && text !== textOf(passage)) {
      throw new PassageError(
        `The text is the ${TRANSLATION}'s, but not that of ${reference}. Clear it to have that passage looked up.`,
      );
    }
    return { reference, text, translation: translationSchema.parse(translation) };
  }
  if (translation && !isWeb) {
    throw new PassageError(`Only the ${TRANSLATION} can be looked up. Give the ${translation} text too.`);
  }
  return { reference, text: verseTextSchema.parse(textOf(passage)), translation: TRANSLATION };
}

/** The finished verse, or everything that is wrong with the draft. */
export function checkDraft(draft: Draft, order?: DateOrder): { verse?: DailyVerse; problems: string[] } {
  const problems: string[] = [];
  function attempt<Value>(read: () => Value): Value | undefined {
    try {
      return read();
    } catch (error) {
      if (error instanceof ZodError) problems.push(...error.issues.map(({ message }) => message));
      else if (error instanceof PassageError || error instanceof DateError) problems.push(error.message);
      else throw error;
      return undefined;
    }
  }
  const date = attempt(() => readDate(draft.date, order));
  const scripture = attempt(() => scriptureOf(draft));
  const reflection = attempt(() => reflectionSchema.parse(draft.reflection));
  return { verse: date && scripture && reflection ? { date, ...scripture, reflection } : undefined, problems };
}
