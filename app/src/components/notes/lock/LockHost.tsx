import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect, useLayoutEffect } from 'react';
import { AppState, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tolerate } from '@/api/errors';
import { hideFromSwitcher } from '@/platform/app-switcher';
import { Overlay } from '@/platform/Overlay';
import { noteLeaving, noteReturn, stopAsking, useNoteLock } from '@/store/notes/lock';
import { colors, sizes, space } from '@/theme';
import { dialog } from '@/components/common/dialog';
import { TabHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { useLayer } from '@/components/common/layers';
import { KEYBOARD_SCROLLING } from '@/components/common/Screen';
import { Unlock } from './Unlock';

const setHidden = (hidden: boolean): void => void tolerate('hiding from the app switcher', hideFromSwitcher(hidden));

function guardWhileAway(): () => void {
  setHidden(true);
  const watching = AppState.addEventListener('change', (state) => {
    if (state === 'background') noteLeaving();
    if (state === 'active') noteReturn();
  });
  return () => {
    setHidden(false);
    watching.remove();
    noteReturn();
  };
}

/** The notebook lock's work above every screen: timing his absence, and asking for the PIN before an export. */
export function LockHost(): ReactElement | null {
  const { pin, locked, lockings, leftAt, reply } = useNoteLock();
  const guarded = pin !== undefined;
  useEffect(() => (guarded ? guardWhileAway() : undefined), [guarded]);

  // An open question may quote an entry.
  useLayoutEffect(() => {
    if (locked) dialog.dismissAll();
  }, [locked, lockings]);

  if (reply) return <UnlockRequest />;
  // On his return the last frame shows before the lock can fall, so that frame is blank.
  return leftAt === undefined ? null : <View style={styles.cover} />;
}

function UnlockRequest(): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  useLayer(stopAsking);
  return (
    <Overlay label="Unlock your notebook" onDismiss={stopAsking}>
      <ScrollView
        {...KEYBOARD_SCROLLING}
        style={styles.cover}
        contentContainerStyle={[styles.page, { paddingTop: top + space.md, paddingBottom: bottom + space.lg }]}
      >
        <TabHeader
          title="Notebook"
          overline="Unlock to download"
          action={<IconButton icon={X} label="Cancel" onPress={stopAsking} />}
        />
        <Unlock inFront />
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  cover: { ...StyleSheet.absoluteFill, backgroundColor: colors.ground },
  page: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.column,
    gap: space.md,
    paddingHorizontal: space.gutter,
  },
});
