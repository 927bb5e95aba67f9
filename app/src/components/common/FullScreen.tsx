import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { useLayer } from './layers';
import { ToastHost } from './ToastHost';
import { colors, space } from '@/theme';

interface Props {
  label: string;
  closeLabel: string;
  onClose: () => void;
  children: ReactNode;
}

/** A black stage over the whole app, for the camera and for a photo. */
export function FullScreen({ label, closeLabel, onClose, children }: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  // A notification or a link opens its screen beneath a modal, so this one gives way.
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);
  useLayer(onClose);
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
        <ToastHost below={bottom + space.sm} />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.black },
  close: { position: 'absolute', left: space.md },
});
