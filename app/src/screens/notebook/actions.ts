import type { Entry } from '@mens-social/core/notes-entries';
import { entryAsMessage, notebookAsMarkdown } from '@mens-social/core/notes-export';
import { dialog } from '../../components/dialog';
import { toast } from '../../components/toast';
import { shareFile, shareText } from '../../platform/share';
import { today } from '../../sync/clock';
import { dropDraft } from '../../store/note-drafts';
import { deleteNote, pinNote } from '../../store/notebook-edits';

/** Asks first, and answers whether the entry is gone. */
export async function confirmDelete({ id, text }: Entry): Promise<boolean> {
  const opening = text.replace(/^(.{70}).+$/su, '$1…');
  const sure = await dialog.confirm({
    title: 'Delete this entry?',
    message: `“${opening}”\n\nIt will be erased from all your phones. This cannot be undone.`,
    action: 'Delete',
    danger: true,
  });
  if (!sure) return false;
  await deleteNote(id);
  await Promise.allSettled([dropDraft({ noteId: id })]);
  toast('Entry deleted');
  return true;
}

export const togglePin = (entry: Entry): Promise<unknown> => pinNote(entry.id, !entry.pinned);

export async function shareEntry(entry: Pick<Entry, 'text' | 'verse'>): Promise<void> {
  if ((await shareText(entryAsMessage(entry))) === 'copied') toast('Entry copied');
}

export const exportNotebook = (entries: readonly Entry[]): Promise<void> =>
  shareFile({ name: `notebook-${today()}.md`, mimeType: 'text/markdown', text: notebookAsMarkdown(entries) });
