import type { Day } from '@mens-social/core/days';
import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactElement } from 'react';
import { BackHeader } from '@/components/common/Header';
import { NotesOnVerse } from '@/components/notes/NotesOnVerse';
import { Screen } from '@/components/common/Screen';
import { EmptyState } from '@/components/common/States';
import { useNotesOnVerse, useReferenceWrittenOn } from '@/hooks/useNotes';
import { useIsUnwritten, useVerseOn } from '@/hooks/useScripture';
import type { ScreenProps } from '@/routes/types';
import { useReading } from '@/store/reading/reads';
import { useToday } from '@/sync/clock';
import { VerseCards } from '@/components/reading/VerseCards';
import { fullDate, weekdayName } from '@/components/reading/wording';
import { WriteButton } from '@/components/reading/WriteButton';

function DayOfReading({ date, reference }: { date: Day; reference?: string }): ReactElement {
  const shown = useVerseOn(date, reference);
  const written = useNotesOnVerse(date).length > 0;
  return (
    <>
      <VerseCards shown={shown} overline={`${weekdayName(date)}’s verse`} />
      {shown.verse && (written ? <NotesOnVerse verse={shown.verse} /> : <WriteButton verse={shown.verse} />)}
    </>
  );
}

/** Any past day, read or missed. Opening a missed one records nothing. */
export function ReadingDayScreen({ route }: ScreenProps<'ReadingDay'>): ReactElement {
  const { date } = route.params;
  const read = useReading((reading) => reading.reads[date]);
  const writtenOn = useReferenceWrittenOn(date);
  const reference = route.params.reference ?? read ?? writtenOn;
  const seen = Boolean(reference);
  const toCome = date >= useToday();
  const unwritten = useIsUnwritten(date);
  const header = <BackHeader title={fullDate(date)} />;
  if (seen || !(toCome || unwritten)) {
    return (
      <Screen header={header}>
        <DayOfReading date={date} reference={reference} />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      {toCome ? (
        <EmptyState alone icon={Coffee} title="Not poured yet" message="A verse unlocks on Today, on its own day." />
      ) : (
        <EmptyState alone icon={Coffee} title="No verse that day" message="None was set. Go back and try another." />
      )}
    </Screen>
  );
}
