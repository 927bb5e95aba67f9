import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { toast } from '@/components/common/toast';
import { readAloud } from '@/platform/speech';

/** Reads the parts aloud in turn, until he stops it, leaves the screen or the words change. */
export function useListening(parts: string[]): { listening: boolean; toggle: () => void } {
  const [listening, setListening] = useState(false);
  const silence = useRef<() => void>(undefined);
  const focused = useIsFocused();

  const words = parts.join();
  useEffect(() => () => silence.current?.(), [focused, words]);

  // Safari speaks only from inside the tap, so this cannot wait for an effect.
  const listen = (): void => {
    let over = false;
    const onDone = (): void => {
      if (!over) setListening(false);
      over = true;
    };
    const onFailed = (): void => {
      if (!over) toast('This device has no English voice to read with. Add one in its settings.', { tone: 'error' });
      onDone();
    };
    setListening(true);
    const stop = readAloud(parts.filter(Boolean), { onDone, onFailed });
    silence.current = () => {
      if (!over) stop();
      onDone();
    };
  };

  return { listening, toggle: () => (listening ? silence.current?.() : listen()) };
}
