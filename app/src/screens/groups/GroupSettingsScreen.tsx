import type { Group, Policy } from '@mens-social/core/groups';
import { LIMITS } from '@mens-social/core/limits';
import { countOf } from '@mens-social/core/text';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { dialog } from '../../components/dialog';
import { Row, RowGroup } from '../../components/Rows';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/types';
import { editGroup, renewCode } from '../../queries/group-actions';
import { attempt, useAttempt } from './attempt';
import { JoinRequests, SuggestedHabits } from './Decisions';
import { askToDelete } from './exits';
import { GroupPage } from './GroupPage';
import { InviteCard } from './InviteCard';
import { MemberList } from './MemberList';
import { PolicyChoice } from './PolicyChoice';
import { longDate } from './wording';

export function GroupSettingsScreen({ route }: ScreenProps<'GroupSettings'>): ReactElement {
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
            <Button variant="danger" label="Delete group" icon={Trash} onPress={() => void askToDelete(group)} />
          </>
        )
      }
    </GroupPage>
  );
}

function Habits({ group }: { group: Group }): ReactElement {
  const navigation = useNavigation();
  const open = (habitId?: string): void => navigation.navigate('GroupHabit', { groupId: group.id, habitId });
  const current = group.habits.filter(({ active }) => active);
  const retired = group.habits.filter(({ active }) => !active);
  return (
    <RowGroup title="Habits and points">
      {[...current, ...retired].map(({ id, name, points, active }) => (
        <Row key={id} label={name} value={active ? countOf(points, 'point') : 'Retired'} onPress={() => open(id)} />
      ))}
      {current.length < LIMITS.habitsPerGroup && <Row icon={Plus} label="Add habit" onPress={() => open()} />}
    </RowGroup>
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
  if (agreed) await attempt(renewCode(group.id), 'Code renewed');
}

function Joining({ group }: { group: Group }): ReactElement {
  const [wanted, send] = useAttempt<Policy>();
  return (
    <InviteCard group={group}>
      <Button variant="text" label="Renew code" icon={RefreshCw} onPress={() => void askToRenew(group)} />
      <PolicyChoice
        value={wanted ?? group.policy}
        onChange={(policy) => send(policy, () => editGroup(group.id, { policy }))}
      />
    </InviteCard>
  );
}
