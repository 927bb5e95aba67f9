import type { Streak } from '@mens-social/core/reading/schemas';
import { RECENT_DAYS } from '@mens-social/core/reading/streak';
import { countOf } from '@mens-social/core/text';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FullCup } from '@/components/art/FullCup';
import { Text } from '@/components/common/Text';
import { useHour } from '@/hooks/useHour';
import type { ReadingStreak } from '@/hooks/useReading';
import { useMe } from '@/store/accounts/account';
import { space } from '@/theme';
import { Arrive } from '@/components/common/Arrive';
import { distanceToGo, greeting, hasLapsed } from '@/components/reading/wording';

/** On a screen shorter than this, the greeting makes room for the coffee. */
const SHORT_SCREEN = 720;

export function Greeting({ streak }: { streak: Streak }): ReactElement {
  const { displayName } = useMe();
  const short = useWindowDimensions().height < SHORT_SCREEN;
  return (
    <View style={styles.words}>
      <Text variant={short ? 'title' : 'display'} role="heading" numberOfLines={3}>
        {greeting(useHour(), displayName)}
      </Text>
      <Text variant="flourish">{hasLapsed(streak) ? 'Good to have you back.' : 'The pot is on.'}</Text>
    </View>
  );
}

export function StreakHeadline({ streak, fresh }: { streak: ReadingStreak; fresh: boolean }): ReactElement {
  // Just after a slip, the month behind him says more than the milestone ahead.
  const slipped = streak.current < 7 && streak.recentDays > 2 * streak.current;
  return (
    <Arrive play={fresh} style={styles.served}>
      <View style={[styles.words, styles.beside]}>
        <Text variant="display" role="heading" aria-live="polite">
          {countOf(streak.current, 'day')}
        </Text>
        <Text variant="flourish">
          {slipped ? `${streak.recentDays} mornings in the last ${RECENT_DAYS}.` : distanceToGo(streak.current)}
        </Text>
      </View>
      <FullCup height={96} fresh={fresh} />
    </Arrive>
  );
}

/** Takes the streak's place, and no more room, when midnight passes while he reads. */
export function NewDayHeadline(): ReactElement {
  return (
    <View style={styles.served}>
      <View style={[styles.words, styles.beside]}>
        <Text variant="display" role="heading" aria-live="polite">
          A new day
        </Text>
        <Text variant="flourish">Its cup is waiting below.</Text>
      </View>
      <FullCup height={96} fresh={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  words: { gap: space.xs, paddingBottom: space.xs },
  beside: { flex: 1 },
  served: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm, marginTop: -space.sm },
});
