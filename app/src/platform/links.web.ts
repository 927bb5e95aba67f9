export function onLink(listener: (url: string) => void): void {
  listener(window.location.href);
}

/** Until this is called the link stays in the address bar, so that it survives a reload during sign-up. */
export function dismissLink(): void {
  window.history.replaceState(window.history.state, '', '/');
}
