import { inline } from '@mens-social/core/text';
import type { Comment } from '@mens-social/core/checkins/schemas';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/common/Avatar';
import { dialog } from '@/components/common/dialog';
import { FoldedText } from '@/components/common/FoldedText';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { useMe } from '@/store/accounts/account';
import { useToday } from '@/sync/clock';
import { removeComment } from '@/queries/feed-actions';
import { colors, radius, space } from '@/theme';
import { safetyActions } from '@/components/moderation/safety-actions';
import { useMenu, type MenuAction } from '@/components/common/menu';
import { timeInWords } from '@/components/groups/day-wording';

async function confirmDelete(comment: Comment): Promise<void> {
  if (await dialog.confirm({ title: 'Delete this comment?', action: 'Delete', danger: true }))
    await removeComment(comment);
}

interface Props {
  comment: Comment;
  highlighted: boolean;
  canModerate: boolean;
}

export function CommentRow({ comment, highlighted, canModerate }: Props): ReactElement {
  const { author } = comment;
  const mine = comment.userId === useMe().id;
  const title = mine ? 'Your comment' : `${inline(author.displayName)}’s comment`;
  const showMenu = useMenu();
  const actions = (): MenuAction[] => [
    ...(mine ? [] : safetyActions({ type: 'comment', id: comment.id }, author)),
    ...(mine || canModerate
      ? [{ label: 'Delete comment', icon: Trash2, danger: true, value: () => confirmDelete(comment) }]
      : []),
  ];

  return (
    <View role="article" aria-label={title} style={[styles.row, highlighted && styles.highlighted]}>
      <Avatar id={author.id} name={author.displayName} photoKey={author.photoKey} size={34} />
      <View style={styles.words}>
        <View style={styles.byline}>
          <Text variant="smallStrong" color={author.id ? 'text' : 'muted'} numberOfLines={1} style={styles.name}>
            {author.displayName}
          </Text>
          <Text variant="caption" color="muted">
            {timeInWords(comment.createdAt, useToday())}
          </Text>
        </View>
        <FoldedText selectable text={comment.text} />
      </View>
      <IconButton
        icon={Ellipsis}
        label="Comment options"
        color="muted"
        style={styles.more}
        onPress={() => showMenu({ title, options: actions() })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10, paddingVertical: space.sm },
  highlighted: { paddingHorizontal: 10, borderRadius: radius.md, backgroundColor: colors.goldTint },
  words: { flex: 1 },
  byline: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  name: { flexShrink: 1 },
  more: { marginTop: -6, marginHorizontal: -10 },
});
