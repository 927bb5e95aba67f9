import { emailConfirmationSchema, type EmailConfirmation } from '@mens-social/core/accounts/schemas';
import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { FormError } from '@/components/common/FormError';
import { Text } from '@/components/common/Text';
import { useForm } from '@/hooks/useForm';
import { CodeField } from './AccountFields';
import { ResendButton } from './ResendButton';

interface Props {
  email: string;
  /** Says where the code went, and what entering it does. */
  explanation: string;
  confirm: (confirmation: EmailConfirmation) => Promise<unknown>;
  resend: () => Promise<unknown>;
}

/** Takes the code that confirms an email address. Show it while `useAwaitedCode` answers, so that it survives a reload. */
export function CodeStep({ email, explanation, confirm, resend }: Props): ReactElement {
  const form = useForm({
    schema: emailConfirmationSchema,
    initial: { code: '' },
    submit: confirm,
    fieldOfCode: { wrong_code: 'code' },
  });

  return (
    <>
      <Card feature>
        <Text>{explanation}</Text>
      </Card>
      <CodeField autoFocus {...form.field('code')} enterKeyHint="done" onSubmitEditing={form.submit} />
      <FormError message={form.error} />
      <Button label="Confirm" busy={form.busy} onPress={form.submit} />
      <ResendButton email={email} send={() => resend().then(() => form.reset())} />
    </>
  );
}
