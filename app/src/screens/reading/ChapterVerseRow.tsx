import type { ChapterVerse } from '@mens-social/core/scripture/schemas';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { colors, sizes, space } from '@/theme';

interface Props {
  /** The chapter's. */
  title: string;
  verse: ChapterVerse;
  /** Part of the passage that he came from. */
  marked: boolean;
  picked: boolean;
  onPick: (title: string, number: number) => void;
  onLayout?: (event: LayoutChangeEvent) => void;
}

export const ChapterVerseRow = memo(function ChapterVerseRow(props: Props): ReactElement {
  const { title, verse, marked, picked, onPick, onLayout } = props;
  const { number, through, text, heading, opensParagraph } = verse;
  return (
    <View onLayout={onLayout} style={opensParagraph && !marked && styles.paragraph}>
      {heading && (
        <Text variant="small" color="gold" style={styles.heading}>
          {heading}
        </Text>
      )}
      <Touchable
        repeats
        role="checkbox"
        aria-checked={picked}
        testID={marked ? 'highlighted-verse' : undefined}
        pressScale={1}
        onPress={() => onPick(title, number)}
        style={[styles.verse, marked && styles.marked, picked && styles.picked]}
      >
        <Text variant="caption" color={marked || picked ? 'gold' : 'muted'} style={styles.number}>
          {through ? `${number}-${through}` : number}
        </Text>
        <Text variant="passage" style={styles.text}>
          {text}
        </Text>
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  paragraph: { marginTop: space.sm },
  heading: { marginVertical: space.sm },
  verse: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    gap: 10,
    marginHorizontal: -space.gutter,
    paddingVertical: 7,
    paddingLeft: 10,
    paddingRight: space.gutter,
    borderLeftWidth: 3,
    borderColor: 'transparent',
  },
  marked: { borderColor: colors.gold, backgroundColor: colors.goldTint },
  picked: { borderColor: colors.violetLight, backgroundColor: colors.violetDeep },
  number: { minWidth: 22, textAlign: 'right', lineHeight: 30 },
  text: { flex: 1, fontSize: 18 },
});
