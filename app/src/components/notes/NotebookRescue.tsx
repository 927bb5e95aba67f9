import { useMutation } from '@tanstack/react-query';
import FileDown from 'lucide-react-native/icons/file-down';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { tolerate } from '@/api/errors';
import { askToUnlock, loadLock } from '@/store/notes/lock';
import { findStrandedNotebooks, strandedAsMarkdown, useStrandedNotebooks } from '@/store/accounts/notebook-rescue';
import { wipeAccount } from '@/sync/account-parts';
import { space } from '@/theme';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { dialog } from '@/components/common/dialog';
import { Text } from '@/components/common/Text';
import { toastError } from '@/components/common/toast';
import { shareNotebookFile } from './notebook-file';

async function save(userId: string): Promise<void> {
  await loadLock(userId);
  await shareNotebookFile(await strandedAsMarkdown(userId));
}

async function erase(userId: string): Promise<void> {
  await loadLock(userId);
  const message = 'If the server has lost your account, this is the last copy. Save it first.';
  const question = { title: 'Erase the notebook from this phone?', message, action: 'Erase', danger: true };
  if ((await askToUnlock()) && (await dialog.confirm(question))) await wipeAccount(userId, 'all');
}

/** Draws nothing unless a restored server has turned a man away. */
export function NotebookRescue(): ReactElement {
  const { owners } = useStrandedNotebooks();
  const saving = useMutation({ mutationFn: save, onError: toastError });
  const erasing = useMutation({ mutationFn: erase, onError: toastError });
  useEffect(() => void tolerate('looking for stranded notebooks', findStrandedNotebooks()), []);
  return (
    <>
      {[...owners].map(([userId, name]) => (
        <Card key={userId} feature style={styles.card}>
          <Text variant="overline">{name}</Text>
          <Text variant="bodyStrong">Your notebook is still on this phone</Text>
          <Text variant="small" color="secondary">
            The server was restored from a backup. Sign in, and your writing goes back to it. In case your account was
            lost, save a copy first.
          </Text>
          <Button
            variant="outlined"
            compact
            icon={FileDown}
            label="Save my notebook"
            busy={saving.isPending}
            onPress={() => saving.mutate(userId)}
          />
          <Button variant="text" compact label="Erase it from this phone" onPress={() => erasing.mutate(userId)} />
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.gutter, paddingBottom: space.sm },
});
