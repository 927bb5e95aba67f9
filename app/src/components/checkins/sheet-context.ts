import { createContext, use } from 'react';
import type { CheckInForm } from './useCheckInForm';

interface Sheet {
  form: CheckInForm;
  /** It was opened from a group, and not from Today. */
  forOneGroup: boolean;
  setFooterHeight: (height: number) => void;
  close: () => void;
}

/** The sheet takes its header and footer as components, which would remount if they closed over the form. */
export const SheetContext = createContext<Sheet | null>(null);

export function useSheet(): Sheet {
  const sheet = use(SheetContext);
  if (!sheet) throw new Error('This belongs inside the check-in sheet.');
  return sheet;
}
