import type { NotebookCounts } from '@mens-social/core/notes/entries';
import type { Selection } from '@mens-social/core/notes/search';
import { entryCount } from '@mens-social/core/notes/wording';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip } from '@/components/common/Chip';
import { sizes, space } from '@/theme';

interface Choice {
  label: string;
  count?: number;
  selection: Selection;
}

interface Props {
  counts: NotebookCounts;
  chosen: Selection;
  onChoose: (selection: Selection) => void;
}

export const selectionKey = ({ only, year, tagKey }: Selection): string => [only, year, tagKey].join(':');

/** "All", the answered, a chip per tag, and the pins. Tapping the chosen one again lets it go. */
export function FilterChips({ counts, chosen, onChoose }: Props): ReactElement | null {
  const maxWidth = Math.min(useWindowDimensions().width, sizes.column) - 2 * space.gutter;
  const every: Choice[] = [
    { label: 'All', selection: {} },
    { label: 'Answered', count: counts.answered, selection: { only: 'answered' } },
    ...counts.tags.map(({ key, name, count }) => ({ label: name, count, selection: { tagKey: key } })),
    { label: 'Pinned', count: counts.pinned, selection: { only: 'pinned' } },
  ];
  const choices = every.filter(({ count }) => count !== 0);
  if (choices.length === 1) return null;
  return (
    <FlatList
      horizontal
      data={choices}
      keyExtractor={({ selection }) => selectionKey(selection)}
      renderItem={({ item: { label, count, selection } }) => {
        const selected = selectionKey(selection) === selectionKey(chosen);
        return (
          <View style={{ maxWidth }}>
            <Chip
              label={label}
              count={count}
              // Read aloud, "2026 100" would be one number.
              aria-label={count && /\d$/.test(label) ? `${label}, ${entryCount(count)}` : undefined}
              selected={selected}
              onPress={() => onChoose(selected ? {} : selection)}
            />
          </View>
        );
      }}
      initialNumToRender={5}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.bleed}
      contentContainerStyle={styles.chips}
    />
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -space.gutter, flexGrow: 0 },
  chips: { paddingHorizontal: space.gutter, gap: space.sm, alignItems: 'center' },
});
