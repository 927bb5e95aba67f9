import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, gradients, LABEL_GROWTH, radius, shadows, sizes, space, type ColorName } from '@/theme';
import type { Icon } from './icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type Variant = 'primary' | 'outlined' | 'text' | 'danger';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: Variant;
  icon?: Icon;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  compact?: boolean;
}

const INK: Record<Variant, ColorName> = { primary: 'onGold', outlined: 'gold', text: 'gold', danger: 'error' };

export function Button({
  label,
  variant = 'primary',
  icon: Glyph,
  busy = false,
  compact = false,
  onPress,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const ink = INK[variant];
  return (
    <Touchable
      aria-busy={busy}
      {...rest}
      onPress={busy ? undefined : onPress}
      style={[styles.button, compact && styles.compact, styles[variant], style]}
    >
      {variant === 'primary' && (
        <LinearGradient colors={gradients.gold} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.gradient} />
      )}
      {(busy || Glyph) && (
        <View aria-hidden>
          {busy ? (
            <ActivityIndicator color={colors[ink]} />
          ) : (
            Glyph && <Glyph size={sizes.iconSmall} color={colors[ink]} />
          )}
        </View>
      )}
      <Text
        variant={variant === 'text' || compact ? 'smallStrong' : 'button'}
        color={ink}
        align="center"
        maxFontSizeMultiplier={LABEL_GROWTH}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
  compact: { minHeight: sizes.touch, paddingHorizontal: space.md },
  primary: { backgroundColor: colors.gold, boxShadow: shadows.gold },
  outlined: { borderWidth: 1, borderColor: colors.goldEdgeStrong },
  danger: { borderWidth: 1, borderColor: colors.dangerEdge, backgroundColor: colors.dangerFill },
  text: { minHeight: sizes.touch, minWidth: sizes.touch, paddingHorizontal: space.sm },
  gradient: { ...StyleSheet.absoluteFill, borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
