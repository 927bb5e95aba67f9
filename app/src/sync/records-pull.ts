import { epochOf } from '@mens-social/core/sync/schemas';
import { z } from 'zod';
import { createAccountStore } from './account-store';
import { pullSection, serverRestored, syncNow } from './pull';
import { disksOf, joinParts, type AccountPart } from './account-parts';

export const POSITION_KEY = 'records-position';

/** No server issued this cursor, so a phone that holds it sends everything once. */
export const UNKNOWN_EPOCH = 'none.0';

const positionSchema = z.object({
  cursor: z.string().optional(),
  /** The last pull reached the end, so this phone held everything of his at that moment. */
  complete: z.boolean(),
  /** False on a new phone, where having no records may not mean that he has none. */
  everComplete: z.boolean(),
});
export type Position = z.infer<typeof positionSchema>;

export const usePosition = createAccountStore(POSITION_KEY, positionSchema, { complete: false, everComplete: false });

interface Follower {
  store(pulled: unknown[]): Promise<void>;
  /** Puts everything that the phone holds in the outbox. */
  sendAgain(): Promise<void>;
}

const followers = new Map<string, Follower>();

export const followRecords = (kind: string, follower: Follower): AccountPart => ({
  open: () => void followers.set(kind, follower),
});

let positionRead: void | Promise<void>;
let askedFrom: string | undefined;

/** Goes back to the start of the same epoch, so that a restore is still noticed. */
export async function pullEverythingAgain(): Promise<void> {
  await positionRead;
  const { cursor } = usePosition.getState();
  await usePosition.save({ cursor: cursor && `${epochOf(cursor)}.0`, complete: false });
  void syncNow();
}

async function mendRestore(): Promise<void> {
  const requeued: Promise<unknown>[] = [];
  serverRestored.emit((work) => requeued.push(work));
  await Promise.all(requeued);
  // In the order in which the kinds opened, so that a habit is waiting before its ticks are.
  for (const follower of followers.values()) await follower.sendAgain();
}

const section = pullSection('records', {
  cursor: () => (askedFrom = usePosition.getState().cursor),
  async apply({ changed, startedOver, cursor, more }) {
    if (startedOver) await mendRestore();
    await Promise.all([...followers].map(([kind, follower]) => follower.store(changed[kind] ?? [])));
    const held = usePosition.getState();
    if (held.cursor === askedFrom && (held.cursor !== cursor || held.complete === more))
      await usePosition.save({ cursor, complete: !more, everComplete: held.everComplete || !more });
  },
});

export const recordsPart = joinParts(section, {
  open: (account) => (positionRead = usePosition.open?.(account)),
  close: usePosition.close,
});

/** Whether the server that refused a token is no longer the one that this account last pulled from. */
export async function isNewEpoch(userId: string, epoch: string): Promise<boolean> {
  const { cursor = UNKNOWN_EPOCH } = (await disksOf(userId).disk.get(POSITION_KEY, positionSchema)) ?? {};
  return cursor !== UNKNOWN_EPOCH && epochOf(cursor) !== epoch;
}
