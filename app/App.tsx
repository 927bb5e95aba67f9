import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { Standstill } from '@/components/common/States';
import { TextScaleProvider } from '@/hooks/useTextScale';
import { Navigation } from '@/navigation/Navigation';
import { makeRoomForKeyboard } from '@/platform/keyboard-room';
import { closeServedInvitation } from '@/platform/served-invitation';
import { useAccount } from '@/store/accounts/account';
import { queryClient } from '@/queries/client';
import { colors, sizes } from '@/theme';
import { useFontsReady } from '@/theme/font-files';
import { PageStyle } from '@/theme/PageStyle';

export function App(): ReactElement {
  const fontsReady = useFontsReady();
  const accountKnown = useAccount((account) => account.status !== 'loading');
  const problem = useAccount((account) => account.problem);
  const ready = fontsReady && (accountKnown || Boolean(problem));

  useEffect(() => makeRoomForKeyboard(), []);
  useEffect(() => {
    if (!ready) return;
    SplashScreen.hide();
    closeServedInvitation();
  }, [ready]);

  return (
    <GestureHandlerRootView style={styles.window}>
      <PageStyle />
      <StatusBar style="light" />
      <View style={styles.column}>
        <SafeAreaProvider>
          <QueryClientProvider client={queryClient}>
            <TextScaleProvider>
              <ErrorBoundary>
                {ready &&
                  (accountKnown ? <Navigation /> : <Standstill title="One moment" message={problem ?? undefined} />)}
              </ErrorBoundary>
            </TextScaleProvider>
          </QueryClientProvider>
        </SafeAreaProvider>
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.ground },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.column,
    overflow: 'hidden',
    boxShadow: `0 0 0 1px ${colors.hairline}`,
  },
});
