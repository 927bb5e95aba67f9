import type { Group } from '@mens-social/core/groups/schemas';
import { countOf } from '@mens-social/core/text';
import { useNavigation } from '@react-navigation/native';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import LogOut from 'lucide-react-native/icons/log-out';
import Settings from 'lucide-react-native/icons/settings';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Row, RowGroup } from '@/components/common/Rows';
import { Text } from '@/components/common/Text';
import { useSuggestions } from '@/queries/group-reads';
import type { ScreenProps } from '@/routes/types';
import { useExits } from './exits';
import { GroupPage } from './GroupPage';
import { InviteCard } from '@/components/groups/InviteCard';
import { MemberList } from './MemberList';
import { WinnerCard } from '@/components/groups/WinnerCard';
import { awaitedOf, longDate, POLICY_NAMES } from '@/components/groups/wording';

export function GroupInfoScreen({ route, navigation }: ScreenProps<'GroupInfo'>): ReactElement {
  const { groupId } = route.params;
  const exits = useExits();
  return (
    <GroupPage groupId={groupId} title="Group info">
      {(group, finished) => (
        <>
          {group.description ? <Text color="secondary">{group.description}</Text> : null}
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
          <Habits group={group} finished={finished} />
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

function Habits({ group, finished }: { group: Group; finished: boolean }): ReactElement {
  const navigation = useNavigation();
  const suggest = (): void => navigation.navigate('SuggestHabit', { groupId: group.id });
  return (
    <RowGroup title="Habits">
      {group.habits
        .filter(({ active }) => active)
        .map(({ id, name, points }) => (
          <Row key={id} label={name} value={countOf(points, 'point')} />
        ))}
      {!finished && <Row icon={Lightbulb} label="Suggest a habit" onPress={suggest} />}
    </RowGroup>
  );
}

/** An accepted suggestion is among the habits, so only waiting ones and his own declined ones are listed. */
function OpenSuggestions({ groupId }: { groupId: string }): ReactElement | null {
  const suggestions = useSuggestions(groupId).data?.filter(({ state }) => state !== 'accepted') ?? [];
  if (suggestions.length === 0) return null;
  return (
    <RowGroup title="Suggested">
      {suggestions.map(({ id, name, points, author, state }) => (
        <Row
          key={id}
          label={name}
          detail={`${countOf(points, 'point')} · ${author.displayName}`}
          value={state === 'open' ? 'Waiting' : 'Declined'}
        />
      ))}
    </RowGroup>
  );
}
