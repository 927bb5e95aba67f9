import { randomUUID } from 'node:crypto';
import { blankNote, editNote, type NoteEdit } from '@mens-social/core/records/note';
import { type Member, ok } from '../../server/test/support/server';
import type { Phone } from './phone';

export const ENTRY_FIELD = 'What did God tell you?';

/** Puts notes on the server, as another of his phones would. */
export async function seedNotes(member: Member, notes: (NoteEdit & { at: string | number })[]) {
  const records = notes.map(({ at, ...edit }) => {
    const time = new Date(at).getTime();
    return editNote(blankNote(randomUUID(), time), edit, time);
  });
  while (records.length > 0) await ok(member.post('/sync/notes', { records: records.splice(0, 100) }));
}

export const entries = (phone: Phone) => phone.page.getByTestId('entry').filter({ visible: true });

export const entry = (phone: Phone, text: string) => entries(phone).filter({ hasText: text });

export const searchBox = (phone: Phone) => phone.page.getByRole('searchbox');
