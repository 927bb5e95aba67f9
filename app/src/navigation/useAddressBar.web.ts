import { findFocusedRoute, type InitialState, type LinkingOptions } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { closeTopLayer } from '@/components/common/layers';
import { heldLink } from '@/platform/links';
import { navigationRef } from '@/routes/ref';
import { pathOf, placesAt } from '@/routes/paths';
import type { RootRoutes } from '@/routes/types';

function pathOfState(state: InitialState = { routes: [] }): string {
  const route = findFocusedRoute(state);
  if (!route || route.name === 'Tabs') return pathOf({ name: 'Today' });
  // An invitation stays in the address until he has an account, so that it outlasts a reload or a change of browser.
  return (state.routes[0]?.name === 'Welcome' && heldLink()) || pathOf(route);
}

const LINKING: LinkingOptions<RootRoutes> = {
  prefixes: [],
  getPathFromState: pathOfState,
  getStateFromPath(path) {
    const [foot, ...above] = placesAt(path);
    if (!foot) return undefined;
    return { routes: [foot.name === 'Welcome' ? foot : { name: 'Tabs', state: { routes: [foot] } }, ...above] };
  },
};

/** Back closes a dialog or a photo before it leaves a screen. */
function closeLayersFirst(): () => void {
  let undoing = false;
  const onMove = (event: PopStateEvent): void => {
    // The navigator's own moves through the history end on the address of the screen that shows.
    const leaving = location.pathname + location.search !== pathOfState(navigationRef.getRootState());
    const closed = leaving && closeTopLayer();
    if (closed || undoing) event.stopImmediatePropagation();
    if (closed) history.forward();
    undoing = closed;
  };
  addEventListener('popstate', onMove);
  return () => removeEventListener('popstate', onMove);
}

/** Keeps the browser's address and history in step with the screens. */
export function useAddressBar(): LinkingOptions<RootRoutes> {
  // A layout effect, so as to listen ahead of the navigator.
  useLayoutEffect(() => closeLayersFirst(), []);
  return LINKING;
}
