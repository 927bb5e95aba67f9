import type { Notice } from '@mens-social/core/groups/notice';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ExplainedError } from '@/api/errors';
import { Button } from '@/components/common/Button';
import { dialog } from '@/components/common/dialog';
import { toast, toastError } from '@/components/common/toast';
import { cachedGroup } from '@/queries/groups';
import { setNotice } from '@/queries/notices';

/** The admin's button that erases the notice, and closes its screen. */
export function TakeDown({ groupId, notice }: { groupId: string; notice: Notice }): ReactElement {
  const navigation = useNavigation();

  async function confirmAndTakeDown(): Promise<void> {
    const question = { title: 'Take the notice down?', message: 'It is erased for everyone.' };
    if (!(await dialog.confirm({ ...question, action: 'Take down', danger: true }))) return;
    const pinned = cachedGroup(groupId)?.notice;
    if (pinned && pinned.id !== notice.id) throw new ExplainedError('A new notice was just pinned, so it stays up.');
    await setNotice(groupId, null);
    toast('Notice taken down');
    if (navigation.isFocused()) navigation.goBack();
  }

  const { mutate, isPending } = useMutation({ mutationFn: confirmAndTakeDown, onError: toastError });
  return <Button compact variant="danger" label="Take notice down" busy={isPending} onPress={() => mutate()} />;
}
