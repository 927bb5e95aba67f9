import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DeliveryStatus } from '@/components/checkins/DeliveryStatus';
import { JoinedCard, type Joins } from '@/components/common/JoinedCard';
import type { Post } from '@/queries/feed-posts';
import { useMe } from '@/store/accounts/account';
import { space } from '@/theme';
import { Byline } from './Byline';
import type { CardContext } from './card-context';
import { checkInTitle } from './check-in-menu';
import { CommentsButton } from './CountButton';
import { OpensThread, threadOpener } from './OpensThread';
import { Sending } from './Sending';
import { SharpenButton, useSharpening } from './SharpenButton';

interface Props extends Joins {
  post: Post;
  context: CardContext;
}

/** A check-in that has only habits takes one row of the feed. */
export const isBare = ({ note, photo, askPrayer }: Post): boolean => !note && !photo && !askPrayer;

export const CheckInRow = memo(function CheckInRow({ post, context, first, last }: Props): ReactElement {
  const mine = post.userId === useMe().id;
  const sharpening = useSharpening(post, context.finished);
  const openThread = post.stored ? threadOpener(post.stored.id) : undefined;
  return (
    <JoinedCard first={first} last={last} role="article" aria-label={checkInTitle(post, mine)}>
      <OpensThread onPress={openThread}>
        <View style={styles.content}>
          <View style={styles.row}>
            <Byline post={post} nameOf={context.nameOf} />
            {post.write?.state === 'waiting' ? (
              <Sending post={post} />
            ) : (
              post.stored && (
                <View style={styles.counts}>
                  <SharpenButton {...sharpening} />
                  <CommentsButton count={post.commentCount} onPress={openThread} />
                </View>
              )
            )}
          </View>
          {mine && <DeliveryStatus post={post} />}
        </View>
      </OpensThread>
    </JoinedCard>
  );
});

const styles = StyleSheet.create({
  content: { gap: space.sm, paddingVertical: 6 },
  row: { flexDirection: 'row', alignItems: 'center' },
  counts: { flexDirection: 'row', marginRight: -space.sm },
});
