import { z } from 'zod';
import { createDrafts } from '@/sync/drafts';

/** By group. The origin is the id of the notice that was pinned when he began, if there was one. */
export const noticeDrafts = createDrafts<{ text: string }, string | null>('notice', {
  changes: z.object({ text: z.string() }).partial(),
  origin: z.string().nullable(),
});
