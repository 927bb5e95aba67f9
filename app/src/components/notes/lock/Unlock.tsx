import { countOf } from '@mens-social/core/text';
import { useMutation } from '@tanstack/react-query';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { type ReactElement, useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useForm } from '@/hooks/useForm';
import { recognisesHim } from '@/platform/biometrics';
import { haptics } from '@/platform/haptics';
import { useAccount } from '@/store/accounts/account';
import { pinWait, removeLockByPassword, tryPin, unlock, useNoteLock } from '@/store/notes/lock';
import { space } from '@/theme';
import { PasswordField } from '@/components/accounts/AccountFields';
import { Button } from '@/components/common/Button';
import { FormError } from '@/components/common/FormError';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { toastError } from '@/components/common/toast';
import { PinPad } from './PinPad';

const passwordSchema = z.object({ password: z.string().min(1, 'Enter your password.') });

const secondsToWait = (): number => Math.ceil(pinWait() / 1000);

function everySecond(look: () => void): () => void {
  const timer = setInterval(look, 1000);
  return () => clearInterval(timer);
}

async function tryBiometrics(): Promise<void> {
  if (await recognisesHim('Unlock your notebook')) await unlock();
}

/** `inFront` says that he is looking at it, so the phone may ask for his face or finger unbidden. */
export function Unlock({ inFront }: { inFront: boolean }): ReactElement {
  const signedIn = useAccount((account) => account.status === 'signedIn');
  const { pin, leftAt } = useNoteLock();
  const seconds = useSyncExternalStore(everySecond, secondsToWait);
  const [forgotten, setForgotten] = useState(false);
  const attempt = useMutation({
    mutationFn: tryPin,
    gcTime: 0,
    onSuccess: (right) => (right ? haptics.success() : haptics.warning()),
  });
  const { mutate: scan } = useMutation({ mutationFn: tryBiometrics, onError: toastError });

  const mayScan = Boolean(pin?.biometrics) && inFront && leftAt === undefined;
  // Once only: on some phones the prompt itself counts as leaving, and would return after every Cancel.
  const scanned = useRef(false);
  useEffect(() => {
    if (!mayScan || scanned.current) return;
    scanned.current = true;
    scan();
  }, [mayScan, scan]);

  if (forgotten) return <ForgottenPin onCancel={() => setForgotten(false)} />;
  const wait = seconds > 60 ? countOf(Math.ceil(seconds / 60), 'minute') : countOf(seconds, 'second');
  const wrong = attempt.data === false ? 'Wrong PIN. Try again.' : undefined;
  return (
    <View style={styles.column}>
      <PinPad
        prompt="Enter your PIN"
        error={seconds > 0 ? `Too many wrong PINs. Try again in ${wait}.` : wrong}
        disabled={seconds > 0}
        corner={
          pin?.biometrics && (
            <IconButton icon={ScanFace} color="gold" label="Use face or fingerprint" onPress={() => scan()} />
          )
        }
        onComplete={attempt.mutate}
      />
      {signedIn && <Button variant="text" label="Forgot PIN" onPress={() => setForgotten(true)} />}
    </View>
  );
}

function ForgottenPin({ onCancel }: { onCancel: () => void }): ReactElement {
  const form = useForm({
    schema: passwordSchema,
    initial: { password: '' },
    submit: ({ password }) => removeLockByPassword(password),
  });
  return (
    <View style={styles.form}>
      <Text>Your account password removes the lock. Nothing that you wrote is lost, and you can set a new PIN.</Text>
      <PasswordField autoFocus onSubmitEditing={form.submit} {...form.field('password')} />
      <FormError message={form.error} />
      <Button label="Remove the lock" busy={form.busy} onPress={form.submit} />
      <Button variant="text" label="Use PIN" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, justifyContent: 'center', gap: space.sm },
  form: { gap: space.md },
});
