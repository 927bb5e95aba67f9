import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ScrollView, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { KEYBOARD_DISMISS_MODE, SCROLL_VIEW_AVOIDS_KEYBOARD } from '@/platform/controls';
import { sizes, space } from '@/theme';
import { FormScrollView } from './FormScrollView';
import { ToastHost } from './ToastHost';

interface Props {
  header?: ReactNode;
  /** Pinned under the content, and above the keyboard. */
  footer?: ReactNode;
  floating?: ReactNode;
  /** Off when the content is a list that scrolls itself; pad that list with `useContentPadding`. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

/** For whatever scrolls while he types: a tap reaches its button, and on a phone a drag closes the keyboard. */
export const KEYBOARD_SCROLLING: Pick<ScrollViewProps, 'keyboardShouldPersistTaps' | 'keyboardDismissMode'> = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: KEYBOARD_DISMISS_MODE,
};

/** The gutter, and enough room at the foot for the last row to clear the tab bar and a floating button. */
export function useContentPadding({ floating = false } = {}): { paddingHorizontal: number; paddingBottom: number } {
  const paddingBottom = useBottomClearance() + space.lg + (floating ? sizes.control + space.sm : 0);
  return { paddingHorizontal: space.gutter, paddingBottom };
}

export function Screen({ header, footer, floating, scroll = true, scrollRef, children }: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  const [lift, setLift] = useState(0);
  const clearance = useBottomClearance();
  const padding = useContentPadding({ floating: Boolean(floating) });
  const scrollAvoids = SCROLL_VIEW_AVOIDS_KEYBOARD && scroll && !footer;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!scrollAvoids}
      // The keyboard covers the home bar, so the footer's room for that bar is given back.
      keyboardVerticalOffset={footer ? -clearance : 0}
      style={[styles.fill, { paddingTop: top }]}
    >
      {header && <View style={styles.header}>{header}</View>}
      {scroll ? (
        <FormScrollView
          ref={scrollRef}
          scrollEventThrottle={16}
          automaticallyAdjustKeyboardInsets={scrollAvoids}
          {...KEYBOARD_SCROLLING}
          indicatorStyle="white"
          contentContainerStyle={[styles.content, padding, !header && styles.headless, !!footer && styles.footed]}
        >
          {children}
        </FormScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      <ToastHost
        below={footer ? 0 : clearance + space.sm}
        onLayout={({ nativeEvent }) => setLift(nativeEvent.layout.height)}
      />
      {footer && <View style={[styles.footer, { paddingBottom: clearance + space.md }]}>{footer}</View>}
      {floating && <View style={[styles.floating, { bottom: lift }]}>{floating}</View>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingHorizontal: space.gutter, paddingTop: space.md, paddingBottom: space.sm },
  content: { flexGrow: 1, gap: space.md, paddingTop: space.sm },
  headless: { paddingTop: space.md },
  footed: { paddingBottom: space.md },
  floating: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  footer: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.sm },
});
