import type { Entry } from '@mens-social/core/notes/entries';
import { VERSE_LIMITS } from '@mens-social/core/reading/schemas';
import { excerptOf } from '@mens-social/core/scripture/excerpt';
import { textLength } from '@mens-social/core/text';
import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Rationed } from '@/components/common/Rationed';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { Action, KeepAction, ShareAction } from '@/components/reading/ActionBar';
import { fullDate } from '@/components/reading/wording';
import { holdPassage } from '@/store/reading/scripture';
import { colors, radius, sizes, space } from '@/theme';
import type { Selection } from './parts';
import type { Section } from './useSections';

function Entries({ entries }: { entries: Entry[] }): ReactElement {
  const { navigate } = useNavigation();
  const draw = ({ id, day, text }: Entry): ReactElement => (
    <Touchable key={id} onPress={() => navigate('NoteEditor', { noteId: id })} style={styles.entry}>
      <Text variant="caption" color="gold">
        You wrote on {fullDate(day)}
      </Text>
      <Text variant="small" numberOfLines={2}>
        {text}
      </Text>
    </Touchable>
  );
  return (
    <ScrollView indicatorStyle="white" style={styles.entries}>
      <Rationed items={entries} first={10}>
        {(shown) => shown.map(draw)}
      </Rationed>
    </ScrollView>
  );
}

interface Props {
  section: Section;
  selection: Selection;
  onClear: () => void;
}

/** What he has written on the selected verses, and what he can do with them. */
export function SelectionBar({ section, selection: { first, last }, onClear }: Props): ReactElement {
  const { navigate } = useNavigation();
  const excerpt = excerptOf(section, first, last);
  const written = [...section.written].flatMap(([verse, entries]) => (first <= verse && verse <= last ? entries : []));
  const write = (): void =>
    void holdPassage(excerpt).then(() => navigate('NoteEditor', { verseReference: excerpt.reference }));
  return (
    <Card role="group" aria-label={excerpt.reference} aria-live="polite" style={styles.card}>
      {written.length > 0 && <Entries entries={[...new Set(written)]} />}
      <View style={styles.actions}>
        <Action inline icon={PenLine} caption="Write" label="Write in notebook" onPress={write} />
        {textLength(excerpt.text) > VERSE_LIMITS.text ? (
          <Text variant="caption" color="secondary" style={styles.tooLong}>
            Pick fewer verses to keep or share them.
          </Text>
        ) : (
          <>
            <KeepAction inline excerpt={excerpt} />
            <ShareAction inline excerpt={excerpt} />
          </>
        )}
        <IconButton icon={X} label="Clear the selection" onPress={onClear} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, borderRadius: radius.sheet, backgroundColor: colors.surface },
  actions: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.sm, paddingRight: space.xs },
  entries: { maxHeight: 168, marginHorizontal: space.gutter, borderBottomWidth: 1, borderColor: colors.hairline },
  entry: { minHeight: sizes.touch, paddingVertical: 10 },
  tooLong: { flex: 2 },
});
