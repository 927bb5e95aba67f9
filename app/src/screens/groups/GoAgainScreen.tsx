import { addDays, daysBetween } from '@mens-social/core/days';
import type { Challenge } from '@mens-social/core/groups/challenge';
import { challengeDatesSchema, type Group } from '@mens-social/core/groups/schemas';
import { countOf } from '@mens-social/core/text';
import type { ReactElement } from 'react';
import { FormScreen } from '@/components/common/FormScreen';
import { Row, RowGroup } from '@/components/common/Rows';
import { Text } from '@/components/common/Text';
import { useForm } from '@/hooks/useForm';
import { goAgain } from '@/queries/group-actions';
import { useGroup } from '@/queries/group-reads';
import type { ScreenProps } from '@/routes/types';
import { today } from '@/sync/clock';
import { DateFields } from './DetailFields';
import { GroupPage } from './GroupPage';

/** From today, for as long as the last one ran. */
const likeBefore = ({ startDate, endDate }: Challenge): Challenge => ({
  startDate: today(),
  endDate: endDate && addDays(today(), daysBetween(startDate, endDate)),
});

export function GoAgainScreen(props: ScreenProps<'GoAgain'>): ReactElement {
  const { groupId } = props.route.params;
  const group = useGroup(groupId).data;
  return group ? <GoAgainForm group={group} {...props} /> : <GroupPage groupId={groupId} title="Go again" />;
}

function GoAgainForm({ group, navigation }: ScreenProps<'GoAgain'> & { group: Group }): ReactElement {
  const form = useForm({
    schema: challengeDatesSchema,
    initial: likeBefore(group),
    async submit(dates) {
      const { id } = await goAgain(group.id, dates);
      if (navigation.isFocused()) navigation.replace('GroupFeed', { groupId: id });
    },
  });
  return (
    <FormScreen title="Go again" action="Start and invite" form={form}>
      <Text color="secondary">
        This starts a new group with the same name and habits. Everyone in this one is invited, and needs no approval.
      </Text>
      <DateFields form={form} />
      <RowGroup title="Habits">
        {group.habits
          .filter(({ active }) => active)
          .map(({ id, name, points }) => (
            <Row key={id} label={name} value={countOf(points, 'point')} />
          ))}
      </RowGroup>
    </FormScreen>
  );
}
