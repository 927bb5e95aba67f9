import type { Refusal } from '@mens-social/core/wire';
import type { z } from 'zod';
import { create } from 'zustand';
import { ApiError, causeOf, tolerate } from '@/api/errors';
import { backoffMs } from '@/utils/backoff';
import { SignedOutError, type Disk } from './disk';
import { whileAccountOpen } from './account-parts';
import { outboxKey, readWaiting, type WaitingWrite, type WaitingWrites } from './waiting-write';

const RETRIES = 3;
/** Unbatched writes go side by side, so one stuck photo holds up no other. */
const PARALLEL_SENDS = 3;

export interface WriteKind<Payload> {
  kind: string;
  /** Checks the shape alone, with no rule that a later release could tighten. */
  schema: z.ZodType<Payload>;
  /** What the write changes. A record has at most one waiting write, and one send at a time. */
  record(payload: Payload): string;
  /** Folds a new write into the waiting one. Without it, the new one replaces it. */
  merge?(older: Payload, newer: Payload): Payload;
  batchSize?: number;
  /** True while the write must wait for one of another kind. */
  isHeld?(payload: Payload): boolean;
  /**
   * Sends, then stores the server's answer. It must be safe to repeat. It may name refused records, with why.
   * `unwanted` fires once all of these writes have been replaced or discarded.
   */
  send(payloads: Payload[], unwanted: AbortSignal): Promise<void | Refusals>;
}

type Refusals = ReadonlyMap<string, Refusal>;
type Batch<Payload> = [record: string, write: WaitingWrite<Payload>][];
type Changes<Payload> = (readonly [record: string, write: WaitingWrite<Payload> | undefined])[];

/** One account's progress in sending. Replaced whole when the account closes, which strands what was under way. */
interface Progress<Payload> {
  disk: Disk;
  /** What is on disk. Only that is sent, and a failed save falls back to it. */
  durable: Map<string, WaitingWrite<Payload>>;
  sending: Set<string>;
  sends: Map<Batch<Payload>, AbortController>;
  failures: Map<string, number>;
  resting: Map<string, ReturnType<typeof setTimeout>>;
}

/** The waiting writes of one kind: on disk before they count as saved, and there until the server has them. */
export class OutboxLane<Payload> {
  readonly store = create<{ waiting: WaitingWrites<Payload> }>(() => ({ waiting: new Map() }));
  /** The sends under way. */
  readonly deliveries = new Set<Promise<void>>();
  private progress: Progress<Payload> | undefined;
  private started = false;

  /** `onVerdict` lets writes that were held for these go. */
  constructor(
    private readonly kind: WriteKind<Payload>,
    private readonly onVerdict: () => void,
  ) {}

  get waiting(): WaitingWrites<Payload> {
    return this.store.getState().waiting;
  }

  async open(disk: Disk): Promise<void> {
    const durable = await readWaiting(disk, this.kind.kind, this.kind.schema);
    this.progress = { disk, durable, sending: new Set(), sends: new Map(), failures: new Map(), resting: new Map() };
    this.store.setState({ waiting: new Map(durable) });
  }

  close(): void {
    this.progress?.resting.forEach((timer) => clearTimeout(timer));
    this.progress?.sends.forEach((send) => send.abort());
    this.progress = undefined;
    this.started = false;
    this.store.setState({ waiting: new Map() });
  }

  async add(payloads: Payload[]): Promise<void> {
    const { progress, kind } = this;
    if (!progress) throw new SignedOutError();
    const added = new Map<string, WaitingWrite<Payload>>();
    for (const newer of payloads) {
      const record = kind.record(newer);
      const older = added.get(record) ?? this.waiting.get(record);
      added.set(record, { payload: older && kind.merge ? kind.merge(older.payload, newer) : newer, state: 'waiting' });
    }
    this.show([...added]);
    try {
      await this.persist(progress, [...added]);
    } catch (error) {
      if (progress === this.progress)
        this.show(this.stillShown([...added]).map(([record]) => [record, progress.durable.get(record)]));
      throw error;
    } finally {
      if (progress === this.progress) this.startRound([...added.keys()]);
    }
  }

