import { shareFile } from '@/platform/share';
import { askToUnlock } from '@/store/notes/lock';
import { today } from '@/sync/clock';

export async function shareNotebookFile(markdown: string): Promise<void> {
  if (await askToUnlock())
    await shareFile({ name: `notebook-${today()}.md`, mimeType: 'text/markdown', text: markdown });
}
