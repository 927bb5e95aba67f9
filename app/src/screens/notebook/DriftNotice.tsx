import type { Entry } from '@mens-social/core/notes/entries';
import { inline } from '@mens-social/core/text';
import type { ReactElement } from 'react';
import { dialog } from '@/components/common/dialog';
import { Text } from '@/components/common/Text';
import type { AskAboutDrift, Drift } from '@/store/notes/drafts';
import { Caution } from './Caution';

const CHANGED = 'This entry changed on another phone';
const DELETED = 'This entry was deleted on another phone';

export function DriftNotice({ drift, entry }: { drift?: Drift; entry?: Entry }): ReactElement | null {
  if (!drift) return null;
  const filing = [entry?.verse?.reference, entry?.tag].filter(Boolean).join(' · ');
  return (
    <Caution role="alert" title={entry ? CHANGED : DELETED}>
      <Text variant="small" color="secondary">
        {entry ? 'It now reads:' : 'What you wrote is kept below, to save or discard.'}
      </Text>
      {entry && <Text>{entry.text}</Text>}
      {filing ? (
        <Text variant="small" color="secondary">
          {filing}
        </Text>
      ) : null}
    </Caution>
  );
}

export const askAboutDrift: AskAboutDrift = async (now) => {
  if (now)
    return dialog.choose({
      title: CHANGED,
      message: `It now reads: “${inline(now.text)}”`,
      options: [
        { value: 'beside', label: 'Keep both' },
        { value: 'over', label: 'Replace it with mine', danger: true },
      ],
    });
  const message = 'Saving brings it back, with your changes.';
  return (await dialog.confirm({ title: DELETED, message, action: 'Bring it back' })) ? 'over' : undefined;
};
