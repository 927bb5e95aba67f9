import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useNoteDrafts } from '../../store/note-drafts';
import { colors, LABEL_GROWTH, sizes, space } from '../../theme';

/** Every unfinished piece of writing, so that none is forgotten in an editor he never reopens. */
export function DraftCards(): ReactElement {
  const navigation = useNavigation();
  const drafts = useNoteDrafts((state) => state.drafts);
  return (
    <>
      {Object.entries(drafts).map(([key, { target, writing, opened }]) => (
        <Card key={key} onPress={() => navigation.navigate('NoteEditor', target)} style={styles.card}>
          <PencilLine size={sizes.icon} color={colors.gold} />
          <View style={styles.words}>
            <Text variant="overline" maxFontSizeMultiplier={LABEL_GROWTH}>
              {[opened ? 'Unsaved edit' : 'Draft', writing.verse?.reference?.replaceAll(' ', '\u00a0')]
                .filter(Boolean)
                .join(' · ')}
            </Text>
            <Text variant="small" color="secondary" numberOfLines={2}>
              {writing.text.trim() || opened?.text}
            </Text>
          </View>
        </Card>
      ))}
    </>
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
