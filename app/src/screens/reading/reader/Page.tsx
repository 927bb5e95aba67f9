import { paragraphsOf, type Paragraph } from '@mens-social/core/scripture/paragraphs';
import { LinearGradient } from 'expo-linear-gradient';
import {
  Fragment,
  useCallback,
  useDeferredValue,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps, type Text as NativeText } from 'react-native';
import { Text } from '@/components/common/Text';
import { gradients, space } from '@/theme';
import { ParagraphText } from './ParagraphText';
import type { Selection } from './parts';
import type { Section } from './useSections';

/** How much of what comes before a highlighted passage is left in view. */
const LEAD_IN = 128;
/** Enough verses to fill a tall screen. This many on each side of the start are drawn first, and the rest just after. */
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
  const opensAt = start ?? sections[0]?.verses[0]?.number ?? 1;
  const isInFirstDraw = ({ runs }: Paragraph): boolean =>
    runs.some(({ verse }) => Math.abs(verse.number - opensAt) <= FIRST_VERSES);

  const page = useRef<ScrollView>(null);
  /** The first section's paragraphs that are drawn, by the verse that opens them. */
  const [placed] = useState(() => new Map<number, NativeText>());
  const showStart = useCallback(() => {
    const top = start && start > 1 && placed.get(start)?.offsetTop;
    if (top) page.current?.scrollTo({ y: Math.max(0, top - (highlighted ? LEAD_IN : 0)), animated: false });
  }, [start, highlighted, placed]);
  useLayoutEffect(showStart, [showStart, isWhole]);
  // A phone cannot scroll to a place until it knows the page's height.
  const hasItsHeight = useRef(false);
  const onContentSizeChange = (): void => {
    if (!hasItsHeight.current) showStart();
    hasItsHeight.current = isWhole;
  };
  const onScroll: ScrollViewProps['onScroll'] = ({ nativeEvent: { contentOffset } }) => {
    const passed = [...placed].filter(([, { offsetTop }]) => offsetTop <= contentOffset.y + space.md);
    onReach?.(Math.max(1, ...passed.map(([verse]) => verse)));
  };

  function draw(section: Section, part: number): ReactElement {
    return (
      <Fragment key={part}>
        {part > 0 && (
          <Text variant="heading" role="heading" aria-level={2} style={styles.laterTitle}>
            {section.reference}
          </Text>
        )}
        {paragraphs[part]?.map((paragraph, index) => {
          if (!isWhole && !isInFirstDraw(paragraph)) return null;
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
              placed={part === 0 && start ? placed : undefined}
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
        onContentSizeChange={onContentSizeChange}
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
