import { countOf } from '@mens-social/core/text';
import type { ReactElement } from 'react';
import type { SheetGroup } from '../../store/checkin-plan';
import { CheckRow } from '../CheckRow';
import { useSheet } from './sheet-context';
import { SheetSection } from './SheetSection';

export function GroupHabits({ group }: { group: SheetGroup }): ReactElement {
  const { form, forOneGroup } = useSheet();
  return (
    <SheetSection title={forOneGroup ? undefined : group.name}>
      {group.habits.map(({ id, name, points }) => (
        <CheckRow
          key={id}
          label={name}
          aria-label={`${name}, ${countOf(points, 'point')}`}
          trailing={String(points)}
          checked={form.fields.ticks[group.id]?.includes(id) ?? false}
          onChange={(done) => form.tick(group, id, done)}
        />
      ))}
    </SheetSection>
  );
}
