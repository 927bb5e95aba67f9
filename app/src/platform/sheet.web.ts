import { TextInput } from 'react-native';

/** In a browser the library's own input throws when it loses focus. */
export const SheetInput = TextInput;

/** A browser scrolls even hidden overflow to reach a focused control, which would shift the whole sheet. */
export const SHEET_CONTAINER = { overflowX: 'clip', overflowY: 'clip' };

export function onCloseKey(close: () => void): () => void {
  const onKey = ({ key }: KeyboardEvent): void => void (key === 'Escape' && close());
  document.addEventListener('keydown', onKey);
  return () => document.removeEventListener('keydown', onKey);
}
