import { useEffect } from 'react';
import { createSignal } from '@/utils/signal';

/** A form has been refused, and has drawn its errors. `FormScrollView` listens. */
export const formRefused = createSignal();

/** Brings the screen's first error into view each time that the count of refused submits rises. */
export function useErrorsInView(refusals: number): void {
  useEffect(() => {
    if (refusals > 0) formRefused.emit();
  }, [refusals]);
}
