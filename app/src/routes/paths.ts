import { daySchema, idSchema } from '@mens-social/core/wire';
import { ADDRESSES, type ScreenName } from './addresses';

const ROOT = '/app/';

export interface Place {
  name: string;
  params?: object;
}

function partsOf(address: string): { segments: string[]; optional: string[] } {
  const [path = '', query] = address.split('?');
  return { segments: path.split('/'), optional: query?.split('&') ?? [] };
}

export function pathOf({ name, params }: Place): string {
  const address = ADDRESSES[name as ScreenName];
  const { segments, optional } = partsOf(typeof address === 'string' ? address : address.passing);
  const given = new Map<string, unknown>(Object.entries(params ?? {}).filter(([, value]) => value));
  const written = (key: string): string => encodeURIComponent(String(given.get(key)));
  const path = segments.map((part) => (part.startsWith(':') ? written(part.slice(1)) : part)).join('/');
  const query = optional.filter((key) => given.has(key)).map((key) => `${key}=${written(key)}`);
  return ROOT + path + (query.length > 0 ? `?${query.join('&')}` : '');
}

/** Anybody can write an address, and screens put its ids and days into requests. */
function isSound([key, value]: [string, string]): boolean {
  if (/^id$|Id$/.test(key)) return idSchema.safeParse(value).success;
  return !/^date$|Date$/.test(key) || daySchema.safeParse(value).success;
}

function placeAt(written: string[], query: URLSearchParams): Place | undefined {
  for (const [name, address] of Object.entries(ADDRESSES)) {
    if (typeof address !== 'string') continue;
    const { segments, optional } = partsOf(address);
    if (segments.length !== written.length) continue;
    const pairs = segments.map((part, at): [string, string] => [part, written[at] ?? '']);
    if (!pairs.every(([part, value]) => part.startsWith(':') || part === value)) continue;
    const params = pairs
      .filter(([part]) => part.startsWith(':'))
      .map(([part, value]): [string, string] => [part.slice(1), decodeURIComponent(value)])
      .concat([...query].filter(([key]) => optional.includes(key)));
    if (params.every(isSound)) return { name, params: Object.fromEntries(params) };
  }
  return undefined;
}

/** The screens that a path opens, lowest first. Whatever part of it means nothing is left out. */
export function placesAt(path: string): Place[] {
  const [pathname = '', search] = path.split('?');
  if (!pathname.startsWith(ROOT)) return [];
  const written = pathname.slice(ROOT.length).split('/').filter(Boolean);
  return written.flatMap((_, at) => placeAt(written.slice(0, at + 1), new URLSearchParams(search)) ?? []);
}
