import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, LABEL_GROWTH, space } from '../theme';
import { Card } from './Card';
import { Text } from './Text';

export function StatStrip({ stats }: { stats: { label: string; value: string | number }[] }): ReactElement {
  return (
    <Card style={styles.strip}>
      {stats.map(({ label, value }, index) => (
        <View
          key={label}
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
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', paddingHorizontal: 0 },
  stat: { flex: 1, paddingHorizontal: space.sm },
  divided: { borderLeftWidth: 1, borderColor: colors.hairline },
});
