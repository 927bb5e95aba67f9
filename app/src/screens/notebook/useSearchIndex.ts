import type { Entry } from '@mens-social/core/notes/entries';
import type { Passages } from '@mens-social/core/notes/passages';
import { indexPassages, type PassageIndex } from '@mens-social/core/notes/search';
import { useEffect, useState } from 'react';
import { tolerate } from '@/api/errors';
import { fetchPassages, heldPassages, linksOf, referencesOf, stillMissing } from '@/store/notes/passages';
import { useTranslations } from '@/store/reading/translations';
import { useConnection } from '@/sync/pull';

interface SearchIndex {
  index: PassageIndex;
  passages: Passages;
}

/** Lets the list be drawn before the verses are loaded. */
const SETTLE_MS = 200;

/** Loads and indexes the verses linked to these entries, so that a search can match their words. */
export function useSearchIndex(entries: readonly Entry[]): SearchIndex {
  const online = useConnection((connection) => connection.online);
  const translation = useTranslations().current;
  const [verses, setVerses] = useState<SearchIndex>({ index: [], passages: new Map() });

  useEffect(() => {
    let wanted = true;
    async function gather(): Promise<void> {
      const links = linksOf(entries);
      for (const load of online ? [heldPassages, fetchPassages] : [heldPassages]) {
        const passages = await load(links);
        if (!wanted) return;
        setVerses({ index: indexPassages(referencesOf(links), passages), passages });
        if (stillMissing(links, passages).length === 0) return;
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
