import { z } from 'zod';
import { ExplainedError } from '../api/errors';
import { deviceDisk, diskAt } from '../sync/disk';
import { disksOf, type AccountDisks } from '../sync/session';

/** Raise it, with steps of its own, whenever a released shape changes. */
const STORAGE_FORMAT = 2;

async function moveOutbox({ disk, unsent }: AccountDisks): Promise<void> {
  const keys = await disk.keys('outbox:');
  const writes = await disk.getMany(keys, z.unknown());
  await unsent.setMany(keys.map((key, at) => [key, writes[at]]));
  await disk.removeMany(keys);
}

/** The app can be killed at any point, so a step writes the new before it removes the old, and can run again. */
const FROM_FORMAT_1: ((account: AccountDisks) => Promise<void>)[] = [moveOutbox];

/** Brings every account on this phone, signed in or not, to the current format. */
export async function migrateStorage(): Promise<void> {
  const format = (await deviceDisk.get('format', z.number())) ?? 1;
  if (format === STORAGE_FORMAT) return;
  if (format > STORAGE_FORMAT)
    throw new ExplainedError('A newer version of the app saved your data on this phone. Update the app to open it.');
  const userIds = new Set((await diskAt('account:').keys()).map((key) => key.slice(0, key.indexOf(':'))));
  for (const userId of userIds) for (const step of FROM_FORMAT_1) await step(disksOf(userId));
  await deviceDisk.setMany([['format', STORAGE_FORMAT]]);
}
