import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, space } from '@/theme';

/** Whether a row opens its card, and whether it closes it. */
export interface Joins {
  first: boolean;
  last: boolean;
}

/** One row's share of a card. A long list draws each row alone, yet its neighbours join into one card. */
export function JoinedCard({ first, last, style, children, ...rest }: Joins & ViewProps): ReactElement {
  return (
    <View {...rest} style={[styles.card, first && styles.top, last && styles.foot, style]}>
      {!first && <View style={styles.rule} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: space.md,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.goldEdge,
    backgroundColor: colors.card,
  },
  top: {
    paddingTop: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.edge,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  foot: {
    marginBottom: 12,
    paddingBottom: space.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
  rule: { height: 1, backgroundColor: colors.hairline },
});
