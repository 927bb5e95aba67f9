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
