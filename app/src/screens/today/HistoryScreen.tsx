import { MILESTONES, milestonesEarned } from '@mens-social/core/streak';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { BackHeader } from '../../components/Header';
import { MonthCalendar } from '../../components/MonthCalendar';
import { Screen } from '../../components/Screen';
import { StatStrip } from '../../components/StatStrip';
import { Text } from '../../components/Text';
import { useReadingStreak } from '../../hooks/useReading';
import type { ScreenProps } from '../../routes/types';
import { useToday } from '../../sync/clock';
import { useReading } from '../../store/reading';
import { LABEL_GROWTH, space } from '../../theme';
import { Medal } from './Medal';
import { encouragement, fullDate, twoLineDate } from './wording';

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
  return (
    <Screen header={<BackHeader title="Your reading" />}>
      <StatStrip
        stats={[
          { label: 'Current streak', value: streak.current },
          { label: 'Best streak', value: streak.best },
          { label: 'Days read', value: streak.totalDays },
        ]}
      />
      <MonthCalendar
        today={useToday()}
        filledLabel="read"
        isFilled={(day) => day in reads}
        canPress={(day) => day in reads}
        onPressDay={(date) => navigation.navigate('ReadingDay', { date })}
      />
      <Text variant="small" color="secondary" align="center">
        {streak.totalDays ? 'Tap a gold day to read it again.' : 'Each day that you read turns gold here.'}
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
