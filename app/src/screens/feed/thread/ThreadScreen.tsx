import { groupStatus } from '@mens-social/core/groups/challenge';
import type { CheckInDetail, Comment } from '@mens-social/core/checkins/schemas';
import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import Users from 'lucide-react-native/icons/users';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { BackHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { QueryView } from '@/components/common/QueryView';
import { KEYBOARD_SCROLLING, Screen } from '@/components/common/Screen';
import { SectionHeading } from '@/components/common/SectionHeading';
import { SkeletonList } from '@/components/common/Skeleton';
import { EmptyState } from '@/components/common/States';
import { Text } from '@/components/common/Text';
import { useOpenDays } from '@/hooks/useOpenDays';
import { useMe } from '@/store/accounts/account';
import { isGone, useComments, useThread } from '@/queries/thread';
import type { ScreenProps } from '@/routes/types';
import { commentDrafts } from '@/store/checkins/drafts';
import { useToday } from '@/sync/clock';
import type { Post } from '@/queries/feed-posts';
import { cachedGroup } from '@/queries/groups';
import { space } from '@/theme';
import { CheckInCard } from '@/components/feed/CheckInCard';
import { NextPage, useNextPage } from '@/components/common/NextPage';
import { dayHeading } from '@/components/groups/day-wording';
import { CommentBox } from './CommentBox';
import { CommentRow } from './CommentRow';
import { PhotoViewer } from './PhotoViewer';
import { Sharpeners } from './Sharpeners';
import { useScrollToComment } from './useScrollToComment';

export function ThreadScreen({ route, navigation }: ScreenProps<'Thread'>): ReactElement {
  const { checkInId, commentId } = route.params;
  const { query, post } = useThread(checkInId);
  const unsent = commentDrafts.useDraft(checkInId)?.changes.text;
  if (post) return <Thread key={checkInId} post={post} detail={query.data} commentId={commentId} />;
  return (
    <Screen header={<BackHeader title="Check-in" />}>
      {isGone(query.error) ? (
        <EmptyState
          icon={MessageCircleOff}
          title="This check-in is gone"
          message="It was deleted, or you are no longer in its group."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      ) : (
        <QueryView query={query} skeleton={<SkeletonList rows={1} height={260} />}>
          {() => null}
        </QueryView>
      )}
      {unsent && isGone(query.error) ? (
        <Card>
          <Text variant="overline">Your unsent comment</Text>
          <Text selectable>{unsent}</Text>
        </Card>
      ) : null}
    </Screen>
  );
}

interface ThreadProps {
  post: Post;
  detail: CheckInDetail | undefined;
  /** The comment that he came to read. */
  commentId?: string;
}

function Thread({ post, detail, commentId }: ThreadProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const comments = useComments(post.id);
  const loadMore = useNextPage(comments);
  const list = useRef<FlashListRef<Comment>>(null);
  const onListDrawn = useScrollToComment(list, comments, commentId);
  const followsEnd = useRef(false);
  const [photoOpen, setPhotoOpen] = useState(false);

  const cached = cachedGroup(post.groupId);
  const group = detail?.group ?? cached;
  const finished = (cached ? groupStatus(cached, today) : group?.status) === 'finished';
  const [editableFrom] = useOpenDays(cached ?? { startDate: post.date, endDate: null });
  const context = { isAdmin: group?.role === 'admin', finished, editableFrom: finished ? undefined : editableFrom };
  const prayedFor = post.userId === useMe().id ? 'Praying for you' : 'Praying for him';
  const cameFromFeed = navigation.getState()?.routes.some(({ name }) => name === 'GroupFeed');

  // From the moment he starts writing until he scrolls away, the newest comment stays just above the box.
  const showEnd = (): void => void (followsEnd.current && list.current?.scrollToEnd({ animated: true }));
  const follow = (): void => {
    followsEnd.current = true;
    showEnd();
  };

  return (
    <Screen
      scroll={false}
      header={
        <BackHeader
          title={group?.name ?? 'Check-in'}
          subtitle={`Check-in · ${dayHeading(post.date, today)}`}
          action={
            !cameFromFeed && (
              <IconButton
                icon={Users}
                label="Open the group"
                onPress={() => navigation.navigate('GroupFeed', { groupId: post.groupId })}
              />
            )
          }
        />
      }
      footer={
        finished ? (
          <Text variant="small" color="secondary" align="center">
            This challenge has finished, so comments are closed.
          </Text>
        ) : (
          <CommentBox checkInId={post.id} onWriting={follow} />
        )
      }
    >
      <OfflineBanner style={styles.banner} />
      <FlashList
        ref={list}
        data={comments.data}
        keyExtractor={(comment) => comment.id}
        renderItem={({ item }) => (
          <CommentRow comment={item} highlighted={item.id === commentId} canModerate={context.isAdmin && !finished} />
        )}
        contentContainerStyle={styles.content}
        indicatorStyle="white"
        {...KEYBOARD_SCROLLING}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={loadMore}
        onLoad={onListDrawn}
        onLayout={showEnd}
        onContentSizeChange={showEnd}
        onTouchStart={() => (followsEnd.current = false)}
        ListHeaderComponent={
          <View style={styles.top}>
            <CheckInCard post={post} context={context} onOpenPhoto={() => setPhotoOpen(true)} />
            <Sharpeners title={post.askPrayer ? prayedFor : 'Sharpened by'} people={detail?.sharpeners ?? []} />
            <SectionHeading title="Comments" />
          </View>
        }
        ListFooterComponent={
          <QueryView
            query={comments}
            skeleton={<SkeletonList rows={Math.min(post.commentCount, 3)} height={56} />}
            isEmpty={(loaded) => loaded.length === 0 && !comments.hasNextPage}
            empty={
              <Text variant="small" color="secondary" style={styles.none}>
                {finished ? 'No comments.' : 'No comments yet. A good word goes a long way.'}
              </Text>
            }
          >
            {() => <NextPage query={comments} />}
          </QueryView>
        }
      />
      {photoOpen && post.photo && (
        <PhotoViewer
          photo={post.photo}
          label={`Photo by ${post.author.displayName}`}
          onClose={() => setPhotoOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.gutter, marginBottom: space.xs },
  content: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
  top: { gap: 12, paddingTop: space.xs, paddingBottom: space.sm },
  none: { paddingVertical: space.sm },
});
