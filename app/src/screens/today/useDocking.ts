import { useRef, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { space } from '@/theme';

interface Docking {
  docked: boolean;
  /** For the view that starts the page and ends with the button's own place. */
  onLayout: (event: LayoutChangeEvent) => void;
  onScroll: ScrollViewProps['onScroll'];
}

/** Whether a button's own place is still below the fold, so that it must wait for him above the tab bar. */
export function useDocking(): Docking {
  const { top } = useSafeAreaInsets();
  const fold = useWindowDimensions().height - top - useBottomClearance() - space.sm;
  const [foot, setFoot] = useState(0);
  const scrolled = useRef(0);
  const [offset, setOffset] = useState(0);
  const dockedAt = (y: number): boolean => foot - y > fold;
  return {
    docked: dockedAt(offset),
    onLayout: ({ nativeEvent: { layout } }) => {
      setFoot(layout.y + layout.height);
      setOffset(scrolled.current);
    },
    // The page is drawn again only when the button changes place.
    onScroll: ({ nativeEvent: { contentOffset } }) => {
      scrolled.current = contentOffset.y;
      if (dockedAt(contentOffset.y) !== dockedAt(offset)) setOffset(contentOffset.y);
    },
  };
}
