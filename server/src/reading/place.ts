import { referenceSchema } from '@mens-social/core/reading/schemas';
import { READING_PLACE_ID, readingPlaceKind, type ReadingPlace } from '@mens-social/core/records/reading-place';
import { passageOrNone } from '@mens-social/core/scripture/passage';
import { toInstant } from '@mens-social/core/wire';
import { z } from 'zod';
import { inSlices } from '../db/slices';
import { recordIn, rowsOf } from '../sync/queries';
import { requireValid, type RecordRules } from '../sync/rules';
import type { PersonalData } from '../users/personal-data';

const contentSchema = z.object({
  id: z.literal(READING_PLACE_ID, `The id must be "${READING_PLACE_ID}".`),
  value: referenceSchema.pipe(z.string().refine(passageOrNone, 'A place is a reference such as "Mark 5:21".')),
});

export const readingPlaceRules: RecordRules<ReadingPlace> = {
  kind: readingPlaceKind,
  admit(place) {
    requireValid(contentSchema, { id: place.id, value: place.value });
    return place;
  },
};

export const readingPlaceData: PersonalData = {
  collect: ({ db }, userId) => ({
    readingPlaces: inSlices(rowsOf(db, readingPlaceKind, userId), ['id'], (row) => {
      const { value, at } = recordIn(readingPlaceKind, row);
      return { reference: value, stoppedAt: toInstant(at) };
    }),
  }),
};
