import { speak, stop } from 'expo-speech';

export interface SpeechEvents {
  onDone: () => void;
  onFailed: () => void;
}

/** A little slower than conversation. */
const RATE = 0.92;

/** Reads the parts in turn with the device's own voice. It answers with the function that silences it. */
export function readAloud(parts: string[], { onDone, onFailed }: SpeechEvents): () => void {
  parts.forEach((part, index) => {
    const ending = index === parts.length - 1 && { onDone, onStopped: onDone };
    // In a session of its own, iOS speaks even when the ring switch is on silent.
    speak(part, { language: 'en', rate: RATE, useApplicationAudioSession: false, onError: onFailed, ...ending });
  });
  return () => void stop();
}
