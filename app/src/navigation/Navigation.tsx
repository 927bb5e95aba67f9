import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Backdrop } from '@/components/art/Backdrop';
import { dialog, useQuestions } from '@/components/common/dialog';
import { DialogHost } from '@/components/common/DialogHost';
import { hasLayer } from '@/components/common/layers';
import { LockHost } from '@/components/notes/lock/LockHost';
import { hideToast } from '@/components/common/toast';
import { watchInstalling } from '@/platform/home-screen';
import { restartWhenOutdated } from '@/platform/restart';
import { useAccount } from '@/store/accounts/account';
import { colors } from '@/theme';
import { navigationRef, runWaitingMoves } from '@/routes/ref';
import { HIDE_SCREENS_UNDER_DIALOG } from './options';
import { RootStack } from './RootStack';
import { useAddressBar } from './useAddressBar';

const THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.gold, text: colors.text, background: 'transparent' },
};

/** Every other screen dims the backdrop. */
const UNDIMMED_SCREENS: (string | undefined)[] = ['Welcome', 'Today'];

/** Whether a restart would lose no input: a tab is showing, with nothing over it. */
const isAtRest = (): boolean => !hasLayer() && navigationRef.getRootState()?.routes.at(-1)?.name === 'Tabs';

export function Navigation(): ReactElement {
  const [dimmed, setDimmed] = useState(false);
  const linking = useAddressBar();
  const asking = useQuestions((open) => open.length > 0);

  useEffect(() => watchInstalling(), []);
  useEffect(() => restartWhenOutdated(isAtRest), []);

  // Nothing that was said to one account stays on screen for the next.
  useEffect(
    () =>
      useAccount.subscribe((account, before) => {
        if (before.status !== 'signedIn' || account.status === 'signedIn') return;
        dialog.dismissAll();
        hideToast();
      }),
    [],
  );

  const followRoute = (): void => {
    setDimmed(!UNDIMMED_SCREENS.includes(navigationRef.getCurrentRoute()?.name));
    runWaitingMoves();
  };

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={followRoute}
      onStateChange={followRoute}
    >
      <Backdrop dimmed={dimmed} />
      <View role="main" aria-hidden={asking && HIDE_SCREENS_UNDER_DIALOG} collapsable={false} style={{ flex: 1 }}>
        <RootStack />
      </View>
      <DialogHost />
      <LockHost />
    </NavigationContainer>
  );
}
