import { type TagCount, tagKeyOf } from '@mens-social/core/notes/entries';
import { foldText } from '@mens-social/core/text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/common/Chip';
import { space } from '@/theme';

interface Props {
  tags: TagCount[];
  /** What the tag field holds. */
  typed: string;
  /** Offer every tag, whatever has been typed. */
  unfiltered?: boolean;
  onPick: (tag: string) => void;
}

const MOST_SHOWN = 8;

/** His own tags, most used first and narrowed as he types. Tapping the chosen one clears the field. */
export function TagSuggestions({ tags, typed, unfiltered, onPick }: Props): ReactElement | null {
  const key = tagKeyOf(typed);
  const wanted = unfiltered || tags.some((tag) => tag.key === key) ? '' : foldText(key);
  const shown = tags.filter((tag) => foldText(tag.key).includes(wanted)).slice(0, unfiltered ? undefined : MOST_SHOWN);
  if (shown.length === 0) return null;
  return (
    <View role="group" aria-label="Your tags" style={styles.chips}>
      {shown.map((tag) => (
        <Chip
          key={tag.key}
          label={tag.name}
          selected={tag.key === key}
          onPress={() => onPick(tag.key === key ? '' : tag.name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
