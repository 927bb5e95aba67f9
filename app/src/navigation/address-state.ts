import { ADDRESSES } from '@/routes/addresses';
import { pathOf, placesAt, type Place } from '@/routes/paths';

export interface AddressState {
  routes: (Place & { state?: AddressState })[];
}

const segmentsOf = (path: string): string[] => (path.split('?')[0] ?? '').split('/').filter(Boolean);

/** Whether the whole path is a screen's address, and not only the start of it. */
function isKnown(path: string, top: Place | undefined): boolean {
  const segments = segmentsOf(path);
  if (segments[0] !== 'app' || segments.length === 1) return true;
  if (top && segmentsOf(pathOf(top)).length === segments.length) return true;
  const written = segments.slice(1).join('/');
  return Object.values(ADDRESSES).some((address) => typeof address !== 'string' && address.passing === written);
}

/** The navigator's state for a path. A mistyped one opens "Page not found" over the nearest screen. */
export function stateAt(path: string): AddressState | undefined {
  const places = placesAt(path);
  const [foot, ...above] = places;
  if (foot?.name === 'Welcome') return { routes: places };
  const tabs = { name: 'Tabs', state: { routes: [foot ?? { name: 'Today' }] } };
  if (!isKnown(path, places.at(-1))) return { routes: [tabs, ...above, { name: 'NotFound' }] };
  return foot && { routes: [tabs, ...above] };
}
