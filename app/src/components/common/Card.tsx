import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, space } from '@/theme';
import { Touchable } from './Touchable';

interface Props extends ViewProps {
  feature?: boolean;
  onPress?: () => void;
}

export function Card({ feature, onPress, style, ...rest }: Props): ReactElement {
  const look = [styles.card, feature && styles.feature, style];
  return onPress ? <Touchable {...rest} onPress={onPress} style={look} /> : <View {...rest} style={look} />;
}

const styles = StyleSheet.create({
  card: {
    padding: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.goldEdge,
    borderTopColor: colors.edge,
    backgroundColor: colors.card,
  },
  feature: {
    padding: space.lg,
    borderColor: colors.goldEdgeStrong,
    borderTopColor: colors.goldEdgeStrong,
    backgroundColor: colors.feature,
  },
});
