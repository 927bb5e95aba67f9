let held: string | undefined;

/** Hears the invitation that the page was opened with. Every other address is a screen's. */
export function onLink(listener: (url: string) => void): void {
  const path = location.pathname + location.search;
  if (!/^\/(join\/|\?(.*&)?join=)/.test(path)) return;
  held = path;
  listener(location.href);
}

export const heldLink = (): string | undefined => held;

export function dismissLink(): void {
  held = undefined;
}

export const openAppSettings = undefined;
