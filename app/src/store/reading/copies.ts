import { useEffect, useState } from 'react';
import { z } from 'zod';
import { create } from 'zustand';
import { ExplainedError, tolerate } from '@/api/errors';
import type { Disk } from '@/sync/disk';
import { useConnection } from '@/sync/pull';
import type { AccountPart } from '@/sync/account-parts';

interface Source<Value> {
  /** The start of each storage key. */
  name: string;
  schema: z.ZodType<Value>;
  /** A copy is up to date while this gives what it gave when the copy was fetched. */
  editionOf(id: string): string;
  /** The values in the order of their ids. It may have none for an id. */
  fetch(ids: string[]): Promise<(Value | undefined)[]>;
  idsPerFetch?: number;
}

export interface Shown<Value> {
  value: Value | undefined;
  /** Why it could not be fetched. An older copy may be showing all the same. */
  error: Error | null;
  retry: () => void;
}

export interface Copies<Value> extends AccountPart {
  /** What the phone holds, however old. It never asks the server. */
  held(ids: string[]): Promise<(Value | undefined)[]>;
  /** Fetches those that are missing or out of date. */
  refresh(ids: string[]): Promise<void>;
  /** What the phone holds, else what the server has. */
  load(id: string): Promise<Value>;
  /** Holds a value that came another way, until it is next refreshed. */
  hold(id: string, value: Value): Promise<void>;
  /** Stores values, by id, that the server has just sent. */
  receive(values: Record<string, Value>): Promise<void>;
  /** What is held at once, then what is up to date. Its caller must render again when the edition changes. */
  useCopy(id: string | undefined): Shown<Value>;
}

/** The phone's copies of one sort of Scripture. The server has it all, so a full disk loses nothing. */
export function createCopies<Value extends object>(source: Source<Value>): Copies<Value> {
  type Copy = Value & { edition?: string };
  const { name, editionOf, idsPerFetch = 1 } = source;
  const schema = z.intersection(source.schema, z.object({ edition: z.string().optional() }));
  /** An id is here once the disk has been searched for it. */
  const useMemory = create<Record<string, Copy | undefined>>(() => ({}));
  /** Those under way, by edition and id. */
  const fetches = new Map<string, Promise<void>>();
  let disk: Disk | undefined;

  async function held(ids: string[]): Promise<(Copy | undefined)[]> {
    const opened = disk;
    const unread = ids.filter((id) => !(id in useMemory.getState()));
    if (opened && unread.length) {
      const found = await opened.getMany(
        unread.map((id) => `${name}:${id}`),
        schema,
      );
      const read = Object.fromEntries(unread.map((id, at) => [id, found[at]]));
      if (opened === disk) useMemory.setState((memory) => ({ ...read, ...memory }));
    }
    return ids.map((id) => useMemory.getState()[id]);
  }

  async function keep(copies: [id: string, copy: Copy][]): Promise<void> {
    useMemory.setState(Object.fromEntries(copies));
    await tolerate('keeping Scripture', disk?.setMany(copies.map(([id, copy]) => [`${name}:${id}`, copy])));
  }

  async function fetchAndKeep(ids: string[]): Promise<void> {
    const [opened, editions] = [disk, ids.map(editionOf)];
    const values = await source.fetch(ids);
    if (opened !== disk) return;
    await keep(ids.flatMap((id, at) => (values[at] ? [[id, { ...values[at], edition: editions[at] }]] : [])));
  }

  async function refresh(ids: string[]): Promise<void> {
    const opened = disk;
    const keyOf = (id: string): string => `${editionOf(id)} ${id}`;
    for (let start = 0; start < ids.length; start += idsPerFetch) {
      const batch = ids.slice(start, start + idsPerFetch);
      const copies = await held(batch);
      if (!opened || opened !== disk) return;
      const stale = batch.filter((id, at) => copies[at]?.edition !== editionOf(id));
      const unasked = stale.filter((id) => !fetches.has(keyOf(id)));
      if (unasked.length) {
        const keys = unasked.map(keyOf);
        const fetching = fetchAndKeep(unasked).finally(() => keys.forEach((key) => fetches.delete(key)));
        for (const key of keys) fetches.set(key, fetching);
      }
      await Promise.all(stale.flatMap((id) => fetches.get(keyOf(id)) ?? []));
    }
  }

  async function refreshed(id: string): Promise<Value> {
    await refresh([id]);
    const [copy] = await held([id]);
    if (!copy) throw new ExplainedError('That passage was not found.');
    return copy;
  }

  function useCopy(id: string | undefined): Shown<Value> {
    const value = useMemory((memory) => memory[id ?? '']);
    const online = useConnection((connection) => connection.online);
    const [tries, setTries] = useState(0);
    const attempt = id && [id, editionOf(id), online, tries].join();
    const [failure, setFailure] = useState<{ attempt: string; error: Error }>();
    useEffect(() => {
      if (id && attempt) refreshed(id).catch((error: Error) => setFailure({ attempt, error }));
    }, [id, attempt]);
    return {
      value,
      error: failure && failure.attempt === attempt ? failure.error : null,
      retry: () => setTries(tries + 1),
    };
  }

  return {
    open: (account) => void (disk = account.disk),
    close() {
      disk = undefined;
      fetches.clear();
      useMemory.setState({}, true);
    },
    held,
    refresh,
    load: async (id) => (await held([id]))[0] ?? refreshed(id),
    hold: (id, value) => keep([[id, { ...value, edition: undefined }]]),
    receive: (values) => keep(Object.entries(values).map(([id, value]) => [id, { ...value, edition: editionOf(id) }])),
    useCopy,
  };
}
