import type { TextStyle } from 'react-native';
import { fonts } from './fonts';

const sans = (fontFamily: string, fontSize: number, lineHeight: number): TextStyle => ({
  fontFamily,
  fontSize,
  lineHeight,
});

const serif = (fontFamily: string, fontSize: number, lineHeight: number): TextStyle => ({
  ...sans(fontFamily, fontSize, lineHeight),
  fontVariant: ['lining-nums'],
});

export const typography = {
  hero: serif(fonts.serif, 44, 52),
  display: serif(fonts.serif, 36, 44),
  title: serif(fonts.serif, 24, 31),
  heading: serif(fonts.serif, 19, 26),
  figure: serif(fonts.serif, 28, 34),
  scripture: serif(fonts.serifItalic, 22, 33),
  passage: serif(fonts.serifRegular, 19, 29),
  flourish: serif(fonts.serifItalic, 18, 25),
  body: sans(fonts.regular, 16, 26),
  bodyStrong: sans(fonts.semibold, 16, 24),
  small: sans(fonts.regular, 14, 21),
  smallStrong: sans(fonts.semibold, 14, 21),
  caption: sans(fonts.medium, 13, 18),
  overline: { ...sans(fonts.semibold, 12, 16), letterSpacing: 1.4, textTransform: 'uppercase' },
  button: { ...sans(fonts.bold, 14, 20), letterSpacing: 1.2, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

/** How far a control's label grows with the text size. What he reads and writes has no limit. */
export const LABEL_GROWTH = 1.5;

/** The size and line height of a style at `scale` times their own. */
export const scaledType = ({ fontSize, lineHeight }: TextStyle, scale: number): TextStyle => ({
  fontSize: fontSize && fontSize * scale,
  lineHeight: lineHeight && lineHeight * scale,
});

export type TextVariant = keyof typeof typography;
