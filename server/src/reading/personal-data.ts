import { readKind } from '@mens-social/core/records/read';
import { inSlices } from '../db/slices';
import { recordIn, rowsOf } from '../sync/queries';
import type { PersonalData } from '../users/personal-data';
import { presentRead } from './queries';

export const verseData: PersonalData = {
  collect: ({ db }, userId) => ({
    verseReads: inSlices(rowsOf(db, readKind, userId), ['id'], (row) => presentRead(recordIn(readKind, row))),
  }),
};
