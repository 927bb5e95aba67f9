import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { CheckRow } from '@/components/common/CheckRow';
import { Text } from '@/components/common/Text';

interface Props {
  log: string;
  attached: boolean;
  onChange: (attached: boolean) => void;
}

const SHOWN_FAULTS = 3;

export function ErrorLogChoice({ log, attached, onChange }: Props): ReactElement {
  const faults = log.split('\n');
  const unshown = faults.length - SHOWN_FAULTS;
  return (
    <>
      <CheckRow
        label="Attach the error log"
        detail="Where the app failed. It holds none of your words."
        checked={attached}
        onChange={onChange}
      />
      {attached && (
        <Card>
          <Text selectable variant="caption" color="secondary">
            {faults.slice(-SHOWN_FAULTS).reverse().join('\n') || 'This phone has logged no errors.'}
            {unshown > 0 ? `\nand ${unshown} more` : ''}
          </Text>
        </Card>
      )}
    </>
  );
}
