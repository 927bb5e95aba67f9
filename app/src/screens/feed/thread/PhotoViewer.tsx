import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { CheckInPhoto } from '@/store/checkins/writes';
import { CheckInImage } from '@/components/checkins/CheckInImage';
import { PhotoFailure } from '@/components/checkins/PhotoFailure';
import { FullScreen } from '@/components/common/FullScreen';

interface Props {
  photo: CheckInPhoto;
  label: string;
  onClose: () => void;
}

const TAP_ZOOM = 2.5;
const MOST_ZOOM = 5;
const DISMISS_DRAG = 110;

/** Pinch or double tap to zoom, drag to look around, and drag up or down to close. */
export function PhotoViewer({ photo, label, onClose }: Props): ReactElement {
  const { width, height } = useWindowDimensions();
  const fit = Math.min(width / photo.width, height / photo.height);
  const [shownWidth, shownHeight] = [photo.width * fit, photo.height * fit];
  const zoom = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  /** Glides to the nearest place where no edge of the photo has come away from the screen's. */
  const settle = (scale: number, toX: number, toY: number): void => {
    'worklet';
    const slackX = Math.max(0, (shownWidth * scale - width) / 2);
    const slackY = Math.max(0, (shownHeight * scale - height) / 2);
    zoom.set(withTiming(scale));
    x.set(withTiming(clamp(toX, -slackX, slackX)));
    y.set(withTiming(clamp(toY, -slackY, slackY)));
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => zoom.set(clamp(zoom.get() * scaleChange, 1, MOST_ZOOM)))
    .onEnd(() => settle(zoom.get(), x.get(), y.get()));
  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      if (zoom.get() > 1) x.set(x.get() + changeX);
      y.set(y.get() + changeY);
    })
    .onEnd(() => {
      if (zoom.get() === 1 && Math.abs(y.get()) > DISMISS_DRAG) scheduleOnRN(onClose);
      else settle(zoom.get(), x.get(), y.get());
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart((tap) => {
      const scale = zoom.get() > 1 ? 1 : TAP_ZOOM;
      settle(scale, (width / 2 - tap.x) * (scale - 1), (height / 2 - tap.y) * (scale - 1));
    });
  const placed = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: zoom.get() }],
  }));

  return (
    <FullScreen label={label} closeLabel="Close photo" onClose={onClose}>
      <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, drag))}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, placed]}>
            {/* The card's copy is already here, and shows until the full one covers it. */}
            <CheckInImage photo={photo} label={label} contentFit="contain" />
            {photo.kind === 'posted' && (
              <CheckInImage photo={{ ...photo, placeholder: undefined }} label="" size="full" contentFit="contain" />
            )}
          </Animated.View>
        </View>
      </GestureDetector>
      <PhotoFailure photo={photo} />
    </FullScreen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
