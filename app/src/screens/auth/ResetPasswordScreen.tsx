import { resetSchema } from '@mens-social/core/accounts';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { CodeField, EmailField, PasswordField } from '../../components/AccountFields';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormError } from '../../components/FormError';
import { BackHeader } from '../../components/Header';
import { ResendButton } from '../../components/ResendButton';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../routes/types';
import { askForResetCode } from '../../store/mailed-codes';
import { resetPassword } from '../../store/sign-in';

export function ResetPasswordScreen({ route, navigation }: ScreenProps<'ResetPassword'>): ReactElement {
  const { email, notice } = route.params;
  const code = useRef<TextInput>(null);
  const password = useRef<TextInput>(null);
  const form = useForm({
    schema: resetSchema,
    initial: { email, code: '', password: '' },
    submit: resetPassword,
    fieldOfCode: { wrong_code: 'code' },
  });

  const resend = async (): Promise<void> => {
    navigation.setParams({ notice: await askForResetCode(form.values.email) });
    form.reset({ ...form.values, code: '' });
  };

  return (
    <Screen header={<BackHeader title="Reset password" />}>
      {notice ? (
        <Card feature>
          <Text selectable>{notice}</Text>
        </Card>
      ) : null}
      <EmailField {...form.field('email')} next={code} />
      <CodeField ref={code} {...form.field('code')} next={password} />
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
      <ResendButton email={form.values.email} send={resend} />
    </Screen>
  );
}
