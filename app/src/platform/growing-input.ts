import type { TextInputProps } from 'react-native';

/** Props that make a multiline input as tall as its text, within its style's limits. On a phone it already is. */
export const useGrowingInput = (_input: TextInputProps, _textScale: number): TextInputProps => ({});
