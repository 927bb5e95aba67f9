import type { Entry } from '@mens-social/core/notes-entries';
import { entryAsMessage, notebookAsMarkdown } from '@mens-social/core/notes-export';
import { describeError } from '../../api/errors';
import { dialog } from '../../components/dialog';
import { toast } from '../../components/toast';
import { shareFile, shareText } from '../../platform/share';
import { today } from '../../sync/clock';
import { dropDraft } from '../../store/note-drafts';
import { deleteNote, pinNote } from '../../store/notebook-edits';

/** Whether the work succeeded. He is told when it did not. */
export async function attempt(work: () => Promise<unknown>): Promise<boolean> {
  try {
    await work();
    return true;
  } catch (error) {
    toast(describeError(error), { tone: 'error' });
    return false;
  }
}

/** Asks first, and answers whether the entry is gone. */
export async function confirmDelete({ id, text }: Entry): Promise<boolean> {
  const opening = text.replace(/^(.{70}).+$/su, '$1…');
  const sure = await dialog.confirm({
    title: 'Delete this entry?',
    message: `“${opening}”\n\nIt will be erased from all your phones. This cannot be undone.`,
    action: 'Delete',
    danger: true,
  });
  if (!sure || !(await attempt(() => deleteNote(id)))) return false;
  await Promise.allSettled([dropDraft({ noteId: id })]);
  toast('Entry deleted');
  return true;
}

export const togglePin = (entry: Entry): Promise<boolean> => attempt(() => pinNote(entry.id, !entry.pinned));

export const shareEntry = (entry: Pick<Entry, 'text' | 'verse'>): Promise<boolean> =>
  attempt(async () => {
    if ((await shareText(entryAsMessage(entry))) === 'copied') toast('Entry copied');
  });

export const exportNotebook = (entries: readonly Entry[]): Promise<boolean> =>
  attempt(() =>
    shareFile({ name: `notebook-${today()}.md`, mimeType: 'text/markdown', text: notebookAsMarkdown(entries) }),
  );
