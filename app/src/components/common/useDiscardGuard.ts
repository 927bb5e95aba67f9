import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { dialog } from './dialog';

export const askToDiscard = (): Promise<boolean> =>
  dialog.confirm({
    title: 'Discard your changes?',
    message: 'What you typed has not been saved.',
    action: 'Discard',
    cancel: 'Keep editing',
    danger: true,
  });

let forced = false;

/** For a move that he cannot refuse, as out of a group that is no longer his. */
export function withoutAsking(move: () => void): void {
  forced = true;
  try {
    move();
  } finally {
    forced = false;
  }
}

/** Asks before a screen with unsaved input is left. Call the function it returns once the input is saved. */
export function useDiscardGuard(dirty: boolean): () => void {
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    if (forced || released.current || (await askToDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    released.current = true;
  };
}
