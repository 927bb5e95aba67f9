import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/common/Text';
import { space } from '@/theme';

/** A heading between the cards of a list, such as a day. */
export function ListHeading({ title }: { title: string }): ReactElement {
  return (
    <Text variant="heading" role="heading" aria-level={2} style={styles.heading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.xs, paddingBottom: 10 } });
