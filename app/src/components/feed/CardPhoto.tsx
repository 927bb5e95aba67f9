import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { IconButton } from '@/components/common/IconButton';
import type { CheckInPhoto } from '@/store/checkins/writes';
import { colors, radius, space } from '@/theme';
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

const TALLEST = 4 / 5;
const WIDEST = 16 / 9;
const SECOND_TAP_MS = 300;
const TAP_SLOP = 12;

/** The frame takes its shape from the photo's stored size, so nothing moves when the photo loads. */
export function CardPhoto({ photo, label, onTap, onDoubleTap, onExpand, children }: Props): ReactElement {
  const aspectRatio = Math.min(Math.max(photo.width / photo.height, TALLEST), WIDEST);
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
    <Pressable accessible={false} tabIndex={-1} onPress={() => undefined} style={[styles.frame, { aspectRatio }]}>
      {/* A tap would wait for ever on a double tap that is merely disabled. */}
      <GestureDetector gesture={onDoubleTap ? Gesture.Exclusive(double, single) : single} touchAction="pan-y">
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <CheckInImage photo={photo} label={label} />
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

const styles = StyleSheet.create({
  frame: { borderRadius: radius.md, overflow: 'hidden', backgroundColor: colors.fill },
  expand: { position: 'absolute', right: space.sm, bottom: space.sm },
});
