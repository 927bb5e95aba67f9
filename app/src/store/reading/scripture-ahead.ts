import { localDay } from '@mens-social/core/days';
import debounce from 'lodash.debounce';
import { tolerate } from '@/api/errors';
import { today } from '@/sync/clock';
import { reconnected } from '@/sync/pull';
import { whileAccountOpen, type AccountPart } from '@/sync/account-parts';
import { monthOf, stepMonth, type Month } from '@/utils/month-grid';
import { useAccount } from '@/store/accounts/account';
import { useKeptVerses } from './kept-verses';
import { usePlan } from './plan';
import { onReadsChange, useReading } from './reads';
import { chapterCopies, monthCopies, passageCopies, shownCopies, shownId, verseAmong } from './scripture';
import { useSettings } from '@/store/settings';
import { useCatalogue } from './translations';

/** The sections of one pull arrive a moment apart. */
const GATHER_MS = 200;

function monthsBack(last: Month, first: Month): Month[] {
  return last < first ? [] : [last, ...monthsBack(stepMonth(last, -1), first)];
}

/** Fetches whatever he may open that no pull has brought, and corrects what is out of date. */
export async function fetchScriptureAhead(): Promise<void> {
  const [{ plan }, { user }] = [usePlan.getState(), useAccount.getState()];
  if (!plan || !user || !useCatalogue.getState().edition) return;
  const coming = plan.verses.filter(({ date }) => date >= today()).map(({ reference }) => reference);
  await chapterCopies.refresh(coming);

  const months = monthsBack(monthOf(plan.to), monthOf(localDay(Date.parse(user.createdAt))));
  await monthCopies.refresh(months);
  await passageCopies.refresh(useKeptVerses.getState().map(({ reference }) => reference));

  const held = await monthCopies.held(months);
  const replaced = Object.entries(useReading.getState().reads).filter(
    ([date, reference]) => !verseAmong(held[months.indexOf(monthOf(date))]?.verses, date, reference),
  );
  await shownCopies.refresh(replaced.map(([date, reference]) => shownId(date, reference)));
}

export const scriptureAheadPart: AccountPart = {
  run() {
    const soon = debounce(
      () => void whileAccountOpen(tolerate('fetching Scripture', fetchScriptureAhead())),
      GATHER_MS,
    );
    soon();
    const changes = [
      usePlan.subscribe,
      useCatalogue.subscribe,
      useSettings.subscribe,
      onReadsChange,
      useKeptVerses.subscribe,
      reconnected.on,
    ];
    return [soon.cancel, ...changes.map((listen) => listen(soon))];
  },
};
