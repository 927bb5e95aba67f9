import { inline } from '@mens-social/core/text';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/common/Avatar';
import { Text } from '@/components/common/Text';
import { weekdayInWords } from '@/components/groups/day-wording';
import type { ShortName } from '@/components/groups/names';
import type { Post } from '@/queries/feed-posts';
import { useToday } from '@/sync/clock';
import { LABEL_GROWTH } from '@/theme';

/** Who checked in, and what he did: "Read, Train · +20". */
export const Byline = memo(function Byline({ post, nameOf }: { post: Post; nameOf?: ShortName }): ReactElement {
  const { author, habits, points, date } = post;
  const today = useToday();
  const facts = [
    habits.map(({ name }) => inline(name)).join(', '),
    points > 0 && `+${points}`,
    date > today && `already ${weekdayInWords(date)} for him`,
    post.late && 'sent late',
  ].filter(Boolean);
  return (
    <View style={styles.byline}>
      <Avatar id={author.id} name={author.displayName} photoKey={author.photoKey} size={36} />
      <View style={styles.who}>
        <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={LABEL_GROWTH}>
          {nameOf?.(author.id, author.displayName) ?? author.displayName}
        </Text>
        {facts.length > 0 && (
          <Text variant="small" color="secondary" maxFontSizeMultiplier={LABEL_GROWTH}>
            {facts.join(' · ')}
          </Text>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  byline: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  who: { flex: 1 },
});
