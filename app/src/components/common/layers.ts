import { useEffect, useEffectEvent } from 'react';

/** How to close each thing that lies over the screen without being one: a dialog, the camera, a photo. */
const layers = new Set<() => void>();

export function useLayer(onClose: () => void): void {
  const closeNow = useEffectEvent(onClose);
  useEffect(() => {
    const close = (): void => closeNow();
    layers.add(close);
    return () => void layers.delete(close);
  }, []);
}

export const hasLayer = (): boolean => layers.size > 0;

/** Says whether there was one. */
export function closeTopLayer(): boolean {
  const close = [...layers].pop();
  close?.();
  return close !== undefined;
}
