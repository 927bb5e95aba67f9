import { useId, useLayoutEffect } from 'react';
import type { TextInputProps } from 'react-native';

function fitToText(id: string): void {
  const input = document.getElementById(id);
  const frame = input?.parentElement;
  if (!input || !frame) return;
  // The frame keeps its height while the input is measured, or the screen would lose its scroll position.
  frame.style.minHeight = `${frame.offsetHeight}px`;
  input.style.height = '0';
  input.style.height = `${input.scrollHeight}px`;
  frame.style.minHeight = '';
}

/** CSS can do this with `field-sizing`, but only from iOS 26.2. */
export function useGrowingInput({ multiline, value }: TextInputProps, textScale: number): TextInputProps {
  const id = useId();
  useLayoutEffect(() => fitToText(id), [id, value, textScale]);
  return multiline ? { id, onLayout: () => fitToText(id) } : {};
}
