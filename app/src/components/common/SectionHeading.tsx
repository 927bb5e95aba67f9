import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '@/theme';
import { Text } from './Text';

export function SectionHeading({ title, action }: { title: string; action?: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, borderColor: colors.goldEdge },
  title: { flex: 1, paddingVertical: space.sm },
});
