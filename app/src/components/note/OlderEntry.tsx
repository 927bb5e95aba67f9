import { type Recall, recallFor } from '@mens-social/core/notes-recall';
import type { DailyVerse } from '@mens-social/core/reading';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useNotes } from '../../hooks/useNotes';
import { LABEL_GROWTH, space } from '../../theme';
import { Card } from '../Card';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { AnswerLines } from './AnswerLines';

const HEADINGS: Record<Recall['reason'], (age: string) => string> = {
  passage: (age) => `${age}, on this passage`,
  day: (age) => `${age} you wrote`,
  pin: (age) => `Pinned · ${age}`,
};

/** The one older entry that comes back once he has read `verse`. Draws nothing if none does, or the notebook is locked. */
export function OlderEntry({ verse }: { verse: Pick<DailyVerse, 'date' | 'reference'> }): ReactElement | null {
  const navigation = useNavigation();
  const { entries } = useNotes();
  const { date, reference } = verse;
  const recall = useMemo(() => recallFor(entries, date, reference), [entries, date, reference]);
  if (!recall) return null;
  const { entry, reason, age } = recall;
  return (
    <Card testID="older-entry" style={styles.lines}>
      <Touchable onPress={() => navigation.navigate('NoteEditor', { noteId: entry.id })} style={styles.lines}>
        <Text variant="overline" maxFontSizeMultiplier={LABEL_GROWTH}>
          {HEADINGS[reason](age)}
        </Text>
        <Text>{entry.text}</Text>
        <AnswerLines entry={entry} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.sm },
});
