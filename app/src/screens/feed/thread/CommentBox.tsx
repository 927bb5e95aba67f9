import { commentInputSchema } from '@mens-social/core/checkins';
import { LIMITS } from '@mens-social/core/limits';
import { textLength } from '@mens-social/core/text';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, Platform, StyleSheet } from 'react-native';
import { describeError } from '../../../api/errors';
import { Field } from '../../../components/Field';
import { Touchable } from '../../../components/Touchable';
import { haptics } from '../../../platform/haptics';
import { commentDrafts, typeComment } from '../../../store/checkin-drafts';
import { addComment } from '../../../queries/feed-actions';
import { colors, radius, sizes } from '../../../theme';

interface Props {
  checkInId: string;
  /** He has entered the box, or sent what it held. */
  onWriting: () => void;
}

export function CommentBox({ checkInId, onWriting }: Props): ReactElement {
  const draft = commentDrafts.useDraft(checkInId)?.changes;
  const [sending, setSending] = useState(false);
  const [failure, setFailure] = useState<string>();
  const text = draft?.text ?? '';
  const blank = textLength(text) === 0;
  const input = commentInputSchema.safeParse(draft);

  function write(typed: string): void {
    setFailure(undefined);
    void typeComment(checkInId, typed);
  }

  async function send(): Promise<void> {
    if (sending) return;
    if (!input.success) return haptics.warning();
    setSending(true);
    setFailure(undefined);
    onWriting();
    try {
      await addComment(checkInId, input.data);
      // Whatever he typed while it was on its way stays in the box.
      const now = commentDrafts.all().get(checkInId)?.changes.text ?? '';
      write(now.startsWith(text) ? now.slice(text.length).trimStart() : now);
      haptics.success();
    } catch (error) {
      setFailure(describeError(error));
    } finally {
      setSending(false);
    }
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
      numberOfLines={Platform.OS === 'web' ? 1 : undefined}
      style={styles.input}
      trailing={
        <Touchable
          aria-label="Send"
          aria-busy={sending}
          disabled={blank}
          pressScale={0.88}
          onPress={() => void send()}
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
