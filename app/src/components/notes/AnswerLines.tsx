import type { Entry } from '@mens-social/core/notes/entries';
import { waitFor } from '@mens-social/core/notes/wording';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '@/sync/clock';
import { colors, LABEL_GROWTH, space } from '@/theme';
import { Text } from '@/components/common/Text';
import { highlighted } from './highlighted';
import { dayAndMonth } from './wording';

interface Props {
  entry: Pick<Entry, 'day' | 'answer'>;
  words?: readonly string[];
}

/** When an entry was answered, how long that took, and how. Draws nothing for one that still waits. */
export function AnswerLines({ entry: { day, answer }, words }: Props): ReactElement | null {
  const today = useToday();
  if (!answer) return null;
  return (
    <View testID="answer" style={styles.answer}>
      <View style={styles.heading}>
        <CircleCheck size={14} color={colors.gold} />
        <Text variant="overline" maxFontSizeMultiplier={LABEL_GROWTH} style={styles.wait}>
          Answered · {waitFor(day, answer.date)}
        </Text>
      </View>
      <View style={styles.words}>
        {answer.text ? (
          <Text variant="small" color="secondary" style={styles.sentence}>
            {highlighted(answer.text, words)}
          </Text>
        ) : null}
        <Text variant="caption" color="muted" maxFontSizeMultiplier={LABEL_GROWTH}>
          {dayAndMonth(answer.date, today)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { gap: space.xs, paddingLeft: space.sm + space.xs, borderLeftWidth: 3, borderColor: colors.gold },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  wait: { flex: 1, letterSpacing: 1.4 },
  words: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  sentence: { maxWidth: '100%' },
});
