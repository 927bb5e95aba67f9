import type { Note } from '@mens-social/core/notes/schemas';
import { lastEditOf } from '@mens-social/core/records/kind';
import type { NoteRecord } from '@mens-social/core/records/note';
import { toInstant } from '@mens-social/core/wire';

export function presentNote(userId: string, note: NoteRecord): Note {
  return {
    id: note.id,
    userId,
    text: note.text.value ?? '',
    tag: note.tag.value,
    pinned: note.pinned.value,
    verseDate: note.verse.value?.date ?? null,
    verseReference: note.verse.value?.reference ?? null,
    answer: note.answer.value,
    resurface: note.resurface.value,
    deleted: note.text.value === null,
    day: note.day ?? '',
    createdAt: toInstant(note.createdAt),
    updatedAt: toInstant(lastEditOf({ ...note, createdAt: 0 })),
  };
}
