import { z } from 'zod';
import { ExplainedError } from '@/api/errors';
import { deviceNow } from '@/platform/device';
import { upgradeQueryCache } from './query-cache';
import { deviceDisk, diskAt } from '@/sync/disk';
import { draftKey } from '@/sync/drafts';
import { disksOf, type AccountDisks } from '@/sync/account-parts';
import { upgradeCachedGroups } from './cached-groups';
import { giveDraftsTheirGroups, moveFeedDrafts, upgradeWaitingCheckIns } from './check-ins';
import { moveRecords } from './records';
import { moveScripture } from './scripture';

async function moveOutbox({ disk, unsent }: AccountDisks): Promise<void> {
  const keys = await disk.keys('outbox:');
  const writes = await disk.getMany(keys, z.unknown());
  await unsent.setMany(keys.map((key, at) => [key, writes[at]]));
  await disk.removeMany(keys);
}

const firstWriting = z.object({ text: z.string(), tag: z.string(), verse: z.unknown() });
const firstNoteDraft = z.object({ id: z.string(), writing: firstWriting, opened: firstWriting.optional() });

/** Format 1 kept every field of a draft, and not when it was begun. */
async function moveNoteDrafts({ disk, unsent }: AccountDisks): Promise<void> {
  const stored = await disk.get('note-drafts', z.object({ drafts: z.record(z.string(), firstNoteDraft) }));
  await unsent.setMany(
    Object.values(stored?.drafts ?? {}).map(({ id, writing, opened }) => {
      const start: Record<string, unknown> = opened ?? { ...writing, text: '', tag: '' };
      const changed = Object.entries(writing).filter(
        ([name, value]) => JSON.stringify(value) !== JSON.stringify(start[name]),
      );
      const origin = { opened: start, isNew: !opened };
      return [draftKey('note', id), { begunAt: deviceNow(), origin, changes: Object.fromEntries(changed) }];
    }),
  );
  await disk.removeMany(['note-drafts']);
}

const removeNotebookGlance = ({ disk }: AccountDisks): Promise<void> => disk.removeMany(['notebook-glance']);

/**
 * The steps to each format, in order. Add a format whenever a released shape changes. The app can be killed at any
 * point, so a step writes the new before it removes the old, and can run again.
 */
const STEPS: [format: number, step: (account: AccountDisks) => Promise<void>][] = [
  [2, moveOutbox],
  [2, moveRecords],
  [2, moveNoteDrafts],
  [2, upgradeWaitingCheckIns],
  [2, moveFeedDrafts],
  [2, upgradeQueryCache],
  [3, moveScripture],
  [3, removeNotebookGlance],
  [3, giveDraftsTheirGroups],
  [3, upgradeCachedGroups],
];
const STORAGE_FORMAT = Math.max(...STEPS.map(([format]) => format));

/** Brings every account on this phone, signed in or not, to the current format. */
export async function migrateStorage(): Promise<void> {
  const format = (await deviceDisk.get('format', z.number())) ?? 1;
  if (format === STORAGE_FORMAT) return;
  if (format > STORAGE_FORMAT)
    throw new ExplainedError('A newer version of the app saved your data on this phone. Update the app to open it.');
  const userIds = new Set((await diskAt('account:').keys()).map((key) => key.slice(0, key.indexOf(':'))));
  for (let next = format + 1; next <= STORAGE_FORMAT; next++) {
    for (const userId of userIds) for (const [to, step] of STEPS) if (to === next) await step(disksOf(userId));
    await deviceDisk.setMany([['format', next]]);
  }
}
