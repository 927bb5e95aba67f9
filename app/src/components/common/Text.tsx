import { contained } from '@mens-social/core/text';
import { Children, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { useTextScale } from '@/hooks/useTextScale';
import { colors, LABEL_GROWTH, scaledType, typography, type ColorName, type TextVariant } from '@/theme';

interface Props extends TextProps {
  ref?: Ref<NativeText>;
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

const GOLDEN: TextVariant[] = ['overline', 'flourish'];

/** Type that is already large grows less with the text size, so that a word still fits a line. */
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

/** Text is scaled here and not by the system, which knows neither his own choice nor a browser's setting. */
export function Text({
  variant = 'body',
  color,
  align,
  allowFontScaling = true,
  maxFontSizeMultiplier = GROWTH[variant],
  style,
  children,
  ...rest
}: Props): ReactElement {
  const scale = useTextScale(allowFontScaling ? (maxFontSizeMultiplier ?? undefined) : 1);
  const ink = colors[color ?? (GOLDEN.includes(variant) ? 'gold' : 'text')];
  const look = [typography[variant], { color: ink, textAlign: align }, style];
  return (
    <NativeText
      aria-level={rest.role === 'heading' ? 1 : undefined}
      {...rest}
      allowFontScaling={false}
      style={scale === 1 ? look : [look, scaledType(StyleSheet.flatten(look), scale)]}
    >
      {Array.isArray(children) ? Children.map(children, contain) : contain(children)}
    </NativeText>
  );
}
