// The system's font draws text until ours has arrived, and any character that ours lacks.
const sans = (family: string): string => `${family}, system-ui, sans-serif`;
const serif = (family: string): string => `${family}, Georgia, serif`;

/** `scripts/web-fonts.ts` declares these families. */
export const fonts = {
  regular: sans('Inter-Regular'),
  medium: sans('Inter-Medium'),
  semibold: sans('Inter-SemiBold'),
  bold: sans('Inter-Bold'),
  serif: serif('PlayfairDisplay-Bold'),
  serifRegular: serif('PlayfairDisplay-Regular'),
  serifItalic: serif('PlayfairDisplay-BoldItalic'),
};
