import type { DailyVerse } from '@mens-social/core/reading';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useNotesOnVerse } from '../../hooks/useNotes';
import { SectionHeading } from '../SectionHeading';
import { NoteCard } from './NoteCard';

/** What he wrote on a day, or about that day's verse. Draws nothing if there is none, or the notebook is locked. */
export function NotesOnVerse({ verse }: { verse: Pick<DailyVerse, 'date'> }): ReactElement {
  const navigation = useNavigation();
  const notes = useNotesOnVerse(verse.date);
  return (
    <>
      {notes.length > 0 && <SectionHeading title="What you wrote" />}
      {notes.map((entry) => (
        <NoteCard
          key={entry.id}
          entry={entry}
          alone
          onPress={() => navigation.navigate('NoteEditor', { noteId: entry.id })}
        />
      ))}
    </>
  );
}
