import { useEffect, useState } from 'react';
import type { memberScreens } from './member-screens';

/** These screens are a script of their own, which loads while a newcomer fills in the sign-up form. */
export function useMemberScreens(needed: boolean): typeof memberScreens | undefined {
  const [screens, setScreens] = useState<typeof memberScreens>();
  const [failure, setFailure] = useState<Error>();
  // A load that fails before he has signed in is tried again when he has.
  useEffect(() => {
    import('./member-screens').then(
      (script) => setScreens(script.memberScreens),
      (error: Error) => needed && setFailure(error),
    );
  }, [needed]);
  if (failure) throw failure;
  return screens;
}
