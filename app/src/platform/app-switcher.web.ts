const EVENTS = ['blur', 'focus', 'pointerdown'] as const;

function veil(event?: Event): void {
  document.documentElement.style.filter = event?.type === 'blur' ? 'blur(24px)' : '';
}

/** A page has no say in the switcher's picture. The most that it can do is blur as it loses the focus. */
export async function hideFromSwitcher(hidden: boolean): Promise<void> {
  for (const name of EVENTS) window[hidden ? 'addEventListener' : 'removeEventListener'](name, veil);
  veil();
}
