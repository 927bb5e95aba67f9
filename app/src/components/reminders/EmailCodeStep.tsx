import { emailConfirmationSchema } from '@mens-social/core/accounts/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CodeField } from '@/components/accounts/AccountFields';
import { ResendButton } from '@/components/accounts/ResendButton';
import { Button } from '@/components/common/Button';
import { FormError } from '@/components/common/FormError';
import { Text } from '@/components/common/Text';
import { useForm } from '@/hooks/useForm';
import { enterCode, forgetCode, sendCode } from '@/notifications/email';
import { useMe } from '@/store/accounts/account';
import { space } from '@/theme';
import { sayEmailIsOn } from './useTurnEmailOn';

/** Takes the code that confirms his address, and then turns email on. */
export function EmailCodeStep(): ReactElement {
  const { email } = useMe();
  const form = useForm({
    schema: emailConfirmationSchema,
    initial: { code: '' },
    submit: (confirmation) => enterCode(confirmation).then(sayEmailIsOn),
    fieldOfCode: { wrong_code: 'code' },
  });

  return (
    <View style={styles.step}>
      <Text variant="small" color="secondary">
        Enter the code that was sent to {email}.
      </Text>
      <CodeField {...form.field('code')} enterKeyHint="done" onSubmitEditing={form.submit} />
      <FormError message={form.error} />
      <Button label="Confirm" compact busy={form.busy} onPress={form.submit} />
      <ResendButton email={email} send={() => sendCode().then(() => form.reset())} />
      <Button label="Cancel" variant="text" compact onPress={() => void forgetCode()} />
    </View>
  );
}

const styles = StyleSheet.create({ step: { gap: space.sm, paddingTop: space.sm } });
