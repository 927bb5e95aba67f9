import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { colors, space } from '../../theme';

interface Props {
  label: string;
  closeLabel: string;
  onClose: () => void;
  children: ReactNode;
}

/** A black stage over the whole app, for the camera and for a photo. */
export function FullScreen({ label, closeLabel, onClose, children }: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <Modal
      aria-label={label}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {/* On Android a modal is a window of its own, which the app's gesture root does not reach. */}
      <GestureHandlerRootView style={styles.stage}>
        {children}
        <View style={[styles.close, { top: top + space.md }]}>
          <IconButton filled icon={X} color="text" label={closeLabel} onPress={onClose} />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.black },
  close: { position: 'absolute', left: space.md },
});
