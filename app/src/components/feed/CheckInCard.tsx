import { countOf, inline } from '@mens-social/core/text';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Sword from 'lucide-react-native/icons/sword';
import { memo, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { FoldedText } from '@/components/common/FoldedText';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { useMyself } from '@/queries/feed';
import { haptics } from '@/platform/haptics';
import type { Post } from '@/queries/feed-posts';
import { useSharpen, wishSharpen } from '@/queries/sharpens';
import { space } from '@/theme';
import { useMenu } from '@/components/common/menu';
import { toastError } from '@/components/common/toast';
import { Byline } from './Byline';
import type { CardContext } from './card-context';
import { CardPhoto } from './CardPhoto';
import { checkInActions } from './check-in-menu';
import { DeliveryStatus } from '@/components/checkins/DeliveryStatus';
import { LatestComment } from './LatestComment';
import { Spark } from './Spark';
import { CountButton } from './CountButton';

interface Props {
  post: Post;
  context: CardContext;
  /** Given in the thread, where the card leads nowhere and its photo opens full screen. */
  onOpenPhoto?: () => void;
}

const SHARPEN = {
  icon: Sword,
  action: 'Sharpen',
  word: undefined,
  total: (count: number) => countOf(count, 'sharpen'),
};
/** On a request for prayer, the same record goes by this name. */
const PRAYING = { icon: HandHeart, action: 'Praying', word: 'Praying', total: (count: number) => `${count} praying` };

export const CheckInCard = memo(function CheckInCard({ post, context, onOpenPhoto }: Props): ReactElement {
  const navigation = useNavigation();
  const me = useMyself();
  const { sharpened, sharpenCount } = useSharpen(post);
  const [spark, setSpark] = useState<{ on: 'icon' | 'photo'; count: number }>();
  const sharpen = useMutation({ mutationFn: (wish: boolean) => wishSharpen(post, me, wish), onError: toastError });
  const showMenu = useMenu();
  const { author, stored, askPrayer, latestComment } = post;
  const mine = post.userId === me.id;
  const canSharpen = !mine && !context.finished;
  const openThread =
    stored && !onOpenPhoto ? (): void => navigation.navigate('Thread', { checkInId: stored.id }) : undefined;

  const response = askPrayer ? PRAYING : SHARPEN;
  const title = `${mine ? 'Your' : `${inline(author.displayName)}’s`} check-in`;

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
      <Card feature={askPrayer} role="article" aria-label={title} style={styles.card}>
        <Byline post={post} />
        {mine && <DeliveryStatus post={post} />}
        {askPrayer && <Text variant="overline">Asks for prayer</Text>}
        {post.habits.length > 0 && (
          <View style={styles.habits}>
            {post.habits.map((habit, index) => (
              <Chip key={index} label={`${inline(habit.name)} · ${habit.points}`} />
            ))}
          </View>
        )}
        {post.photo && (
          <CardPhoto
            photo={post.photo}
            label={`Photo by ${author.displayName}`}
            onTap={openThread ?? onOpenPhoto}
            onDoubleTap={canSharpen ? () => toggleSharpen('photo') : undefined}
            onExpand={onOpenPhoto}
          >
            {spark?.on === 'photo' && <Spark key={spark.count} size={220} blade={!askPrayer} />}
          </CardPhoto>
        )}
        {post.note ? <FoldedText text={post.note} /> : null}
        {stored && (
          <View style={styles.actions}>
            <CountButton
              icon={response.icon}
              word={response.word}
              count={sharpenCount}
              label={canSharpen ? `${response.action}, ${sharpenCount} so far` : response.total(sharpenCount)}
              lit={canSharpen ? sharpened : undefined}
              onPress={canSharpen ? () => toggleSharpen('icon') : undefined}
            >
              {spark?.on === 'icon' && <Spark key={spark.count} size={64} />}
            </CountButton>
            <CountButton
              icon={MessageCircle}
              count={post.commentCount}
              label={countOf(post.commentCount, 'comment')}
              onPress={openThread}
            />
            {stored && (
              <IconButton
                icon={Ellipsis}
                label="Check-in options"
                color="muted"
                style={styles.more}
                onPress={() => showMenu({ title, options: checkInActions(stored, { ...context, mine }) })}
              />
            )}
          </View>
        )}
        {latestComment && context.nameOf && (
          <LatestComment
            comment={latestComment}
            name={context.nameOf(latestComment.author.id, latestComment.author.displayName)}
          />
        )}
      </Card>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  pressed: { opacity: 0.8 },
  card: { gap: 10, padding: space.md },
  habits: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  actions: { flexDirection: 'row', alignItems: 'center', margin: -10, marginTop: -space.sm },
  more: { marginLeft: 'auto' },
});
