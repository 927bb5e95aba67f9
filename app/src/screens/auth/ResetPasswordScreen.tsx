import { RESET_CODE_DIGITS, RESET_CODE_MINUTES, resetSchema } from '@mens-social/core/accounts';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { EmailField, PasswordField } from '../../components/AccountFields';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { FormError } from '../../components/FormError';
import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../routes/types';
import { resetPassword } from '../../store/sign-in';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactElement {
  const { email, notice } = route.params;
  const code = useRef<TextInput>(null);
  const password = useRef<TextInput>(null);
  const form = useForm({
    schema: resetSchema,
    initial: { email, code: '', password: '' },
    submit: resetPassword,
    fieldOfCode: { wrong_code: 'code' },
  });

  return (
    <Screen header={<BackHeader title="Reset password" />}>
      {notice ? (
        <Card feature>
          <Text selectable>{notice}</Text>
        </Card>
      ) : null}
      <EmailField {...form.field('email')} next={code} />
      <Field
        ref={code}
        label="Code"
        hint={`${RESET_CODE_DIGITS} digits, good for ${RESET_CODE_MINUTES} minutes`}
        inputMode="numeric"
        autoComplete="one-time-code"
        {...form.field('code')}
        next={password}
      />
      <PasswordField
        ref={password}
        fresh
        label="New password"
        {...form.field('password')}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <FormError message={form.error} />
      <Button label="Set password" busy={form.busy} onPress={form.submit} />
    </Screen>
  );
}
