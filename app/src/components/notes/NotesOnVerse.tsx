import type { Entry } from '@mens-social/core/notes/entries';
import type { DailyVerse } from '@mens-social/core/reading/schemas';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNotesOnVerse } from '@/hooks/useNotes';
import { colors, LABEL_GROWTH, sizes, space } from '@/theme';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { AnswerLines } from './AnswerLines';

/** What he wrote on a day, or about that day's verse. Draws nothing if there is none, or the notebook is locked. */
export function NotesOnVerse({ verse }: { verse: Pick<DailyVerse, 'date' | 'reference'> }): ReactElement | null {
  const navigation = useNavigation();
  const notes = useNotesOnVerse(verse.date);
  if (notes.length === 0) return null;
  const write = (): void =>
    navigation.navigate('NoteEditor', { verseDate: verse.date, verseReference: verse.reference });
  return (
    <Card testID="what-you-wrote" style={styles.card}>
      <View style={styles.top}>
        <Text variant="overline" role="heading" aria-level={2} maxFontSizeMultiplier={LABEL_GROWTH}>
          What you wrote
        </Text>
        <IconButton icon={Plus} color="gold" label="Write in notebook" onPress={write} />
      </View>
      {notes.map((entry, place) => (
        <Note key={entry.id} entry={entry} first={place === 0} under={verse.reference} />
      ))}
    </Card>
  );
}

interface NoteProps {
  entry: Entry;
  first: boolean;
  /** The passage above the card. An entry on any other names its own. */
  under: string;
}

const Note = memo(function Note({ entry, first, under }: NoteProps) {
  const navigation = useNavigation();
  const reference = entry.verse?.reference ?? under;
  return (
    <Touchable
      onPress={() => navigation.navigate('NoteEditor', { noteId: entry.id })}
      style={[styles.entry, !first && styles.later]}
    >
      {reference !== under && (
        <Text variant="smallStrong" color="gold">
          On {reference}
        </Text>
      )}
      <Text>{entry.text}</Text>
      <AnswerLines entry={entry} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.gutter, paddingVertical: space.xs },
  top: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', marginRight: -space.sm },
  entry: { minHeight: sizes.touch, gap: space.sm, paddingBottom: space.sm + space.xs },
  later: { paddingTop: space.sm + space.xs, borderTopWidth: 1, borderColor: colors.hairline },
});
