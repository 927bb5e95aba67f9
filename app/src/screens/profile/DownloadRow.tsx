import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { accountsApi } from '../../api/accounts';
import { Row } from '../../components/Rows';
import { useTask } from '../../hooks/useTask';
import { forgetSharedFiles, shareFile } from '../../platform/share';
import { today } from '../../sync/clock';
import { onAccount } from '../../sync/session';

onAccount({ wipe: forgetSharedFiles });

async function download(): Promise<void> {
  const text = JSON.stringify(await accountsApi.exportData(), null, 2);
  await shareFile({ name: `mens-social-${today()}.json`, mimeType: 'application/json', text });
}

export function DownloadRow(): ReactElement {
  const { busy, start } = useTask(download);
  return (
    <Row
      icon={Download}
      label="Download my data"
      value={busy ? 'Gathering…' : undefined}
      trailing={false}
      onPress={start}
    />
  );
}
