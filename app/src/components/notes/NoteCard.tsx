import type { Entry } from '@mens-social/core/notes/entries';
import { ownWords } from '@mens-social/core/notes/search';
import { foldText } from '@mens-social/core/text';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { Text } from '@/components/common/Text';
import { useToday } from '@/sync/clock';
import { noteRecords } from '@/store/notes/notebook';
import { colors, LABEL_GROWTH, space } from '@/theme';
import { AnswerLines } from './AnswerLines';
import { highlighted } from './highlighted';
import { dayInMonth, shortDate } from './wording';

interface Props extends AccessibilityProps {
  entry: Entry;
  onPress: () => void;
  /** Search words to highlight. */
  words?: readonly string[];
  /** The linked verse's words, which are shown if a search word is only there. */
  verseText?: string;
  /** It stands under no month's heading. */
  alone?: boolean;
  /** It is what he came for. */
  feature?: boolean;
}

const MARK_SIZE = 14;

export function NoteCard({ entry, onPress, words = [], verseText, alone, ...rest }: Props): ReactElement {
  const today = useToday();
  const write = noteRecords.writes.useWrite(entry.id);
  const { tag, verse } = entry;
  const tagMatches = tag !== null && words.some((word) => foldText(tag).includes(word));
  const foundInVerse =
    verseText && words.some((word) => !ownWords(entry).includes(word) && foldText(verseText).includes(word));
  return (
    <Card testID="entry" onPress={onPress} style={styles.card} {...rest}>
      <Text variant="body">{highlighted(entry.text, words)}</Text>
      <AnswerLines entry={entry} words={words} />
      {foundInVerse ? (
        <Text variant="small" color="secondary" style={styles.verse}>
          {highlighted(verseText, words)}
        </Text>
      ) : null}
      <View style={styles.details}>
        {verse?.reference ? (
          <Text variant="smallStrong" color="gold">
            {highlighted(verse.reference, words)}
          </Text>
        ) : null}
        <View style={[styles.details, styles.rest]}>
          {tag !== null && <Chip label={tag} tone={tagMatches ? 'gold' : undefined} />}
          <View style={styles.marks}>
            {write && write.state !== 'refused' && (
              <View role="img" aria-label="Not sent yet">
                <CloudUpload size={MARK_SIZE} color={colors.muted} />
              </View>
            )}
            {entry.pinned && (
              <View role="img" aria-label="Pinned">
                <Pin size={MARK_SIZE} color={colors.gold} fill={colors.gold} />
              </View>
            )}
            <Text variant="caption" color="muted" maxFontSizeMultiplier={LABEL_GROWTH}>
              {(alone ? shortDate : dayInMonth)(entry.day, today)}
            </Text>
          </View>
        </View>
      </View>
      {write?.state === 'refused' && (
        <View style={styles.refusal}>
          <CircleAlert size={MARK_SIZE + 2} color={colors.error} />
          <Text variant="small" color="error" style={styles.reason}>
            Only on this phone. {write.refusal}
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  verse: { paddingLeft: space.sm + space.xs, borderLeftWidth: 3, borderColor: colors.violet },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm, rowGap: space.xs },
  // The tag and the day wrap together, so that the day is not left on a line of its own.
  rest: { flexGrow: 1, maxWidth: '100%' },
  marks: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginLeft: 'auto' },
  refusal: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  reason: { flex: 1 },
});
