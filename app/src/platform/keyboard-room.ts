/** Keeps the app above the on-screen keyboard. On a phone each screen does that itself. */
export const makeRoomForKeyboard = (): (() => void) | undefined => undefined;
