import type { DailyVerse } from '@mens-social/core/reading/schemas';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { toast } from '@/components/common/toast';
import { readAloud } from '@/platform/speech';
import { spokenReference } from './wording';

/** Reads a verse and its reflection aloud, until he stops it, leaves the screen or changes the text. */
export function useListening({ reference, text, reflection }: DailyVerse): { listening: boolean; toggle: () => void } {
  const [listening, setListening] = useState(false);
  const silence = useRef<() => void>(undefined);
  const focused = useIsFocused();

  useEffect(() => () => silence.current?.(), [focused, text]);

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
    const stop = readAloud([spokenReference(reference), text, reflection].filter(Boolean), { onDone, onFailed });
    silence.current = () => {
      if (!over) stop();
      onDone();
    };
  };

  return { listening, toggle: () => (listening ? silence.current?.() : listen()) };
}
