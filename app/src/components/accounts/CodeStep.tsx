import { emailConfirmationSchema, type EmailConfirmation } from '@mens-social/core/accounts/schemas';
import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { FormError } from '@/components/common/FormError';
import { useForm } from '@/hooks/useForm';
import { CodeField } from './AccountFields';
import { ResendButton } from './ResendButton';

interface Props {
  email: string;
  confirm: (confirmation: EmailConfirmation) => Promise<unknown>;
  resend: () => Promise<unknown>;
}

/** Takes the code that confirms an email address. Show it while `useAwaitedCode` answers, so that it survives a reload. */
export function CodeStep({ email, confirm, resend }: Props): ReactElement {
  const form = useForm({
    schema: emailConfirmationSchema,
    initial: { code: '' },
    submit: confirm,
    fieldOfCode: { wrong_code: 'code' },
  });

  return (
    <>
      <CodeField autoFocus {...form.field('code')} enterKeyHint="done" onSubmitEditing={form.submit} />
      <FormError message={form.error} />
      <Button label="Confirm" busy={form.busy} onPress={form.submit} />
      <ResendButton email={email} send={() => resend().then(() => form.reset())} />
    </>
  );
}
