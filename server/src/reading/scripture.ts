import { hash } from 'node:crypto';
import {
  inTranslation,
  type Catalogue,
  type Chapters,
  type ParallelExcerpt,
} from '@mens-social/core/scripture/schemas';
import { chaptersAround } from '../bibles/look-up';
import { parsePassage, PassageError } from '@mens-social/core/scripture/passage';
import type { BibleLibrary } from '../bibles/library';
import type { Context } from '../context';
import { invalid } from '../errors';
import { starterEdition } from './starter';
import { textsOf, type BibleChoice } from './translate';

export async function catalogueOf({ db, settings }: Context, library: BibleLibrary): Promise<Catalogue> {
  const months = await db.selectFrom('verseMonths').selectAll().orderBy('month').execute();
  return {
    translations: library.bibles.map(({ code, name, notice }) => ({ code, name, notice })),
    defaultTranslation: library.byDefault.code,
    edition: hash('sha256', [library.edition, settings.starterVerses, starterEdition()].join(), 'base64url').slice(
      0,
      8,
    ),
    monthEditions: Object.fromEntries(months.map(({ month, edition }) => [month, edition])),
  };
}

export function chaptersOf(reference: string, { library, chosen = library.byDefault }: BibleChoice): Chapters {
  try {
    return chaptersAround(parsePassage(reference), chosen);
  } catch (error) {
    throw error instanceof PassageError ? invalid(error.message) : error;
  }
}

/** Each passage under the reference that asked for it. One that no translation has is left out. */
export function passagesOf(
  references: string[],
  { library, chosen = library.byDefault }: BibleChoice,
): ParallelExcerpt[] {
  return references.flatMap((reference) => {
    const texts = textsOf(library, reference);
    const [translation, text] = Object.entries(texts)[0] ?? [];
    if (!translation || !text) return [];
    return inTranslation({ reference, text, translation, texts }, chosen.code, texts);
  });
}
