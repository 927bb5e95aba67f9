import { create } from 'zustand';
import { ApiError, ExplainedError } from '../api/errors';
import { backoffMs } from '../utils/backoff';
import type { Disk } from './disk';
import { withinSession } from './session';

const RETRIES = 3;
/** Unbatched writes go side by side, so one stuck photo holds up no other. */
const PARALLEL_SENDS = 3;

export interface WriteKind<Payload> {
  kind: string;
  /** What the write changes. A record has at most one waiting write, and one send at a time. */
  record(payload: Payload): string;
  /** Folds a new write into the waiting one. Without it, the new one replaces it. */
  merge?(older: Payload, newer: Payload): Payload;
  batchSize?: number;
  /** Sends, then stores the server's answer. It must be safe to repeat. It may name refused records, with why. */
  send(payloads: Payload[]): Promise<void | ReadonlyMap<string, string>>;
}

export interface WaitingWrite<Payload> {
  payload: Payload;
  /** `offline` has used up its retries and waits for another round. */
  state: 'waiting' | 'offline' | 'refused';
  refusal?: string;
}

export type WaitingWrites<Payload> = ReadonlyMap<string, WaitingWrite<Payload>>;
type Changes<Payload> = (readonly [record: string, write: WaitingWrite<Payload> | undefined])[];

/** One account's progress in sending. Replaced whole when the account closes, which strands what was under way. */
interface Run<Payload> {
  disk: Disk;
  /** What is on disk. Only that is sent, and a failed save falls back to it. */
  durable: Map<string, WaitingWrite<Payload>>;
  sending: Set<string>;
  sends: number;
  failures: Map<string, number>;
  resting: Map<string, ReturnType<typeof setTimeout>>;
}

/** The waiting writes of one kind: on disk before they count as saved, and there until the server has them. */
export class OutboxLane<Payload> {
  readonly store = create<{ waiting: WaitingWrites<Payload> }>(() => ({ waiting: new Map() }));
  private run: Run<Payload> | undefined;
  private started = false;

  constructor(private readonly kind: WriteKind<Payload>) {}

  get waiting(): WaitingWrites<Payload> {
    return this.store.getState().waiting;
  }

  async open(disk: Disk): Promise<void> {
    const stored = await disk.getMany<WaitingWrite<Payload>>(await disk.keys(this.keyOf('')));
    const durable = new Map(stored.flatMap((write) => (write ? [[this.kind.record(write.payload), write]] : [])));
    this.run = { disk, durable, sending: new Set(), sends: 0, failures: new Map(), resting: new Map() };
    this.store.setState({ waiting: new Map(durable) });
  }

  close(): void {
    this.run?.resting.forEach((timer) => clearTimeout(timer));
    this.run = undefined;
    this.started = false;
    this.store.setState({ waiting: new Map() });
  }

  async add(payloads: Payload[]): Promise<void> {
    const { run, kind } = this;
    if (!run) throw new ExplainedError('Not saved: you were signed out.');
    const added = new Map<string, WaitingWrite<Payload>>();
    for (const newer of payloads) {
      const record = kind.record(newer);
      const older = added.get(record) ?? this.waiting.get(record);
      added.set(record, { payload: older && kind.merge ? kind.merge(older.payload, newer) : newer, state: 'waiting' });
    }
    this.show([...added]);
    try {
      await this.persist(run, [...added]);
    } catch (error) {
      if (run === this.run) this.show(this.stillShown([...added]).map(([record]) => [record, run.durable.get(record)]));
      throw error;
    } finally {
      if (run === this.run) this.startRound([...added.keys()]);
    }
  }

  async discard(records: string[]): Promise<void> {
    const { run } = this;
    if (!run || records.length === 0) return;
    const removal = run.disk.removeMany(records.map((record) => this.keyOf(record)));
    for (const record of records) {
      run.durable.delete(record);
      run.failures.delete(record);
    }
    this.show(records.map((record) => [record, undefined]));
    await removal;
  }

  /** Starts sending, and gives every write that the server has not refused a fresh set of retries. */
  wake(): void {
    this.started = true;
    this.startRound([...this.waiting].filter(([, write]) => write.state !== 'refused').map(([record]) => record));
  }

