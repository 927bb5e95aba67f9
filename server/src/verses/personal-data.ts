import { inSlices } from '../db/slices';
import { eraseRows } from '../users/personal-data';
import type { PersonalData } from '../users/personal-data';
import { presentRead } from './queries';

export const verseData: PersonalData = {
  collect: ({ db }, userId) => ({
    verseReads: inSlices(db.selectFrom('verseReads').selectAll().where('userId', '=', userId), ['date'], presentRead),
  }),
  erase: [eraseRows('verseReads', 'userId')],
};
