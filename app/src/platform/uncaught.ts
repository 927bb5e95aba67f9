/** Hears of an error that nothing caught, before the system deals with it. */
export function onUncaught(listener: (error: unknown) => void): void {
  const systemHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    listener(error);
    systemHandler(error, isFatal);
  });
}
