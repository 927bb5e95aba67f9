import type { Recall } from '@mens-social/core/notes/recall';
import type { DailyVerse } from '@mens-social/core/reading/schemas';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecall } from '@/hooks/useNotes';
import { writeNote } from '@/store/notes/edits';
import { LABEL_GROWTH, space } from '@/theme';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { toast, toastError } from '@/components/common/toast';
import { Touchable } from '@/components/common/Touchable';
import { AnswerLines } from './AnswerLines';

const HEADINGS: Record<Recall['reason'], (age: string) => string> = {
  passage: (age) => `${age}, on this passage`,
  day: (age) => `${age} you wrote`,
  pin: (age) => `Pinned · ${age}`,
};

/** The one older entry that comes back once he has read `verse`. Draws nothing if none does, or the notebook is locked. */
export function OlderEntry({ verse }: { verse: Pick<DailyVerse, 'date' | 'reference'> }): ReactElement | null {
  return <RecallCard {...useRecall(verse.date, verse.reference)} />;
}

/** Memoised, so that saving another entry does not draw it again. */
const RecallCard = memo(function RecallCard({ entry, reason, age }: Partial<Recall>) {
  const navigation = useNavigation();
  // A man who has just sent one memory away is not handed the next.
  const [resting, setResting] = useState(false);
  const allow = useMutation({
    mutationFn: ({ id, resurface }: { id: string; resurface: boolean }) => writeNote(id, { resurface }),
    onMutate: ({ resurface }) => setResting(!resurface),
    onSuccess(_, { id, resurface }): void {
      const action = { label: 'Undo', onPress: () => allow.mutate({ id, resurface: true }) };
      if (!resurface) toast('It stays in your notebook, and will not come back', { action });
    },
    onError(error) {
      setResting(false);
      toastError(error);
    },
  });
  if (!entry || !reason || !age || resting) return null;

  const noteId = entry.id;
  return (
    <Card testID="older-entry" style={styles.card}>
      <Touchable onPress={() => navigation.navigate('NoteEditor', { noteId })} style={styles.lines}>
        <Text variant="overline" maxFontSizeMultiplier={LABEL_GROWTH}>
          {HEADINGS[reason](age)}
        </Text>
        <Text>{entry.text}</Text>
        <AnswerLines entry={entry} />
      </Touchable>
      <View style={styles.choices}>
        {!entry.answer && (
          <Button
            variant="outlined"
            compact
            icon={CircleCheck}
            label="Mark answered"
            onPress={() => navigation.navigate('NoteAnswer', { noteId })}
          />
        )}
        <Button
          variant="text"
          compact
          label="Never show again"
          onPress={() => allow.mutate({ id: noteId, resurface: false })}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.sm + space.xs, padding: space.gutter },
  lines: { gap: space.sm },
  choices: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.xs },
});
