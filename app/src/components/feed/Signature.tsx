import type { Person } from '@mens-social/core/checkins/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/common/Avatar';
import { Text } from '@/components/common/Text';
import { useMe } from '@/store/accounts/account';
import { LABEL_GROWTH, space } from '@/theme';

/** The head of a notice or a request for prayer: who wrote it, with his whole name, and when. */
export function Signature({ author, when }: { author: Person; when: string }): ReactElement {
  const mine = author.id === useMe().id;
  return (
    <View style={styles.row}>
      <Avatar id={author.id} name={author.displayName} photoKey={author.photoKey} size={36} />
      <View style={styles.words}>
        <Text variant="bodyStrong" maxFontSizeMultiplier={LABEL_GROWTH} style={styles.name}>
          {mine ? 'You' : author.displayName}
        </Text>
        <Text variant="small" color="secondary" maxFontSizeMultiplier={LABEL_GROWTH}>
          {when.charAt(0).toUpperCase() + when.slice(1)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  name: { flexShrink: 1 },
});
