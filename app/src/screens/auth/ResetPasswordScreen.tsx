import { resetSchema } from '@mens-social/core/accounts/schemas';
import { useEffect, useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { CodeField, EmailField, PasswordField } from '@/components/accounts/AccountFields';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { FormError } from '@/components/common/FormError';
import { BackHeader } from '@/components/common/Header';
import { ResendButton } from '@/components/accounts/ResendButton';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { useForm } from '@/hooks/useForm';
import type { ScreenProps } from '@/routes/types';
import { stopAwaitingCode } from '@/store/accounts/awaited-codes';
import { askForResetCode } from '@/store/accounts/mailed-codes';
import { resetPassword } from '@/store/accounts/sign-in';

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

  useEffect(() => navigation.addListener('beforeRemove', () => stopAwaitingCode('reset')), [navigation]);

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
