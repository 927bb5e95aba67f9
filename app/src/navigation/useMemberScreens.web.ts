import { useEffect, useState } from 'react';
import type { memberScreens } from './member-screens';

let loaded: typeof memberScreens | undefined;

/** These screens are a script of their own, which loads while his account opens or he fills in the sign-up form. */
export const loadMemberScreens = async (): Promise<typeof memberScreens> =>
  (loaded = (await import('./member-screens')).memberScreens);

export function useMemberScreens(needed: boolean): typeof memberScreens | undefined {
  const [screens, setScreens] = useState(loaded);
  const [failure, setFailure] = useState<Error>();
  // A load that fails before he has signed in is tried again when he has.
  useEffect(() => {
    loadMemberScreens().then(setScreens, (error: Error) => needed && setFailure(error));
  }, [needed]);
  if (failure) throw failure;
  return screens;
}
