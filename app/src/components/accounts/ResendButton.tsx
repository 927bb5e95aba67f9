import { countOf } from '@mens-social/core/text';
import { useMutation } from '@tanstack/react-query';
import { useSyncExternalStore, type ReactElement } from 'react';
import { View } from 'react-native';
import { secondsUntilNextCode } from '@/store/accounts/mailed-codes';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { toastError } from '@/components/common/toast';

interface Props {
  email: string;
  send: () => Promise<unknown>;
}

function everySecond(tick: () => void): () => void {
  const timer = setInterval(tick, 1000);
  return () => clearInterval(timer);
}

export function ResendButton({ email, send }: Props): ReactElement {
  const seconds = useSyncExternalStore(everySecond, () => secondsUntilNextCode(email));
  const { isPending, mutate } = useMutation({ mutationFn: send, onError: toastError });
  const wait = seconds > 60 ? countOf(Math.ceil(seconds / 60), 'minute') : countOf(seconds, 'second');
  return (
    <View>
      <Button variant="text" label="Resend code" disabled={seconds > 0} busy={isPending} onPress={() => mutate()} />
      {seconds > 0 && (
        <Text variant="small" color="secondary" align="center">
          You can ask again in {wait}.
        </Text>
      )}
    </View>
  );
}
