import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DeliveryStatus } from '@/components/checkins/DeliveryStatus';
import { Card } from '@/components/common/Card';
import { FoldedText } from '@/components/common/FoldedText';
import { LinkedText } from '@/components/common/LinkedText';
import { Text } from '@/components/common/Text';
import { feedDay, timeInWords } from '@/components/groups/day-wording';
import type { Post } from '@/queries/feed-posts';
import { useMe } from '@/store/accounts/account';
import { useToday } from '@/sync/clock';
import { LABEL_GROWTH, space } from '@/theme';
import { Byline } from './Byline';
import type { CardContext } from './card-context';
import { CardFoot } from './CardFoot';
import { CardPhoto } from './CardPhoto';
import { checkInActions, checkInTitle } from './check-in-menu';
import { CommentsButton } from './CountButton';
import { LatestComment } from './LatestComment';
import { MarkAnswered } from './MarkAnswered';
import { OpensThread, threadOpener } from './OpensThread';
import { Sending } from './Sending';
import { SharpenButton, useSharpening } from './SharpenButton';
import { Spark } from './Spark';

interface Props {
  post: Post;
  context: CardContext;
  /** Given in the thread, where the card leads nowhere and its photo opens full screen. */
  onOpenPhoto?: () => void;
}

export const CheckInCard = memo(function CheckInCard({ post, context, onOpenPhoto }: Props): ReactElement {
  const today = useToday();
  const mine = post.userId === useMe().id;
  const sharpening = useSharpening(post, context.finished);
  const { author, stored, askPrayer, prayer, latestComment } = post;
  const { spark, toggle } = sharpening;
  const openThread = stored && !onOpenPhoto ? threadOpener(stored.id) : undefined;
  const title = checkInTitle(post, mine);
  const closed = prayer?.state === 'closed';

  return (
    <OpensThread onPress={openThread}>
      <Card feature={askPrayer && !closed} role="article" aria-label={title} style={styles.card}>
        <View style={styles.head}>
          <Byline post={post} nameOf={context.nameOf} />
          {post.write?.state === 'waiting' ? (
            <Sending post={post} />
          ) : (
            <Text
              variant="caption"
              color="muted"
              align="right"
              maxFontSizeMultiplier={LABEL_GROWTH}
              style={styles.time}
            >
              {timeInWords(post.createdAt, feedDay(post.date, today))}
            </Text>
          )}
        </View>
        {mine && <DeliveryStatus post={post} />}
        {askPrayer && (
          <Text variant="overline">
            {closed || prayer?.state === 'answered' ? 'Asked for prayer' : 'Asks for prayer'}
          </Text>
        )}
        {post.note ? <FoldedText text={post.note} /> : null}
        {post.photo && (
          <CardPhoto
            photo={post.photo}
            label={`Photo by ${author.displayName}`}
            onTap={openThread ?? onOpenPhoto}
            onDoubleTap={toggle && (() => toggle('photo'))}
            onExpand={onOpenPhoto}
          >
            {spark?.on === 'photo' && <Spark key={spark.key} size={220} blade={!askPrayer} />}
          </CardPhoto>
        )}
        {askPrayer && prayer?.state === 'answered' && (
          <View style={styles.answer}>
            <Text variant="overline">Answered</Text>
            {prayer.answer ? <LinkedText text={prayer.answer} /> : null}
          </View>
        )}
        {stored && (
          <CardFoot
            menuLabel="Check-in options"
            menuTitle={title}
            actions={() => checkInActions(stored, { ...context, mine })}
            leading={mine && !context.finished && <MarkAnswered request={stored} />}
          >
            <SharpenButton {...sharpening} />
            <CommentsButton count={post.commentCount} onPress={openThread} />
          </CardFoot>
        )}
        {latestComment && context.nameOf && (
          <LatestComment
            comment={latestComment}
            name={context.nameOf(latestComment.author.id, latestComment.author.displayName)}
          />
        )}
      </Card>
    </OpensThread>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10, padding: space.md },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  time: { maxWidth: '25%' },
  answer: { gap: space.xs },
});
