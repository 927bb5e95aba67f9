import type { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import type { Disk } from './disk';
import type { AccountPart, OpenAccount } from './account-parts';

export type AccountStore<State> = UseBoundStore<StoreApi<State>> &
  AccountPart & {
    /** Shows the change at once, and resolves when it is on disk. */
    save(patch: Partial<State>): Promise<void>;
  };

/** A store kept whole in one storage entry of the open account, so it suits data that stays small. */
export function createAccountStore<State extends object>(
  name: string,
  schema: z.ZodType<State>,
  initial: NoInfer<State>,
): AccountStore<State> {
  const store = create<State>(() => initial);
  let accountDisk: Disk | undefined;
  return Object.assign(store, {
    async open({ disk }: OpenAccount): Promise<void> {
      store.setState((await disk.get(name, schema)) ?? initial, true);
      accountDisk = disk;
    },
    close(): void {
      accountDisk = undefined;
      store.setState(initial, true);
    },
    async save(patch: Partial<State>): Promise<void> {
      if (!accountDisk) return;
      store.setState(patch);
      await accountDisk.setMany([[name, store.getState()]]);
    },
  });
}
