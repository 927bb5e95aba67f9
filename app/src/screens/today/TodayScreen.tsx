import type { Day } from '@mens-social/core/days';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useReadingStreak, useVerseOn } from '../../hooks/useReading';
import { useToday } from '../../sync/clock';
import { useHasPulledReading, usePlannedVerse, useReading } from '../../store/reading';
import { useConnection } from '../../sync/pull';
import { sizes, space } from '../../theme';
import { ReminderInvitation } from './ReminderInvitation';
import { Arrive } from './Arrive';
import { Celebration } from './Celebration';
import { CoffeeCard } from './CoffeeCard';
import { Greeting, StreakHeadline } from './Headline';
import { NoVerseCard } from './NoVerseCard';
import { RefusedReads } from './RefusedReads';
import { StreakFlame } from './StreakFlame';
import { useDocking } from './useDocking';
import { useServing } from './useServing';
import { VerseCards } from './VerseCards';
import { WeekStrip } from './WeekStrip';
import { bestSoFar, dayHeading, encouragement } from './wording';
import { WriteButton, WriteDock } from './WriteButton';

function NothingToPour({ known }: { known: boolean }): ReactElement {
  const online = useConnection((connection) => connection.online);
  if (!online) return <NoVerseCard why="offline" />;
  return known ? <NoVerseCard why="unwritten" /> : <Skeleton height={380} />;
}

function DayPage({ today }: { today: Day }): ReactElement {
  const navigation = useNavigation();
  const streak = useReadingStreak();
  const pulled = useHasPulledReading();
  const read = useReading((reading) => today in reading.reads);
  const planned = usePlannedVerse(today);
  const shown = useVerseOn(read ? today : undefined);
  const { stage, attempt, serve, milestone } = useServing(planned ?? undefined);
  const openHistory = (): void => navigation.navigate('History');

  // The words around the card hold still while the pot settles, so nothing moves under his thumb.
  const [streakBefore, setStreakBefore] = useState(streak);
  if (!read && streakBefore !== streak) setStreakBefore(streak);

  const revealed = read && stage !== 'settling';
  const fresh = stage === 'fresh';
  const verse = revealed ? shown.verse : undefined;
  const { docked, onLayout, onScroll } = useDocking();

  // With large text he scrolled down to reach the cup, and the verse starts at the top.
  const page = useRef<ScrollView>(null);
  useEffect(() => {
    if (fresh) page.current?.scrollTo({ y: 0, animated: false });
  }, [fresh]);

  const best = streak.best > streak.current ? bestSoFar(streak.best) : undefined;

  return (
    <>
      <Screen scrollRef={page} onScroll={onScroll}>
        <View onLayout={onLayout} style={styles.main}>
          <View style={styles.top}>
            <Text variant="overline" color="secondary" style={styles.date}>
              {dayHeading(today)}
            </Text>
            {pulled && <StreakFlame count={streak.current} lit={read} onPress={openHistory} />}
          </View>
          <RefusedReads />
          {revealed ? (
            <>
              {milestone ? <Celebration days={milestone} /> : <StreakHeadline streak={streak} fresh={fresh} />}
              <VerseCards shown={shown} overline="Today’s verse" fresh={fresh} />
              {verse && (
                <Arrive play={fresh} order={2} style={styles.write}>
                  {!docked && <WriteButton verse={verse} />}
                </Arrive>
              )}
            </>
          ) : (
            <>
              <Greeting streak={streakBefore} />
              {planned ? (
                <CoffeeCard key={attempt} reference={planned.reference} onServed={serve} />
              ) : (
                <NothingToPour known={planned === null} />
              )}
            </>
          )}
        </View>
        {pulled && (
          <WeekStrip today={today} caption={revealed ? best : encouragement(streakBefore)} onPress={openHistory} />
        )}
        {revealed && <ReminderInvitation />}
      </Screen>
      {verse && <WriteDock verse={verse} fresh={fresh} docked={docked} />}
    </>
  );
}

/** Each day gets a page of its own, so at midnight nothing of yesterday's pour is left. */
export function TodayScreen(): ReactElement {
  const today = useToday();
  return <DayPage key={today} today={today} />;
}

const styles = StyleSheet.create({
  main: { gap: space.md },
  write: { minHeight: sizes.control },
  top: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  date: { flex: 1 },
});
