import type { SpeechEvents } from './speech';

const RATE = 0.92;
/** Chrome lists its voices a moment after it is first asked. */
const VOICES_WAIT_MS = 1500;

/** Apple's joke voices, such as Bubbles, and its robotic ones. Safari lists them first and calls each the default. */
const NOVELTY_VOICE = /^com\.apple\.(speech\.synthesis\.voice|eloquence)\./;

/** Browsers also offer voices that send the text to a service, and those are never used. */
function localVoice(): SpeechSynthesisVoice | undefined {
  const english = speechSynthesis.getVoices().filter(({ localService, lang }) => localService && lang.startsWith('en'));
  const plain = english.filter(({ voiceURI }) => !NOVELTY_VOICE.test(voiceURI));
  const defaults = plain.filter((voice) => voice.default);
  return defaults.find(({ lang }) => lang === navigator.language) ?? defaults[0] ?? plain[0];
}

export function readAloud(parts: string[], { onDone, onFailed }: SpeechEvents): () => void {
  if (!('speechSynthesis' in window)) {
    onFailed();
    return () => undefined;
  }
  const stopWaiting = (): void => {
    clearTimeout(patience);
    speechSynthesis.onvoiceschanged = null;
  };
  const begin = (): void => {
    stopWaiting();
    const voice = localVoice();
    if (!voice) return onFailed();
    parts.forEach((part, index) => {
      const utterance = Object.assign(new SpeechSynthesisUtterance(part), { voice, lang: voice.lang, rate: RATE });
      if (index === parts.length - 1) utterance.onend = onDone;
      utterance.onerror = ({ error }) => (error === 'canceled' || error === 'interrupted' ? onDone() : onFailed());
      speechSynthesis.speak(utterance);
    });
  };
  const patience = setTimeout(begin, VOICES_WAIT_MS);
  if (speechSynthesis.getVoices().length) begin();
  else speechSynthesis.onvoiceschanged = begin;
  return () => {
    stopWaiting();
    speechSynthesis.cancel();
  };
}
