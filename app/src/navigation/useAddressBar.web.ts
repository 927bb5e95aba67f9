import { findFocusedRoute, type InitialState, type LinkingOptions } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { closeTopLayer } from '@/components/common/layers';
import { heldLink } from '@/platform/links';
import { navigationRef, whenSignedIn } from '@/routes/ref';
import { pathOf } from '@/routes/paths';
import type { RootRoutes } from '@/routes/types';
import { useAccount } from '@/store/accounts/account';
import { stateAt } from './address-state';

const address = (): string => location.pathname + location.search;

/** The member's address that he opened, while he has yet to sign in. */
let wanted: string | undefined;

function pathOfState(state: InitialState = { routes: [] }): string {
  const route = findFocusedRoute(state);
  if (!route || route.name === 'Tabs') return pathOf({ name: 'Today' });
  // The link that he opened stays in the address until he signs in, so that it outlasts a reload or a change of browser.
  return (state.routes[0]?.name === 'Welcome' && (heldLink() ?? wanted)) || pathOf(route);
}

const LINKING: LinkingOptions<RootRoutes> = { prefixes: [], getPathFromState: pathOfState, getStateFromPath: stateAt };

function openAfterSignIn(path: string): void {
  const state = stateAt(path);
  if (state?.routes[0]?.name !== 'Tabs') return;
  wanted = path;
  whenSignedIn(() => {
    wanted = undefined;
    navigationRef.resetRoot(state);
  });
}

/** The page's first address is opened after sign-in, also when it was that visit which found his token ended. */
function keepOpeningAddress(): () => void {
  const opening = address();
  if (useAccount.getState().status === 'signedOut') openAfterSignIn(opening);
  let signedOutAt: string | undefined;
  return useAccount.subscribe(({ ending }, before) => {
    if (before.status === 'signedIn') signedOutAt = address();
    if (ending && !before.ending && ending.reason !== 'deleted' && signedOutAt === opening) openAfterSignIn(opening);
  });
}

/** Back or Forward can reach an address from before he signed in or out. The screen stays, so its address is put back. */
function correctAddress(): void {
  const shown = navigationRef.getRootState();
  const foot = stateAt(address())?.routes[0];
  if (foot && shown && !shown.routeNames.includes(foot.name))
    history.replaceState(history.state, '', pathOfState(shown));
}

/** Back closes a dialog or a photo before it leaves a screen. */
function closeLayersFirst(): () => void {
  let undoing = false;
  const onMove = (event: PopStateEvent): void => {
    // The navigator's own moves through the history end on the address of the screen that shows.
    const leaving = address() !== pathOfState(navigationRef.getRootState());
    const closed = leaving && closeTopLayer();
    if (closed || undoing) event.stopImmediatePropagation();
    if (closed) history.forward();
    else setTimeout(correctAddress);
    undoing = closed;
  };
  addEventListener('popstate', onMove);
  return () => removeEventListener('popstate', onMove);
}

/** Keeps the browser's address and history in step with the screens. */
export function useAddressBar(): LinkingOptions<RootRoutes> {
  // A layout effect, so as to listen ahead of the navigator.
  useLayoutEffect(() => closeLayersFirst(), []);
  useLayoutEffect(() => keepOpeningAddress(), []);
  return LINKING;
}
