import type { CheckIn } from '@mens-social/core/checkins/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/theme';
import { LinkedText } from '@/components/common/LinkedText';
import { Text } from '@/components/common/Text';

interface Props {
  comment: NonNullable<CheckIn['latestComment']>;
  name: string;
}

/** The name and the words are separate texts, so that neither sets the other's direction. */
export function LatestComment({ comment, name }: Props): ReactElement {
  return (
    <View accessible style={styles.comment}>
      <Text variant="smallStrong" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <LinkedText
        text={comment.text.replace(/\s+/g, ' ')}
        variant="small"
        color="secondary"
        numberOfLines={2}
        style={styles.words}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  comment: {
    flexDirection: 'row',
    gap: 6,
    marginTop: 6,
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  name: { maxWidth: '45%', flexShrink: 0 },
  words: { flex: 1 },
});
