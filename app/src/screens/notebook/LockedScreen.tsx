import { useIsFocused } from '@react-navigation/native';
import { type ComponentType, createElement, type ReactElement, type ReactNode } from 'react';
import { BackHeader } from '@/components/common/Header';
import { Unlock } from '@/components/notes/lock/Unlock';
import { Screen } from '@/components/common/Screen';
import { useLocked } from '@/store/notes/lock';

export function LockedScreen({ header }: { header?: ReactNode }): ReactElement {
  return (
    <Screen header={header ?? <BackHeader title="Notebook" subtitle="Locked" />}>
      <Unlock inFront={useIsFocused()} />
    </Screen>
  );
}

/** The screen is unmounted while locked, not covered, so none of his words stay in the page. */
export function behindLock<Props extends object>(getScreen: () => ComponentType<Props>): () => ComponentType<Props> {
  function BehindLock(props: Props): ReactElement {
    return useLocked() ? <LockedScreen /> : createElement(getScreen(), props);
  }
  return () => BehindLock;
}
