import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { Group } from '@mens-social/core/groups';
import { countOf } from '@mens-social/core/text';
import X from 'lucide-react-native/icons/x';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CheckRow } from '../../../components/CheckRow';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import type { Post } from '../../../store/feed-posts';
import { colors, radius, space } from '../../../theme';
import { PhotoField } from './PhotoField';
import { SheetFooter, SheetFormContext } from './SheetFooter';
import { useCheckInForm } from './useCheckInForm';

interface Props {
  group: Group;
  /** Today's check-in, which the sheet then edits. */
  current: Post | undefined;
  onClosed: () => void;
}

/** Opens when it is mounted. */
export function CheckInSheet({ group, current, onClosed }: Props): ReactElement {
  const sheet = useRef<BottomSheet>(null);
  const { top } = useSafeAreaInsets();
  const [closing, setClosing] = useState(false);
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
    <SheetFormContext value={form}>
      <View role="dialog" aria-modal aria-label="Today’s check-in" style={StyleSheet.absoluteFill}>
        <BottomSheet
          ref={sheet}
          topInset={top + space.sm}
          enablePanDownToClose
          enableBlurKeyboardOnGesture
          keyboardBlurBehavior="restore"
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          backdropComponent={Scrim}
          backgroundComponent={Ground}
          handleComponent={Handle}
          footerComponent={SheetFooter}
          onClose={onClosed}
        >
          <BottomSheetScrollView enableFooterMarginAdjustment keyboardShouldPersistTaps="handled">
            <View style={styles.content}>
              <View style={styles.heading}>
                <View style={styles.titles}>
                  <Text variant="overline" numberOfLines={1}>
                    {group.name} · Today
                  </Text>
                  <Text variant="title" role="heading">
                    {form.isEdit ? 'Anything to change?' : 'What did you do?'}
                  </Text>
                </View>
                <IconButton icon={X} label="Close" onPress={close} style={styles.close} />
              </View>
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
    </SheetFormContext>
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

function Handle(): ReactElement {
  return <View style={styles.handle} />;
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
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.muted,
  },
  content: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.xs },
  heading: { flexDirection: 'row', alignItems: 'center', marginBottom: space.xs },
  titles: { flex: 1 },
  close: { marginRight: -10 },
});
