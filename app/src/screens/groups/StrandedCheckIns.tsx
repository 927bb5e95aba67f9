import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SectionHeading } from '@/components/common/SectionHeading';
import { useMyself } from '@/queries/feed';
import { useGroups } from '@/queries/group-reads';
import { checkInWrites } from '@/store/checkins/writes';
import { queuedPost } from '@/queries/feed-posts';
import { space } from '@/theme';
import { CheckInCard } from '@/components/feed/CheckInCard';

const NO_GROUP = { isAdmin: false, finished: true };

/** Unsent check-ins whose group he has since lost. With no feed left to show them, they would vanish unexplained. */
export function StrandedCheckIns(): ReactElement | null {
  const me = useMyself();
  const groups = useGroups().data;
  const waiting = checkInWrites.useWaiting();
  if (!groups) return null;
  const stranded = [...waiting].filter(
    ([, { payload }]) => !groups.some(({ id, state }) => id === payload.groupId && state === 'active'),
  );
  return (
    <>
      {stranded.map(([record, write]) => (
        <View key={record} style={{ gap: space.sm, marginBottom: space.md }}>
          <SectionHeading title={`Not posted to ${write.payload.groupName}`} />
          <CheckInCard post={queuedPost(write, me, null)} context={NO_GROUP} />
        </View>
      ))}
    </>
  );
}
