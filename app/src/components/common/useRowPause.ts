import { useLayoutEffect, useRef } from 'react';
import { create } from 'zustand';

/** Long enough for him to see that the list has moved. */
const PAUSE_MS = 800;

const usePaused = create(() => false);
let timer: ReturnType<typeof setTimeout> | undefined;

function pause(): void {
  clearTimeout(timer);
  usePaused.setState(true);
  timer = setTimeout(() => usePaused.setState(false), PAUSE_MS);
}

/**
 * When a button removes its row, the next row's button slides under the finger. So all such buttons are disabled
 * briefly when one is pressed, and again when its row goes, which may have to wait for the server.
 */
export function useRowPause(removesRow: boolean): { paused: boolean; notePress: () => void } {
  const pressed = useRef(false);
  useLayoutEffect(
    () => () => {
      if (pressed.current) pause();
    },
    [],
  );
  return {
    paused: usePaused((paused) => removesRow && paused),
    notePress() {
      pressed.current = removesRow;
      if (removesRow) pause();
    },
  };
}
