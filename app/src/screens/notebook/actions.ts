import type { Entry } from '@mens-social/core/notes/entries';
import { entryAsMessage } from '@mens-social/core/notes/export';
import { inline } from '@mens-social/core/text';
import { tolerate } from '@/api/errors';
import { dialog } from '@/components/common/dialog';
import { openingOf } from '@/components/notes/wording';
import { toast } from '@/components/common/toast';
import { shareText } from '@/platform/share';
import { answerDrafts } from '@/store/notes/answers';
import { noteDrafts } from '@/store/notes/drafts';
import { deleteNote, pinNote } from '@/store/notes/edits';

/** Asks first, and answers whether the entry is gone. */
export async function confirmDelete(entry: Entry): Promise<boolean> {
  const { id, text } = entry;
  const sure = await dialog.confirm({
    title: 'Delete this entry?',
    message: `“${inline(openingOf(text))}”\n\nIt will be erased from all your phones. This cannot be undone.`,
    action: 'Delete',
    danger: true,
  });
  if (!sure) return false;
  await deleteNote(entry);
  await tolerate('dropping a draft', Promise.all([noteDrafts.drop(id), answerDrafts.drop(id)]));
  toast('Entry deleted');
  return true;
}

export const togglePin = (entry: Entry): Promise<unknown> => pinNote(entry.id, !entry.pinned);

export async function shareEntry(entry: Pick<Entry, 'text' | 'verse'>): Promise<void> {
  if ((await shareText(entryAsMessage(entry))) === 'copied') toast('Entry copied');
}
