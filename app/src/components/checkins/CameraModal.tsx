import { CameraView, type CameraType } from 'expo-camera';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dropOriginal } from '@/platform/photo-files';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { colors, radius, sizes, space } from '@/theme';
import { FullScreen } from '@/components/common/FullScreen';

interface Props {
  onTaken: (uri: string) => void;
  onClose: () => void;
}

export function CameraModal({ onTaken, onClose }: Props): ReactElement {
  const camera = useRef<CameraView>(null);
  const { top, bottom } = useSafeAreaInsets();
  const [facing, setFacing] = useState<CameraType>('back');
  const [flash, setFlash] = useState(false);
  const [ready, setReady] = useState(false);
  const [shooting, setShooting] = useState(false);
  const [problem, setProblem] = useState<string>();

  async function shoot(): Promise<void> {
    setShooting(true);
    try {
      const shot = await camera.current?.takePictureAsync();
      // A shot that finishes after he has closed the camera is not wanted.
      if (shot && camera.current) onTaken(shot.uri);
      else if (shot) dropOriginal(shot.uri);
    } catch {
      setProblem('That shot did not take. Try again.');
    } finally {
      setShooting(false);
    }
  }

  return (
    <FullScreen label="Camera" closeLabel="Close camera" onClose={onClose}>
      <View style={[styles.column, { paddingTop: top + sizes.touch + space.xl, paddingBottom: bottom + space.lg }]}>
        <View style={styles.finder}>
          <CameraView
            ref={camera}
            facing={facing}
            flash={flash ? (facing === 'front' ? 'screen' : 'on') : 'off'}
            responsiveOrientationWhenOrientationLocked
            onCameraReady={() => setReady(true)}
            onMountError={() => setProblem('The camera would not start. Close it and choose from your library.')}
            style={StyleSheet.absoluteFill}
          />
        </View>
        {problem ? (
          <Text role="alert" variant="small" color="error" align="center">
            {problem}
          </Text>
        ) : null}
        <View style={styles.controls}>
          <IconButton
            filled
            icon={flash ? Zap : ZapOff}
            color={flash ? 'gold' : 'text'}
            label={flash ? 'Turn flash off' : 'Turn flash on'}
            onPress={() => setFlash(!flash)}
          />
          <Touchable
            aria-label="Take photo"
            pressScale={0.9}
            disabled={!ready || shooting}
            onPress={() => void shoot()}
            style={styles.shutter}
          >
            <View style={styles.shutterFace} />
          </Touchable>
          <IconButton
            filled
            icon={SwitchCamera}
            color="text"
            label="Flip camera"
            disabled={shooting}
            onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
          />
        </View>
      </View>
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.lg,
  },
  // A phone's sensor is 3:4, so this frame shows what the shot will hold.
  finder: {
    width: '100%',
    aspectRatio: 3 / 4,
    flexShrink: 1,
    borderRadius: radius.lg,
    overflow: 'hidden',
    backgroundColor: colors.ground,
  },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  shutter: { width: 76, height: 76, padding: 4, borderRadius: radius.pill, borderWidth: 3, borderColor: colors.gold },
  shutterFace: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.text },
});
