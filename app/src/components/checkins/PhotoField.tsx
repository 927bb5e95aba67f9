import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import type { Icon } from '@/components/common/icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { openAppSettings } from '@/platform/links';
import type { CheckInPhoto } from '@/store/checkins/writes';
import { colors, LABEL_GROWTH, radius, sizes, space } from '@/theme';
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
      {/* Above the tiles: below them, a message could land out of sight under the pinned footer. */}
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

interface SourceProps {
  icon: Icon;
  label: string;
  disabled: boolean;
  onPress: () => void;
}

function Source({ icon: Glyph, label, ...rest }: SourceProps): ReactElement {
  return (
    <Touchable aria-label={label} {...rest} style={styles.source}>
      <Glyph size={sizes.icon} color={colors.gold} />
      <Text variant="smallStrong" color="gold" maxFontSizeMultiplier={LABEL_GROWTH}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tiles: { minHeight: 84, flexDirection: 'row', gap: space.sm, marginTop: space.xs },
  preview: { flex: 1, borderRadius: radius.md, overflow: 'hidden', backgroundColor: colors.fill },
  working: { flex: 1, backgroundColor: colors.scrim },
  remove: { width: sizes.touch, height: sizes.touch, alignSelf: 'flex-end', alignItems: 'flex-end', padding: 6 },
  cross: { padding: 5, borderRadius: radius.pill, backgroundColor: colors.dock },
  source: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.goldEdgeStrong,
  },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 12,
    borderRadius: radius.md,
    backgroundColor: colors.violetTint,
  },
  hintWords: { flex: 1 },
});
