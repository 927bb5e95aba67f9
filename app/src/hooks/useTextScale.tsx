import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useSystemTextScale } from '@/platform/text-scale';
import { useTextSize } from '@/store/text-size';

/** About the largest size that iOS offers. */
const LARGEST_SCALE = 3.5;

const TextScale = createContext(1);

/** Multiplies the system's text size by his own choice. Text never shrinks below the theme's sizes. */
export function TextScaleProvider({ children }: { children: ReactNode }): ReactElement {
  const scale = Math.max(1, useSystemTextScale()) * useTextSize();
  return <TextScale value={Math.min(scale, LARGEST_SCALE)}>{children}</TextScale>;
}

/** How many times its usual size text is drawn, up to `limit`. Use it in place of the window's `fontScale`. */
export const useTextScale = (limit = Infinity): number => Math.min(useContext(TextScale), limit);
