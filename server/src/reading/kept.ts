import { referenceSchema, VERSE_LIMITS } from '@mens-social/core/reading/schemas';
import {
  KEPT_VERSES_FULL,
  keptVerseKind,
  MOST_KEPT_VERSES,
  type KeptVerse,
} from '@mens-social/core/records/kept-verse';
import { daySchema, textSchema, toInstant } from '@mens-social/core/wire';
import { z } from 'zod';
import { inSlices } from '../db/slices';
import { recordIn, rowsOf } from '../sync/queries';
import { requireValid, type RecordRules } from '../sync/rules';
import type { PersonalData } from '../users/personal-data';

const contentSchema = z.object({
  id: referenceSchema,
  value: z
    .object({
      text: textSchema('The passage', VERSE_LIMITS.text),
      translation: textSchema('The translation', VERSE_LIMITS.translation),
      date: daySchema.nullish(),
    })
    .nullable(),
});

export const keptVerseRules: RecordRules<KeptVerse> = {
  kind: keptVerseKind,
  limits: {
    code: 'limit_reached',
    live: { most: MOST_KEPT_VERSES, message: KEPT_VERSES_FULL },
    ever: { most: 20 * MOST_KEPT_VERSES, message: 'This account has kept too many different passages to add another.' },
  },
  admit(kept) {
    requireValid(contentSchema, { id: kept.id, value: kept.value });
    return kept;
  },
};

export const keptVerseData: PersonalData = {
  collect: ({ db }, userId) => ({
    keptVerses: inSlices(
      rowsOf(db, keptVerseKind, userId).where('json', 'not like', '%"value":null%'),
      ['id'],
      (row) => {
        const { id, value, at } = recordIn(keptVerseKind, row);
        return { reference: id, ...value, keptAt: toInstant(at) };
      },
    ),
  }),
};
