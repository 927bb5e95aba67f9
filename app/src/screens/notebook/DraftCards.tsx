import type { Day } from '@mens-social/core/days';
import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { shortDate } from '@/components/notes/wording';
import { Text } from '@/components/common/Text';
import { answerDrafts } from '@/store/notes/answers';
import { dayOfDraft, noteDrafts } from '@/store/notes/drafts';
import { useToday } from '@/sync/clock';
import { colors, LABEL_GROWTH, sizes, space } from '@/theme';

/** Every unfinished piece of writing, so that none is forgotten in an editor he never reopens. */
export function DraftCards(): ReactElement {
  const navigation = useNavigation();
  const drafts = [...noteDrafts.useAll()];
  const answers = answerDrafts.useAll();
  return (
    <>
      {drafts
        .sort(([, a], [, b]) => b.begunAt - a.begunAt)
        .map(([noteId, { origin, changes, ...begun }]) => (
          <DraftCard
            key={noteId}
            kind={origin.isNew ? 'Draft' : 'Unsaved edit'}
            day={dayOfDraft(begun)}
            reference={{ ...origin.opened, ...changes }.verse?.reference}
            text={changes.text?.trim() || origin.opened.text || 'No words yet'}
            onPress={() => navigation.navigate('NoteEditor', { noteId })}
          />
        ))}
      {[...answers].map(([noteId, { origin, changes, ...begun }]) => (
        <DraftCard
          key={noteId}
          kind="Unsaved answer"
          day={dayOfDraft(begun)}
          text={changes.text?.trim() || origin.entryText}
          onPress={() => navigation.navigate('NoteAnswer', { noteId })}
        />
      ))}
    </>
  );
}

interface Props {
  kind: string;
  day: Day;
  reference?: string | null;
  text: string;
  onPress: () => void;
}

function DraftCard({ kind, day, reference, text, onPress }: Props): ReactElement {
  const begun = shortDate(day, useToday());
  return (
    <Card onPress={onPress} style={styles.card}>
      <PencilLine size={sizes.icon} color={colors.gold} />
      <View style={styles.words}>
        <Text variant="overline" maxFontSizeMultiplier={LABEL_GROWTH}>
          {[kind, begun, reference?.replaceAll(' ', '\u00a0')].filter(Boolean).join(' · ')}
        </Text>
        <Text variant="small" color="secondary" numberOfLines={2}>
          {text}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderStyle: 'dashed',
    borderColor: colors.goldEdgeStrong,
    borderTopColor: colors.goldEdgeStrong,
  },
  words: { flex: 1, gap: space.xs },
});