  async discard(records: string[]): Promise<void> {
    const { progress } = this;
    if (!progress || records.length === 0) return;
    const removal = progress.disk.removeMany(records.map((record) => this.keyOf(record)));
    for (const record of records) {
      progress.durable.delete(record);
      progress.failures.delete(record);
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
    const { progress } = this;
    if (!progress) return;
    const revived: Changes<Payload> = [];
    for (const record of records) {
      progress.failures.delete(record);
      progress.resting.delete(record);
      const write = this.waiting.get(record);
      if (write && write.state !== 'waiting') revived.push([record, { payload: write.payload, state: 'waiting' }]);
    }
    this.show(revived);
    this.pump();
  }

  private keyOf(record: string): string {
    return outboxKey(this.kind.kind, record);
  }

  private show(changes: Changes<Payload>): void {
    if (changes.length === 0) return;
    const waiting = new Map(this.waiting);
    for (const [record, write] of changes) {
      if (write) waiting.set(record, write);
      else waiting.delete(record);
    }
    this.store.setState({ waiting });
    this.progress?.sends.forEach((send, batch) => this.stillShown(batch).length === 0 && send.abort());
  }

  /** Those that no newer write has replaced. */
  private stillShown(writes: Batch<Payload>): Batch<Payload> {
    return writes.filter(([record, write]) => this.waiting.get(record)?.payload === write.payload);
  }

  private async persist(progress: Progress<Payload>, writes: Batch<Payload>): Promise<void> {
    await progress.disk.setMany(writes.map(([record, write]) => [this.keyOf(record), write]));
    for (const [record, write] of writes) if (this.waiting.has(record)) progress.durable.set(record, write);
  }

  pump(): void {
    const { progress } = this;
    const size = this.kind.batchSize ?? 1;
    while (progress && this.started && progress.sends.size < (size > 1 ? 1 : PARALLEL_SENDS)) {
      const batch: Batch<Payload> = [];
      for (const [record, write] of this.waiting) {
        const idle = write.state !== 'refused' && !progress.sending.has(record) && !progress.resting.has(record);
        const ready =
          idle && progress.durable.get(record)?.payload === write.payload && !this.kind.isHeld?.(write.payload);
        if (ready && batch.push([record, write]) === size) break;
      }
      if (batch.length === 0) return;
      const delivery = whileAccountOpen(this.deliver(progress, batch)).finally(() => this.deliveries.delete(delivery));
      this.deliveries.add(delivery);
    }
  }

  private async deliver(progress: Progress<Payload>, batch: Batch<Payload>): Promise<void> {
    const send = new AbortController();
    progress.sends.set(batch, send);
    batch.forEach(([record]) => progress.sending.add(record));
    const outcome = await this.verdictOn(batch, send.signal);
    progress.sends.delete(batch);
    batch.forEach(([record]) => progress.sending.delete(record));
    if (progress !== this.progress) return;
    if (typeof outcome === 'string') this.postpone(progress, this.stillShown(batch), outcome);
    else this.settle(progress, this.stillShown(batch), outcome);
    this.onVerdict();
  }

  /** The records that the server refused, or the cause of its giving no verdict. */
  private async verdictOn(batch: Batch<Payload>, unwanted: AbortSignal): Promise<Refusals | string> {
    try {
      const payloads = batch.map(([, write]) => write.payload);
      return (await this.kind.send(payloads, unwanted)) ?? new Map();
    } catch (error) {
      if (error instanceof ApiError && !error.retryable) return new Map(batch.map(([record]) => [record, error]));
      return causeOf(`sending ${this.kind.kind}`, error);
    }
  }

  private settle(progress: Progress<Payload>, sent: Batch<Payload>, refusals: Refusals): void {
    const refused = sent.flatMap(([record, { payload }]): Batch<Payload> => {
      const why = refusals.get(record);
      return why ? [[record, { payload, state: 'refused', refusal: why.message, code: why.code }]] : [];
    });
    this.show(refused);
    const accepted = sent.map(([record]) => record).filter((record) => !refusals.has(record));
    // If storage fails here, the next launch sends these again and gets the same verdict.
    void tolerate('clearing sent writes', Promise.all([this.persist(progress, refused), this.discard(accepted)]));
  }

  private postpone(progress: Progress<Payload>, failed: Batch<Payload>, cause: string): void {
    if (failed.length === 0) return;
    const failures = 1 + Math.min(...failed.map(([record]) => progress.failures.get(record) ?? 0));
    const stalled = failures > RETRIES;
    if (stalled) this.show(failed.map(([record, { payload }]) => [record, { payload, state: 'stalled', cause }]));
    const timer = setTimeout(
      () => {
        for (const [record] of failed) if (progress.resting.get(record) === timer) progress.resting.delete(record);
        this.pump();
      },
      backoffMs(stalled ? Infinity : failures),
    );
    for (const [record] of failed) {
      progress.failures.set(record, failures);
      progress.resting.set(record, timer);
    }
  }
}
