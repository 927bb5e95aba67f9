import { z } from 'zod';
import { postEncouragement } from '@/api/groups';
import { createAccountStore } from '@/sync/account-store';
import { today, useToday } from '@/sync/clock';
import type { AccountPart } from '@/sync/account-parts';

/** Whom he has told "Thinking of you" from this phone today. The server lets one a day through, from any phone. */
const useSent = createAccountStore('encouragements', z.object({ day: z.string(), to: z.array(z.string()) }), {
  day: '',
  to: [],
});

export const encouragementsPart: AccountPart = useSent;

export function useEncouragedToday(userId: string): boolean {
  const day = useToday();
  return useSent((sent) => sent.day === day && sent.to.includes(userId));
}

export async function encourage(groupId: string, userId: string): Promise<void> {
  await postEncouragement(groupId, userId);
  const { day, to } = useSent.getState();
  await useSent.save({ day: today(), to: day === today() ? [...to, userId] : [userId] });
}
