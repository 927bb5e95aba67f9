import type { Entry } from '@mens-social/core/notes/entries';
import type { Passages } from '@mens-social/core/notes/passages';
import { indexPassages, ownWords, type PassageIndex } from '@mens-social/core/notes/search';
import { useEffect, useState } from 'react';
import { tolerate } from '@/api/errors';
import { fetchPassages, heldPassages, linksOf, referencesOf } from '@/store/notes/passages';
import { useTranslations } from '@/store/reading/translations';
import { useConnection } from '@/sync/pull';

interface SearchIndex {
  index: PassageIndex;
  passages: Passages;
}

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
export function useSearchIndex(entries: readonly Entry[]): SearchIndex {
  const online = useConnection((connection) => connection.online);
  const translation = useTranslations().current;
  const [verses, setVerses] = useState<SearchIndex>({ index: [], passages: new Map() });
  useEffect(() => foldAhead(entries), [entries]);

  useEffect(() => {
    let wanted = true;
    async function gather(): Promise<void> {
      const links = linksOf(entries);
      for (const load of online ? [heldPassages, fetchPassages] : [heldPassages]) {
        const passages = await load(links);
        if (!wanted) return;
        setVerses({ index: indexPassages(referencesOf(links), passages), passages });
        if (passages.size === links.length) return;
      }
    }
    const gathering = setTimeout(() => void tolerate('gathering linked verses', gather()), SETTLE_MS);
    return () => {
      wanted = false;
      clearTimeout(gathering);
    };
  }, [entries, online, translation]);

  return verses;
}
