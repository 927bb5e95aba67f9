import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, sizes, type ColorName } from '@/theme';
import type { Icon } from './icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: Icon;
  label: string;
  color?: ColorName;
  /** Sets the icon on a dark disc, for use over photos and the sky. */
  filled?: boolean;
}

export function IconButton({ icon: Glyph, label, color = 'secondary', filled, style, ...rest }: Props): ReactElement {
  return (
    <Touchable aria-label={label} pressScale={0.88} {...rest} style={[styles.button, filled && styles.filled, style]}>
      <Glyph size={sizes.icon} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  filled: { backgroundColor: colors.dock, borderWidth: 1, borderColor: colors.goldEdge },
});
