import type { TextStyle } from 'react-native';

/** Each weight is a family of its own, so `fontWeight` is never set: it would fake a bold on top. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  serif: 'PlayfairDisplay-Bold',
  serifRegular: 'PlayfairDisplay-Regular',
  serifItalic: 'PlayfairDisplay-BoldItalic',
} as const;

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
  caption: sans(fonts.medium, 12, 17),
  overline: { ...sans(fonts.semibold, 11, 16), letterSpacing: 2, textTransform: 'uppercase' },
  button: { ...sans(fonts.bold, 14, 20), letterSpacing: 1.2, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

/** How far a control's label follows the system's text size. What he reads and writes has no limit. */
export const LABEL_GROWTH = 1.5;

export type TextVariant = keyof typeof typography;
