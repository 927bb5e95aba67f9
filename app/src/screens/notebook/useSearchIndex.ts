import type { Entry } from '@mens-social/core/notes-entries';
import type { Passages } from '@mens-social/core/notes-passages';
import { indexPassages, ownWords, type PassageIndex } from '@mens-social/core/notes-search';
import { useEffect, useMemo, useState } from 'react';
import { linksOf, passagesOf } from '../../store/note-passages';

/** The list is drawn before any of this work begins. */
const SETTLE_MS = 200;
const FOLDED_AT_ONCE = 500;

function foldAhead(entries: readonly Entry[]): () => void {
  let timer = setTimeout(() => foldFrom(0), SETTLE_MS);
  function foldFrom(start: number): void {
    entries.slice(start, start + FOLDED_AT_ONCE).forEach(ownWords);
    if (start < entries.length) timer = setTimeout(() => foldFrom(start + FOLDED_AT_ONCE));
  }
  return () => clearTimeout(timer);
}

/** Readies the entries and their verses for searching, while he is still looking at the list. */
export function useSearchIndex(entries: readonly Entry[]): { index: PassageIndex; passages: Passages } {
  const links = useMemo(() => linksOf(entries), [entries]);
  const [passages, setPassages] = useState<Passages>(new Map());
  useEffect(() => foldAhead(entries), [entries]);
  useEffect(() => {
    const loading = setTimeout(() => void passagesOf(links).then(setPassages), SETTLE_MS);
    return () => clearTimeout(loading);
  }, [links]);
  return useMemo(() => ({ index: indexPassages(links.keys(), passages), passages }), [links, passages]);
}
