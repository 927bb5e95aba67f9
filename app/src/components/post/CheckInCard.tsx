import { countOf } from '@mens-social/core/text';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Sword from 'lucide-react-native/icons/sword';
import { memo, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useMyself } from '../../queries/feed';
import { haptics } from '../../platform/haptics';
import type { Post } from '../../queries/feed-posts';
import { useSharpen, wishSharpen } from '../../queries/sharpens';
import { space } from '../../theme';
import { useMenu } from '../menu';
import { toastError } from '../toast';
import { Byline } from './Byline';
import { CardPhoto } from './CardPhoto';
import { checkInActions } from './check-in-menu';
import { LostPhotoNotice, StoppedNotice } from '../check-in/Notices';
import { Spark } from './Spark';
import { Tally } from './Tally';

/** What a card needs to know of its group and screen. */
export interface CardContext {
  isAdmin: boolean;
  finished: boolean;
  /** Opens the sheet on today's check-in, on a screen that has one. */
  onEdit?: () => void;
}

interface Props {
  post: Post;
  context: CardContext;
  /** Given in the thread, where the card leads nowhere and its photo opens full screen. */
  onOpenPhoto?: () => void;
}

export const CheckInCard = memo(function CheckInCard({ post, context, onOpenPhoto }: Props): ReactElement {
  const navigation = useNavigation();
  const me = useMyself();
  const { sharpened, sharpenCount } = useSharpen(post);
  const [spark, setSpark] = useState<{ on: 'icon' | 'photo'; count: number }>();
  const sharpen = useMutation({ mutationFn: (wish: boolean) => wishSharpen(post, me, wish), onError: toastError });
  const showMenu = useMenu();
  const { author, stored, write } = post;
  const mine = post.userId === me.id;
  const canSharpen = !mine && !context.finished;
  const openThread =
    stored && !onOpenPhoto ? (): void => navigation.navigate('Thread', { checkInId: stored.id }) : undefined;

  const title = `${mine ? 'Your' : `${author.displayName}’s`} check-in`;
  const actions = stored ? checkInActions(stored, { ...context, mine }) : [];

  const toggleSharpen = (on: 'icon' | 'photo'): void => {
    if (!sharpened) {
      haptics.success();
      setSpark({ on, count: (spark?.count ?? 0) + 1 });
    } else if (on === 'photo') haptics.tap();
    sharpen.mutate(!sharpened);
  };

  return (
    // The whole card answers a finger. Screen readers and keyboards reach the thread by its comment button.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={openThread}
      style={({ pressed }) => pressed && openThread && styles.pressed}
    >
      <Card role="article" aria-label={title} style={styles.card}>
        <Byline post={post} />
        {write && write.state !== 'waiting' && <StoppedNotice write={write} />}
        {mine && <LostPhotoNotice post={post} />}
        <View style={styles.habits}>
          {post.habits.map((habit, index) => (
            <Chip key={index} label={`${habit.name} · ${habit.points}`} />
          ))}
        </View>
        {post.photo && (
          <CardPhoto
            photo={post.photo}
            label={`Photo by ${author.displayName}`}
            onTap={openThread ?? onOpenPhoto}
            onDoubleTap={canSharpen ? () => toggleSharpen('photo') : undefined}
            onExpand={onOpenPhoto}
          >
            {spark?.on === 'photo' && <Spark key={spark.count} size={220} blade />}
          </CardPhoto>
        )}
        {post.note ? <Text style={styles.note}>{post.note}</Text> : null}
        {stored && (
          <View style={styles.actions}>
            <Tally
              icon={Sword}
              count={sharpenCount}
              label={canSharpen ? `Sharpen, ${sharpenCount} so far` : countOf(sharpenCount, 'sharpen')}
              lit={canSharpen ? sharpened : undefined}
              onPress={canSharpen ? () => toggleSharpen('icon') : undefined}
            >
              {spark?.on === 'icon' && <Spark key={spark.count} size={64} />}
            </Tally>
            <Tally
              icon={MessageCircle}
              count={post.commentCount}
              label={countOf(post.commentCount, 'comment')}
              onPress={openThread}
            />
            {actions.length > 0 && (
              <IconButton
                icon={Ellipsis}
                label="Check-in options"
                color="muted"
                style={styles.more}
                onPress={() => showMenu({ title, options: actions })}
              />
            )}
          </View>
        )}
      </Card>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  pressed: { opacity: 0.8 },
  card: { gap: 10 },
  habits: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  note: { fontSize: 15, lineHeight: 23 },
  actions: { flexDirection: 'row', alignItems: 'center', margin: -10, marginTop: -space.sm },
  more: { marginLeft: 'auto' },
});
