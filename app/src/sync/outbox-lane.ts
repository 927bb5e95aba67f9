import { createQueue } from '@mens-social/core/queue';
import type { Refusal } from '@mens-social/core/wire';
import type { z } from 'zod';
import { create } from 'zustand';
import { ApiError, causeOf, ExplainedError, tolerate } from '@/api/errors';
import { backoffMs } from '@/utils/backoff';
import { SignedOutError, StorageError, type Disk } from './disk';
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
  /** Losing these writes costs him nothing that he made, so sign-out does not warn of them. */
  expendable?: boolean;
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

/** One account's progress in sending. It is replaced when the account closes, so work under way then has no effect. */
interface Progress<Payload> {
  disk: Disk;
  /** Changes to the waiting writes take turns, so that the disk and the screen see them in the same order. */
  inTurn: ReturnType<typeof createQueue>;
  closed: AbortController;
  sending: Set<string>;
  sends: Map<Batch<Payload>, AbortController>;
  failures: Map<string, number>;
  resting: Map<string, ReturnType<typeof setTimeout>>;
}

/** The waiting writes of one kind. A write is shown once it is on disk, and stays there until the server has it. */
export class OutboxLane<Payload> {
  readonly store = create<{ waiting: WaitingWrites<Payload> }>(() => ({ waiting: new Map() }));
  /** The sends under way. */
  readonly deliveries = new Set<Promise<void>>();
  private progress: Progress<Payload> | undefined;
  private started = false;

  /** `onVerdict` is called after each send, so that other lanes can release the writes that they held for it. */
  constructor(
    private readonly kind: WriteKind<Payload>,
    private readonly onVerdict: () => void,
  ) {}

  get waiting(): WaitingWrites<Payload> {
    return this.store.getState().waiting;
  }

  async open(disk: Disk): Promise<void> {
    const waiting = await readWaiting(disk, this.kind.kind, this.kind.schema);
    this.progress = {
      disk,
      inTurn: createQueue(),
      closed: new AbortController(),
      sending: new Set(),
      sends: new Map(),
      failures: new Map(),
      resting: new Map(),
    };
    this.store.setState({ waiting });
  }

  close(): void {
    this.progress?.resting.forEach((timer) => clearTimeout(timer));
    this.progress?.sends.forEach((send) => send.abort());
    this.progress?.closed.abort();
    this.progress = undefined;
    this.started = false;
    this.store.setState({ waiting: new Map() });
  }

  async add(payloads: Payload[]): Promise<void> {
    const { progress } = this;
    if (!progress) throw new SignedOutError();
    try {
      await progress.inTurn(async () => {
        const writes = this.mergedWithWaiting(payloads);
        await this.persist(progress, writes);
        if (progress !== this.progress) return;
        this.show(writes);
        this.startRound(writes.map(([record]) => record));
      });
    } catch (error) {
      if (!(error instanceof StorageError)) throw error;
      const writes = this.mergedWithWaiting(payloads);
      while (writes.length > 0)
        await whileAccountOpen(this.sendUnstored(progress, writes.splice(0, this.kind.batchSize ?? 1), error));
    }
  }

  async discard(records: string[]): Promise<void> {
    const { progress } = this;
    await progress?.inTurn(() => this.remove(progress, records));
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

  private mergedWithWaiting(payloads: Payload[]): Batch<Payload> {
    const { kind } = this;
    const merged = new Map<string, WaitingWrite<Payload>>();
    for (const newer of payloads) {
      const record = kind.record(newer);
      const older = merged.get(record) ?? this.waiting.get(record);
      merged.set(record, { payload: older && kind.merge ? kind.merge(older.payload, newer) : newer, state: 'waiting' });
    }
    return [...merged];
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

  private persist({ disk }: Progress<Payload>, writes: Batch<Payload>): Promise<void> {
    return disk.setMany(writes.map(([record, write]) => [this.keyOf(record), write]));
  }

  private async remove(progress: Progress<Payload>, records: string[]): Promise<void> {
    if (progress !== this.progress) return;
    records.forEach((record) => progress.failures.delete(record));
    this.show(records.map((record) => [record, undefined]));
    await progress.disk.removeMany(records.map((record) => this.keyOf(record)));
  }

  private canSend(progress: Progress<Payload>, record: string, { payload }: WaitingWrite<Payload>): boolean {
    return !progress.sending.has(record) && !this.kind.isHeld?.(payload);
  }

  pump(): void {
    const { progress } = this;
    const size = this.kind.batchSize ?? 1;
    while (progress && this.started && progress.sends.size < (size > 1 ? 1 : PARALLEL_SENDS)) {
      const batch: Batch<Payload> = [];
      for (const [record, write] of this.waiting) {
        const ready =
          write.state !== 'refused' && !progress.resting.has(record) && this.canSend(progress, record, write);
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
    const settling = progress.inTurn(async () => {
      progress.sends.delete(batch);
      batch.forEach(([record]) => progress.sending.delete(record));
      if (progress !== this.progress) return;
      if (typeof outcome === 'string') this.postpone(progress, this.stillShown(batch), outcome);
      else await this.settle(progress, this.stillShown(batch), outcome);
    });
    // If storage fails here, the next launch sends these again and gets the same answer.
    await tolerate('clearing sent writes', settling);
    this.onVerdict();
  }

  /** With storage full, writes get one try at the server, and count as saved only if it takes them. */
  private async sendUnstored(progress: Progress<Payload>, batch: Batch<Payload>, notStored: Error): Promise<void> {
    if (progress !== this.progress) throw new SignedOutError();
    if (!batch.every(([record, write]) => this.canSend(progress, record, write))) throw notStored;
    const replaced = [...this.waiting].filter(([record]) => batch.some(([sent]) => sent === record));
    batch.forEach(([record]) => progress.sending.add(record));
    const outcome = await this.verdictOn(batch, progress.closed.signal);
    if (typeof outcome !== 'string') {
      const accepted = replaced.filter(([record]) => !outcome.has(record));
      const settling = progress.inTurn(() => this.settle(progress, this.stillShown(accepted), outcome));
      await tolerate('clearing sent writes', settling);
    }
    batch.forEach(([record]) => progress.sending.delete(record));
    this.onVerdict();
    if (typeof outcome === 'string') throw notStored;
    const [refusal] = outcome.values();
    if (refusal) throw new ExplainedError(refusal.message);
  }

  /** Sends a batch. Answers with the records that the server refused, or with why the server did not answer. */
  private async verdictOn(batch: Batch<Payload>, unwanted: AbortSignal): Promise<Refusals | string> {
    try {
      const payloads = batch.map(([, write]) => write.payload);
      return (await this.kind.send(payloads, unwanted)) ?? new Map();
    } catch (error) {
      if (error instanceof ApiError && !error.retryable) return new Map(batch.map(([record]) => [record, error]));
      return causeOf(`sending ${this.kind.kind}`, error);
    }
  }

  private async settle(progress: Progress<Payload>, sent: Batch<Payload>, refusals: Refusals): Promise<void> {
    const refused = sent.flatMap(([record, { payload }]): Batch<Payload> => {
      const why = refusals.get(record);
      return why ? [[record, { payload, state: 'refused', refusal: why.message, code: why.code }]] : [];
    });
    this.show(refused);
    const accepted = sent.map(([record]) => record).filter((record) => !refusals.has(record));
    await Promise.all([this.persist(progress, refused), this.remove(progress, accepted)]);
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
