import { paragraphsOf } from '@mens-social/core/scripture/paragraphs';
import { LinearGradient } from 'expo-linear-gradient';
import { Fragment, useCallback, useDeferredValue, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { Text } from '@/components/common/Text';
import { gradients, space } from '@/theme';
import { ParagraphText } from './ParagraphText';
import type { Selection } from './parts';
import type { Section } from './useSections';

/** How much of what comes before a highlighted passage is left in view. */
const LEAD_IN = 128;
/** Enough verses to fill a tall screen. The rest of the page is drawn just after them. */
const FIRST_VERSES = 12;

export interface PageProps {
  /** The verse of the first section to open at, where none is highlighted. */
  resumeAt?: number;
  /** Called as he scrolls, with the first verse of the paragraph at the top. */
  onReach?: (verse: number) => void;
  children?: ReactNode;
}

interface Props extends PageProps {
  sections: Section[];
  selection?: Selection;
  onSelect: (part: number, verse: number) => void;
}

export function Page({ sections, selection, onSelect, resumeAt, onReach, children }: Props): ReactElement {
  const highlighted = sections[0]?.highlighted[0];
  const start = highlighted ?? resumeAt;
  const paragraphs = useMemo(
    () => sections.map(({ verses }, part) => paragraphsOf(verses, part === 0 ? start : undefined)),
    [sections, start],
  );
  const isWhole = useDeferredValue(true, false);
  const lastOfFirstDraw = (start ?? sections[0]?.verses[0]?.number ?? 1) + FIRST_VERSES;

  const page = useRef<ScrollView>(null);
  const tops = useRef(new Map<number, number>());
  const hasScrolled = useRef(false);
  // The verse's position and the page's height arrive in either order, and scrolling needs both.
  const showStart = useCallback(() => {
    const top = start && start > 1 && !hasScrolled.current && tops.current.get(start);
    if (top) page.current?.scrollTo({ y: Math.max(0, top - (highlighted ? LEAD_IN : 0)), animated: false });
  }, [start, highlighted]);
  const onPlaced = useCallback(
    (verse: number, y: number) => {
      tops.current.set(verse, y);
      if (verse === start) showStart();
    },
    [start, showStart],
  );
  const onScroll: ScrollViewProps['onScroll'] = ({ nativeEvent: { contentOffset } }) => {
    hasScrolled.current = true;
    const passed = [...tops.current].filter(([, y]) => y <= contentOffset.y + space.md);
    onReach?.(Math.max(1, ...passed.map(([verse]) => verse)));
  };

  function draw(section: Section, part: number): ReactElement {
    const drawn = paragraphs[part]?.filter(({ runs }) => isWhole || runs[0].verse.number <= lastOfFirstDraw);
    return (
      <Fragment key={part}>
        {part > 0 && (
          <Text variant="heading" role="heading" aria-level={2} style={styles.laterTitle}>
            {section.reference}
          </Text>
        )}
        {drawn?.map((paragraph, index) => {
          const holdsSelected =
            selection?.part === part &&
            paragraph.runs.some(({ verse }) => selection.first <= verse.number && verse.number <= selection.last);
          return (
            <ParagraphText
              key={index}
              {...(holdsSelected && selection)}
              paragraph={paragraph}
              section={section}
              part={part}
              onSelect={onSelect}
              onPlaced={part === 0 && start ? onPlaced : undefined}
            />
          );
        })}
      </Fragment>
    );
  }

  return (
    <>
      <ScrollView
        ref={page}
        testID="page"
        tabIndex={0}
        indicatorStyle="white"
        contentContainerStyle={styles.content}
        onContentSizeChange={showStart}
        onScroll={onScroll}
        scrollEventThrottle={200}
      >
        {(isWhole ? sections : sections.slice(0, 1)).map(draw)}
        {isWhole && children}
      </ScrollView>
      <LinearGradient colors={gradients.toGround} style={styles.fade} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingBottom: space.lg },
  laterTitle: { marginTop: space.xl },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, height: space.lg, pointerEvents: 'none' },
});
