import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useDeferredValue, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { GroupsCard } from '@/components/checkins/GroupsCard';
import { InstallOffer } from '@/components/accounts/InstallOffer';
import { NotesOnVerse } from '@/components/notes/NotesOnVerse';
import { OlderEntry } from '@/components/notes/OlderEntry';
import { Row, RowGroup } from '@/components/common/Rows';
import { Screen } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import { useHasNotesOnVerse } from '@/hooks/useNotes';
import { useReadingStreak } from '@/hooks/useReading';
import { useVerseOn } from '@/hooks/useScripture';
import { useKeptVerses } from '@/store/reading/kept-verses';
import { usePlannedVerse } from '@/store/reading/plan';
import { useHasPulledReading } from '@/store/reading/reads';
import { useToday } from '@/sync/clock';
import { useConnection } from '@/sync/pull';
import { sizes, space } from '@/theme';
import { Arrive } from '@/components/common/Arrive';
import { Celebration } from './Celebration';
import { CoffeeCard } from './CoffeeCard';
import { Greeting, NewDayHeadline, StreakHeadline } from './Headline';
import { NoVerseCard } from './NoVerseCard';
import { Refusals } from './Refusals';
import { ReminderInvitation } from './ReminderInvitation';
import { StreakFlame } from './StreakFlame';
import { useDocking } from './useDocking';
import { useLingeringDay } from './useLingeringDay';
import { useServing } from './useServing';
import { VerseCards } from '@/components/reading/VerseCards';
import { WeekStrip } from './WeekStrip';
import { bestSoFar, dayHeading, encouragement, weekdayName } from '@/components/reading/wording';
import { WriteButton, WriteDock } from '@/components/reading/WriteButton';

function NothingToPour({ known }: { known: boolean }): ReactElement {
  const online = useConnection((connection) => connection.online);
  if (online && !known) return <Skeleton height={380} />;
  return (
    <>
      <NoVerseCard why={online ? 'unwritten' : 'offline'} />
      <GroupsCard />
    </>
  );
}

function KeptVersesRow(): ReactElement | null {
  const { navigate } = useNavigation();
  const count = useKeptVerses((verses) => verses.length);
  if (count === 0) return null;
  return (
    <RowGroup>
      <Row icon={Bookmark} label="Kept verses" value={String(count)} onPress={() => navigate('KeptVerses')} />
    </RowGroup>
  );
}

export function TodayScreen(): ReactElement {
  const { navigate } = useNavigation();
  const today = useToday();
  const streak = useReadingStreak();
  const pulled = useHasPulledReading();
  const planned = usePlannedVerse(today);
  const { read, revealed, fresh, attempt, serve, milestone } = useServing(today);

  // The words around the card hold still while the pot settles, so nothing moves under his thumb.
  const [streakBefore, setStreakBefore] = useState(streak);
  if (!read && streakBefore !== streak) setStreakBefore(streak);

  const lingering = useLingeringDay(today, revealed);
  const day = revealed ? today : lingering;
  const shown = useVerseOn(day);
  const { verse } = shown;
  const unwritten = !useHasNotesOnVerse(today) && revealed && verse;
  const { docked, onLayout, onScroll } = useDocking();
  // What lies below the reflection is drawn after the reveal, so as not to hold it up.
  const belowDrawn = useDeferredValue(revealed) && revealed;

  // With large text he scrolled down to reach the cup, and the verse starts at the top.
  const page = useRef<ScrollView>(null);
  useEffect(() => {
    if (fresh) page.current?.scrollTo({ y: 0, animated: false });
  }, [fresh]);

  const best = streak.best > streak.current ? bestSoFar(streak.best) : undefined;

  return (
    <Screen
      scrollRef={page}
      onScroll={onScroll}
      floating={unwritten && <WriteDock verse={unwritten} fresh={fresh} docked={docked} />}
    >
      <View onLayout={onLayout} style={styles.main}>
        <View style={styles.top}>
          <Text variant="overline" color="secondary" style={styles.date}>
            {dayHeading(today)}
          </Text>
          {pulled && <StreakFlame count={streak.current} lit={read} onPress={() => navigate('History')} />}
        </View>
        <Refusals />
        {revealed && (milestone ? <Celebration days={milestone} /> : <StreakHeadline streak={streak} fresh={fresh} />)}
        {!revealed && (lingering ? <NewDayHeadline /> : <Greeting streak={streakBefore} />)}
        {day && (
          <VerseCards
            key={day}
            shown={shown}
            overline={`${revealed ? 'Today' : weekdayName(day)}’s verse`}
            fresh={fresh}
          />
        )}
        {unwritten && (
          <Arrive play={fresh} order={2} style={styles.write}>
            {!docked && <WriteButton verse={unwritten} />}
          </Arrive>
        )}
      </View>
      {verse &&
        (revealed ? (
          <NotesOnVerse verse={verse} />
        ) : (
          <WriteButton verse={verse} label={`Write on ${weekdayName(verse.date)}’s verse`} variant="outlined" compact />
        ))}
      {!revealed && planned && <CoffeeCard key={attempt} reference={planned.reference} onServed={serve} />}
      {!revealed && !planned && <NothingToPour known={planned === null} />}
      {belowDrawn && <GroupsCard />}
      {pulled && <WeekStrip today={today} caption={revealed ? best : encouragement(streakBefore)} />}
      {belowDrawn && verse && <OlderEntry verse={verse} />}
      <KeptVersesRow />
      {belowDrawn && (
        <InstallOffer>
          <ReminderInvitation />
        </InstallOffer>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  main: { gap: space.md },
  write: { minHeight: sizes.control },
  top: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  date: { flex: 1 },
});
