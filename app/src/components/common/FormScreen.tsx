import type { ReactElement, ReactNode } from 'react';
import { Button } from './Button';
import { FormError } from './FormError';
import { BackHeader } from './Header';
import { Screen } from './Screen';
import type { Form } from '@/hooks/useForm';

interface Props {
  title: string;
  subtitle?: string;
  action: string;
  form: Pick<Form<unknown>, 'error' | 'busy' | 'submit'>;
  children: ReactNode;
}

/** A form whose button, and the reason for a refusal, stay in view above the keyboard. */
export function FormScreen({ title, subtitle, action, form, children }: Props): ReactElement {
  const footer = (
    <>
      <FormError message={form.error} />
      <Button label={action} busy={form.busy} onPress={form.submit} />
    </>
  );
  return (
    <Screen header={<BackHeader title={title} subtitle={subtitle} />} footer={footer}>
      {children}
    </Screen>
  );
}
