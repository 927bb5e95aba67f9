import { bookAsHtml } from '@mens-social/core/notes/book';
import { notebookAsMarkdown } from '@mens-social/core/notes/export';
import { findEntries, type Selection } from '@mens-social/core/notes/search';
import { entryCount, type Gaps, gapsInWords } from '@mens-social/core/notes/wording';
import { countOf } from '@mens-social/core/text';
import { dialog } from '@/components/common/dialog';
import { shareNotebookFile } from '@/components/notes/notebook-file';
import { hideToast, toast } from '@/components/common/toast';
import { printPages } from '@/platform/print';
import { askToUnlock } from '@/store/notes/lock';
import { fetchPassages, linksOf, stillMissing } from '@/store/notes/passages';
import { fetchWholeNotebook, loadNotebook, useNotebook } from '@/store/notes/notebook';
import { checkWithServer, useLastSync, usePosition } from '@/sync/records-pull';
import { bookStyle } from '@/theme/paper';

/** Brings the notebook up to date, and answers what a copy may still lack. Undefined if he will not have a part. */
async function gather(action: string): Promise<Gaps | undefined> {
  if (usePosition.getState().complete) {
    const [isCurrent] = await Promise.all([checkWithServer(), loadNotebook()]);
    const gaps = isCurrent ? {} : { lastSync: useLastSync.getState().at };
    if (!isCurrent) toast(gapsInWords(gaps), { tone: 'info' });
    if (usePosition.getState().complete) return gaps;
  }
  toast('Fetching the rest of your notebook…', { tone: 'info' });
  const isWhole = await fetchWholeNotebook();
  hideToast();
  if (isWhole) return {};
  const { entries } = useNotebook.getState();
  const message = `It has ${entryCount(entries.length)}, and the rest could not be fetched. The copy will say that it is partial.`;
  const partWillDo = await dialog.confirm({ title: 'This phone has only part of your notebook', message, action });
  return partWillDo ? { partial: true } : undefined;
}

export async function exportNotebook(): Promise<void> {
  const gaps = await gather('Export this part');
  if (!gaps) return;
  const { entries, setAside } = useNotebook.getState();
  await shareNotebookFile(notebookAsMarkdown(entries, { ...gaps, setAside: setAside.map(({ text }) => text) }));
}

interface BookOrder {
  title: string;
  author: string;
  selection: Selection;
}

const printsWithout = (verses: number): Promise<boolean> =>
  dialog.confirm({
    title: `${countOf(verses, 'verse is', 'verses are')} not on this phone`,
    message: 'The book would give only the reference. Connect and try again to have every verse in full.',
    action: 'Print anyway',
  });

export async function printBook({ selection, ...cover }: BookOrder): Promise<void> {
  const gaps = await gather('Print this part');
  if (!gaps) return;
  const notebook = useNotebook.getState();
  const entries = findEntries(notebook.entries, selection);
  const links = linksOf(entries);
  const passages = await fetchPassages(links);
  const missing = stillMissing(links, passages).length;
  if (missing > 0 && !(await printsWithout(missing))) return;
  if (await askToUnlock()) await printPages(bookAsHtml({ ...cover, ...gaps, entries, passages }, bookStyle));
}
