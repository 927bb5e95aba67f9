import type { ReactElement, ReactNode } from 'react';
import { Button } from './Button';
import { FormError } from './FormError';
import { BackHeader } from './Header';
import { Screen } from './Screen';
import type { Form } from '@/hooks/useForm';

interface Props {
  title: string;
  action: string;
  form: Pick<Form<unknown>, 'error' | 'busy' | 'submit'>;
  /** Said beside the button when the form itself has no error to show. */
  notice?: string;
  children: ReactNode;
}

/** A form whose button, and the reason for a refusal, stay in view above the keyboard. */
export function FormScreen({ title, action, form, notice, children }: Props): ReactElement {
  const footer = (
    <>
      <FormError message={form.error ?? notice} />
      <Button label={action} busy={form.busy} onPress={form.submit} />
    </>
  );
  return (
    <Screen header={<BackHeader title={title} />} footer={footer}>
      {children}
    </Screen>
  );
}
