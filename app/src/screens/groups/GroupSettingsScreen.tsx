import type { Group, Policy } from '@mens-social/core/groups/schemas';
import { LIMITS } from '@mens-social/core/limits';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { dialog } from '@/components/common/dialog';
import { Row, RowGroup } from '@/components/common/Rows';
import { EmptyState } from '@/components/common/States';
import { Text } from '@/components/common/Text';
import { toast, toastError } from '@/components/common/toast';
import type { ScreenProps } from '@/routes/types';
import { editGroup, renewCode } from '@/queries/group-actions';
import { JoinRequests, SuggestedHabits } from './Decisions';
import { useExits } from './exits';
import { GroupPage } from './GroupPage';
import { HabitList } from './HabitList';
import { InviteCard } from '@/components/groups/InviteCard';
import { MemberList } from './MemberList';
import { PolicyChoice } from './PolicyChoice';
import { longDate } from '@/components/groups/wording';

export function GroupSettingsScreen({ route }: ScreenProps<'GroupSettings'>): ReactElement {
  const exits = useExits();
  return (
    <GroupPage groupId={route.params.groupId} title="Group settings">
      {(group, finished) =>
        group.role !== 'admin' ? (
          <EmptyState icon={Lock} title="For admins only" message="Ask one of the group’s admins to make a change." />
        ) : (
          <>
            {finished ? (
              <Text color="secondary">This challenge has finished, so its habits, dates and members are fixed.</Text>
            ) : (
              <>
                <JoinRequests group={group} />
                <SuggestedHabits group={group} />
                <Habits group={group} />
                <Details group={group} />
                <Joining group={group} />
              </>
            )}
            <MemberList group={group} finished={finished} />
            <Button variant="danger" label="Delete group" icon={Trash} onPress={() => exits.remove(group)} />
          </>
        )
      }
    </GroupPage>
  );
}

function Habits({ group }: { group: Group }): ReactElement {
  const navigation = useNavigation();
  const open = (habitId?: string): void => navigation.navigate('GroupHabit', { groupId: group.id, habitId });
  const hasRoom = group.habits.filter(({ active }) => active).length < LIMITS.habitsPerGroup;
  return (
    <HabitList group={group} onEdit={open}>
      {hasRoom && <Row icon={Plus} label="Add habit" onPress={() => open()} />}
    </HabitList>
  );
}

function Details({ group }: { group: Group }): ReactElement {
  const navigation = useNavigation();
  const edit = (): void => navigation.navigate('GroupDetails', { groupId: group.id });
  const { name, startDate, endDate } = group;
  const dates = endDate ? `${longDate(startDate)} to ${longDate(endDate)}` : `From ${longDate(startDate)}, with no end`;
  return (
    <RowGroup title="Challenge">
      <Row label="Name and description" detail={name} onPress={edit} />
      <Row label="Dates" detail={dates} onPress={edit} />
    </RowGroup>
  );
}

async function askToRenew(group: Group): Promise<void> {
  const agreed = await dialog.confirm({
    title: 'Renew the code?',
    message: 'The present code and its links stop working. Everyone in the group stays in.',
    action: 'Renew',
  });
  if (!agreed) return;
  await renewCode(group.id);
  toast('Code renewed');
}

function Joining({ group }: { group: Group }): ReactElement {
  const renew = useMutation({ mutationFn: askToRenew, onError: toastError });
  const policy = useMutation({ mutationFn: (policy: Policy) => editGroup(group.id, { policy }), onError: toastError });
  return (
    <InviteCard group={group}>
      <Button variant="text" label="Renew code" icon={RefreshCw} onPress={() => renew.mutate(group)} />
      <PolicyChoice
        value={policy.isPending ? policy.variables : group.policy}
        onChange={(wanted) => policy.isPending || policy.mutate(wanted)}
      />
    </InviteCard>
  );
}
