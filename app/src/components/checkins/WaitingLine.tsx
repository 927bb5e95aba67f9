import type { ReactElement } from 'react';
import { Text } from '@/components/common/Text';
import { checkInWrites } from '@/store/checkins/writes';
import { LABEL_GROWTH } from '@/theme';

/** Says that the server lacks a check-in of his. Put it on every screen whose figures count that check-in. */
export function WaitingLine({ groupId }: { groupId?: string }): ReactElement | null {
  const writes = [...checkInWrites.useWaiting().values()].filter(
    ({ payload }) => !groupId || payload.groupId === groupId,
  );
  if (writes.length === 0) return null;
  const waiting = writes.some(({ state }) => state !== 'refused');
  return (
    <Text
      role="status"
      variant="small"
      color={waiting ? 'gold' : 'error'}
      align="center"
      maxFontSizeMultiplier={LABEL_GROWTH}
    >
      {waiting ? 'Your check-in is waiting to send.' : 'A check-in of yours was not posted.'}
    </Text>
  );
}
