import type { Entry, NotebookCounts } from '@mens-social/core/notes/entries';
import type { Passages } from '@mens-social/core/notes/passages';
import { findEntries, readSearch, type Selection } from '@mens-social/core/notes/search';
import debounce from 'lodash.debounce';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useToday } from '@/sync/clock';
import { useSearchIndex } from './useSearchIndex';

const SEARCH_PAUSE_MS = 150;

export interface NotebookFilter {
  query: string;
  words: readonly string[];
  passages: Passages;
  chip: Selection;
  matches: readonly Entry[];
  /** Whether anything narrows the list. */
  active: boolean;
  search: (query: string) => void;
  choose: (chip: Selection) => void;
  clear: () => void;
}

const ALL: Selection = {};

export function useNotebookFilter(entries: readonly Entry[], counts: NotebookCounts): NotebookFilter {
  const today = useToday();
  const [query, setQuery] = useState('');
  const [settledQuery, setSettledQuery] = useState('');
  const [chip, choose] = useState(ALL);
  const settle = useMemo(() => debounce(setSettledQuery, SEARCH_PAUSE_MS), []);
  useEffect(() => () => settle.cancel(), [settle]);

  // A chip goes with its last entry, and its filter goes with it.
  const chipGone = chip.only
    ? counts[chip.only] === 0
    : chip.tagKey && !counts.tags.some(({ key }) => key === chip.tagKey);
  if (chipGone) choose(ALL);

  const { index, passages } = useSearchIndex(entries);
  const asked = useMemo(() => readSearch(settledQuery, index, today), [settledQuery, index, today]);
  const matches = useMemo(() => findEntries(entries, chip, asked), [entries, chip, asked]);

  const search = useCallback(
    (typed: string): void => {
      setQuery(typed);
      settle(typed);
      if (typed === '') settle.flush();
    },
    [settle],
  );

  const clear = useCallback((): void => {
    search('');
    choose(ALL);
  }, [search]);

  const active = asked.terms.length > 0 || Boolean(chip.tagKey ?? chip.only);
  return { query, words: asked.words, passages, chip, matches, active, search, choose, clear };
}
