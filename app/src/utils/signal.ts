export interface Signal<Args extends unknown[]> {
  /** Returns the function that stops listening. */
  on(listener: (...args: Args) => void): () => void;
  emit(...args: Args): void;
}

/** Lets a lower layer tell a higher one that something happened without importing it. */
export function createSignal<Args extends unknown[] = []>(): Signal<Args> {
  const listeners = new Set<(...args: Args) => void>();
  return {
    on(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (...args) => listeners.forEach((listener) => listener(...args)),
  };
}
