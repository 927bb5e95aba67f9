import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';
import { Text } from '@/components/common/Text';

/** The most characters that still read well in bold italic. */
const SHORT_VERSE = 100;

export const isShortVerse = (text: string): boolean => text.length <= SHORT_VERSE;

/** A short verse is set as a motto. A longer one is set upright and regular, for reading. */
export function ScriptureText({ children, ...rest }: TextProps & { children: string }): ReactElement {
  return (
    <Text variant={isShortVerse(children) ? 'scripture' : 'passage'} {...rest}>
      {children}
    </Text>
  );
}
