import { shortNames } from '@mens-social/core/accounts/short-names';
import { useMemo } from 'react';
import { useMe } from '@/store/accounts/account';

export type ShortName = (userId: string | null, displayName: string) => string;

/** "You", "Joel" or "Dan K.". The function stays the same while the names do, whatever happens to the points. */
export function useShortNames(men: readonly { displayName: string }[] = []): ShortName {
  const myId = useMe().id;
  const names = men
    .map(({ displayName }) => displayName)
    .sort()
    .join('\0');
  return useMemo(() => {
    const shorten = shortNames(names.split('\0').map((displayName) => ({ displayName })));
    return (userId, displayName) => (userId === myId ? 'You' : shorten(displayName));
  }, [names, myId]);
}

/** The initial that tells two men apart goes to a second line rather than being cut off. */
export const linesFor = (shortName: string): number => (shortName.includes(' ') ? 2 : 1);
