import { DEFAULT_USER_SETTINGS } from '@mens-social/core/accounts/schemas';
import { HOUR_MS } from '@mens-social/core/days';
import { habitAfter, habitKind, habitRecordSchema } from '@mens-social/core/records/habit';
import type { SyncedRecord } from '@mens-social/core/records/kind';
import { noteKind } from '@mens-social/core/records/note';
import { readKind } from '@mens-social/core/records/read';
import { settingKind } from '@mens-social/core/records/setting';
import { tickId, tickKind, ticksOfWrite } from '@mens-social/core/records/tick';
import { z } from 'zod';
import type { Disk } from '@/sync/disk';
import { outboxKey, readWaiting } from '@/sync/waiting-write';
import { POSITION_KEY, UNKNOWN_EPOCH, type Position } from '@/sync/records-pull';
import type { AccountDisks } from '@/sync/account-parts';
import { RecordChunks } from '@/sync/record-chunks';

// Format 1 kept no times for confirmed ticks, settings and reads. These lose to the true ones, which the next pull brings.
const LONG_AGO = 0;
const lastMomentOf = (date: string): number => Date.parse(date) + 36 * HOUR_MS - 1;

const settingValue = z.union([z.string(), z.boolean()]);

const habitWriteSchema = habitRecordSchema.partial().extend({
  id: z.string(),
  ticks: z.array(z.object({ date: z.string(), done: z.boolean(), at: z.string() })).optional(),
  deletedAt: z.string().optional(),
});

/** Rewrites the waiting writes of an old kind as records, by their kind's name. A refused one stays refused. */
async function convertWrites<Old>(
  unsent: Disk,
  oldKind: string,
  schema: z.ZodType<Old>,
  convert: (old: Old) => Record<string, SyncedRecord[]>,
): Promise<void> {
  const writes = await readWaiting(unsent, oldKind, schema);
  await unsent.setMany(
    [...writes.values()].flatMap((write) =>
      Object.entries(convert(write.payload)).flatMap(([kind, records]) =>
        records.map((payload): [string, unknown] => [outboxKey(kind, payload.id), { ...write, payload }]),
      ),
    ),
  );
  await unsent.removeMany([...writes.keys()].map((record) => outboxKey(oldKind, record)));
}

async function moveHabits({ disk, unsent }: AccountDisks): Promise<void> {
  const habits = await disk.getAll('habit:', habitRecordSchema);
  const years = await disk.getAll(
    'habit-year:',
    z.object({ habitId: z.string(), year: z.string(), days: z.array(z.string()) }),
  );
  await new RecordChunks(habitKind, disk).store([...habits.values()]);
  await new RecordChunks(tickKind, disk).store(
    [...years.values()].flatMap(({ habitId, year, days }) =>
      days.map((day) => ({ value: true, at: LONG_AGO, id: tickId(habitId, `${year}-${day}`) })),
    ),
  );
  await convertWrites(unsent, 'habit', habitWriteSchema, (write) => {
    const { id, deletedAt } = write;
    const habit = deletedAt ? { id, deletedAt } : habitAfter(habits.get(id), write);
    return { [habitKind.name]: habit ? [habit] : [], [tickKind.name]: habit ? ticksOfWrite(write) : [] };
  });
  await disk.removeMany([...(await disk.keys('habit:')), ...(await disk.keys('habit-year:')), 'habits-cursor']);
}

async function moveReads({ disk, unsent }: AccountDisks): Promise<void> {
  const reading = await disk.get('reading', z.object({ reads: z.record(z.string(), z.string()), plan: z.unknown() }));
  const reads = Object.entries(reading?.reads ?? {}).map(([id, reference]) => ({
    id,
    reference,
    readAt: lastMomentOf(id),
  }));
  await new RecordChunks(readKind, disk).store(reads);
  if (reading) await disk.setMany([['plan', { plan: reading.plan }]]);
  const waitingRead = z.object({ date: z.string(), reference: z.string(), readAt: z.string() });
  await convertWrites(unsent, 'read', waitingRead, ({ date, reference, readAt }) => ({
    [readKind.name]: [{ id: date, reference, readAt: Date.parse(readAt) }],
  }));
  await disk.removeMany(['reading']);
}

async function moveSettings({ disk, unsent }: AccountDisks): Promise<void> {
  const defaults: Record<string, unknown> = DEFAULT_USER_SETTINGS;
  const settings = Object.entries((await disk.get('settings', z.record(z.string(), settingValue))) ?? {});
  await new RecordChunks(settingKind, disk).store(
    settings.flatMap(([id, value]) => (value === defaults[id] ? [] : { value, at: LONG_AGO, id })),
  );
  const waitingSetting = z.object({ name: z.string(), value: settingValue, updatedAt: z.string() });
  await convertWrites(unsent, 'setting', waitingSetting, ({ name, value, updatedAt }) => ({
    [settingKind.name]: [{ value, at: Date.parse(updatedAt), id: name }],
  }));
  await disk.removeMany(['settings']);
}

/** Format 1 kept each kind of his own data in its own way. The chunks of confirmed notes open as they are. */
export async function moveRecords(account: AccountDisks): Promise<void> {
  // The phone cannot tell whether the server was restored before now.
  const position: Position = { cursor: UNKNOWN_EPOCH, complete: false, everComplete: true };
  await account.disk.setMany([[POSITION_KEY, position]]);
  await convertWrites(account.unsent, 'note', noteKind.schema, (note) => ({ [noteKind.name]: [note] }));
  await account.disk.removeMany(['notes:cursor']);
  for (const move of [moveHabits, moveReads, moveSettings]) await move(account);
}
