import { groupStatus } from '@mens-social/core/groups/challenge';
import { LIMITS } from '@mens-social/core/limits';
import type { ReactElement } from 'react';
import { Field } from '@/components/common/Field';
import { DateField } from '@/components/common/PickerField';
import type { Form } from '@/hooks/useForm';
import { useToday } from '@/sync/clock';
import type { DetailValues } from './form-values';

type Props = { form: Pick<Form<DetailValues>, 'values' | 'errors' | 'set' | 'field'> };

/** A group's name, description and dates. */
export function DetailFields({ form }: Props): ReactElement {
  const { values, errors } = form;
  const isOver = groupStatus(values, useToday()) === 'finished';
  return (
    <>
      <Field label="Group name" autoCapitalize="words" {...form.field('name')} />
      <Field label="Description (optional)" multiline limit={LIMITS.groupDescription} {...form.field('description')} />
      <DateField
        label="Start date"
        value={values.startDate}
        error={errors.startDate}
        onChange={(day) => form.set('startDate', day)}
      />
      <DateField
        label="End date (optional)"
        value={values.endDate}
        min={values.startDate}
        error={errors.endDate}
        hint={isOver ? 'That day has passed, so the challenge will be finished and read-only.' : undefined}
        onChange={(day) => form.set('endDate', day)}
        onClear={() => form.set('endDate', null)}
      />
    </>
  );
}
