import { OutboxLane, type WaitingWrite, type WaitingWrites, type WriteKind } from './outbox-lane';
import { onAccount } from './session';

export type { WaitingWrite, WaitingWrites } from './outbox-lane';

export interface Writes<Payload> {
  /** Shows the writes at once and resolves when they are on disk. If they cannot be stored, it takes them back and rejects. */
  add(...payloads: Payload[]): Promise<void>;
  waiting(): WaitingWrites<Payload>;
  useWaiting(): WaitingWrites<Payload>;
  /** One record's write, so that a row is not drawn again for another's. */
  useWrite(record: string): WaitingWrite<Payload> | undefined;
  subscribe(listener: (waiting: WaitingWrites<Payload>) => void): () => void;
  retry(record: string): void;
  discard(record: string): Promise<void>;
}

const lanes: Pick<OutboxLane<unknown>, 'waiting' | 'wake'>[] = [];

/** Adds a kind of write to the one outbox. Kinds are sent independently of each other. */
export function defineWrites<Payload>(kind: WriteKind<Payload>): Writes<Payload> {
  const lane = new OutboxLane(kind);
  const useLane = lane.store;
  lanes.push(lane);
  onAccount({ open: (disk) => lane.open(disk), close: () => lane.close() });
  return {
    add: (...payloads) => lane.add(payloads),
    waiting: () => lane.waiting,
    useWaiting: () => useLane((state) => state.waiting),
    useWrite: (record) => useLane((state) => state.waiting.get(record)),
    subscribe: (listener) => lane.store.subscribe((state) => listener(state.waiting)),
    retry: (record) => lane.startRound([record]),
    discard: (record) => lane.discard([record]),
  };
}

/** Starts a round of sending for everything that waits. */
export const wakeOutbox = (): void => lanes.forEach((lane) => lane.wake());

/** How many writes exist only on this phone. */
export const unsentCount = (): number => lanes.reduce((count, lane) => count + lane.waiting.size, 0);