  startRound(records: string[]): void {
    const { run } = this;
    if (!run) return;
    const revived: Changes<Payload> = [];
    for (const record of records) {
      run.failures.delete(record);
      run.resting.delete(record);
      const write = this.waiting.get(record);
      if (write && write.state !== 'waiting') revived.push([record, { payload: write.payload, state: 'waiting' }]);
    }
    this.show(revived);
    this.pump(run);
  }

  private keyOf(record: string): string {
    return `outbox:${this.kind.kind}:${record}`;
  }

  private show(changes: Changes<Payload>): void {
    if (changes.length === 0) return;
    const waiting = new Map(this.waiting);
    for (const [record, write] of changes) {
      if (write) waiting.set(record, write);
      else waiting.delete(record);
    }
    this.store.setState({ waiting });
  }

  /** Those that no newer write has replaced. */
  private stillShown(writes: [string, WaitingWrite<Payload>][]): [string, WaitingWrite<Payload>][] {
    return writes.filter(([record, write]) => this.waiting.get(record)?.payload === write.payload);
  }

  private async persist(run: Run<Payload>, writes: [string, WaitingWrite<Payload>][]): Promise<void> {
    await run.disk.setMany(writes.map(([record, write]) => [this.keyOf(record), write]));
    for (const [record, write] of writes) if (this.waiting.has(record)) run.durable.set(record, write);
  }

  private pump(run: Run<Payload>): void {
    const size = this.kind.batchSize ?? 1;
    while (run === this.run && this.started && run.sends < (size > 1 ? 1 : PARALLEL_SENDS)) {
      const batch: [string, WaitingWrite<Payload>][] = [];
      for (const [record, write] of this.waiting) {
        const idle = write.state === 'waiting' && !run.sending.has(record) && !run.resting.has(record);
        if (idle && run.durable.get(record)?.payload === write.payload && batch.push([record, write]) === size) break;
      }
      if (batch.length === 0) return;
      void withinSession(this.deliver(run, batch));
    }
  }

  private async deliver(run: Run<Payload>, batch: [string, WaitingWrite<Payload>][]): Promise<void> {
    run.sends += 1;
    batch.forEach(([record]) => run.sending.add(record));
    const refusals = await this.attempt(batch);
    run.sends -= 1;
    batch.forEach(([record]) => run.sending.delete(record));
    if (run !== this.run) return;
    if (refusals) this.settle(run, this.stillShown(batch), refusals);
    else this.postpone(run, this.stillShown(batch));
    this.pump(run);
  }

  /** The server's verdict as the records it refused, or nothing when there was no verdict. */
  private async attempt(batch: [string, WaitingWrite<Payload>][]): Promise<ReadonlyMap<string, string> | undefined> {
    try {
      return (await this.kind.send(batch.map(([, write]) => write.payload))) ?? new Map();
    } catch (error) {
      if (error instanceof ApiError && !error.retryable)
        return new Map(batch.map(([record]) => [record, error.message]));
      return undefined;
    }
  }

  private settle(
    run: Run<Payload>,
    sent: [string, WaitingWrite<Payload>][],
    refusals: ReadonlyMap<string, string>,
  ): void {
    const refused = sent
      .filter(([record]) => refusals.has(record))
      .map(([record, { payload }]): [string, WaitingWrite<Payload>] => [
        record,
        { payload, state: 'refused', refusal: refusals.get(record) },
      ]);
    this.show(refused);
    const accepted = sent.map(([record]) => record).filter((record) => !refusals.has(record));
    // If storage fails here, the next launch sends these again and gets the same verdict.
    void Promise.allSettled([this.persist(run, refused), this.discard(accepted)]);
  }

  private postpone(run: Run<Payload>, failed: [string, WaitingWrite<Payload>][]): void {
    if (failed.length === 0) return;
    const failures = 1 + Math.min(...failed.map(([record]) => run.failures.get(record) ?? 0));
    if (failures > RETRIES)
      return this.show(failed.map(([record, { payload }]) => [record, { payload, state: 'offline' }]));
    const timer = setTimeout(() => {
      for (const [record] of failed) if (run.resting.get(record) === timer) run.resting.delete(record);
      this.pump(run);
    }, backoffMs(failures));
    for (const [record] of failed) {
      run.failures.set(record, failures);
      run.resting.set(record, timer);
    }
  }
}
