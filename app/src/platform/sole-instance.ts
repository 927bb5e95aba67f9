/** A phone runs one copy of an app, so nothing can take its storage from it. */
export function claimStorage(_onLost: () => void): void {}
