/** Safari lays its keyboard over the page, and over the buttons pinned at its foot. So the app takes only what is left. */
export function makeRoomForKeyboard(): (() => void) | undefined {
  const root = document.getElementById('root');
  const visible = window.visualViewport;
  if (!root || !visible) return undefined;

  const fit = (): void => {
    // Zooming in also leaves less of the page in sight, and must not change its layout.
    const covered = visible.scale < 1.01 && visible.height < document.documentElement.clientHeight - 1;
    root.style.height = covered ? `${visible.height}px` : '';
    if (!covered) return;
    // Safari has pushed the page up to show the field, which now fits without that.
    window.scrollTo(0, 0);
    document.activeElement?.scrollIntoView({ block: 'nearest' });
  };
  const listening = new AbortController();
  for (const event of ['resize', 'scroll']) visible.addEventListener(event, fit, { signal: listening.signal });
  return () => listening.abort();
}
