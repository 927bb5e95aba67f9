import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { onCloseKey, SHEET_CONTAINER } from '@/platform/sheet';
import { useToday } from '@/sync/clock';
import { colors, radius, space } from '@/theme';
import { dayHeading } from '@/components/groups/day-wording';
import { useLayer } from '@/components/common/layers';
import { SheetContext } from './sheet-context';
import { SheetBody } from './SheetBody';
import { SheetFooter } from './SheetFooter';
import { SheetHeader } from './SheetHeader';
import { useCheckInForm } from './useCheckInForm';
import type { SheetRequest } from './useSheetDay';

/** The sheet's height never follows its content, so its rows stay still when a toast or a message comes or goes. */
const ONE_GROUP_HEIGHT = 740;

interface Props extends SheetRequest {
  onClosed: () => void;
}

/** Opens when it is mounted. */
export function CheckInSheet({ onClosed, ...request }: Props): ReactElement {
  const sheet = useRef<BottomSheet>(null);
  const asking = useRef(false);
  const { top } = useSafeAreaInsets();
  const today = useToday();
  const focused = useIsFocused();
  const [closing, setClosing] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const slideAway = useCallback(() => setClosing(true), []);
  const form = useCheckInForm(request, slideAway);
  const room = useWindowDimensions().height - top - space.sm;
  const height = request.groupId ? Math.min(room, ONE_GROUP_HEIGHT) : room;
  const snapPoints = useMemo(() => [height], [height]);

  useEffect(() => {
    if (!closing) return;
    Keyboard.dismiss();
    sheet.current?.forceClose();
  }, [closing]);

  async function leaveBy(exit: () => void): Promise<void> {
    if (asking.current) return;
    asking.current = true;
    if (closing || (await form.leave())) exit();
    else sheet.current?.expand();
    asking.current = false;
  }
  const close = (): void => void leaveBy(slideAway);

  return (
    <SheetContext value={{ form, forOneGroup: request.groupId !== undefined, close, setFooterHeight }}>
      {focused && !form.photoChoice.cameraOpen && <SystemBack close={close} />}
      <View
        role="dialog"
        aria-modal
        aria-label={`${dayHeading(form.scope.date, today)}’s check-in`}
        accessibilityViewIsModal
        onAccessibilityEscape={close}
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          ref={sheet}
          topInset={top + space.sm}
          snapPoints={snapPoints}
          enableDynamicSizing={false}
          containerStyle={SHEET_CONTAINER}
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
          onClose={() => void leaveBy(onClosed)}
        >
          <SheetBody footerHeight={footerHeight} />
        </BottomSheet>
      </View>
    </SheetContext>
  );
}

/** Back, or Escape in a browser, closes the sheet and leaves the screen beneath. */
function SystemBack({ close }: { close: () => void }): null {
  useLayer(close);
  useEffect(() => onCloseKey(close), [close]);
  return null;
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
});
