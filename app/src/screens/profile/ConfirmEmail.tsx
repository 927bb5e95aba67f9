import { emailConfirmationSchema, type EmailChange } from '@mens-social/core/accounts';
import type { ReactElement } from 'react';
import { CodeField } from '../../components/AccountFields';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormError } from '../../components/FormError';
import { ResendButton } from '../../components/ResendButton';
import { Text } from '../../components/Text';
import { useForm } from '../../hooks/useForm';
import { useMe } from '../../store/account';
import { changeEmail, confirmEmail } from '../../store/profile';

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
