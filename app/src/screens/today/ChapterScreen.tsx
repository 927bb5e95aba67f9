import type { Chapter, ChapterVerse } from '@mens-social/core/scripture';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { BackHeader } from '../../components/Header';
import { Screen, useContentPadding } from '../../components/Screen';
import { SkeletonList } from '../../components/Skeleton';
import { ErrorState } from '../../components/States';
import { Text } from '../../components/Text';
import { useChapter } from '../../hooks/useReading';
import type { ScreenProps } from '../../routes/types';
import { colors, radius, space } from '../../theme';

/** How much of what comes before the passage is left in view. */
const LEAD_IN = 140;

interface RowProps {
  verse: ChapterVerse;
  highlighted: readonly number[];
  onLayout?: (event: LayoutChangeEvent) => void;
}

function VerseRow({ verse, highlighted, onLayout }: RowProps): ReactElement {
  const { number, text, heading, opensParagraph } = verse;
  const marked = highlighted.includes(number);
  const opens = !highlighted.includes(number - 1);
  const closes = !highlighted.includes(number + 1);
  return (
    <View onLayout={onLayout} style={opensParagraph && (!marked || opens) && styles.paragraph}>
      {heading && (
        <Text variant="small" color="gold" style={styles.heading}>
          {heading}
        </Text>
      )}
      <View
        testID={marked ? 'highlighted-verse' : undefined}
        style={[styles.verse, marked && [styles.marked, opens && styles.opens, closes && styles.closes]]}
      >
        <Text variant="caption" color={marked ? 'gold' : 'muted'} style={styles.number}>
          {number}
        </Text>
        <Text variant="body" color={marked ? 'text' : 'secondary'} selectable style={styles.text}>
          {text}
        </Text>
      </View>
    </View>
  );
}

function Verses({ chapter: { verses, highlighted } }: { chapter: Chapter }): ReactElement {
  const page = useRef<ScrollView>(null);
  const passageTop = useRef<number>(undefined);
  const found = useRef(false);
  // The passage's place and the page's height arrive in either order, and scrolling needs both.
  const showPassage = (): void => {
    if (found.current || passageTop.current === undefined) return;
    page.current?.scrollTo({ y: Math.max(0, passageTop.current - LEAD_IN), animated: false });
  };
  const placePassage = ({ nativeEvent }: LayoutChangeEvent): void => {
    passageTop.current = nativeEvent.layout.y;
    showPassage();
  };
  return (
    <ScrollView
      ref={page}
      tabIndex={0}
      contentContainerStyle={useContentPadding()}
      onContentSizeChange={showPassage}
      onScroll={() => (found.current = true)}
    >
      {verses.map((verse) => (
        <VerseRow
          key={verse.number}
          verse={verse}
          highlighted={highlighted}
          onLayout={verse.number === highlighted[0] ? placePassage : undefined}
        />
      ))}
    </ScrollView>
  );
}

export function ChapterScreen({ route }: ScreenProps<'Chapter'>): ReactElement {
  const { reference } = route.params;
  const { data: chapter, error, refetch } = useChapter(reference);
  const header = <BackHeader title={chapter?.title ?? reference} subtitle="World English Bible" />;
  return (
    <Screen header={header} scroll={!chapter}>
      {chapter && <Verses chapter={chapter} />}
      {!chapter && (error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <SkeletonList />)}
    </Screen>
  );
}

const styles = StyleSheet.create({
  paragraph: { marginTop: space.sm },
  heading: { marginBottom: space.sm },
  verse: {
    flexDirection: 'row',
    gap: space.sm,
    marginHorizontal: -space.sm,
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
  },
  marked: { backgroundColor: colors.goldTint },
  opens: { borderTopLeftRadius: radius.md, borderTopRightRadius: radius.md, paddingTop: 12 },
  closes: { borderBottomLeftRadius: radius.md, borderBottomRightRadius: radius.md, paddingBottom: 12 },
  number: { minWidth: 20, textAlign: 'right', lineHeight: 28 },
  text: { flex: 1, fontSize: 17, lineHeight: 28 },
});
