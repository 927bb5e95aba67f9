import type { Paragraph, Run } from '@mens-social/core/scripture/paragraphs';
import PenLine from 'lucide-react-native/icons/pen-line';
import { Fragment, memo, type ReactElement } from 'react';
import { Text as Span, StyleSheet, type TextProps } from 'react-native';
import { Text } from '@/components/common/Text';
import { pressOnSpaceBar } from '@/platform/controls';
import { admitTap } from '@/platform/double-tap';
import { alpha, colors, fonts, space } from '@/theme';
import type { Section } from './useSections';

interface Props {
  paragraph: Paragraph;
  section: Section;
  /** The section's place on the page. */
  part: number;
  /** The selected verses, if any of them is in this paragraph. */
  first?: number;
  last?: number;
  onSelect: (part: number, verse: number) => void;
  /** If it opens a verse, it is kept here under that number while it is drawn, so that the page can measure it. */
  placed?: Map<number, Span>;
}

/** A paragraph or a line of poetry, whose verses he can select. */
export const ParagraphText = memo(function ParagraphText(props: Props): ReactElement {
  const { paragraph, section, part, first = Infinity, last = 0, onSelect, placed } = props;
  const { heading, isPoetry, isSpaced, runs } = paragraph;
  const [opening] = runs;
  const isSelected = (number: number): boolean => first <= number && number <= last;

  function place(text: Span | null): void {
    if (text) placed?.set(opening.verse.number, text);
    else placed?.delete(opening.verse.number);
  }

  function draw({ verse: { number, through }, text, opensVerse }: Run): ReactElement {
    const isHighlighted = section.highlighted.includes(number);
    const asCheckbox: TextProps = {
      role: 'checkbox',
      'aria-checked': isSelected(number),
      testID: isHighlighted ? 'highlighted-verse' : undefined,
      ...pressOnSpaceBar(() => onSelect(part, number)),
    };
    return (
      <Fragment key={number}>
        {number !== opening.verse.number && ' '}
        <Span
          {...(opensVerse && asCheckbox)}
          suppressHighlighting
          onPress={(event) => admitTap(event) && onSelect(part, number)}
          style={[isHighlighted && styles.highlighted, isSelected(number) && styles.selected]}
        >
          {opensVerse && (
            <Text variant="caption" color="gold" style={styles.number}>
              {`${through ? `${number}-${through}` : number}\u00a0`}
            </Text>
          )}
          {opensVerse && section.written.has(number) && (
            <PenLine
              role="img"
              aria-label="You wrote on this verse."
              size={15}
              color={colors.gold}
              style={styles.pen}
            />
          )}
          {text}
        </Span>
      </Fragment>
    );
  }

  // A phone's screen reader stops on the paragraph and not on its spans, so each verse is one of its actions.
  const actions = runs.map(({ verse: { number } }) => ({
    name: String(number),
    label: `${isSelected(number) ? 'Unselect' : 'Select'} verse ${number}${section.written.has(number) ? ', which you wrote on' : ''}`,
  }));

  return (
    <>
      {heading && (
        <Text variant="smallStrong" color="gold" style={styles.heading}>
          {heading}
        </Text>
      )}
      <Text
        variant="passage"
        accessibilityActions={actions}
        onAccessibilityAction={({ nativeEvent }) => onSelect(part, Number(nativeEvent.actionName))}
        ref={placed && opening.opensVerse ? place : undefined}
        style={[styles.text, isSpaced && !heading && styles.spaced, isPoetry && !opening.opensVerse && styles.indented]}
      >
        {runs.map(draw)}
      </Text>
    </>
  );
});

const styles = StyleSheet.create({
  heading: { marginTop: space.md, marginBottom: space.xs },
  text: { lineHeight: 32 },
  spaced: { marginTop: 12 },
  indented: { paddingLeft: space.xl },
  // A phone cannot raise a span, and sets the number on the line.
  number: { fontFamily: fonts.semibold, lineHeight: undefined, position: 'relative', top: -6 },
  pen: { marginRight: space.xs },
  highlighted: { backgroundColor: colors.violetDeep },
  selected: { backgroundColor: alpha(colors.gold, 0.24) },
});
