import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import type { ScreenProps } from '@/routes/types';
import { useExits } from './exits';
import { GroupPage } from './GroupPage';
import { MemberList } from './MemberList';

/** Where the last admin is sent when he tries to leave. */
export function HandOverScreen({ route }: ScreenProps<'HandOver'>): ReactElement {
  const exits = useExits();
  return (
    <GroupPage groupId={route.params.groupId} title="Choose an admin">
      {(group, finished) => (
        <>
          <Text color="secondary">Tap a member and make him an admin. After that you are free to leave.</Text>
          <MemberList group={group} finished={finished} />
          <Button variant="danger" label="Leave" icon={LogOut} onPress={() => exits.leave(group)} />
        </>
      )}
    </GroupPage>
  );
}
