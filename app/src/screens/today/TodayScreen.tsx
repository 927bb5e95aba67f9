import type { Day } from '@mens-social/core/days';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useReadingStreak, useVerseOn } from '../../hooks/useReading';
import { useToday } from '../../store/clock';
import { usePlannedVerse, useReading } from '../../store/reading';
import { useConnection } from '../../store/sync';
import { space } from '../../theme';
import { ReminderInvitation } from '../notifications/ReminderInvitation';
import { Celebration } from './Celebration';
import { CoffeeCard } from './CoffeeCard';
import { Greeting, StreakHeadline } from './Headline';
import { NoVerseCard } from './NoVerseCard';
import { RefusedReads } from './RefusedReads';
import { StreakFlame } from './StreakFlame';
import { useServing } from './useServing';
import { VerseCards } from './VerseCards';
import { WeekStrip } from './WeekStrip';
import { bestSoFar, dayHeading, encouragement } from './wording';
import { DockedWriteButton } from './WriteButton';

function NothingToPour({ known }: { known: boolean }): ReactElement {
  const online = useConnection((connection) => connection.online);
  if (!online) return <NoVerseCard why="offline" />;
  return known ? <NoVerseCard why="unwritten" /> : <Skeleton height={380} />;
}

function DayPage({ today }: { today: Day }): ReactElement {
  const navigation = useNavigation();
  const streak = useReadingStreak();
  const read = useReading((reading) => today in reading.reads);
  const planned = usePlannedVerse(today);
  const shown = useVerseOn(read ? today : undefined);
  const { stage, attempt, serve, milestone } = useServing(planned ?? undefined);
  const openHistory = (): void => navigation.navigate('History');

  // The words around the card hold still while the pot settles, so nothing moves under his thumb.
  const [streakBefore, setStreakBefore] = useState(streak);
  if (!read && streakBefore !== streak) setStreakBefore(streak);

  const revealed = read && stage !== 'settling';

  return (
    <Screen floating={revealed && shown.verse && <DockedWriteButton verse={shown.verse} fresh={stage === 'fresh'} />}>
      <View style={styles.top}>
        <Text variant="overline" color="secondary" style={styles.date}>
          {dayHeading(today)}
        </Text>
        <StreakFlame count={streak.current} lit={read} onPress={openHistory} />
      </View>
      <RefusedReads />
      {revealed ? (
        <>
          {milestone ? <Celebration days={milestone} /> : <StreakHeadline streak={streak} fresh={stage === 'fresh'} />}
          <VerseCards shown={shown} overline="Today’s verse" fresh={stage === 'fresh'} />
          <WeekStrip
            today={today}
            caption={streak.best > streak.current ? bestSoFar(streak.best) : undefined}
            onPress={openHistory}
          />
          <ReminderInvitation />
        </>
      ) : (
        <>
          <Greeting streak={streakBefore} />
          {planned ? (
            <CoffeeCard key={attempt} reference={planned.reference} onServed={serve} />
          ) : (
            <NothingToPour known={planned === null} />
          )}
          <WeekStrip today={today} caption={encouragement(streakBefore)} onPress={openHistory} />
        </>
      )}
    </Screen>
  );
}

/** Each day gets a page of its own, so at midnight nothing of yesterday's pour is left. */
export function TodayScreen(): ReactElement {
  const today = useToday();
  return <DayPage key={today} today={today} />;
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  date: { flex: 1 },
});
