import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { openAppSettings } from '@/platform/links';
import type { CheckInPhoto } from '@/store/checkins/writes';
import { colors, radius, sizes, space } from '@/theme';
import { CheckInImage } from './CheckInImage';
import { CameraModal } from './CameraModal';
import type { PhotoChoice } from './usePhotoChoice';

interface Props {
  photo: CheckInPhoto | null;
  choice: PhotoChoice;
}

export function PhotoField({ photo, choice }: Props): ReactElement {
  const { busy, hint, error } = choice;
  return (
    <>
      {/* Messages go above the buttons, where the pinned footer cannot hide them. */}
      {error ? (
        <Text role="alert" variant="small" color="error">
          {error}
        </Text>
      ) : null}
      {hint && !error && (
        <View style={styles.hint}>
          <View role="status" aria-live="polite" style={styles.hintWords}>
            <Text variant="smallStrong">{hint.title}</Text>
            <Text variant="small" color="secondary">
              {hint.message}
            </Text>
          </View>
          {openAppSettings && <Button variant="text" label="Settings" onPress={openAppSettings} />}
        </View>
      )}
      <View style={styles.tiles}>
        {(photo || busy) && (
          <View style={styles.preview}>
            {photo && <CheckInImage photo={photo} label="Your photo" />}
            {busy ? (
              <ActivityIndicator aria-label="Preparing the photo" color={colors.gold} style={styles.working} />
            ) : (
              <Touchable aria-label="Remove photo" pressScale={0.88} onPress={choice.remove} style={styles.remove}>
                <View style={styles.cross}>
                  <X size={14} color={colors.text} strokeWidth={2.5} />
                </View>
              </Touchable>
            )}
          </View>
        )}
        <Source icon={Camera} label={photo ? 'Retake' : 'Camera'} disabled={busy} onPress={choice.openCamera} />
        <Source icon={ImageIcon} label="Library" disabled={busy} onPress={choice.openLibrary} />
      </View>
      {choice.cameraOpen && <CameraModal onTaken={choice.acceptShot} onClose={choice.closeCamera} />}
    </>
  );
}

function Source(props: ButtonProps): ReactElement {
  return <Button compact variant="outlined" {...props} style={styles.source} />;
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm, marginTop: space.xs },
  preview: { width: 64, height: 64, borderRadius: radius.md, overflow: 'hidden', backgroundColor: colors.fill },
  working: { flex: 1, backgroundColor: colors.scrim },
  remove: { width: sizes.touch, height: sizes.touch, alignSelf: 'flex-end', alignItems: 'flex-end', padding: 6 },
  cross: { padding: 5, borderRadius: radius.pill, backgroundColor: colors.dock },
  source: { flexGrow: 1, paddingHorizontal: space.sm },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 12,
    borderRadius: radius.md,
    backgroundColor: colors.violetTint,
  },
  hintWords: { flex: 1 },
});
