import { inTranslation, type Excerpt, type Texts } from '@mens-social/core/scripture/schemas';
import { LRUCache } from 'lru-cache';
import type { Bible } from '../bibles/bible';
import { findText, unquoted } from '../bibles/look-up';
import { parsePassage, PassageError } from '@mens-social/core/scripture/passage';
import { findBible, loadLibrary, type BibleLibrary } from '../bibles/library';
import { WEB } from '../bibles/web';
import type { Db } from '../db/database';
import { loadUserSettings } from '../user-settings/service';

/** The translations at hand for one man. */
export interface BibleChoice {
  library: BibleLibrary;
  /** None if he has not chosen, or chose one that the server does not have. */
  chosen?: Bible;
}

/** `asked` stands in for his setting, whose latest change may not have arrived. */
export async function bibleChoiceOf(db: Db, userId: string, asked?: string): Promise<BibleChoice> {
  const [library, { translation }] = await Promise.all([
    loadLibrary(db),
    asked ? { translation: asked } : loadUserSettings(db, userId),
  ]);
  return { library, chosen: findBible(library, translation) };
}

const lookedUp = new LRUCache<string, Texts>({
  maxSize: 8_000_000,
  sizeCalculation: (texts, key) => key.length + Object.values(texts).join().length,
});

function lookUp(bibles: Bible[], reference: string): Texts {
  try {
    const passage = parsePassage(reference);
    const found = bibles.map((bible) => [bible.code, findText(passage, bible) ?? ''] as const);
    return Object.fromEntries(found.filter(([, text]) => text));
  } catch (error) {
    if (error instanceof PassageError) return {};
    throw error;
  }
}

export function textsOf({ bibles, edition }: BibleLibrary, reference: string): Texts {
  const key = `${edition} ${reference}`;
  let texts = lookedUp.get(key);
  if (!texts) lookedUp.set(key, (texts = lookUp(bibles, reference)));
  return texts;
}

/** What may stand in for a day's text: nothing, if the editor typed words that are not the look-up's. */
export function alternativesTo({ reference, text, translation }: Excerpt, library: BibleLibrary): Texts {
  const texts = textsOf(library, reference);
  const own = texts[findBible(library, translation)?.code ?? ''];
  return own && (own === text || unquoted(own) === unquoted(text)) ? texts : {};
}

/** A day's verse for one man. Until he chooses, a translation that the editor named for the day beats the default. */
export function translate<Verse extends Excerpt>(verse: Verse, { library, chosen }: BibleChoice): Verse {
  const named = findBible(library, verse.translation);
  const wanted = chosen ?? (named && named !== WEB ? named : library.byDefault);
  return inTranslation(verse, wanted.code, alternativesTo(verse, library));
}
