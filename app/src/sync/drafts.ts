import { type Day, localDay } from '@mens-social/core/days';
import { z } from 'zod';
import { create } from 'zustand';
import { correctedNow } from './clock';
import { SignedOutError, type Disk } from './disk';
import type { AccountPart } from './account-parts';

/** Unsaved writing. It stays on this phone. */
export interface Draft<Fields, Origin> {
  begunAt: number;
  /** The day that it then was, where he was. Release 1.1.0 stored none. */
  begunOn?: Day;
  /** What the draft is for, and the version of it that he started from. */
  origin: Origin;
  /** Only the fields that he changed. */
  changes: Partial<Fields>;
}

type DraftsByKey<Fields, Origin> = ReadonlyMap<string, Draft<Fields, Origin>>;

/** The drafts of one kind, each under the key of its record. Editors hold no copy, so two of them show one draft. */
export interface Drafts<Fields, Origin> extends AccountPart {
  all(): DraftsByKey<Fields, Origin>;
  useAll(): DraftsByKey<Fields, Origin>;
  useDraft(key: string): Draft<Fields, Origin> | undefined;
  subscribe(listener: () => void): () => void;
  /**
   * Lays `patch` over the draft, beginning one at `from.origin` if need be. A field that is back at its value in
   * `from.fields` is no change, and a draft with no changes goes. Shows at once, and resolves when it is on disk.
   */
  change(key: string, patch: Partial<Fields>, from: { origin: Origin; fields: Fields }): Promise<void>;
  /** He has been shown a newer version of the record, and carries on from that. */
  rebase(key: string, origin: Origin): Promise<void>;
  drop(key: string): Promise<void>;
}

export const draftsByKind = new Map<string, Pick<Drafts<unknown, unknown>, 'all' | 'drop'>>();

export const draftCount = (): number => [...draftsByKind.values()].reduce((count, { all }) => count + all().size, 0);

export const draftKey = (kind: string, key: string): string => `draft:${kind}:${key}`;

export function createDrafts<Fields extends object, Origin>(
  kind: string,
  schemas: { changes: z.ZodType<Partial<Fields>>; origin: z.ZodType<Origin> },
): Drafts<Fields, Origin> {
  const useStore = create<{ drafts: DraftsByKey<Fields, Origin> }>(() => ({ drafts: new Map() }));
  const all = (): DraftsByKey<Fields, Origin> => useStore.getState().drafts;
  let disk: Disk | undefined;

  async function put(key: string, draft: Draft<Fields, Origin> | undefined): Promise<void> {
    if (!draft && !all().has(key)) return;
    if (!disk) throw new SignedOutError();
    const drafts = new Map(all());
    if (draft) drafts.set(key, draft);
    else drafts.delete(key);
    useStore.setState({ drafts });
    await (draft ? disk.setMany([[draftKey(kind, key), draft]]) : disk.removeMany([draftKey(kind, key)]));
  }

  return {
    async open({ unsent }) {
      const drafts = await unsent.getAll(
        draftKey(kind, ''),
        z.object({ begunAt: z.number(), begunOn: z.string().optional(), ...schemas }),
      );
      useStore.setState({ drafts });
      disk = unsent;
      draftsByKind.set(kind, { all, drop: (key) => put(key, undefined) });
    },
    close() {
      disk = undefined;
      useStore.setState({ drafts: new Map() });
    },
    all,
    useAll: () => useStore((state) => state.drafts),
    useDraft: (key) => useStore((state) => state.drafts.get(key)),
    subscribe: useStore.subscribe,
    change(key, patch, { origin, fields }) {
      const draft = all().get(key) ?? {
        begunAt: correctedNow(),
        begunOn: localDay(correctedNow()),
        origin,
        changes: {},
      };
      const changes = { ...draft.changes, ...patch };
      for (const name in patch) if (JSON.stringify(patch[name]) === JSON.stringify(fields[name])) delete changes[name];
      return put(key, Object.keys(changes).length > 0 ? { ...draft, changes } : undefined);
    },
    rebase(key, origin) {
      const draft = all().get(key);
      return put(key, draft && { ...draft, origin });
    },
    drop: (key) => put(key, undefined),
  };
}
