import { emailChangeSchema, type EmailChange } from '@mens-social/core/accounts/schemas';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { EmailField, PasswordField } from '@/components/accounts/AccountFields';
import { Button } from '@/components/common/Button';
import { FormError } from '@/components/common/FormError';
import { BackHeader } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { toast } from '@/components/common/toast';
import { useDiscardGuard } from '@/components/common/useDiscardGuard';
import { useForm } from '@/hooks/useForm';
import type { ScreenProps } from '@/routes/types';
import { useMe } from '@/store/accounts/account';
import { changeEmail } from '@/store/accounts/profile';
import { ConfirmEmail } from './ConfirmEmail';

export function ChangeEmailScreen({ navigation }: ScreenProps<'ChangeEmail'>): ReactElement {
  const { email } = useMe();
  const password = useRef<TextInput>(null);
  const [unconfirmed, setUnconfirmed] = useState<EmailChange>();
  const form = useForm({
    schema: emailChangeSchema,
    initial: { email: '', password: '' },
    submit: async (change): Promise<void> => ((await changeEmail(change)) ? setUnconfirmed(change) : close()),
    fieldOfCode: { email_taken: 'email', wrong_password: 'password' },
  });
  const release = useDiscardGuard(form.dirty);

  function close(): void {
    toast('Email changed');
    release();
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen header={<BackHeader title="Change email" />}>
      {unconfirmed ? (
        <ConfirmEmail change={unconfirmed} onConfirmed={close} onCorrect={() => setUnconfirmed(undefined)} />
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
