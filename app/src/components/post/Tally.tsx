import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { Icon } from '../icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { colors, radius, sizes } from '../../theme';

interface Props {
  icon: Icon;
  count: number;
  label: string;
  /** Makes it a toggle. */
  lit?: boolean;
  /** Without it the tally is only read. */
  onPress?: () => void;
  /** Drawn over the icon. */
  children?: ReactNode;
}

const TOGGLE_STATE = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

/** An icon and its count, at the foot of a card. */
export function Tally({ icon: Glyph, count, label, lit, onPress, children }: Props): ReactElement {
  const ink = lit ? 'gold' : 'secondary';
  const content = (
    <>
      <View>
        <Glyph size={sizes.icon} color={colors[ink]} fill={lit ? colors.gold : 'none'} />
        {children}
      </View>
      <Text variant="smallStrong" color={ink}>
        {count}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable aria-label={label} {...{ [TOGGLE_STATE]: lit }} pressScale={0.88} onPress={onPress} style={styles.tally}>
      {content}
    </Touchable>
  ) : (
    <View role="img" accessible aria-label={label} style={styles.tally}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  tally: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: radius.pill,
  },
});
