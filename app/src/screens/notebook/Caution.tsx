import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { colors, sizes, space } from '@/theme';

interface Props extends Pick<ViewProps, 'role' | 'testID'> {
  title: string;
  children: ReactNode;
}

/** Says what another of his phones did to his writing. */
export function Caution({ title, children, ...rest }: Props): ReactElement {
  return (
    <Card feature style={styles.card} {...rest}>
      <View style={styles.top}>
        <Smartphone size={sizes.iconSmall} color={colors.gold} />
        <Text variant="smallStrong" color="gold" style={styles.title}>
          {title}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.md },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
});
