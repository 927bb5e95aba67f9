import { emailChangeSchema } from '@mens-social/core/accounts';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { EmailField, PasswordField } from '../../components/AccountFields';
import { Button } from '../../components/Button';
import { FormError } from '../../components/FormError';
import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useMe } from '../../store/account';
import { changeEmail } from '../../store/profile';
import { useClosingForm } from '../../components/useClosingForm';

export function ChangeEmailScreen(): ReactElement {
  const { email } = useMe();
  const password = useRef<TextInput>(null);
  const form = useClosingForm('Email changed', {
    schema: emailChangeSchema,
    initial: { email: '', password: '' },
    submit: changeEmail,
    fieldOfCode: { email_taken: 'email', wrong_password: 'password' },
  });

  return (
    <Screen header={<BackHeader title="Change email" />}>
      <Text color="secondary">You sign in with {email}. No other member ever sees it.</Text>
      <EmailField label="New email" {...form.field('email')} next={password} />
      <PasswordField ref={password} {...form.field('password')} enterKeyHint="done" onSubmitEditing={form.submit} />
      <FormError message={form.error} />
      <Button label="Save" busy={form.busy} onPress={form.submit} />
    </Screen>
  );
}
