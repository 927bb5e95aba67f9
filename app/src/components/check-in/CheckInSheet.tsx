import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { Group } from '@mens-social/core/groups';
import { countOf } from '@mens-social/core/text';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CheckRow } from '../CheckRow';
import type { Post } from '../../queries/feed-posts';
import { colors, radius, space } from '../../theme';
import { PhotoField } from './PhotoField';
import { SheetContext } from './sheet-context';
import { SheetFooter } from './SheetFooter';
import { SheetHeader } from './SheetHeader';
import { useCheckInForm } from './useCheckInForm';

interface Props {
  group: Group;
  /** Today's check-in, which the sheet then edits. */
  current: Post | undefined;
  onClosed: () => void;
}

/** A browser scrolls even hidden overflow to reach a focused control, which would shift the whole sheet. */
const UNSCROLLABLE = Platform.select({ web: { overflowX: 'clip', overflowY: 'clip' } as ViewStyle });

/** Opens when it is mounted. */
export function CheckInSheet({ group, current, onClosed }: Props): ReactElement {
  const sheet = useRef<BottomSheet>(null);
  const { top } = useSafeAreaInsets();
  const [closing, setClosing] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const close = useCallback(() => setClosing(true), []);
  const form = useCheckInForm(group, current, close);
  const { habitIds, photo } = form.draft;
  useSystemBack(form.photoChoice.cameraOpen ? form.photoChoice.closeCamera : close);

  useEffect(() => {
    if (!closing) return;
    Keyboard.dismiss();
    sheet.current?.forceClose();
  }, [closing]);

  const tick = (id: string, done: boolean): void =>
    void form.change({ habitIds: done ? [...habitIds, id] : habitIds.filter((other) => other !== id) });

  return (
    <SheetContext value={{ form, groupName: group.name, close, setFooterHeight }}>
      <View role="dialog" aria-modal aria-label="Today’s check-in" style={StyleSheet.absoluteFill}>
        <BottomSheet
          ref={sheet}
          topInset={top + space.sm}
          containerStyle={UNSCROLLABLE}
          enablePanDownToClose
          enableBlurKeyboardOnGesture
          keyboardBlurBehavior="restore"
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          backdropComponent={Scrim}
          backgroundComponent={Ground}
          handleComponent={SheetHeader}
          footerComponent={SheetFooter}
          onClose={onClosed}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            {/* In a browser the library's own room for the footer does not follow a footer that grows. */}
            <View style={[styles.content, { marginBottom: footerHeight }]}>
              {form.offered.map(({ id, name, points }) => (
                <CheckRow
                  key={id}
                  label={name}
                  aria-label={`${name}, ${countOf(points, 'point')}`}
                  trailing={String(points)}
                  checked={habitIds.includes(id)}
                  onChange={(done) => tick(id, done)}
                />
              ))}
              <PhotoField photo={photo} choice={form.photoChoice} />
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </SheetContext>
  );
}

/** Android's back button, or Escape in a browser, closes the sheet and leaves the feed. */
function useSystemBack(close: () => void): void {
  useEffect(() => {
    if (Platform.OS === 'web') {
      const onKey = ({ key }: KeyboardEvent): void => void (key === 'Escape' && close());
      document.addEventListener('keyup', onKey);
      return () => document.removeEventListener('keyup', onKey);
    }
    const listening = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => listening.remove();
  }, [close]);
}

// The library's own parts announce themselves to screen readers as sliders; the Close button serves there instead.
function Scrim(props: BottomSheetBackdropProps): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <BottomSheetBackdrop
        {...props}
        accessibilityRole="none"
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        style={[props.style, styles.scrim]}
      />
    </View>
  );
}

function Ground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.ground]} />;
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  ground: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  content: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: 12 },
});
