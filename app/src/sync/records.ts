import { mergeRecords, type RecordKind, type SyncedRecord } from '@mens-social/core/records/kind';
import type { Refusal } from '@mens-social/core/wire';
import { syncApi } from '@/api/sync';
import { SignedOutError, StorageError } from './disk';
import { createWrites, type WaitingWrites, type Writes } from './outbox';
import { followRecords, pullEverythingAgain, skipOwnWrite } from './records-pull';
import { disksOf, joinParts, type AccountPart } from './account-parts';
import { RecordChunks } from './record-chunks';
import { readWaiting } from './waiting-write';

/** In characters of JSON. At three bytes a character, a request still stays under the server's 512 KB. */
const REQUEST_LENGTH = 170_000;

/** His records of one kind: what the server has confirmed, with waiting writes laid over it. */
export interface Records<Item> extends AccountPart {
  /** Reads a lazy kind from disk, once. It rejects, and may be called again, if storage cannot be read. */
  load(): Promise<void>;
  get(id: string): Item | undefined;
  all(): Item[];
  /** The record as the server has it, without any waiting write. */
  confirmed(id: string): Item | undefined;
  /** Shows them, and resolves, once they are on disk or, with storage full, on the server. */
  save(items: Item[]): Promise<void>;
  /** Drops records that the server has erased along with another. */
  forget(isErased: (item: Item) => boolean): Promise<void>;
  /** Each waiting write holds the whole record, so the server can accept it even if it has lost that record. */
  writes: Writes<Item>;
}

interface RecordsOptions<Item> {
  /** Called with the ids of the records that changed, and with all ids when the account closes. */
  onChange(ids: string[]): void;
  /** Launch does not wait for this kind to be read from disk. */
  lazy?: boolean;
  /** Hide refused writes. Set this for kinds that hold no user text. */
  hidesRefused?: boolean;
  isHeld?(item: Item): boolean;
  /** Sign-out does not warn of these writes. */
  expendable?: boolean;
}

function inRequests<Item>(items: Item[]): Item[][] {
  if (items.length === 1 || JSON.stringify(items).length <= REQUEST_LENGTH) return [items];
  return [items.slice(0, items.length >> 1), items.slice(items.length >> 1)].flatMap(inRequests);
}

export function createRecords<Item extends SyncedRecord>(
  kind: RecordKind<Item>,
  options: RecordsOptions<Item>,
): Records<Item> {
  let chunks: RecordChunks<Item> | undefined;
  const tell = (ids: string[]): void => void (ids.length > 0 && options.onChange(ids));

  function openChunks(): RecordChunks<Item> {
    if (!chunks) throw new SignedOutError();
    return chunks;
  }

  const writes = createWrites<Item>({
    kind: kind.name,
    schema: kind.schema,
    record: ({ id }) => id,
    // Always a new object, so that the outbox does not take the answer to the older write for this one.
    merge: (older, newer) => ({ ...kind.merge(older, newer) }),
    batchSize: kind.batchSize,
    isHeld: options.isHeld,
    expendable: options.expendable,
    async send(items) {
      const sender = openChunks();
      const refused = new Map<string, Refusal>();
      for (const request of inRequests(items)) {
        const answer = await syncApi.write(kind, request);
        try {
          await sender.store(answer.records);
          if (sender === chunks) await skipOwnWrite(answer);
        } catch (error) {
          // The server has them and they are shown. The stored cursor has not moved, so a pull brings them again.
          if (!(error instanceof StorageError)) throw error;
        }
        for (const { id, ...refusal } of answer.refusals) refused.set(id, refusal);
      }
      return refused;
    },
  });

  function overlay(waiting: WaitingWrites<Item>, id: string): Item | undefined {
    const write = waiting.get(id);
    return options.hidesRefused && write?.state === 'refused' ? undefined : write?.payload;
  }

  function get(id: string): Item | undefined {
    const waiting = overlay(writes.waiting(), id);
    return waiting ? mergeRecords(kind, chunks?.get(id), waiting) : chunks?.get(id);
  }

  const everyId = (): string[] => [
    ...new Set([...(chunks?.all() ?? []).map(({ id }) => id), ...writes.waiting().keys()]),
  ];

  const following = followRecords(kind.name, {
    schema: kind.schema,
    store: (pulled) => openChunks().store(pulled.map((item) => kind.schema.parse(item))),
    async sendAgain() {
      await openChunks().load();
      await writes.add([...openChunks().all(), ...[...writes.waiting().values()].map(({ payload }) => payload)]);
    },
  });

  const holding: AccountPart = {
    async open(account) {
      const opened: RecordChunks<Item> = new RecordChunks(kind, account.disk, {
        onChange: (ids) => opened === chunks && tell(ids),
        onDamage: pullEverythingAgain,
      });
      chunks = opened;
      await Promise.all([writes.open?.(account), options.lazy || opened.load()]);
      tell([...writes.waiting().keys()]);
    },
    run: () => [
      writes.subscribe((waiting, before) =>
        tell(
          [...new Set([...waiting.keys(), ...before.keys()])].filter(
            (id) => overlay(waiting, id) !== overlay(before, id),
          ),
        ),
      ),
    ],
    close() {
      const ids = everyId();
      chunks = undefined;
      writes.close?.();
      tell(ids);
    },
  };

  return {
    ...joinParts(following, holding),
    load: async () => openChunks().load(),
    get,
    all: () => everyId().flatMap((id) => get(id) ?? []),
    confirmed: (id) => chunks?.get(id),
    save: writes.add,
    forget: async (isErased) => openChunks().forget(isErased),
    writes,
  };
}

/** What this phone holds of one kind for an account that is not open. */
export async function readStoredRecords<Item extends SyncedRecord>(
  kind: RecordKind<Item>,
  userId: string,
): Promise<Item[]> {
  const { disk, unsent } = disksOf(userId);
  const chunks = new RecordChunks(kind, disk);
  const [waiting] = await Promise.all([readWaiting(unsent, kind.name, kind.schema), chunks.load()]);
  const edited = [...waiting].map(([id, { payload }]) => mergeRecords(kind, chunks.get(id), payload));
  return [...chunks.all().filter(({ id }) => !waiting.has(id)), ...edited];
}
