import { MINUTE_MS } from '@mens-social/core/days';
import { epochOf, type RecordsAnswer } from '@mens-social/core/sync/schemas';
import { z } from 'zod';
import { tolerate } from '@/api/errors';
import { createAccountStore } from './account-store';
import { correctedNow } from './clock';
import { pullSection, serverRestored, syncNow, useConnection } from './pull';
import { disksOf, joinParts, type AccountPart } from './account-parts';

export const POSITION_KEY = 'records-position';

/** No server issues this cursor, so a pull with it is treated as a restore: the phone sends all its records once. */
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

/** When a pull last reached the end, to the minute. Release 1.1.0 stored none. */
export const useLastSync = createAccountStore('last-sync', z.object({ at: z.number().nullable() }), { at: null });

const CHECK_WAIT_MS = 1500;

/** Pulls, but waits only a moment for it. Answers whether the pull got through. */
export const checkWithServer = (): Promise<boolean> =>
  Promise.race([
    syncNow().then(() => !useConnection.getState().trouble),
    new Promise<boolean>((resolve) => setTimeout(() => resolve(false), CHECK_WAIT_MS)),
  ]);

async function noteSyncTime(): Promise<void> {
  const at = Math.floor(correctedNow() / MINUTE_MS) * MINUTE_MS;
  if (at !== useLastSync.getState().at) await tolerate('noting a sync', useLastSync.save({ at }));
}

/** The kinds and fields that the app knew when it pulled. Release 1.1.0 stored none. */
const usePulledSchemas = createAccountStore('records-schemas', z.object({ schemas: z.string() }), { schemas: '' });

interface Follower {
  schema: z.ZodType;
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

/** Moves the cursor back to the beginning. It keeps the epoch, so this is not taken for a restore and hides none. */
export async function pullEverythingAgain(): Promise<void> {
  await positionRead;
  const { cursor } = usePosition.getState();
  await usePosition.save({ cursor: cursor && `${epochOf(cursor)}.0`, complete: false });
  void syncNow();
}

/** Moves the cursor past this phone's own write, unless another phone's write came before it and is not yet pulled. */
export async function skipOwnWrite({ previousCursor, cursor }: RecordsAnswer<unknown>): Promise<void> {
  if (usePosition.getState().cursor === previousCursor && cursor !== previousCursor) await usePosition.save({ cursor });
}

let knownSchemas: string | undefined;

/** A pull drops the kinds and fields that the app does not know. So a release that knows others must pull them again. */
async function pullAgainIfUpgraded(): Promise<void> {
  const schemas = (knownSchemas ??= JSON.stringify(
    [...followers].map(([kind, { schema }]) => [kind, z.toJSONSchema(schema, { unrepresentable: 'any' })]),
  ));
  if (schemas === usePulledSchemas.getState().schemas) return;
  if (askedFrom !== undefined) await pullEverythingAgain();
  await usePulledSchemas.save({ schemas });
}

async function mendRestore(): Promise<void> {
  const requeued: Promise<unknown>[] = [];
  serverRestored.emit((work) => requeued.push(work));
  await Promise.all(requeued);
  // One kind at a time, in the order in which they opened, so that a habit is queued before its ticks.
  for (const follower of followers.values()) await follower.sendAgain();
}

const section = pullSection('records', {
  cursor: () => (askedFrom = usePosition.getState().cursor),
  async apply({ changed, startedOver, cursor, more }) {
    if (startedOver) await mendRestore();
    await Promise.all([...followers].map(([kind, follower]) => follower.store(changed[kind] ?? [])));
    const held = usePosition.getState();
    // If the cursor was moved while the pull was under way, that move stands.
    if (held.cursor === askedFrom && (held.cursor !== cursor || held.complete === more))
      await usePosition.save({ cursor, complete: !more, everComplete: held.everComplete || !more });
    if (!more) await noteSyncTime();
    await pullAgainIfUpgraded();
  },
});

export const recordsPart = joinParts(section, usePulledSchemas, useLastSync, {
  open: (account) => (positionRead = usePosition.open?.(account)),
  close: usePosition.close,
});

/** Whether the server was restored from a backup after this account last pulled. `epoch` comes with a 401. */
export async function isNewEpoch(userId: string, epoch: string): Promise<boolean> {
  const { cursor = UNKNOWN_EPOCH } = (await disksOf(userId).disk.get(POSITION_KEY, positionSchema)) ?? {};
  return cursor !== UNKNOWN_EPOCH && epochOf(cursor) !== epoch;
}
