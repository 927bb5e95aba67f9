import type { ReactElement } from 'react';
import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { useNotesOnVerse } from '../../hooks/useNotes';
import { useVerseOn } from '../../hooks/useReading';
import type { ScreenProps } from '../../routes/types';
import { NoteCard } from '../../components/note/NoteCard';
import { VerseCards } from './VerseCards';
import { fullDate, weekdayName } from './wording';
import { WriteButton } from './WriteButton';

export function ReadingDayScreen({ navigation, route }: ScreenProps<'ReadingDay'>): ReactElement {
  const { date } = route.params;
  const notes = useNotesOnVerse(date);
  const shown = useVerseOn(date);
  return (
    <Screen header={<BackHeader title={fullDate(date)} />}>
      <VerseCards shown={shown} overline={`${weekdayName(date)}’s verse`} />
      {shown.verse && <WriteButton verse={shown.verse} />}
      {notes.length > 0 && <SectionHeading title="What you wrote" />}
      {notes.map((entry) => (
        <NoteCard
          key={entry.id}
          entry={entry}
          onPress={() => navigation.navigate('NoteEditor', { noteId: entry.id })}
        />
      ))}
    </Screen>
  );
}
