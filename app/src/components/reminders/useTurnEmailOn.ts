import { useMutation } from '@tanstack/react-query';
import { toast, toastError } from '@/components/common/toast';
import { turnEmailOn } from '@/notifications/email';

export const sayEmailIsOn = (): void => toast('Email is on');

/** A second tap while the first is under way does nothing, since a new code would end the one before. */
export function useTurnEmailOn(): { turnOn(): void; busy: boolean } {
  const { mutate, isPending } = useMutation({
    mutationFn: turnEmailOn,
    onSuccess: (isOn) => isOn && sayEmailIsOn(),
    onError: toastError,
  });
  return { turnOn: () => (isPending ? undefined : mutate()), busy: isPending };
}
