const still = (): void => undefined;

/** A browser's vibration is a buzz rather than a tap, so the browser stays still. */
export const haptics = { tap: still, medium: still, heavy: still, tick: still, success: still, warning: still };
