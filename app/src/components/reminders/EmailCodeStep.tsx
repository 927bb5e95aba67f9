import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CodeStep } from '@/components/accounts/CodeStep';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { enterCode, forgetCode, sendCode } from '@/notifications/email';
import { useMe } from '@/store/accounts/account';
import { space } from '@/theme';
import { sayEmailIsOn } from './useTurnEmailOn';

/** Takes the code that confirms his address, and then turns email on. */
export function EmailCodeStep(): ReactElement {
  const { email } = useMe();
  return (
    <View style={styles.step}>
      <Text variant="small" color="secondary">
        Enter the code that was sent to {email}.
      </Text>
      <CodeStep email={email} confirm={(code) => enterCode(code).then(sayEmailIsOn)} resend={sendCode} />
      <Button label="Cancel" variant="text" compact onPress={forgetCode} />
    </View>
  );
}

const styles = StyleSheet.create({ step: { gap: space.sm, paddingTop: space.sm } });
