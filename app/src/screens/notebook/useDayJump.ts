import type { Day } from '@mens-social/core/days';
import type { NotebookRow } from '@mens-social/core/notes/search';
import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useState } from 'react';

const GLOW_MS = 4000;

/** Scrolls the list to a day, and names that day for a moment so that its entries can stand out. */
export function useDayJump(
  list: RefObject<FlashListRef<NotebookRow> | null>,
  rows: readonly NotebookRow[],
): [shown: Day | undefined, jumpTo: (day: Day) => void] {
  const [shown, setShown] = useState<Day>();
  useEffect(() => {
    if (!shown) return;
    const fading = setTimeout(() => setShown(undefined), GLOW_MS);
    return () => clearTimeout(fading);
  }, [shown]);

  function jumpTo(day: Day): void {
    const ofDay = rows.filter((row) => typeof row !== 'string').filter((entry) => entry.day === day);
    const first = ofDay.find((entry) => !entry.pinned) ?? ofDay[0];
    if (!first) return;
    setShown(day);
    void list.current?.scrollToIndex({ index: rows.indexOf(first), viewPosition: 0.15, animated: false });
  }

  return [shown, jumpTo];
}
