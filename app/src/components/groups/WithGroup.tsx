import type { Group } from '@mens-social/core/groups/schemas';
import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { BackHeader } from '@/components/common/Header';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { EmptyState } from '@/components/common/States';
import { useGroup } from '@/queries/group-reads';
import { isGone } from '@/queries/thread';

interface Props {
  groupId: string;
  /** The screen's title while it has no group to show. */
  title: string;
  children: (group: Group) => ReactElement;
}

/** Draws a group's screen once the phone has the group, and until then says why it has not. */
export function WithGroup({ groupId, title, children }: Props): ReactElement {
  const navigation = useNavigation();
  const query = useGroup(groupId);
  const lost = isGone(query.error);
  if (query.data && !lost) return children(query.data);
  const seeGroups = (): void => navigation.navigate('Tabs', { screen: 'Groups' }, { pop: true });
  return (
    <Screen header={<BackHeader title={title} />}>
      {lost ? (
        <EmptyState
          icon={Users}
          title="You’re not in this group"
          message="It was deleted, or you are no longer a member."
          action={{ label: 'See your groups', onPress: seeGroups }}
        />
      ) : (
        <QueryView query={query}>{() => null}</QueryView>
      )}
    </Screen>
  );
}
