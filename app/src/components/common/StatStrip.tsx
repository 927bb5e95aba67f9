import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, LABEL_GROWTH, space } from '@/theme';
import { Card } from './Card';
import { Text } from './Text';

interface Props {
  stats: { label: string; value: string | number }[];
  title?: string;
  /** Shown beneath the figures. */
  children?: ReactNode;
}

export function StatStrip({ stats, title, children }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      {title ? (
        <Text variant="overline" role="heading" aria-level={2}>
          {title}
        </Text>
      ) : null}
      <View style={styles.strip}>
        {stats.map(({ label, value }, index) => (
          <View
            key={index}
            accessible
            role="group"
            aria-label={`${label}: ${value}`}
            style={[styles.stat, index > 0 && styles.divided]}
          >
            <Text variant="figure" color={index === 0 ? 'gold' : 'text'} align="center">
              {value}
            </Text>
            <Text variant="caption" color="secondary" align="center" maxFontSizeMultiplier={LABEL_GROWTH}>
              {label}
            </Text>
          </View>
        ))}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  strip: { flexDirection: 'row', marginHorizontal: -space.md },
  stat: { flex: 1, paddingHorizontal: space.sm },
  divided: { borderLeftWidth: 1, borderColor: colors.hairline },
});
