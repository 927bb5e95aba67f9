import { contained } from '@mens-social/core/text';
import { Children, type ReactElement, type ReactNode } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { colors, LABEL_GROWTH, typography, type ColorName, type TextVariant } from '@/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

const GOLDEN: TextVariant[] = ['overline', 'flourish'];

/** Type that is already large grows less with the system's text size, so that a word still fits a line. */
const GROWTH: Partial<Record<TextVariant, number>> = {
  hero: 1.2,
  display: 1.3,
  figure: 1.4,
  title: 1.5,
  heading: 1.6,
  scripture: 1.6,
  flourish: 1.6,
  button: LABEL_GROWTH,
};

const contain = (child: ReactNode): ReactNode => (typeof child === 'string' ? contained(child) : child);

export function Text({ variant = 'body', color, align, style, children, ...rest }: Props): ReactElement {
  const ink = colors[color ?? (GOLDEN.includes(variant) ? 'gold' : 'text')];
  return (
    <NativeText
      aria-level={rest.role === 'heading' ? 1 : undefined}
      maxFontSizeMultiplier={GROWTH[variant]}
      {...rest}
      style={[typography[variant], { color: ink, textAlign: align }, style]}
    >
      {Array.isArray(children) ? Children.map(children, contain) : contain(children)}
    </NativeText>
  );
}
