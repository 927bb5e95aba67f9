import type { Day } from '@mens-social/core/days';
import { readingHabit } from '@mens-social/core/groups/readings';
import type { Group } from '@mens-social/core/groups/schemas';
import { portionTitle } from '@mens-social/core/scripture/portion';
import { StackActions, useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import { useMemo, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { progressOf } from '@/components/groups/wording';
import { useOpenDays } from '@/hooks/useOpenDays';
import type { RootRoutes } from '@/routes/types';
import { partsOf } from './parts';
import { Reader } from './Reader';

interface Props {
  group: Group;
  date: Day;
  passages: string[];
}

/** A group's reading for one day. */
export function PortionReader({ group, date, passages }: Props): ReactElement {
  const { navigate, dispatch } = useNavigation();
  const parts = useMemo(() => passages.flatMap((passage) => partsOf(passage).parts), [passages]);
  const habit = readingHabit(group);
  const canCheckIn = useOpenDays(group).includes(date);

  const sheet: RootRoutes['CheckIn'] = { groupId: group.id, date, tick: habit?.id };
  // The sheet takes the reader's place, so that he ends where he came from.
  const done = (
    <Button icon={Check} label="Done · check in" onPress={() => dispatch(StackActions.popTo('CheckIn', sheet))} />
  );
  const plan = (
    <Button
      variant="outlined"
      compact
      icon={CalendarDays}
      label="See the whole plan"
      onPress={() => navigate('ReadingPlan', { groupId: group.id })}
    />
  );
  return (
    <Reader
      isPortion
      title={portionTitle(passages)}
      subtitle={`${group.name} · ${progressOf(group, date)}`}
      parts={parts}
      footer={canCheckIn ? done : plan}
    >
      {canCheckIn && plan}
    </Reader>
  );
}
