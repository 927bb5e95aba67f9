import { countTags, type Entry, type TagCount } from '@mens-social/core/notes-entries';
import { findEntries, readSearch } from '@mens-social/core/notes-search';
import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import { useToday } from '../../sync/clock';

const SEARCH_PAUSE_MS = 150;

/** The chosen chip. Neither field is set for "All". */
export interface ChipChoice {
  tagKey?: string;
  pinnedOnly?: boolean;
}

export interface NotebookFilter {
  query: string;
  words: readonly string[];
  chip: ChipChoice;
  tags: TagCount[];
  pinnedCount: number;
  matches: Entry[];
  /** Whether anything narrows the list. */
  active: boolean;
  search: (query: string) => void;
  choose: (chip: ChipChoice) => void;
  clear: () => void;
}

const ALL: ChipChoice = {};

export function useNotebookFilter(entries: readonly Entry[]): NotebookFilter {
  const [query, setQuery] = useState('');
  const [settledQuery, setSettledQuery] = useState('');
  const [chip, choose] = useState(ALL);
  const settle = useMemo(() => debounce(setSettledQuery, SEARCH_PAUSE_MS), []);
  useEffect(() => () => settle.cancel(), [settle]);

  const tags = useMemo(() => countTags(entries), [entries]);
  const pinnedCount = useMemo(() => entries.filter((entry) => entry.pinned).length, [entries]);
  // A chip goes with its last entry, and its filter goes with it.
  const chipGone = chip.pinnedOnly ? pinnedCount === 0 : chip.tagKey && !tags.some(({ key }) => key === chip.tagKey);
  if (chipGone) choose(ALL);

  const today = useToday();
  const asked = useMemo(() => readSearch(settledQuery, [], today), [settledQuery, today]);
  const { words } = asked;
  const matches = useMemo(() => findEntries(entries, chip, asked), [entries, asked, chip]);

  function search(typed: string): void {
    setQuery(typed);
    settle(typed);
    if (typed === '') settle.flush();
  }

  function clear(): void {
    search('');
    choose(ALL);
  }

  const active = words.length > 0 || Boolean(chip.tagKey ?? chip.pinnedOnly);
  return { query, words, chip, tags, pinnedCount, matches, active, search, choose, clear };
}
