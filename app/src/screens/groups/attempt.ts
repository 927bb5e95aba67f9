import { useState } from 'react';
import { describeError } from '../../api/errors';
import { toast } from '../../components/toast';

/** Waits for an action that has no form of its own, and says how it went. */
export async function attempt(action: Promise<unknown>, done?: string): Promise<void> {
  try {
    await action;
    if (done) toast(done);
  } catch (error) {
    toast(describeError(error), { tone: 'error' });
  }
}

/** The same, for controls that show which of their choices is being sent. */
export function useAttempt<Choice>(): [
  sending: Choice | undefined,
  send: (choice: Choice, action: () => Promise<unknown>, done?: string) => void,
] {
  const [sending, setSending] = useState<Choice>();
  const send = (choice: Choice, action: () => Promise<unknown>, done?: string): void => {
    if (sending !== undefined) return;
    setSending(choice);
    void attempt(action(), done).then(() => setSending(undefined));
  };
  return [sending, send];
}
