import { groupStatus } from '@mens-social/core/challenge';
import type { Group } from '@mens-social/core/groups';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { joinGroupRoom } from '../../api/socket';
import { BackHeader } from '../../components/Header';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useGroup } from '../../queries/group-reads';
import { useToday } from '../../sync/clock';

interface Props {
  groupId: string;
  title: string;
  /** Without it, the page only waits for a group that is not cached. */
  children?: (group: Group, finished: boolean) => ReactNode;
}

/** A screen about one group, kept live while it is open. */
export function GroupPage({ groupId, title, children }: Props): ReactElement {
  const query = useGroup(groupId);
  const today = useToday();
  useEffect(() => joinGroupRoom(groupId), [groupId]);
  return (
    <Screen header={<BackHeader title={title} subtitle={query.data?.name} />}>
      <OfflineBanner />
      <QueryView query={query}>{(group) => children?.(group, groupStatus(group, today) === 'finished')}</QueryView>
    </Screen>
  );
}
