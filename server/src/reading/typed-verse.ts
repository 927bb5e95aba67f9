import { VERSE_LIMITS, referenceSchema, type DailyVerse } from '@mens-social/core/reading/schemas';
import type { Excerpt } from '@mens-social/core/scripture/schemas';
import { textSchema } from '@mens-social/core/wire';
import { ZodError } from 'zod';
import type { Bible } from '../bibles/bible';
import { findText, isWholeVerses, textOf, unquoted } from '../bibles/look-up';
import { isPartOfVerse, parsePassage, PassageError } from '@mens-social/core/scripture/passage';
import { findBible, type BibleLibrary } from '../bibles/library';
import { WEB } from '../bibles/web';
import { DateError, readDate, type DateOrders } from './written-date';

export const COLUMNS = ['date', 'reference', 'reflection', 'text', 'translation'] as const;
export type Column = (typeof COLUMNS)[number];

/** A day's verse as the editor wrote it. What he left out is empty. */
export type TypedVerse = Record<Column, string>;

const reflectionSchema = textSchema('The reflection', VERSE_LIMITS.reflection);
const verseTextSchema = textSchema('The passage', VERSE_LIMITS.text);
const translationSchema = textSchema('The translation', VERSE_LIMITS.translation);

function scriptureOf(typed: TypedVerse, library: BibleLibrary): Excerpt {
  const passage = parsePassage(referenceSchema.parse(typed.reference));
  const reference = referenceSchema.parse(passage.reference);
  const translation = typed.translation.trim();
  const bible = translation ? findBible(library, translation) : WEB;
  if (!typed.text.trim()) {
    if (bible) return { reference, text: verseTextSchema.parse(textOf(passage, bible)), translation: bible.code };
    const codes = new Intl.ListFormat('en').format(library.bibles.map(({ code }) => code));
    throw new PassageError(`Only the ${codes} can be looked up. Give the ${translation} text too.`);
  }
  if (!translation) throw new PassageError('The text needs the name of its translation, such as KJV.');
  const text = verseTextSchema.parse(typed.text);
  // An export fills in the text, which then stays behind when the row is given another reference or translation.
  const isTextOf = (source: Bible): boolean => unquoted(text) === unquoted(findText(passage, source) ?? '');
  if (bible && !isPartOfVerse(passage) && !isTextOf(bible)) {
    const clear = 'Clear it to have that passage looked up.';
    if (isTextOf(WEB)) throw new PassageError(`The text is the ${WEB.code}'s, not the ${bible.code}'s. ${clear}`);
    if (isWholeVerses(text, bible))
      throw new PassageError(`The text is the ${bible.code}'s, but not that of ${reference}. ${clear}`);
  }
  return { reference, text, translation: translationSchema.parse(translation) };
}

/** The finished verse, or everything that is wrong with what the editor typed. */
export function checkVerse(
  typed: TypedVerse,
  library: BibleLibrary,
  orders: DateOrders,
): { verse?: DailyVerse; problems: string[] } {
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
  const date = attempt(() => readDate(typed.date, orders));
  const scripture = attempt(() => scriptureOf(typed, library));
  const reflection = attempt(() => reflectionSchema.parse(typed.reflection));
  return { verse: date && scripture && reflection ? { date, ...scripture, reflection } : undefined, problems };
}
