import type { PersonalData } from '../users/personal-data';
import { notesOf, presentRow } from './queries';

/** His notes go with his account's row. */
export const noteData: PersonalData = {
  async collect(ctx, userId) {
    const rows = await notesOf(ctx.db, userId).where('text', 'is not', null).orderBy('createdAt', 'desc').execute();
    return { notes: rows.map(presentRow) };
  },
};
