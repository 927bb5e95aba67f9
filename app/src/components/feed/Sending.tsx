import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/common/Text';
import type { Post } from '@/queries/feed-posts';
import { checkInRecord, useUploadProgress } from '@/store/checkins/writes';
import { colors, LABEL_GROWTH, radius, space } from '@/theme';

/** Says that his check-in is on its way, and how far its photo has got. */
export function Sending({ post }: { post: Post }): ReactElement {
  const share = useUploadProgress((uploads) => uploads[checkInRecord(post)]);
  const percent = Math.round((share ?? 0) * 100);
  return (
    <View style={styles.sending}>
      <Text variant="caption" color="gold" maxFontSizeMultiplier={LABEL_GROWTH}>
        {share === undefined ? 'Sending…' : 'Uploading'}
      </Text>
      {share !== undefined && (
        <View role="progressbar" accessible aria-label="Photo upload" aria-valuenow={percent} style={styles.track}>
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sending: { gap: space.xs },
  track: { height: 4, borderRadius: radius.pill, overflow: 'hidden', backgroundColor: colors.edge },
  bar: { height: '100%', backgroundColor: colors.gold },
});
