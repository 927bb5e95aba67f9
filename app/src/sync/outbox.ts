import { OutboxLane, type WriteKind } from './outbox-lane';
import type { AccountPart } from './account-parts';
import type { WaitingWrite, WaitingWrites } from './waiting-write';

export type { WaitingWrite, WaitingWrites };

export interface Writes<Payload> extends AccountPart {
  /**
   * Shows the writes, and resolves, once they are on disk. With storage full it sends them straight to the server, and
   * rejects unless the server takes them.
   */
  add(payloads: Payload[]): Promise<void>;
  waiting(): WaitingWrites<Payload>;
  useWaiting(): WaitingWrites<Payload>;
  /** One record's write, so that a row is not drawn again for another's. */
  useWrite(record: string): WaitingWrite<Payload> | undefined;
  subscribe(listener: (waiting: WaitingWrites<Payload>, before: WaitingWrites<Payload>) => void): () => void;
  /** Sends them now, refused or not. */
  retry(records: string[]): void;
  discard(records: string[]): Promise<void>;
}

const lanes = new Set<Pick<OutboxLane<unknown>, 'wake' | 'pump' | 'deliveries'>>();
/** The kinds of write that sign-out warns of. */
export const writesByKind = new Map<string, Pick<OutboxLane<unknown>, 'waiting' | 'discard'>>();

/** A kind of write in the one outbox. Kinds are sent independently of each other. */
export function createWrites<Payload>(kind: WriteKind<Payload>): Writes<Payload> {
  const lane = new OutboxLane(kind, () => lanes.forEach((other) => other.pump()));
  const useLane = lane.store;
  return {
    open({ unsent }) {
      lanes.add(lane);
      if (!kind.expendable) writesByKind.set(kind.kind, lane);
      return lane.open(unsent);
    },
    close: () => lane.close(),
    add: (payloads) => lane.add(payloads),
    waiting: () => lane.waiting,
    useWaiting: () => useLane((state) => state.waiting),
    useWrite: (record) => useLane((state) => state.waiting.get(record)),
    subscribe: (listener) => lane.store.subscribe((state, before) => listener(state.waiting, before.waiting)),
    retry: (records) => lane.startRound(records),
    discard: (records) => lane.discard(records),
  };
}

/** Starts a round of sending for everything that waits. */
export const wakeOutbox = (): void => lanes.forEach((lane) => lane.wake());

/** Sends what waits, and resolves once no send is under way. */
export async function flushOutbox(): Promise<void> {
  const underWay = (): Promise<void>[] => [...lanes].flatMap((lane) => [...lane.deliveries]);
  wakeOutbox();
  while (underWay().length > 0) await Promise.all(underWay());
}

/** How many writes exist only on this phone. */
export const unsentCount = (): number =>
  [...writesByKind.values()].reduce((count, lane) => count + lane.waiting.size, 0);
