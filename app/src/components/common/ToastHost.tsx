import { useFocusEffect } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useCallback, useEffect, useId, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { create } from 'zustand';
import { colors, radius, sizes, space } from '@/theme';
import { Appear } from './Appear';
import { Button } from './Button';
import { Text } from './Text';
import { hideToast, useToast } from './toast';

const TONES = {
  success: { Glyph: CircleCheck, color: colors.success },
  error: { Glyph: CircleAlert, color: colors.error },
  info: { Glyph: Info, color: colors.gold },
};

/** A toast takes room from the screen, so it grows less than the text there. */
const GROWTH = 1.4;

/** The hosts by when each last came into view. The last one shows the toast. */
const useHosts = create<string[]>(() => []);

const without = (id: string): string[] => useHosts.getState().filter((other) => other !== id);

function useIsForemost(): boolean {
  const id = useId();
  useFocusEffect(useCallback(() => useHosts.setState([...without(id), id], true), [id]));
  useEffect(() => () => useHosts.setState(without(id), true), [id]);
  return useHosts((hosts) => hosts.at(-1) === id);
}

/**
 * A toast has a row of its own under the content of a screen or sheet, which scrolls in what is left: it covers
 * nothing. `below` is the room to keep beneath it.
 */
export function ToastHost({ below = 0, onLayout }: { below?: number } & Pick<ViewProps, 'onLayout'>): ReactElement {
  const foremost = useIsForemost();
  const shown = useToast((state) => (foremost ? state.shown : undefined));
  const { message, detail, action, tone = 'success' } = shown ?? {};
  const { Glyph, color } = TONES[tone];

  return (
    <View
      role="status"
      onLayout={onLayout}
      style={[styles.place, shown && { paddingTop: space.sm, marginBottom: below }]}
    >
      {shown && (
        <Appear key={message} style={styles.toast}>
          <View style={styles.notice}>
            <Glyph size={sizes.iconSmall} color={color} />
            <View style={styles.words}>
              <Text variant="smallStrong" numberOfLines={detail ? 2 : undefined} maxFontSizeMultiplier={GROWTH}>
                {message}
              </Text>
              {detail ? (
                <Text variant="small" color="secondary" numberOfLines={2} maxFontSizeMultiplier={GROWTH}>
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
  place: { zIndex: 1, paddingHorizontal: sizes.tabBarInset },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.goldEdgeStrong,
    backgroundColor: colors.surface,
  },
  notice: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flexShrink: 1, paddingVertical: 12 },
});
