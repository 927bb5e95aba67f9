import { ticketTypeSchema } from '@mens-social/core/support/schemas';
import { z } from 'zod';
import { tolerate } from '@/api/errors';
import { newId } from '@/platform/ids';
import { createDrafts } from '@/sync/drafts';

/** The id stays the same while the message does, so sending it again after a lost answer opens no second ticket. */
const messageSchema = z.object({ id: z.string(), type: ticketTypeSchema, text: z.string() });
export type SupportMessage = z.infer<typeof messageSchema>;

const KEY = 'message';

export const BLANK_MESSAGE: SupportMessage = { id: '', type: 'problem', text: '' };

export const supportDrafts = createDrafts<SupportMessage, null>('support', {
  changes: messageSchema.partial(),
  origin: z.null(),
});

export const useSupportDraft = (): Partial<SupportMessage> | undefined => supportDrafts.useDraft(KEY)?.changes;

/** Keeps what he has typed, and answers it with a new id. A message with no words leaves no draft. */
export function keepSupportDraft({ type, text }: Omit<SupportMessage, 'id'>): SupportMessage {
  const message = { id: newId(), type, text };
  const from = { origin: null, fields: BLANK_MESSAGE };
  void tolerate('keeping a support message', supportDrafts.change(KEY, text.trim() ? message : BLANK_MESSAGE, from));
  return message;
}

export const dropSupportDraft = (): Promise<void> => tolerate('dropping a support message', supportDrafts.drop(KEY));
