import type { Person } from '@mens-social/core/checkins/schemas';
import type { Group } from '@mens-social/core/groups/schemas';
import { inline } from '@mens-social/core/text';
import { useMutation } from '@tanstack/react-query';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { useMenu, type MenuAction } from '@/components/common/menu';
import { safetyActions } from '@/components/moderation/safety-actions';
import { QueryView } from '@/components/common/QueryView';
import { Row, RowGroup } from '@/components/common/Rows';
import { toast, toastError } from '@/components/common/toast';
import { useGroupMembers, useSuggestions } from '@/queries/group-reads';
import { answerSuggestion, editMember, rejectRequest } from '@/queries/group-actions';
import { describeSuggestion } from '@/components/groups/wording';
import { today } from '@/sync/clock';
import { space } from '@/theme';

interface Answer {
  label: string;
  give: () => Promise<void>;
  done: string;
}

interface Props {
  subject: string;
  detail: string;
  person: Person;
  yes: Answer;
  no: Answer;
  more?: MenuAction[];
}

function Decision({ subject, detail, person, yes, no, more }: Props): ReactElement {
  const showMenu = useMenu();
  const answering = useMutation({
    mutationFn: ({ give }: Answer) => give(),
    onSuccess: (_, { done }) => toast(done),
    onError: toastError,
  });
  const buttonFor = (answer: Answer, variant: 'outlined' | 'text'): ReactElement => (
    <Button
      compact
      removesRow
      variant={variant}
      label={answer.label}
      aria-label={`${answer.label} ${subject}`}
      busy={answering.isPending && answering.variables.label === answer.label}
      style={styles.answer}
      onPress={() => answering.isPending || answering.mutate(answer)}
    />
  );
  return (
    <>
      <Row
        label={subject}
        detail={detail}
        trailing={
          more && (
            <IconButton
              icon={Ellipsis}
              label={`Report or block ${subject}`}
              color="muted"
              onPress={() => showMenu({ title: subject, options: more })}
            />
          )
        }
        leading={<Avatar id={person.id} name={person.displayName} photoKey={person.photoKey} />}
      />
      <View style={styles.answers}>
        {buttonFor(no, 'text')}
        {buttonFor(yes, 'outlined')}
      </View>
    </>
  );
}

export function JoinRequests({ group }: { group: Group }): ReactElement | null {
  const requests = useGroupMembers(group.id).data?.filter(({ state }) => state === 'pending') ?? [];
  if (requests.length === 0) return null;
  return (
    <RowGroup title="Pending requests">
      {requests.map(({ userId, ...person }) => (
        <Decision
          key={userId}
          subject={person.displayName}
          detail={person.blocked ? 'Asks to join · Blocked' : 'Asks to join'}
          more={safetyActions({ type: 'member', id: userId }, { id: userId, ...person })}
          person={{ id: userId, ...person }}
          yes={{
            label: 'Approve',
            give: () => editMember(group.id, userId, { state: 'active' }),
            done: `${inline(person.displayName)} is in`,
          }}
          no={{ label: 'Reject', give: () => rejectRequest(group.id, userId), done: 'Request rejected' }}
        />
      ))}
    </RowGroup>
  );
}

export function SuggestedHabits({ group }: { group: Group }): ReactElement | null {
  const query = useSuggestions(group.id);
  if (group.suggestionCount === 0 && !query.data) return null;
  return (
    <QueryView query={query} isEmpty={(suggestions) => !suggestions.some(({ state }) => state === 'open')}>
      {(suggestions) => (
        <RowGroup title="Suggested habits">
          {suggestions
            .filter(({ state }) => state === 'open')
            .map((suggestion) => (
              <Decision
                key={suggestion.id}
                subject={suggestion.name}
                detail={describeSuggestion(suggestion, today())}
                person={suggestion.author}
                yes={{
                  label: 'Accept',
                  give: () => answerSuggestion(suggestion, { state: 'accepted' }),
                  done: 'Habit added',
                }}
                no={{
                  label: 'Decline',
                  give: () => answerSuggestion(suggestion, { state: 'declined' }),
                  done: 'Suggestion declined',
                }}
              />
            ))}
        </RowGroup>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingBottom: 12 },
  answer: { flexGrow: 1, minWidth: '45%', paddingHorizontal: space.sm },
});
