import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useDeferredValue, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { GroupCards } from '@/components/checkins/GroupCards';
import { InstallOffer } from '@/components/accounts/InstallOffer';
import { NotesOnVerse } from '@/components/notes/NotesOnVerse';
import { OlderEntry } from '@/components/notes/OlderEntry';
import { Row, RowGroup } from '@/components/common/Rows';
import { Screen } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import { useReadingStreak } from '@/hooks/useReading';
import { useVerseOn } from '@/hooks/useScripture';
import { useKeptVerses } from '@/store/reading/kept-verses';
import { usePlannedVerse } from '@/store/reading/plan';
import { useHasPulledReading } from '@/store/reading/reads';
import { useToday } from '@/sync/clock';
import { useConnection } from '@/sync/pull';
import { sizes, space } from '@/theme';
import { Celebration } from './Celebration';
import { CoffeeCard } from './CoffeeCard';
import { Greeting } from './Greeting';
import { MorningDock, useMorning } from './MorningDock';
import { NoVerseCard } from './NoVerseCard';
import { Refusals } from './Refusals';
import { ReminderInvitation } from './ReminderInvitation';
import { StreakFlame } from './StreakFlame';
import { useLingeringDay } from './useLingeringDay';
import { useServing } from './useServing';
import { ReadOnRow } from '@/components/reading/ReadOnRow';
import { VerseCards } from '@/components/reading/VerseCards';
import { WeekStrip } from './WeekStrip';
import { dayHeading, encouragement, weekdayName } from '@/components/reading/wording';
import { WriteButton } from '@/components/reading/WriteButton';

function BibleRows(): ReactElement {
  const { navigate } = useNavigation();
  const kept = useKeptVerses((verses) => verses.length);
  return (
    <RowGroup>
      <ReadOnRow />
      {kept > 0 && (
        <Row icon={Bookmark} label="Kept verses" value={String(kept)} onPress={() => navigate('KeptVerses')} />
      )}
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
  // What lies below the reflection is drawn after the reveal, so as not to hold it up.
  const belowDrawn = useDeferredValue(revealed) && revealed;
  const online = useConnection((connection) => connection.online);
  const noVerse = !revealed && !planned && (planned === null || !online);

  // With large text he scrolled down to reach the cup, and the verse starts at the top.
  const page = useRef<ScrollView>(null);
  useEffect(() => {
    if (fresh) page.current?.scrollTo({ y: 0, animated: false });
  }, [fresh]);

  const morning = useMorning(revealed ? verse : undefined);

  return (
    <Screen scrollRef={page} footer={(revealed || noVerse) && morning && <MorningDock {...morning} fresh={fresh} />}>
      <View style={styles.top}>
        <View style={styles.date}>
          <Text variant="overline" color="secondary" role={revealed ? 'heading' : undefined}>
            {dayHeading(today)}
          </Text>
          {!revealed && lingering && (
            <Text variant="small" color="gold" aria-live="polite">
              A new cup waits below.
            </Text>
          )}
        </View>
        {pulled && <StreakFlame count={streak.current} lit={read} onPress={() => navigate('History')} />}
      </View>
      <Refusals />
      {revealed && milestone && <Celebration days={milestone} />}
      {!day && <Greeting streak={streakBefore} />}
      {day && (
        <VerseCards
          key={day}
          shown={shown}
          overline={`${revealed ? 'Today' : weekdayName(day)}’s verse`}
          fresh={fresh}
        />
      )}
      {verse &&
        (revealed ? (
          <NotesOnVerse verse={verse} />
        ) : (
          <WriteButton verse={verse} label={`Write on ${weekdayName(verse.date)}’s verse`} variant="outlined" compact />
        ))}
      {!revealed && planned && <CoffeeCard key={attempt} reference={planned.reference} onServed={serve} />}
      {!revealed && !planned && !noVerse && <Skeleton height={380} />}
      {noVerse && <NoVerseCard why={online ? 'unwritten' : 'offline'} />}
      {(belowDrawn || noVerse) && <GroupCards />}
      {pulled && <WeekStrip today={today} caption={encouragement(revealed ? streak : streakBefore)} />}
      {belowDrawn && verse && <OlderEntry verse={verse} />}
      <BibleRows />
      {belowDrawn && (
        <InstallOffer>
          <ReminderInvitation />
        </InstallOffer>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  date: { flex: 1 },
});
