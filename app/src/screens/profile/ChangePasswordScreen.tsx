import { passwordChangeSchema } from '@mens-social/core/accounts/schemas';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { accountsApi } from '@/api/accounts';
import { PasswordField } from '@/components/accounts/AccountFields';
import { Button } from '@/components/common/Button';
import { FormError } from '@/components/common/FormError';
import { BackHeader } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { useClosingForm } from '@/components/common/useClosingForm';

const formSchema = passwordChangeSchema.refine(({ currentPassword, password }) => password !== currentPassword, {
  path: ['password'],
  message: 'The new password is the same as the current one.',
});

export function ChangePasswordScreen(): ReactElement {
  const password = useRef<TextInput>(null);
  const form = useClosingForm('Password changed', {
    schema: formSchema,
    initial: { currentPassword: '', password: '' },
    submit: accountsApi.changePassword,
    fieldOfCode: { wrong_password: 'currentPassword' },
  });

  return (
    <Screen header={<BackHeader title="Change password" />}>
      <Text color="secondary">You stay signed in here. Every other device is signed out.</Text>
      <PasswordField label="Current password" {...form.field('currentPassword')} next={password} />
      <PasswordField
        ref={password}
        fresh
        label="New password"
        {...form.field('password')}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <FormError message={form.error} />
      <Button label="Save" busy={form.busy} onPress={form.submit} />
    </Screen>
  );
}
