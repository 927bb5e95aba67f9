import { countOf } from '@mens-social/core/text';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/common/Avatar';
import { Text } from '@/components/common/Text';
import { checkInRecord, useUploadProgress } from '@/store/checkins/writes';
import type { Post } from '@/queries/feed-posts';
import { useToday } from '@/sync/clock';
import { colors, LABEL_GROWTH, radius, space } from '@/theme';
import { feedDay, timeInWords, weekdayInWords } from '@/components/groups/day-wording';

/** Who, when and how many points. Progress takes the time's place, so nothing moves when the sending ends. */
export const Byline = memo(function Byline({ post }: { post: Post }): ReactElement {
  const { author, points, date } = post;
  const today = useToday();
  return (
    <View style={styles.byline}>
      <Avatar id={author.id} name={author.displayName} photoKey={author.photoKey} />
      <View style={styles.who}>
        <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={LABEL_GROWTH}>
          {author.displayName}
        </Text>
        {post.write?.state === 'waiting' ? (
          <Progress record={checkInRecord(post)} />
        ) : (
          <Text variant="caption" color="muted">
            {timeInWords(post.createdAt, feedDay(date, today))}
            {date > today && ` · already ${weekdayInWords(date)} for him`}
            {post.late && ' · sent late'}
          </Text>
        )}
      </View>
      {points > 0 && (
        <View role="img" accessible aria-label={countOf(points, 'point')} style={styles.points}>
          <Text variant="smallStrong" color="gold" maxFontSizeMultiplier={LABEL_GROWTH}>
            +{points}
          </Text>
        </View>
      )}
    </View>
  );
});

function Progress({ record }: { record: string }): ReactElement {
  const share = useUploadProgress((uploads) => uploads[record]);
  const percent = Math.round((share ?? 0) * 100);
  return (
    <View style={styles.progress}>
      <Text variant="caption" color="gold">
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
  byline: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  who: { flex: 1 },
  points: {
    paddingHorizontal: 12,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.goldEdgeStrong,
    backgroundColor: colors.goldTint,
  },
  progress: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  track: { flex: 1, height: 4, borderRadius: radius.pill, overflow: 'hidden', backgroundColor: colors.edge },
  bar: { height: '100%', backgroundColor: colors.gold },
});
