import { useState } from 'react';
import { describeError } from '../api/errors';
import { toast } from '../components/toast';

/** Work that a tap starts outside any form: it runs one at a time, and a failure becomes a toast. */
export function useTask(work: () => Promise<unknown>): { busy: boolean; start: () => Promise<void> } {
  const [busy, setBusy] = useState(false);
  const start = async (): Promise<void> => {
    if (busy) return;
    setBusy(true);
    try {
      await work();
    } catch (error) {
      toast(describeError(error), { tone: 'error' });
    }
    setBusy(false);
  };
  return { busy, start };
}
