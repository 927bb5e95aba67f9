import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useTextScale } from '@/hooks/useTextScale';
import { colors, durations, fonts, LABEL_GROWTH, radius, sizes, space } from '@/theme';
import { ErrorAnchor } from './FormScrollView';
import { Text } from './Text';

interface Props {
  label: string;
  /** Whether the label has floated up to make room for a value. */
  raised: boolean;
  focused?: boolean;
  error?: string;
  hint?: string;
  counter?: ReactNode;
  trailing?: ReactNode;
  children: ReactNode;
}

const LABEL_LINE = 16;

/** The padding that keeps an input's text clear of the frame's floating label, at any text size. */
export function useFieldPadding(): Record<'paddingTop' | 'paddingBottom' | 'paddingLeft' | 'paddingRight', number> {
  const paddingTop = space.sm + LABEL_LINE * useTextScale(LABEL_GROWTH);
  return { paddingTop, paddingBottom: space.sm, paddingLeft: space.md, paddingRight: space.md };
}

/** What every field shares: the box, the floating label, and the error or hint below. */
export function FieldFrame({ label, raised, focused, error, hint, counter, trailing, children }: Props): ReactElement {
  const scale = useTextScale(LABEL_GROWTH);
  const floating = useAnimatedStyle(() => ({
    top: withTiming(raised ? 5 : 17, { duration: durations.fast }),
    fontSize: withTiming((raised ? 12 : 16) * scale, { duration: durations.fast }),
  }));
  const accent = error ? colors.error : focused ? colors.gold : undefined;
  const note = error ?? hint;

  return (
    <ErrorAnchor error={error}>
      <View style={[styles.box, { borderColor: accent ?? colors.edge }]}>
        <View style={styles.entry}>
          <Animated.Text
            aria-hidden
            numberOfLines={1}
            allowFontScaling={false}
            style={[styles.label, { color: accent ?? colors.muted, lineHeight: 22 * scale }, floating]}
          >
            {label}
          </Animated.Text>
          {children}
        </View>
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {note || counter ? (
        <View style={styles.below}>
          <Text
            key={error ? 'error' : 'hint'}
            variant="caption"
            color={error ? 'error' : 'secondary'}
            role={error ? 'alert' : undefined}
            aria-live={error ? 'polite' : undefined}
            style={styles.note}
          >
            {note}
          </Text>
          {counter}
        </View>
      ) : null}
    </ErrorAnchor>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    borderRadius: radius.md,
    borderWidth: 1,
    backgroundColor: colors.card,
  },
  entry: { flex: 1, flexDirection: 'row' },
  label: {
    position: 'absolute',
    left: space.md,
    right: space.xs,
    fontFamily: fonts.regular,
    pointerEvents: 'none',
  },
  trailing: { justifyContent: 'center', paddingRight: space.sm },
  below: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.xs, paddingTop: space.xs },
  note: { flex: 1 },
});
