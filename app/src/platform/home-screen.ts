/** The browser's own question, or the steps that he must take himself. */
export type WayToInstall = { ask: () => Promise<unknown> } | { steps: string[] };

/** The phone app is installed already, and the system keeps its storage. */
export const useWayToInstall = (): WayToInstall | undefined => undefined;

export const watchInstalling = (): (() => void) | undefined => undefined;

export function keepStorage(): void {}
