import { type ReactElement, useEffect, useState } from 'react';
import { useEntry, useNotes } from '@/hooks/useNotes';
import { newId } from '@/platform/ids';
import type { ScreenProps } from '@/routes/types';
import { currentEntry, draftOnVerse, noteDrafts, writingOf } from '@/store/notes/drafts';
import { useNoteLock } from '@/store/notes/lock';
import { LockedScreen } from './LockedScreen';
import { NoEntryScreen } from './NoEntryScreen';
import { NoteForm } from './NoteForm';

export function NoteEditorScreen({ route, navigation }: ScreenProps<'NoteEditor'>): ReactElement {
  const { noteId, verseDate = null, verseReference = null } = route.params ?? {};
  const verse = verseDate || verseReference ? { date: verseDate, reference: verseReference } : null;
  const { locked, lockings } = useNoteLock();
  const [pageId] = useState(() => (noteId ? undefined : ((locked ? undefined : draftOnVerse(verse)) ?? newId())));
  const id = noteId ?? pageId ?? '';
  const { status } = useNotes();
  const entry = useEntry(id);
  const draft = noteDrafts.useDraft(id);

  // With the id in its address, a reloaded page finds its draft again.
  const begun = draft !== undefined || currentEntry(id) !== undefined;
  useEffect(() => {
    if (id === pageId && begun !== Boolean(noteId)) navigation.setParams({ noteId: begun ? id : undefined });
  }, [begun, id, pageId, noteId, navigation]);

  // A blank page needs no PIN, and stays open as he fills it, until the lock next falls.
  const [blankAt, setBlankAt] = useState(lockings);
  if (!begun && blankAt !== lockings) setBlankAt(lockings);
  if (locked && (id !== pageId || blankAt !== lockings)) return <LockedScreen />;

  // A new entry needs nothing from disk, so he can type while the notebook loads.
  const blank = id === pageId ? { opened: { text: '', tag: '', verse }, isNew: true } : undefined;
  const origin = entry ? { opened: writingOf(entry), isNew: false } : (draft?.origin ?? blank);
  if (!origin || (!entry && !origin.isNew && status !== 'ready')) return <NoEntryScreen />;
  return <NoteForm key={id} id={id} origin={origin} entry={entry} />;
}
