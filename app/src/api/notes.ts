import type { NoteBatchAnswer, NoteRecord } from '@mens-social/core/notes';
import { http } from './client';

export const notesApi = {
  write: async (notes: NoteRecord[]): Promise<NoteBatchAnswer> =>
    (await http.post<NoteBatchAnswer>('/notes/batch', { notes })).data,
};
