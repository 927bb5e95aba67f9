import type { Group, Member } from '@mens-social/core/groups/schemas';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/common/Avatar';
import { QueryView } from '@/components/common/QueryView';
import { Row, RowGroup } from '@/components/common/Rows';
import { useGroupMembers } from '@/queries/group-reads';
import { useMe } from '@/store/accounts/account';
import { colors, sizes } from '@/theme';
import { memberActions } from './member-actions';
import { useMenu } from '@/components/common/menu';

export function MemberList({ group, finished }: { group: Group; finished: boolean }): ReactElement {
  const myId = useMe().id;
  const showMenu = useMenu();

  const rowOf = (member: Member): ReactElement => {
    const { userId, displayName, photoKey, role, blocked } = member;
    const isMe = userId === myId;
    const office = userId === group.creatorId ? 'Creator' : role === 'admin' && 'Admin';
    return (
      <Row
        key={userId}
        label={displayName}
        detail={[isMe && 'You', office, blocked && 'Blocked'].filter(Boolean).join(' · ')}
        leading={<Avatar id={userId} name={displayName} photoKey={photoKey} />}
        trailing={!isMe && <Ellipsis size={sizes.iconSmall} color={colors.muted} />}
        onPress={
          isMe
            ? undefined
            : () => showMenu({ title: displayName, options: memberActions(group, member, myId, finished) })
        }
      />
    );
  };

  return (
    <QueryView query={useGroupMembers(group.id)}>
      {(members) => (
        <RowGroup title={`Members · ${group.memberCount}`}>
          {members.filter(({ state }) => state === 'active').map(rowOf)}
        </RowGroup>
      )}
    </QueryView>
  );
}
