import { forgotSchema } from '@mens-social/core/accounts/schemas';
import type { ReactElement } from 'react';
import { EmailField } from '@/components/accounts/AccountFields';
import { Button } from '@/components/common/Button';
import { FormError } from '@/components/common/FormError';
import { BackHeader } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { useForm } from '@/hooks/useForm';
import type { ScreenProps } from '@/routes/types';
import { askForResetCode } from '@/store/accounts/mailed-codes';

export function ForgotPasswordScreen({ route, navigation }: ScreenProps<'ForgotPassword'>): ReactElement {
  const form = useForm({
    schema: forgotSchema,
    initial: { email: route.params.email },
    submit: async ({ email }) => {
      const notice = await askForResetCode(email);
      navigation.navigate('ResetPassword', { email, notice });
    },
  });

  return (
    <Screen header={<BackHeader title="Forgot password" />}>
      <Text color="secondary">
        It happens. Enter the email of your account, and ask for a code to set a new password.
      </Text>
      <EmailField {...form.field('email')} enterKeyHint="send" onSubmitEditing={form.submit} />
      <FormError message={form.error} />
      <Button label="Send code" busy={form.busy} onPress={form.submit} />
      <Button
        variant="text"
        label="I already have a code"
        onPress={() => navigation.navigate('ResetPassword', { email: form.values.email })}
      />
    </Screen>
  );
}
