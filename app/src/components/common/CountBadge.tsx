import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, fonts, radius } from '@/theme';
import { Text } from './Text';

/** A count on the corner of an icon. The control that holds it tells screen readers. */
export function CountBadge({ count, style, ...rest }: ViewProps & { count: string | number }): ReactElement {
  return (
    <View aria-hidden {...rest} style={[styles.badge, style]}>
      <Text color="onGold" maxFontSizeMultiplier={1.2} style={styles.count}>
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    minWidth: 17,
    alignItems: 'center',
    paddingHorizontal: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.gold,
    pointerEvents: 'none',
  },
  count: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 17 },
});
