import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { colors, LABEL_GROWTH, radius, space } from '../../theme';
import { useSheet } from './sheet-context';

/** All of it is the sheet's handle, so the sheet can be pulled down even while its habits are scrolled. */
export function SheetHeader(): ReactElement {
  const { form, groupName, close } = useSheet();
  return (
    <View style={styles.header}>
      <View style={styles.grip} />
      <View style={styles.row}>
        <View style={styles.titles}>
          <Text variant="overline" numberOfLines={1} maxFontSizeMultiplier={LABEL_GROWTH}>
            {groupName} · Today
          </Text>
          <Text variant="title" role="heading">
            {form.isEdit ? 'Edit your check-in' : 'What did you do?'}
          </Text>
        </View>
        <IconButton icon={X} label="Close" onPress={close} style={styles.close} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 14, paddingHorizontal: space.gutter, paddingTop: 10, paddingBottom: space.sm },
  grip: { width: 40, height: 4, alignSelf: 'center', borderRadius: radius.pill, backgroundColor: colors.muted },
  row: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
  close: { marginRight: -10 },
});
