import { mergeRecords, type SyncedRecord } from '@mens-social/core/records/kind';
import { isStorable } from '@mens-social/core/wire';
import type { Context } from '../context';
import { invalid, RefusalError } from '../errors';
import type { SignedInUser } from '../signed-in-user';
import { lockUser, raiseRevision } from '../users/revision';
import { EditClock } from './edit-times';
import { recordIn, rowsOf } from './queries';
import type { RecordRules, WriteScope } from './rules';
import { loadRecordCounts } from './record-counts';

const ID_LENGTH = 100;

export interface Proposal<Item> {
  id: string;
  /** Returns the record to merge in, given the stored one. Edit times from the client must go through `clock`. */
  propose(known: Item | undefined, clock: EditClock): Item | Promise<Item>;
}

export interface Written<Item> {
  /** The accepted records, as they are now stored. */
  records: Item[];
  refusals: [id: string, refusal: RefusalError][];
  /** How many records changed. Each took one revision. */
  storedCount: number;
}

interface Stored<Item> {
  item: Item;
  cappedTimes: string | null;
}

export function writeAs<Result>(
  ctx: Context,
  user: SignedInUser,
  work: (scope: WriteScope) => Promise<Result>,
): Promise<Result> {
  return ctx.write(async (trx) => {
    await lockUser(trx, user.id);
    return work({ ctx, trx, user, now: ctx.now() });
  });
}

/** Proposes a whole record as a phone sent it, with any future edit times capped. */
export const asHeld = <Item extends SyncedRecord>(item: Item): Proposal<Item> => ({
  id: item.id,
  propose: (_known, clock) => clock.cap(item),
});

async function store<Item extends SyncedRecord>(
  { trx, user }: WriteScope,
  { kind }: RecordRules<Item>,
  changed: Stored<Item>[],
): Promise<void> {
  trx.hintSync(user.id, 'records', user.tokenHash);
  let revision = (await raiseRevision(trx, user.id, changed.length)) - changed.length;
  const rows = changed.map(({ item, cappedTimes }) => {
    const createdAt =
      item.createdAt === undefined || kind.isLive?.(item) === false ? null : new Date(item.createdAt).getTime();
    return {
      userId: user.id,
      kind: kind.name,
      id: item.id,
      json: JSON.stringify(item),
      cappedTimes,
      createdAt,
      revision: ++revision,
    };
  });
  await trx
    .insertInto('records')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['userId', 'kind', 'id']).doUpdateSet(({ ref }) => ({
        json: ref('excluded.json'),
        cappedTimes: ref('excluded.cappedTimes'),
        createdAt: ref('excluded.createdAt'),
        revision: ref('excluded.revision'),
      })),
    )
    .execute();
}

/** Merges records of any kind into the stored ones. A refused record does not stop the others. */
export async function writeRecords<Item extends SyncedRecord>(
  scope: WriteScope,
  rules: RecordRules<Item>,
  proposals: Proposal<Item>[],
): Promise<Written<Item>> {
  const { kind } = rules;
  const written: Written<Item> = { records: [], refusals: [], storedCount: 0 };
  const ids = proposals.map(({ id }) => id);
  if (ids.length === 0) return written;
  if (ids.some((id) => id.length > ID_LENGTH || !isStorable(id))) throw invalid('That id is not valid.');
  const rows = await rowsOf(scope.trx, kind, scope.user.id).select('cappedTimes').where('id', 'in', ids).execute();
  const stored = new Map(rows.map((row) => [row.id, { item: recordIn(kind, row), cappedTimes: row.cappedTimes }]));
  const changed = new Map<string, Stored<Item>>();
  const counts = await loadRecordCounts(scope, rules);

  async function apply({ id, propose }: Proposal<Item>): Promise<Item | undefined> {
    const { item: known, cappedTimes = null } = changed.get(id) ?? stored.get(id) ?? {};
    const clock = new EditClock(known, cappedTimes, scope.now);
    const proposed = await propose(known, clock);
    const admitted = mergeRecords(kind, known, proposed) !== known && (await rules.admit(proposed, known, scope));
    if (!admitted) return known;
    const item = mergeRecords(kind, known, admitted);
    if (counts.count(known, item)) changed.set(id, { item, cappedTimes: clock.cappedTimes });
    return item;
  }

  for (const proposal of proposals) {
    try {
      const item = await apply(proposal);
      if (item) written.records.push(item);
    } catch (error) {
      if (!(error instanceof RefusalError)) throw error;
      written.refusals.push([proposal.id, error]);
    }
  }
  written.storedCount = changed.size;
  if (changed.size === 0) return written;
  await store(scope, rules, [...changed.values()]);
  await counts.save();
  await rules.derive?.(
    [...changed.values()].map(({ item }) => item),
    scope,
  );
  return written;
}

/** Writes one record, and throws its refusal. Returns undefined if the rules ignored it and none is stored. */
export async function writeRecord<Item extends SyncedRecord>(
  scope: WriteScope,
  rules: RecordRules<Item>,
  proposal: Proposal<Item>,
): Promise<Item | undefined> {
  const { records, refusals } = await writeRecords(scope, rules, [proposal]);
  if (refusals[0]) throw refusals[0][1];
  return records[0];
}
