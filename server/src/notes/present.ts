import type { Note, PlainNote } from '@mens-social/core/notes/schemas';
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
    createdAt: toInstant(note.createdAt),
    updatedAt: toInstant(lastEditOf({ ...note, createdAt: 0 })),
  };
}

export function plainNote({ id, createdAt, text, tag, pinned, verse }: NoteRecord): PlainNote {
  const { date = null, reference = null } = verse.value ?? {};
  return {
    id,
    createdAt,
    text: { value: text.value, at: text.at },
    tag: { value: tag.value, at: tag.bulkAt ?? tag.at },
    pinned,
    verse: { value: date === null ? null : { date, reference }, at: verse.at },
  };
}
