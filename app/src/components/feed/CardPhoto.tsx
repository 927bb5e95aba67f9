import type { ImageLoadEventData } from 'expo-image';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState, type ReactElement, type ReactNode } from 'react';
import { PixelRatio, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { IconButton } from '@/components/common/IconButton';
import type { CheckInPhoto } from '@/store/checkins/writes';
import { colors, radius, sizes, space } from '@/theme';
import { CheckInImage } from '@/components/checkins/CheckInImage';
import { PhotoFailure } from '@/components/checkins/PhotoFailure';

interface Props {
  photo: CheckInPhoto;
  label: string;
  onTap?: () => void;
  onDoubleTap?: () => void;
  onExpand?: () => void;
  children?: ReactNode;
}

const SHARE_OF_SCREEN = 0.6;
/** Room for the button and the message that can lie over a very wide photo. */
const LOWEST_FRAME = 96;
/** The screen's gutter, and the card's border and padding, on each side. */
const INSET = space.gutter + 1 + space.md;
/** Pixels to a point. With this many a photo looks sharp on any screen. */
const ENOUGH_DENSITY = 1.75;
const SECOND_TAP_MS = 300;
const TAP_SLOP = 12;

/** The whole photo, uncropped. Its frame is sized from the photo's stored size, so nothing moves when it loads. */
export function CardPhoto({ photo, label, onTap, onDoubleTap, onExpand, children }: Props): ReactElement {
  const screen = useWindowDimensions();
  const room = Math.min(screen.width, sizes.column) - 2 * INSET;
  const scale = Math.min(room / photo.width, (SHARE_OF_SCREEN * screen.height) / photo.height);
  const shown = { width: photo.width * scale, height: photo.height * scale };
  const single = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    .onStart(() => onTap?.());
  const double = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDelay(SECOND_TAP_MS)
    .maxDistance(3 * TAP_SLOP)
    .onStart(() => onDoubleTap?.());

  return (
    // It takes the press from the card around it, which would open the thread on the first of two taps.
    <Pressable accessible={false} tabIndex={-1} onPress={() => undefined} style={styles.frame}>
      {/* A tap would wait for ever on a double tap that is merely disabled. */}
      <GestureDetector gesture={onDoubleTap ? Gesture.Exclusive(double, single) : single} touchAction="pan-y">
        <View collapsable={false} style={styles.centre}>
          <View style={shown}>
            <SharpPhoto photo={photo} label={label} width={shown.width} />
          </View>
        </View>
      </GestureDetector>
      <PhotoFailure photo={photo} />
      {children}
      {onExpand && (
        <IconButton filled icon={Maximize2} label="View full screen" onPress={onExpand} style={styles.expand} />
      )}
    </Pressable>
  );
}

/**
 * The server's feed copy of a screenshot or a small photo can have too few pixels for its frame. Then the full photo
 * is laid over it.
 */
function SharpPhoto({ photo, label, width }: Pick<Props, 'photo' | 'label'> & { width: number }): ReactElement {
  // It names its photo, because a list reuses this component for another card.
  const [blurredKey, setBlurredKey] = useState<string>();
  if (photo.kind !== 'posted') return <CheckInImage photo={photo} label={label} />;
  const needed = Math.min(width * Math.min(PixelRatio.get(), ENOUGH_DENSITY), photo.width);
  const onLoad = ({ source }: ImageLoadEventData): void => {
    // A browser also reports that the placeholder has loaded.
    if (source.url !== photo.placeholder && source.width < needed) setBlurredKey(photo.photoKey);
  };
  return (
    <>
      <CheckInImage photo={photo} label={label} onLoad={onLoad} />
      {blurredKey === photo.photoKey && (
        <View style={styles.overlay}>
          <CheckInImage photo={{ ...photo, placeholder: undefined }} label="" size="full" />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.md, overflow: 'hidden', backgroundColor: colors.fill },
  centre: { minHeight: LOWEST_FRAME, alignItems: 'center', justifyContent: 'center' },
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  expand: { position: 'absolute', right: space.sm, bottom: space.sm },
});
