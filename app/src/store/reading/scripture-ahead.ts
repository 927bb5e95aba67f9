import { localDay } from '@mens-social/core/days';
import { PASSAGES_PER_CALL } from '@mens-social/core/scripture/schemas';
import debounce from 'lodash.debounce';
import { tolerate } from '@/api/errors';
import { useAccount } from '@/store/accounts/account';
import { useSettings } from '@/store/settings';
import { whileAccountOpen, type AccountPart } from '@/sync/account-parts';
import { reconnected } from '@/sync/pull';
import { monthOf, stepMonth, type Month } from '@/utils/month-grid';
import { useKeptVerses } from './kept-verses';
import { comingChapters, useComingReadings, usePlan } from './plan';
import { useReading } from './reads';
import { chapters, dayId, editsOf, months, passages, replacedDays, verseAmong } from './scripture';
import { fetchAndStore, held, keyOf, refresh } from './scripture-cache';
import { scriptureDisk } from './scripture-disk';
import { translationsNow, useCatalogue } from './translations';

/** The sections of one pull arrive a moment apart. */
const GATHER_MS = 200;

/**
 * Fetches a month that is missing, was edited or lacks his translation. Any other change of the Bibles waits until he
 * opens one of its days, so that an import does not make every phone fetch every month.
 */
async function fetchMonth(month: Month): Promise<void> {
  const key = keyOf(months, month);
  if (scriptureDisk.has(key, [editsOf(month), translationsNow().current])) return;
  if (scriptureDisk.has(key) || scriptureDisk.hasRoomForMonth()) await fetchAndStore(months, [month]);
}

/** Fetches the passages that he read and the month no longer has. The index notes it, so launch reads no old month. */
async function fetchReplacedDays(month: Month, reads: [string, string][]): Promise<void> {
  const [key, checked] = [keyOf(months, month), `reads:${reads.length}:${translationsNow().current}`];
  if (reads.length === 0 || !scriptureDisk.has(key) || scriptureDisk.has(key, [checked])) return;
  const [verses] = await held(months, [month]);
  const replaced = reads.filter((read) => !verseAmong(verses, ...read)).map((read) => dayId(...read));
  await refresh(replacedDays, replaced);
  scriptureDisk.touch(key, (versions) => [...versions.filter((version) => !version.startsWith('reads:')), checked]);
}

/** Fetches what he may open offline and no pull has brought: coming chapters, kept verses and past days. */
export async function fetchScriptureAhead(): Promise<void> {
  const [{ to }, { user }] = [usePlan.getState(), useAccount.getState()];
  if (!to || !user || !useCatalogue.getState().edition) return;
  await refresh(chapters, comingChapters(), PASSAGES_PER_CALL);
  const kept = useKeptVerses.getState().map(({ reference }) => reference);
  await refresh(passages, kept, PASSAGES_PER_CALL);

  const reads = Object.entries(useReading.getState().reads);
  const first = monthOf(localDay(Date.parse(user.createdAt)));
  for (let month = monthOf(to); month >= first; month = stepMonth(month, -1)) {
    await fetchMonth(month);
    await fetchReplacedDays(
      month,
      reads.filter(([date]) => date.startsWith(month)),
    );
  }
}

export const scriptureAheadPart: AccountPart = {
  run() {
    const soon = debounce(
      () => void whileAccountOpen(tolerate('fetching Scripture', fetchScriptureAhead())),
      GATHER_MS,
    );
    soon();
    const stores = [usePlan, useCatalogue, useSettings, useReading, useKeptVerses, useComingReadings];
    return [soon.cancel, reconnected.on(soon), ...stores.map((each) => each.subscribe(() => soon()))];
  },
};
