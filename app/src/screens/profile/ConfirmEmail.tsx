import { emailConfirmationSchema, type EmailChange } from '@mens-social/core/accounts/schemas';
import type { ReactElement } from 'react';
import { CodeField } from '@/components/accounts/AccountFields';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { FormError } from '@/components/common/FormError';
import { ResendButton } from '@/components/accounts/ResendButton';
import { Text } from '@/components/common/Text';
import { useForm } from '@/hooks/useForm';
import { useMe } from '@/store/accounts/account';
import { changeEmail, confirmEmail } from '@/store/accounts/profile';

interface Props {
  change: EmailChange;
  onConfirmed: () => void;
  onCorrect: () => void;
}

export function ConfirmEmail({ change, onConfirmed, onCorrect }: Props): ReactElement {
  const { email } = useMe();
  const form = useForm({
    schema: emailConfirmationSchema,
    initial: { code: '' },
    submit: (confirmation) => confirmEmail(confirmation).then(onConfirmed),
    fieldOfCode: { wrong_code: 'code' },
  });

  return (
    <>
      <Card feature>
        <Text>
          A code was sent to {change.email}. Until you enter it, you sign in with {email}.
        </Text>
      </Card>
      <CodeField autoFocus {...form.field('code')} enterKeyHint="done" onSubmitEditing={form.submit} />
      <FormError message={form.error} />
      <Button label="Confirm" busy={form.busy} onPress={form.submit} />
      <ResendButton email={change.email} send={() => changeEmail(change).then(() => form.reset())} />
      <Button variant="text" label="Use another address" onPress={onCorrect} />
    </>
  );
}
