import { inSlices } from '../db/slices';
import { eraseRows } from '../users/personal-data';
import type { PersonalData } from '../users/personal-data';
import { notesOf, presentRow } from './queries';

export const noteData: PersonalData = {
  collect: ({ db }, userId) => ({
    notes: inSlices(notesOf(db, userId).where('text', 'is not', null), ['createdAt', 'id'], presentRow, 'desc'),
  }),
  erase: [eraseRows('notes', 'userId')],
};
