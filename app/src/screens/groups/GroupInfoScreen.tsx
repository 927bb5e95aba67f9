import Lightbulb from 'lucide-react-native/icons/lightbulb';
import LogOut from 'lucide-react-native/icons/log-out';
import Settings from 'lucide-react-native/icons/settings';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Row, RowGroup } from '@/components/common/Rows';
import { LinkedText } from '@/components/common/LinkedText';
import { useSuggestions } from '@/queries/group-reads';
import type { ScreenProps } from '@/routes/types';
import { useToday } from '@/sync/clock';
import { useExits } from './exits';
import { GroupPage } from './GroupPage';
import { HabitList } from './HabitList';
import { InviteCard } from '@/components/groups/InviteCard';
import { MemberList } from './MemberList';
import { WinnerCard } from '@/components/groups/WinnerCard';
import { awaitedOf, describeSuggestion, longDate, POLICY_NAMES } from '@/components/groups/wording';

export function GroupInfoScreen({ route, navigation }: ScreenProps<'GroupInfo'>): ReactElement {
  const { groupId } = route.params;
  const exits = useExits();
  return (
    <GroupPage groupId={groupId} title="Group info">
      {(group, finished) => (
        <>
          {group.description ? <LinkedText color="secondary" text={group.description} /> : null}
          {finished ? <WinnerCard group={group} /> : <InviteCard group={group} />}
          <RowGroup>
            <Row icon={Trophy} label="Ranking" onPress={() => navigation.navigate('Ranking', { groupId })} />
            {group.role === 'admin' && (
              <Row
                icon={Settings}
                label="Group settings"
                detail={finished ? undefined : awaitedOf(group)}
                onPress={() => navigation.navigate('GroupSettings', { groupId })}
              />
            )}
          </RowGroup>
          <HabitList group={group}>
            {!finished && (
              <Row
                icon={Lightbulb}
                label="Suggest a habit"
                onPress={() => navigation.navigate('SuggestHabit', { groupId })}
              />
            )}
          </HabitList>
          {!finished && <OpenSuggestions groupId={groupId} />}
          <RowGroup title="Challenge">
            <Row label="First day" value={longDate(group.startDate)} />
            <Row label="Last day" value={group.endDate ? longDate(group.endDate) : 'No end date'} />
            {!finished && <Row label="Joining" value={POLICY_NAMES[group.policy]} />}
          </RowGroup>
          <MemberList group={group} finished={finished} />
          <Button variant="danger" label="Leave" icon={LogOut} onPress={() => exits.leave(group)} />
        </>
      )}
    </GroupPage>
  );
}

/** An accepted suggestion is among the habits, so only waiting ones and his own declined ones are listed. */
function OpenSuggestions({ groupId }: { groupId: string }): ReactElement | null {
  const suggestions = useSuggestions(groupId).data?.filter(({ state }) => state !== 'accepted') ?? [];
  const today = useToday();
  if (suggestions.length === 0) return null;
  return (
    <RowGroup title="Suggested">
      {suggestions.map((suggestion) => (
        <Row
          key={suggestion.id}
          label={suggestion.name}
          detail={describeSuggestion(suggestion, today)}
          value={suggestion.state === 'open' ? 'Waiting' : 'Declined'}
        />
      ))}
    </RowGroup>
  );
}
