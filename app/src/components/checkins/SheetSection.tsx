import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LABEL_GROWTH, space } from '@/theme';
import { Text } from '@/components/common/Text';

interface Props {
  title?: string;
  /** Lays its children side by side, on as many lines as they need. */
  chips?: boolean;
  children: ReactNode;
}

export function SheetSection({ title, chips, children }: Props): ReactElement {
  return (
    <View role="group" aria-label={title} style={{ gap: chips ? space.xs : space.sm }}>
      {title ? (
        <Text variant="overline" role="heading" aria-level={2} numberOfLines={2} maxFontSizeMultiplier={LABEL_GROWTH}>
          {title}
        </Text>
      ) : null}
      <View style={chips ? styles.chips : styles.rows}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
