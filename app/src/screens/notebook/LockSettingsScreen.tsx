import { PIN_LENGTH } from '@mens-social/core/notes/lock';
import { useMutation, useQuery } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/common/Button';
import { BackHeader } from '@/components/common/Header';
import { PinPad } from '@/components/notes/lock/PinPad';
import { Row, RowGroup, SwitchRow } from '@/components/common/Rows';
import { Screen } from '@/components/common/Screen';
import { EmptyState } from '@/components/common/States';
import { Text } from '@/components/common/Text';
import { toast, toastError } from '@/components/common/toast';
import { hasBiometrics } from '@/platform/biometrics';
import { allowBiometrics, removeLock, setPin, useNoteLock } from '@/store/notes/lock';

const HEADER = <BackHeader title="Notebook lock" />;

export function LockSettingsScreen(): ReactElement {
  const pin = useNoteLock((lock) => lock.pin);
  const [choosing, setChoosing] = useState(false);
  const { data: canScan = false } = useQuery({
    queryKey: ['biometrics'],
    queryFn: hasBiometrics,
    meta: { persist: false },
  });
  const allow = useMutation({ mutationFn: allowBiometrics, onError: toastError });
  const remove = useMutation({
    mutationFn: removeLock,
    onSuccess: () => toast('Lock turned off'),
    onError: toastError,
  });
  const choose = useMutation({
    mutationFn: (typed: string) => setPin(typed, pin?.biometrics ?? canScan),
    gcTime: 0,
    onSuccess: () => toast('PIN set'),
    onError: toastError,
    onSettled: () => setChoosing(false),
  });

  if (choosing) return <NewPin onChosen={choose.mutate} />;
  return (
    <Screen header={HEADER} footer={!pin && <Button label="Set a PIN" onPress={() => setChoosing(true)} />}>
      <EmptyState
        icon={pin ? Lock : LockOpen}
        title={pin ? 'The lock is on' : 'Keep it to yourself'}
        message="With a PIN, your notebook locks when the app starts and after a minute away. You can still write a new entry without unlocking."
      />
      {pin && (
        <RowGroup>
          {canScan && (
            <SwitchRow
              icon={ScanFace}
              label="Use face or fingerprint"
              detail="Any that this phone knows"
              value={pin.biometrics}
              onChange={allow.mutate}
            />
          )}
          <Row icon={KeyRound} label="Change PIN" onPress={() => setChoosing(true)} />
          <Row icon={LockOpen} label="Turn off the lock" danger trailing={false} onPress={() => remove.mutate()} />
        </RowGroup>
      )}
      <Text variant="small" color="secondary" align="center">
        It is a screen lock on this phone only, not encryption. If you forget the PIN, your account password removes it.
      </Text>
    </Screen>
  );
}

function NewPin({ onChosen }: { onChosen: (pin: string) => void }): ReactElement {
  const [first, setFirst] = useState<string>();
  const [differed, setDiffered] = useState(false);

  function take(typed: string): void {
    if (typed === first) return onChosen(typed);
    setDiffered(first !== undefined);
    setFirst(first === undefined ? typed : undefined);
  }

  return (
    <Screen header={HEADER}>
      <PinPad
        prompt={first ? 'Enter it again' : `Choose a PIN of ${PIN_LENGTH} digits`}
        error={differed ? 'The two did not match. Choose a PIN again.' : undefined}
        onComplete={take}
      />
    </Screen>
  );
}
