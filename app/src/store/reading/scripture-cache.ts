import { MINUTE_MS } from '@mens-social/core/days';
import {
  CancelledError,
  QueryClient,
  queryOptions,
  useQueries,
  type QueryFunctionContext,
} from '@tanstack/react-query';
import type { z } from 'zod';
import { ExplainedError } from '@/api/errors';
import { scriptureDisk } from './scripture-disk';

/** Apart from the client of shared data, which is stored whole and refetched at each reconnection. */
export const scriptureClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: Infinity } },
});
scriptureClient.setQueryDefaults(['chapter'], { gcTime: 5 * MINUTE_MS });

/** One kind of Scripture in the cache. */
export interface Kind<Value> {
  name: 'month' | 'day' | 'chapter' | 'passage';
  schema: z.ZodType<Value>;
  /** An entry is up to date if it was fetched under all of these. */
  versionsOf(id: string): string[];
  /** The values by id. One that the server lacks is left out. */
  fetch(ids: string[]): Promise<Record<string, Value>>;
}

export interface Shown<Value> {
  value: Value | undefined;
  /** Why it could not be fetched. An older copy may be showing all the same. */
  error: Error | null;
  retry: () => void;
}

export const keyOf = ({ name }: Kind<unknown>, id: string): string => `${name}:${id}`;

const isCurrent = (kind: Kind<unknown>, id: string): boolean => scriptureDisk.has(keyOf(kind, id), kind.versionsOf(id));

export const inMemory = <Value>({ name }: Kind<Value>, id: string): Value | undefined =>
  scriptureClient.getQueryData<Value | null>([name, id]) ?? undefined;

/** What the phone holds, however old. It never asks the server. */
export async function held<Value>(kind: Kind<Value>, ids: string[]): Promise<(Value | undefined)[]> {
  const unread = ids.filter((id) => !inMemory(kind, id) && scriptureDisk.has(keyOf(kind, id)));
  const keys = unread.map((id) => keyOf(kind, id));
  const values = await scriptureDisk.read(keys, kind.schema);
  unread.forEach((id, at) => {
    if (scriptureDisk.has(keyOf(kind, id))) scriptureClient.setQueryData([kind.name, id], (now) => now ?? values[at]);
  });
  return ids.map((id) => inMemory(kind, id));
}

/** Shows values at once, and stores them. With no versions, a value is replaced when it is next refreshed. */
export function store<Value>(
  kind: Kind<Value>,
  values: Record<string, Value>,
  versionsOf = kind.versionsOf,
): Promise<void> {
  const entries = Object.entries(values);
  for (const [id, value] of entries) scriptureClient.setQueryData([kind.name, id], value);
  return scriptureDisk.write(entries.map(([id, value]) => [keyOf(kind, id), value, versionsOf(id)]));
}

/** Two callers that ask for the same thing share one request. */
export async function fetchAndStore<Value>(kind: Kind<Value>, ids: string[]): Promise<void> {
  const versionsNow = (): string => ids.flatMap(kind.versionsOf).join();
  const versions = versionsNow();
  async function queryFn({ signal }: QueryFunctionContext): Promise<null> {
    const values = await kind.fetch(ids);
    // Drop an answer that a sign-out, a new edition or a change of translation has overtaken.
    if (!signal.aborted && versions === versionsNow()) await store(kind, values);
    return null;
  }
  if (!scriptureDisk.isOpen()) return;
  await scriptureClient
    .fetchQuery({ queryKey: ['fetch', kind.name, ids, versions], queryFn, staleTime: 0, gcTime: 0 })
    .catch((error: unknown) => error instanceof CancelledError || Promise.reject(error));
}

/** Fetches those that are missing or out of date, `perRequest` at a time. */
export async function refresh(kind: Kind<unknown>, ids: string[], perRequest = 1): Promise<void> {
  const stale = ids.filter((id) => !isCurrent(kind, id));
  while (stale.length > 0) await fetchAndStore(kind, stale.splice(0, perRequest));
}

const heldQuery = <Value>(kind: Kind<Value>, id: string) =>
  queryOptions({ queryKey: [kind.name, id], queryFn: async () => (await held(kind, [id]))[0] ?? null });

const refreshQuery = (kind: Kind<unknown>, id: string) =>
  queryOptions({
    queryKey: ['refresh', kind.name, id, kind.versionsOf(id)],
    staleTime: 0,
    gcTime: 0,
    async queryFn() {
      scriptureDisk.touch(keyOf(kind, id));
      const [value] = await held(kind, [id]);
      if (!value || !isCurrent(kind, id)) await fetchAndStore(kind, [id]);
      if (!inMemory(kind, id)) throw new ExplainedError('That passage was not found.');
      return null;
    },
  });

export interface Cached<Value> extends Shown<Value> {
  /** Storage has yet to say whether it is held. That takes a frame or two, which is too short for a skeleton. */
  isOpening: boolean;
}

/** What is held at once, then what is up to date. The caller must also use `useTranslations`, to follow the versions. */
export function useCached<Value>(kind: Kind<Value>, ids: string[]): Cached<Value>[] {
  const values = useQueries({ queries: ids.map((id) => heldQuery(kind, id)) }, scriptureClient);
  return useQueries({ queries: ids.map((id) => refreshQuery(kind, id)) }, scriptureClient).map(
    ({ error, refetch }, at) => ({
      value: values[at]?.data ?? undefined,
      isOpening: values[at]?.isPending ?? false,
      error,
      retry: () => void refetch(),
    }),
  );
}
