import { countOf } from '@mens-social/core/text';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { accountsApi } from '@/api/accounts';
import { Row } from '@/components/common/Rows';
import { toast, toastError } from '@/components/common/toast';
import { shareFile } from '@/platform/share';
import { askToUnlock } from '@/store/notes/lock';
import { today } from '@/sync/clock';
import { unsentCount } from '@/sync/outbox';

async function download(): Promise<void> {
  if (!(await askToUnlock())) return;
  const unsent = unsentCount();
  const text = JSON.stringify(await accountsApi.exportData(), null, 2);
  await shareFile({ name: `mens-social-${today()}.json`, mimeType: 'application/json', text });
  if (unsent > 0) toast(`The file lacks ${countOf(unsent, 'change')} that this phone had not sent yet.`);
}

export function DownloadRow(): ReactElement {
  const { isPending, mutate } = useMutation({ mutationFn: download, onError: toastError });
  return (
    <Row
      icon={Download}
      label="Download my data"
      value={isPending ? 'Gathering…' : undefined}
      trailing={false}
      onPress={() => mutate()}
    />
  );
}
