import { commentInputSchema, type CommentInput } from '@mens-social/core/checkins/schemas';
import { LIMITS } from '@mens-social/core/limits';
import { textLength } from '@mens-social/core/text';
import { useMutation } from '@tanstack/react-query';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { describeError } from '@/api/errors';
import { Field } from '@/components/common/Field';
import { Touchable } from '@/components/common/Touchable';
import { haptics } from '@/platform/haptics';
import { commentDrafts, typeComment } from '@/store/checkins/drafts';
import { addComment } from '@/queries/feed-actions';
import { colors, radius, sizes } from '@/theme';

interface Props {
  checkInId: string;
  /** He has entered the box, or sent what it held. */
  onWriting: () => void;
}

export function CommentBox({ checkInId, onWriting }: Props): ReactElement {
  const draft = commentDrafts.useDraft(checkInId)?.changes;
  const text = draft?.text ?? '';
  const blank = textLength(text) === 0;
  const input = commentInputSchema.safeParse(draft);

  const posting = useMutation({
    mutationFn: ({ comment }: { comment: CommentInput; typed: string }) => addComment(checkInId, comment),
    onSuccess(_, { typed }) {
      // Whatever he typed while it was on its way stays in the box.
      const now = commentDrafts.all().get(checkInId)?.changes.text ?? '';
      void typeComment(checkInId, now.startsWith(typed) ? now.slice(typed.length).trimStart() : now);
      haptics.success();
    },
  });
  const sending = posting.isPending;
  const failure = posting.error ? describeError(posting.error) : undefined;

  function write(typed: string): void {
    if (posting.isError) posting.reset();
    void typeComment(checkInId, typed);
  }

  function send(): void {
    if (sending) return;
    if (!input.success) return haptics.warning();
    onWriting();
    posting.mutate({ comment: input.data, typed: text });
  }

  return (
    <Field
      label="Comment"
      value={text}
      onChangeText={write}
      onFocus={onWriting}
      error={blank ? undefined : (input.error?.issues[0]?.message ?? failure)}
      limit={blank ? undefined : LIMITS.comment}
      multiline
      style={styles.input}
      trailing={
        <Touchable
          aria-label="Send"
          aria-busy={sending}
          disabled={blank}
          pressScale={0.88}
          onPress={send}
          style={styles.send}
        >
          {sending ? (
            <ActivityIndicator aria-label="Sending" color={colors.onGold} />
          ) : (
            <ArrowUp size={sizes.icon} color={colors.onGold} strokeWidth={2.5} />
          )}
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 28, maxHeight: 104 },
  send: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.gold,
  },
});
