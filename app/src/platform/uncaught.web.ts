export function onUncaught(listener: (error: unknown) => void): void {
  window.addEventListener('error', (event) => listener(event.error));
  window.addEventListener('unhandledrejection', (event) => listener(event.reason));
}
