import { bookAsHtml } from '@mens-social/core/notes/book';
import { notebookAsMarkdown } from '@mens-social/core/notes/export';
import { findEntries, type Selection } from '@mens-social/core/notes/search';
import { entryCount } from '@mens-social/core/notes/wording';
import { countOf } from '@mens-social/core/text';
import { dialog } from '@/components/common/dialog';
import { shareNotebookFile } from '@/components/notes/notebook-file';
import { hideToast, toast } from '@/components/common/toast';
import { printPages } from '@/platform/print';
import { askToUnlock } from '@/store/notes/lock';
import { fetchPassages, linksOf } from '@/store/notes/passages';
import { loadNotebook, useNotebook } from '@/store/notes/notebook';
import { syncNow } from '@/sync/pull';
import { usePosition } from '@/sync/records-pull';
import { bookStyle } from '@/theme/paper';

const isWhole = (): boolean => usePosition.getState().complete;

/** Fetches what the phone lacks. If it cannot, he says whether a part will do. */
async function gather(action: string): Promise<boolean> {
  await loadNotebook();
  if (isWhole()) return true;
  toast('Fetching the rest of your notebook…', { tone: 'info' });
  await syncNow();
  hideToast();
  const { entries } = useNotebook.getState();
  const message = `It has ${entryCount(entries.length)}, and the rest could not be fetched. The copy will say that it is partial.`;
  return isWhole() || dialog.confirm({ title: 'This phone has only part of your notebook', message, action });
}

export async function exportNotebook(): Promise<void> {
  if (!(await gather('Export this part'))) return;
  const { entries, setAside } = useNotebook.getState();
  await shareNotebookFile(
    notebookAsMarkdown(entries, { partial: !isWhole(), setAside: setAside.map(({ text }) => text) }),
  );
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
  if (!(await gather('Print this part'))) return;
  const notebook = useNotebook.getState();
  const entries = findEntries(notebook.entries, selection);
  const links = linksOf(entries);
  const passages = await fetchPassages(links);
  if (passages.size < links.length && !(await printsWithout(links.length - passages.size))) return;
  if (await askToUnlock())
    await printPages(bookAsHtml({ ...cover, entries, passages, partial: !isWhole() }, bookStyle));
}
