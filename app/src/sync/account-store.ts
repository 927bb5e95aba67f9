import { create, type StoreApi, type UseBoundStore } from 'zustand';
import type { Disk } from './disk';
import { onAccount } from './session';

export type AccountStore<State> = UseBoundStore<StoreApi<State>> & {
  /** Shows the change at once, and resolves when it is on disk. */
  save(patch: Partial<State>): Promise<void>;
};

/** A store kept whole in one storage entry of the open account, so it suits data that stays small. */
export function createAccountStore<State extends object>(name: string, initial: State): AccountStore<State> {
  const store = create<State>(() => initial);
  let accountDisk: Disk | undefined;
  onAccount({
    async open(disk) {
      store.setState({ ...initial, ...(await disk.get<State>(name)) }, true);
      accountDisk = disk;
    },
    close() {
      accountDisk = undefined;
      store.setState(initial, true);
    },
  });
  async function save(patch: Partial<State>): Promise<void> {
    if (!accountDisk) return;
    store.setState(patch);
    await accountDisk.setMany([[name, store.getState()]]);
  }
  return Object.assign(store, { save });
}
