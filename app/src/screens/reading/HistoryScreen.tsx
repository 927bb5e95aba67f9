import { MILESTONES, milestonesEarned } from '@mens-social/core/reading/streak';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { Card } from '@/components/common/Card';
import { BackHeader } from '@/components/common/Header';
import { MonthCalendar } from '@/components/common/MonthCalendar';
import { Screen } from '@/components/common/Screen';
import { StatStrip } from '@/components/common/StatStrip';
import { Text } from '@/components/common/Text';
import { useReadingStreak } from '@/hooks/useReading';
import type { ScreenProps } from '@/routes/types';
import { useToday } from '@/sync/clock';
import { useReading } from '@/store/reading/reads';
import { LABEL_GROWTH, space } from '@/theme';
import type { Month } from '@/utils/month-grid';
import { Medal } from '@/components/reading/Medal';
import { useFirstDay } from '@/components/reading/useFirstDay';
import { encouragement, fullDate, recentMornings, twoLineDate } from '@/components/reading/wording';
import { YearGlance } from './YearGlance';

function Milestones({ caption }: { caption: string }): ReactElement {
  const earned = milestonesEarned(useReading((reading) => reading.runs));
  return (
    <Card style={styles.milestones}>
      <Text variant="overline" role="heading">
        Milestones
      </Text>
      <View style={styles.medals}>
        {MILESTONES.map((days) => {
          const date = earned.find(({ milestone }) => milestone === days)?.date;
          const label = `${days} days: ${date ? `reached on ${fullDate(date)}` : 'still ahead'}`;
          return (
            <View key={days} accessible role="img" aria-label={label} style={styles.medal}>
              <Medal days={days} size={56} earned={Boolean(date)} />
              <Text
                variant="caption"
                color={date ? 'secondary' : 'muted'}
                align="center"
                maxFontSizeMultiplier={LABEL_GROWTH}
              >
                {date ? twoLineDate(date) : 'days'}
              </Text>
            </View>
          );
        })}
      </View>
      <Text variant="small" color="secondary" align="center">
        {caption}
      </Text>
    </Card>
  );
}

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactElement {
  const streak = useReadingStreak();
  const reads = useReading((reading) => reading.reads);
  const [today, firstDay] = [useToday(), useFirstDay()];
  const page = useRef<ScrollView>(null);
  const calendarTop = useRef(0);
  const [turned, setTurned] = useState<{ month?: Month; times: number }>({ times: 0 });
  const turnTo = (month: Month): void => {
    setTurned({ month, times: turned.times + 1 });
    page.current?.scrollTo({ y: calendarTop.current - space.xxl });
  };
  const subtitle = streak.recentDays ? recentMornings(streak.recentDays, firstDay, today) : undefined;
  return (
    <Screen header={<BackHeader title="Your reading" subtitle={subtitle} />} scrollRef={page}>
      <StatStrip
        stats={[
          { label: 'Current streak', value: streak.current },
          { label: 'Best streak', value: streak.best },
          { label: 'Days read', value: streak.totalDays },
        ]}
      />
      <YearGlance firstDay={firstDay} today={today} onPressMonth={turnTo} />
      <View onLayout={({ nativeEvent }) => (calendarTop.current = nativeEvent.layout.y)}>
        <MonthCalendar
          key={turned.times}
          initialMonth={turned.month}
          today={today}
          filledLabel="read"
          isFilled={(day) => day in reads}
          isDimmed={(day) => day < firstDay}
          canPress={(day) => day in reads || (day >= firstDay && day < today)}
          onPressDay={(date) => navigation.navigate('ReadingDay', { date })}
        />
      </View>
      <Text variant="small" color="secondary" align="center">
        {streak.totalDays ? 'Tap any past day to read its verse.' : 'Each day that you read turns gold here.'}
      </Text>
      <Milestones caption={encouragement(streak)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  milestones: { gap: space.md },
  medals: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: space.md },
  medal: { width: '25%', alignItems: 'center', gap: space.xs },
});
