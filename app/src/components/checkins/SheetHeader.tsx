import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { useToday } from '@/sync/clock';
import { dayHeading } from '@/components/groups/day-wording';
import { colors, LABEL_GROWTH, radius, space } from '@/theme';
import { useSheet } from './sheet-context';

/** All of it is the sheet's handle, so the sheet can be pulled down even while its habits are scrolled. */
export function SheetHeader(): ReactElement {
  const { form, forOneGroup, close } = useSheet();
  const { groups, date } = form.scope;
  const today = useToday();
  const subject = [forOneGroup && groups[0]?.name, (forOneGroup || date !== today) && dayHeading(date, today)].filter(
    Boolean,
  );
  return (
    <View style={styles.header}>
      <View style={styles.grip} />
      <View style={styles.row}>
        <View style={styles.titles}>
          {subject.length > 0 && (
            <Text variant="overline" numberOfLines={1} maxFontSizeMultiplier={LABEL_GROWTH}>
              {(date === today ? subject : subject.reverse()).join(' · ')}
            </Text>
          )}
          <Text variant="title" role="heading">
            {form.edits ? 'Edit your check-in' : 'What did you do?'}
          </Text>
        </View>
        <IconButton icon={X} label="Close" onPress={close} style={styles.close} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: 10, paddingBottom: space.sm },
  grip: { width: 40, height: 4, alignSelf: 'center', borderRadius: radius.pill, backgroundColor: colors.muted },
  row: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
  close: { marginRight: -10 },
});
