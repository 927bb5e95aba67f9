import { noticeInputSchema } from '@mens-social/core/groups/notice';
import type { Group } from '@mens-social/core/groups/schemas';
import { LIMITS } from '@mens-social/core/limits';
import { cleanText } from '@mens-social/core/text';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { describeError, tolerate } from '@/api/errors';
import { Button } from '@/components/common/Button';
import { Field } from '@/components/common/Field';
import { FormScreen } from '@/components/common/FormScreen';
import { Text } from '@/components/common/Text';
import { toast } from '@/components/common/toast';
import { askToDiscard } from '@/components/common/useDiscardGuard';
import { haptics } from '@/platform/haptics';
import { setNotice } from '@/queries/notices';
import type { ScreenProps } from '@/routes/types';
import { noticeDrafts } from '@/store/groups/notice-drafts';
import { WithGroup } from '@/components/groups/WithGroup';
import { NoticeCard } from './NoticeCard';
import { TakeDown } from './TakeDown';

export function NoticeFormScreen({ route }: ScreenProps<'NoticeForm'>): ReactElement {
  return (
    <WithGroup groupId={route.params.groupId} title="Notice">
      {(group) => <NoticeForm group={group} />}
    </WithGroup>
  );
}

/** What he types is a draft on disk, so neither Back, a restart nor another admin's notice takes it. */
function NoticeForm({ group: { id: groupId, name, notice } }: { group: Group }): ReactElement {
  const navigation = useNavigation();
  const draft = noticeDrafts.useDraft(groupId);
  const text = draft?.changes.text ?? notice?.text ?? '';
  const problem = noticeInputSchema.safeParse({ text }).error?.issues[0]?.message;
  const [attempted, setAttempted] = useState(false);
  const dropDraft = (): Promise<void> => tolerate('dropping a draft notice', noticeDrafts.drop(groupId));

  const pinning = useMutation({
    async mutationFn(sent: string) {
      await setNotice(groupId, sent);
      haptics.success();
      toast('Notice pinned');
      // Whatever he typed while it was on its way stays in the form.
      if ((noticeDrafts.all().get(groupId)?.changes.text ?? sent) !== sent) return;
      await dropDraft();
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  function type(typed: string): void {
    if (pinning.isError) pinning.reset();
    const from = { origin: notice?.id ?? null, fields: { text: notice?.text ?? '' } };
    void tolerate('keeping a draft notice', noticeDrafts.change(groupId, { text: typed }, from));
  }

  function submit(): void {
    setAttempted(true);
    if (problem) haptics.warning();
    else pinning.mutate(text);
  }

  const pinnedMeanwhile = draft && notice && notice.id !== draft.origin && notice.text !== cleanText(text);
  const form = { busy: pinning.isPending, error: pinning.error ? describeError(pinning.error) : undefined, submit };
  return (
    <FormScreen
      title={notice ? 'Edit notice' : 'Pin a notice'}
      action={pinnedMeanwhile ? 'Replace it with mine' : 'Pin notice'}
      form={form}
    >
      <Text color="secondary">
        It stands at the top of the feed of {name}, and on each man’s Today until he has opened it.
      </Text>
      <Field
        label="Notice"
        multiline
        limit={LIMITS.notice}
        value={text}
        error={attempted ? problem : undefined}
        onChangeText={type}
        style={styles.field}
      />
      {pinnedMeanwhile && (
        <>
          <Text role="alert" variant="smallStrong" color="gold">
            This was pinned while you were writing:
          </Text>
          <NoticeCard notice={notice} />
        </>
      )}
      {draft ? (
        <Button variant="text" label="Discard changes" onPress={async () => (await askToDiscard()) && dropDraft()} />
      ) : (
        notice && <TakeDown groupId={groupId} notice={notice} />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ field: { minHeight: 120 } });
