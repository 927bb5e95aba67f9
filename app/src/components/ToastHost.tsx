import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, shadows, sizes, space } from '../theme';
import { Appear } from './Appear';
import { Button } from './Button';
import { Text } from './Text';
import { hideToast, useToast } from './toast';

const TONES = {
  success: { Glyph: CircleCheck, color: colors.success },
  error: { Glyph: CircleAlert, color: colors.error },
  info: { Glyph: Info, color: colors.gold },
};

const BRIEF_MS = 3000;
const LONG_MS = 6000;
/** A toast covers the screen, so it grows less than the text beneath it. */
const GROWTH = 1.4;

/** Toasts appear at the top, where no keyboard covers them, and let touches through to what lies beneath. */
export function ToastHost(): ReactElement {
  const shown = useToast((state) => state.shown);
  const { top } = useSafeAreaInsets();
  const { message, detail, action, tone = 'success' } = shown ?? {};
  const { Glyph, color } = TONES[tone];

  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(hideToast, shown.action || tone !== 'success' ? LONG_MS : BRIEF_MS);
    return () => clearTimeout(timer);
  }, [shown, tone]);

  return (
    <View role="status" style={[styles.place, { top: top + space.sm }]}>
      {shown && (
        <Appear key={message} style={styles.toast}>
          <View style={styles.notice}>
            <Glyph size={sizes.iconSmall} color={color} />
            <View style={styles.words}>
              <Text variant="smallStrong" numberOfLines={detail ? 2 : undefined} maxFontSizeMultiplier={GROWTH}>
                {message}
              </Text>
              {detail ? (
                <Text variant="small" color="secondary" numberOfLines={3} maxFontSizeMultiplier={GROWTH}>
                  {detail}
                </Text>
              ) : null}
            </View>
          </View>
          {action && (
            <Button
              variant="text"
              label={action.label}
              onPress={() => {
                hideToast();
                action.onPress();
              }}
            />
          )}
        </Appear>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: space.md, right: space.md, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.goldEdgeStrong,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
    pointerEvents: 'box-none',
  },
  notice: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 12, pointerEvents: 'none' },
  words: { flexShrink: 1, paddingVertical: 12 },
});
