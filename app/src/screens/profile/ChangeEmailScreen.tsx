import { emailChangeSchema, type EmailChange } from '@mens-social/core/accounts/schemas';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { EmailField, PasswordField } from '@/components/accounts/AccountFields';
import { CodeStep } from '@/components/accounts/CodeStep';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { FormError } from '@/components/common/FormError';
import { BackHeader } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { toast } from '@/components/common/toast';
import { useDiscardGuard } from '@/components/common/useDiscardGuard';
import { useForm } from '@/hooks/useForm';
import type { ScreenProps } from '@/routes/types';
import { useMe } from '@/store/accounts/account';
import { awaitCode, stopAwaitingCode, useAwaitedCode } from '@/store/accounts/awaited-codes';
import { changeEmail, confirmEmail } from '@/store/accounts/profile';

export function ChangeEmailScreen({ navigation }: ScreenProps<'ChangeEmail'>): ReactElement {
  const { email } = useMe();
  const password = useRef<TextInput>(null);
  const awaited = useAwaitedCode('newEmail');
  const form = useForm({
    schema: emailChangeSchema,
    initial: { email: awaited?.email ?? '', password: '' },
    submit: ask,
    fieldOfCode: { email_taken: 'email', wrong_password: 'password' },
  });
  const release = useDiscardGuard(form.dirty && !awaited);

  async function ask(change: EmailChange): Promise<void> {
    if (await changeEmail(change)) awaitCode('newEmail', change.email);
    else close();
  }

  async function resend(): Promise<void> {
    if (form.values.password) return ask(emailChangeSchema.parse(form.values));
    // The password is never stored, so after a reload he must type it again.
    stopAwaitingCode('newEmail');
    toast('Enter your password to get a new code.', { tone: 'info' });
  }

  function close(): void {
    toast('Email changed');
    release();
    if (navigation.isFocused()) navigation.goBack();
    stopAwaitingCode('newEmail');
  }

  return (
    <Screen header={<BackHeader title="Change email" />}>
      {awaited ? (
        <>
          <Card feature>
            <Text>{`A code was sent to ${awaited.email}. Until you enter it, you sign in with ${email}.`}</Text>
          </Card>
          <CodeStep
            email={awaited.email}
            confirm={(confirmation) => confirmEmail(confirmation).then(close)}
            resend={resend}
          />
          <Button variant="text" label="Use another address" onPress={() => stopAwaitingCode('newEmail')} />
        </>
      ) : (
        <>
          <Text color="secondary">You sign in with {email}. No other member ever sees it.</Text>
          <EmailField label="New email" {...form.field('email')} next={password} />
          <PasswordField ref={password} {...form.field('password')} enterKeyHint="done" onSubmitEditing={form.submit} />
          <FormError message={form.error} />
          <Button label="Save" busy={form.busy} onPress={form.submit} />
        </>
      )}
    </Screen>
  );
}
