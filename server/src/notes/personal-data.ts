import { noteKind, setAsideOf } from '@mens-social/core/records/note';
import { toInstant } from '@mens-social/core/wire';
import type { Db } from '../db/database';
import { inSlices } from '../db/slices';
import { listedRowsOf, recordIn, rowsOf } from '../sync/queries';
import type { PersonalData } from '../users/personal-data';
import { presentNote } from './present';

async function* setAsideTexts(db: Db, userId: string): AsyncGenerator<object[]> {
  for await (const slice of inSlices(rowsOf(db, noteKind, userId), ['id'], (row) =>
    setAsideOf(recordIn(noteKind, row)),
  ))
    yield slice.flat().map((aside) => ({ ...aside, writtenAt: toInstant(aside.writtenAt) }));
}

export const noteData: PersonalData = {
  collect: ({ db }, userId) => ({
    notes: inSlices(
      listedRowsOf(db, noteKind, userId),
      ['createdAt', 'id'],
      (row) => presentNote(userId, recordIn(noteKind, row)),
      'desc',
    ),
    setAside: setAsideTexts(db, userId),
  }),
};
