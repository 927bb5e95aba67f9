import type { DoneHabit } from '@mens-social/core/checkins/schemas';
import { countOf } from '@mens-social/core/text';
import { memo, useCallback, useLayoutEffect, useRef, type ReactElement } from 'react';
import type { SheetGroup } from '@/store/checkins/plan';
import { CheckRow } from '@/components/common/CheckRow';
import { useSheet } from './sheet-context';
import { SheetSection } from './SheetSection';

type Tick = (habitId: string, done: boolean) => void;

export function GroupHabits({ group }: { group: SheetGroup }): ReactElement {
  const { form, forOneGroup } = useSheet();
  // One unchanging handler, so that a tick or a letter of the note does not draw every group's rows again.
  const latest = useRef<Tick>(undefined);
  useLayoutEffect(() => {
    latest.current = (habitId, done) => form.tick(group, habitId, done);
  });
  const tick = useCallback<Tick>((habitId, done) => latest.current?.(habitId, done), []);
  const ticked = form.fields.ticks[group.id] ?? [];

  return (
    <SheetSection title={forOneGroup ? undefined : group.name}>
      {group.habits.map((habit) => (
        <HabitTick key={habit.id} {...habit} checked={ticked.includes(habit.id)} onTick={tick} />
      ))}
    </SheetSection>
  );
}

const HabitTick = memo(function HabitTick(props: DoneHabit & { checked: boolean; onTick: Tick }): ReactElement {
  const { id, name, points, checked, onTick } = props;
  return (
    <CheckRow
      label={name}
      aria-label={`${name}, ${countOf(points, 'point')}`}
      trailing={String(points)}
      checked={checked}
      onChange={(done) => onTick(id, done)}
    />
  );
});
