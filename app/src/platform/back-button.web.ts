const DECOY = 'inner-screen';

/**
 * Keeps the browser's next Back inside the app, by a history entry at the same address.
 * `goBack` says whether it had anywhere to go; if not, Back leaves the page as usual.
 */
export function catchBackButton(goBack: () => boolean): void {
  if (history.state !== DECOY) history.pushState(DECOY, '');
  window.onpopstate = () => {
    if (history.state === DECOY) return;
    if (goBack()) history.pushState(DECOY, '');
    else history.back();
  };
}
