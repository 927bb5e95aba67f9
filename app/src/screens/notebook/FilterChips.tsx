import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { space } from '../../theme';
import type { ChipChoice, NotebookFilter } from './useNotebookFilter';

interface Choice extends ChipChoice {
  label: string;
}

/** "All", the pins, and a chip per tag. Tapping the chosen one again lets it go. */
export function FilterChips({ filter }: { filter: NotebookFilter }): ReactElement | null {
  const { tags, pinnedCount, chip, choose } = filter;
  const choices: Choice[] = [
    { label: 'All' },
    ...(pinnedCount > 0 ? [{ label: `Pinned ${pinnedCount}`, pinnedOnly: true }] : []),
    ...tags.map(({ key, name, count }) => ({ label: `${name} ${count}`, tagKey: key })),
  ];
  if (choices.length === 1) return null;
  return (
    <FlatList
      horizontal
      data={choices}
      keyExtractor={({ tagKey, pinnedOnly }) => `${pinnedOnly ? 'pins' : 'tag'}:${tagKey ?? ''}`}
      renderItem={({ item }) => {
        const selected = item.tagKey === chip.tagKey && item.pinnedOnly === chip.pinnedOnly;
        return (
          <Chip
            label={item.label}
            icon={item.pinnedOnly ? Pin : undefined}
            selected={selected}
            onPress={() => choose(selected ? {} : item)}
          />
        );
      }}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.bleed}
      contentContainerStyle={styles.chips}
    />
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -space.gutter, flexGrow: 0 },
  chips: { paddingHorizontal: space.gutter, gap: space.sm },
});
